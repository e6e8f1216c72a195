// Adds the service worker to Expo's web export, then compressed copies for the server to send.
import { createHash } from 'node:crypto';
import { readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const COMPRESSIBLE = /\.(js|css|html|wasm|ttf|ico)$/;
const FIRST_LOAD = /^(index|worker)-|\.(wasm|ttf)$/;

const root = process.argv[2];

/** The page waits for this script. Named by its content, it is cached without asking the server. */
async function nameByContent(script) {
  const hash = createHash('md5').update(await readFile(join(root, script)));
  const name = script.replace(/\.js$/, `.${hash.digest('hex')}.js`);
  const page = join(root, 'index.html');
  await rename(join(root, script), join(root, name));
  await writeFile(page, (await readFile(page, 'utf8')).replace(script, name));
}

await nameByContent('saved-theme.js');

const { warnings } = await generateSW({
  globDirectory: root,
  globPatterns: ['**/*'],
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  // A file named by its content can come from the browser's cache, without a second download.
  dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
  navigateFallback: 'index.html',
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
  swDest: join(root, 'service-worker.js'),
});
// A file that was left out would be missed only once someone is offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));

async function compress(path) {
  const content = await readFile(path);
  // The two levels above 9 take many times as long, which only the first load repays.
  const params = { [constants.BROTLI_PARAM_QUALITY]: FIRST_LOAD.test(basename(path)) ? 11 : 9 };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${path}.gz`, await promisify(gzip)(content));
}

const names = await readdir(root, { recursive: true });
await Promise.all(
  names.filter((name) => COMPRESSIBLE.test(name)).map((name) => compress(join(root, name))),
);
