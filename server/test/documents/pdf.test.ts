import { expect, test } from 'vitest';
import { draw, pdf, picture, read, textOf } from './files.ts';

const rows = (...lines) =>
  lines
    .flatMap((cells, row) =>
      [cells].flat().map((cell, n) => draw(cell, 50 + 250 * n, 700 - 12 * row)),
    )
    .join('');

test('pages keep their numbers past a blank one', async () => {
  expect(await read('a.pdf', pdf([draw('Roots'), '', draw('Leaves')]))).toEqual({
    format: 'pdf',
    pageCount: 3,
    textlessPages: [2],
    parts: [
      { page: 1, text: 'Roots' },
      { page: 3, text: 'Leaves' },
    ],
  });
});

test('names the scans among text pages, also under a stamp or a page number', async () => {
  const scan = (stamp) => picture(600) + draw(stamp);
  const file = pdf([
    draw('Roots take up water and minerals, and anchor the plant against wind and grazing.'),
    scan(''),
    scan('Scanned with PocketScan'),
    scan('Scanned with PocketScan'),
    draw('Exercise 1'),
    draw('Exercise 2'),
    scan('7'),
    scan('A root tip, magnified'),
  ]);

  expect((await read('a.pdf', file)).textlessPages).toEqual([2, 3, 4, 7]);
});

test.each([
  ['ligatures', draw('\\256ve \\257owers'), 'five flowers'],
  ['a word broken twice', rows('photo-', 'synthe-', 'sis works'), 'photosynthesis works'],
  ['compounds', rows('half-life, half-', 'life, x-', 'axis'), 'half-life, half-life, x-axis'],
  ['an accent drawn apart', 'BT /Latin 10 Tf 50 700 Td [(Bl\\310) 444 (ute)] TJ ET', 'Blüte'],
  ['an accent typed as an apostrophe', draw('it\\302s'), 'it´s'],
  ['an exponent', 'BT /Latin 10 Tf 50 700 Td (10) Tj /Latin 7 Tf 11.2 4 Td (8) Tj ET', '10^8'],
  ['an Arabic ligature', 'BT /Arabic 10 Tf 50 700 Td (cba) Tj ET', 'سلام'],
  ['a word carried by one glyph', 'BT /Arabic 10 Tf 50 700 Td (eed) Tj ET', 'مرحبا'],
  ['a Japanese font', 'BT /Japanese 10 Tf 50 700 Td <93fa967b> Tj ET', '日本'],
  ['a caption under a small picture', picture(100) + draw('A fern'), 'A fern'],
  [
    'a table, by row',
    rows(['iron', 'Fe'], ['tin', 'Sn'], ['lead', 'Pb']),
    'iron Fe\ntin Sn\nlead Pb',
  ],
])('reads %s', async (_, page, text) => {
  expect(await textOf('a.pdf', pdf([page]))).toBe(text);
});

test('reads two columns in turn, however they were drawn', async () => {
  const first = [
    'Rivers carry sand and silt',
    'down from the mountains and',
    'drop them where they slow.',
  ];
  const second = [
    'Over centuries this builds',
    'a delta, whose soil is among',
    'the richest in the world.',
  ];
  const across = rows(...first.map((line, row) => [line, second[row]]));
  const down = rows(...first) + second.map((line, row) => draw(line, 300, 700 - 12 * row)).join('');
  const text = [...first, ...second].join('\n');
  expect(await textOf('a.pdf', pdf([across, down]))).toBe(`${text}\f${text}`);
});
