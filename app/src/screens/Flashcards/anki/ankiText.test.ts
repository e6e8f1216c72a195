import { tsvParseRows } from 'd3-dsv';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ankiText } from './ankiText';

const rowsOf = (cards) =>
  tsvParseRows(ankiText('Deck', cards)).filter(([first]) => !first.startsWith('#'));

test.each([
  ['"Bonjour", she said', '"Bonjour", she said'],
  ['río / 川', 'río / 川'],
  ['one\ntwo', 'one<br>two'],
  ['key\tvalue', '<span style="white-space:pre-wrap">key\tvalue</span>'],
  ['x < y & <i>z</i>', 'x &lt; y &amp; &lt;i&gt;z&lt;/i&gt;'],
  ['#include', '&#35;include'],
  ['=SUM(A1)', '&#61;SUM(A1)'],
  ['[sound:a.mp3]', '&#91;sound:a.mp3]'],
  [
    'Tea is $2 and cake **$4.50**, so $2n < 9$',
    'Tea is $2 and cake <b>$4.50</b>, so \\(2n &lt; 9\\)',
  ],
  ['$$E = mc^2$$', '\\[E = mc^2\\]'],
  ['`a_b`', '<code>a_b</code>'],
  ['3. mix\n4. bake', '<ol start="3"><li>mix</li><li>bake</li></ol>'],
  ['مرحبا', '<p dir="rtl">مرحبا</p>'],
])('%j is exported as %j', (side, html) => {
  expect(rowsOf([{ front: side, back: side }])).toEqual([[html, html, 'Deck']]);
});

test('any card is one row of three fields, and brings no tag of its own', () => {
  const unit = fc.constantFrom(...'#"\t\n\r,$*`|\\ a', '<img>', '```');
  const side = fc.string({ unit, maxLength: 20 });
  fc.assert(
    fc.property(fc.array(fc.record({ front: side, back: side }), { minLength: 1 }), (cards) => {
      const rows = rowsOf(cards);
      expect(rows.map((row) => row.length)).toEqual(cards.map(() => 3));
      expect(rows.join()).not.toContain('<img');
    }),
  );
});
