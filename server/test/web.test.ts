import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, it } from 'vitest';
import { startSite } from './support/site.ts';

const PAGE = '<!doctype html><title>Lorefinch</title>';
const BUNDLE = `index-${'3f'.repeat(16)}.js`;

const webRoot = await mkdtemp(join(tmpdir(), 'lorefinch-web-'));
await writeFile(join(webRoot, 'index.html'), PAGE);
await writeFile(join(webRoot, BUNDLE), '// plain');
await writeFile(join(webRoot, `${BUNDLE}.br`), brotliCompressSync('// packed'));
afterAll(() => rm(webRoot, { recursive: true }));

const { origin, signUp } = await startSite({ webRoot });
const get = (path, headers = {}) => fetch(origin + path, { headers });

it.each([
  ['/', '/app/'],
  ['/app', '/app/'],
  ['/app/bots/new?from=home', '/app/bots/new?from=home'],
])('leads from %s to the page, which is never cached unchecked', async (path, landing) => {
  const response = await get(path);

  expect([response.url, await response.text()]).toEqual([origin + landing, PAGE]);
  expect(response.headers.get('Cache-Control')).toBe('no-cache');
});

it.each(['/app/gone.js', '/app/assets/gone'])('answers 404 for %s', async (path) => {
  expect((await get(path)).status).toBe(404);
});

it.each([
  ['gzip, br', '// packed'],
  ['identity', '// plain'],
])('serves a hashed file for good to a client that accepts %s', async (encodings, text) => {
  const response = await get(`/app/${BUNDLE}`, { 'Accept-Encoding': encodings });

  expect(await response.text()).toBe(text);
  expect(response.headers.get('Content-Type')).toContain('javascript');
  expect(response.headers.get('Cache-Control')).toContain('immutable');
});

it('lets the page run WebAssembly, reach no other origin, and stay on plain http', async () => {
  const policy = (await get('/app/')).headers.get('Content-Security-Policy');

  expect(policy).toContain("default-src 'self';script-src 'self' 'wasm-unsafe-eval'");
  expect(policy).not.toMatch(/http|\*|upgrade-insecure-requests/);
});

it('lets a page on another origin call the API with a token', async () => {
  const { headers } = await fetch(`${origin}/me`, {
    method: 'OPTIONS',
    headers: {
      Origin: 'http://localhost:8081',
      'Access-Control-Request-Method': 'PATCH',
      'Access-Control-Request-Headers': 'authorization',
    },
  });

  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': expect.stringContaining('PATCH'),
    'access-control-allow-headers': 'authorization',
  });
});

it("compresses JSON and keeps it out of the browser's cache", async () => {
  const { headers } = await (await signUp()).get('/progress');

  expect([headers.get('Content-Encoding'), headers.get('Cache-Control')]).toEqual([
    'gzip',
    'no-store',
  ]);
});
