import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import { expect, it } from 'vitest';

const RELATIVE_IMPORT = /(?:from |import ?\(?)'(\.[^']+)'/g;
const topFolderOf = (path) => (path.includes(sep) ? path.split(sep)[0] : '.');

function importsBetweenFolders() {
  const files = readdirSync(import.meta.dirname, { recursive: true });
  return files
    .filter((file) => /(?<!\.test)\.ts$/.test(file))
    .flatMap((file) => {
      const source = readFileSync(join(import.meta.dirname, file), 'utf8');
      return Array.from(source.matchAll(RELATIVE_IMPORT), ([, path]) => ({
        from: topFolderOf(file),
        to: topFolderOf(join(dirname(file), path)),
      }));
    })
    .filter(({ from, to }) => from !== to);
}

/** Drops the imports that nothing leads to or on from, until only cycles are left. */
function inCycles(imports) {
  const linked = imports.filter(
    ({ from, to }) =>
      imports.some((other) => other.to === from) && imports.some((other) => other.from === to),
  );
  return linked.length < imports.length ? inCycles(linked) : linked;
}

// ESLint finds cycles between files, but not between their folders.
it('has no cycle of imports between its folders', () => {
  const imports = importsBetweenFolders();

  expect(imports).toContainEqual({ from: 'chat', to: 'messages' });
  expect([...new Set(inCycles(imports).map(({ from, to }) => `${from} → ${to}`))]).toEqual([]);
});
