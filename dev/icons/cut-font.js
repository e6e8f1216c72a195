// Cuts Ionicons down to the icons that the app's source names. The whole font is 390 kB.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const SOURCES = ['app', 'core'].map((name) => new URL(`../../${name}/src/`, import.meta.url));
const OUTPUT = new URL('../../app/assets/icons/', import.meta.url);
const QUOTED_WORD = /(?<=['"])[a-z-]+(?=['"])/g;

const readIonicons = (path) =>
  readFile(new URL(import.meta.resolve(`@react-native-vector-icons/ionicons/${path}`)));

const words = new Set();
for (const source of SOURCES) {
  for (const path of await readdir(source, { recursive: true })) {
    if (!/(?<!\.test)\.tsx?$/.test(path)) continue;
    const code = await readFile(new URL(path, source), 'utf8');
    for (const [word] of code.matchAll(QUOTED_WORD)) words.add(word);
  }
}

// The app makes some outline icons' names from those of their filled twins.
const glyphs = Object.entries(JSON.parse(await readIonicons('glyphmaps/Ionicons.json'))).filter(
  ([name]) => words.has(name) || words.has(name.replace(/-outline$/, '')),
);
const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));

await writeFile(
  new URL('ionicons.ttf', OUTPUT),
  await subsetFont(await readIonicons('fonts/Ionicons.ttf'), characters),
);
await writeFile(
  new URL('glyphs.json', OUTPUT),
  `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
);
