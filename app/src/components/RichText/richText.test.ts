import fc from 'fast-check';
import { expect, test } from 'vitest';
import { highlight } from './code/highlight';
import { typeset } from './maths/typeset';
import { createParser } from './parse/createParser';
import { mendLastLine as mend } from './parse/mendLastLine';
import { plainText, replyWords } from './plainText';

const tex = String.raw;
const parse = (text, options = {}) => createParser()(text, options);
const formulasIn = (text) =>
  parse(text)
    .flatMap((block) => block.spans ?? block.blocks ?? block)
    .flatMap(({ formula }) => formula?.tex ?? []);
const PIECES = [
  '**',
  '*',
  '_',
  '`',
  '```',
  '~~',
  '$',
  '$$',
  '\\(',
  '\\)',
  '\\[',
  '\\]',
  '\n',
  '\n\n',
  '- ',
  '1. ',
  '> ',
  '# ',
  '|',
  '|-|',
  '[',
  '](',
  '[x] ',
  ' ',
  'ab',
  '7',
  '{',
  '^',
  'ماء',
];
const pieces = fc.array(fc.constantFrom(...PIECES), { maxLength: 50, size: 'max' });

test.each([
  ['Tea is $2, cake *$4.50*, and $2n = 8$.', ['2n = 8']],
  ['From $5-$10, or US$8 (in US$), or 3$ and 4$', []],
  ['票价$5，求$y$', ['y']],
  ['CO$_2$ and $ a = b $ but `$c$` and \\$d\\$', ['_2', 'a = b']],
  ['So \\(k\\) is\n\\[\na\n- b\n\\]', ['k', 'a\n- b']],
  ['> $$\n> a_1\n> $$', ['a_1']],
  [tex`\begin{align}a&=1\\b&=2\end{align}`, [tex`\begin{align}a&=1\\b&=2\end{align}`]],
])('finds the formulas in %j', (text, formulas) => expect(formulasIn(text)).toEqual(formulas));

test.each([
  [tex`$x^2 - \frac{1}{2}$`, 'x² − 1/2'],
  [tex`$\ce{N2 + 3H2 <=> 2NH3}$`, 'N₂ + 3H₂ ⇌ 2NH₃'],
  [tex`So $\sqrt{a+b`, 'So √(a+b)'],
  [
    '这是**光合（作用）**的 &amp; <i>x</i> ![leaf](https://a.example/b.png)',
    '这是光合（作用）的 & <i>x</i> leaf',
  ],
  ['|a|b|\n|-|-|\n|$|y|$|`p|q`<br>r|', 'a, b\n|y|, p|q\nr'],
  ['```mermaid\ngraph TD\n```\n- [x] read\n  - twice', 'read\ntwice'],
  ['- [x] read\n\n- [ ] write', 'read\nwrite'],
  ['```mermaid\nflowchart TD\nA[Egg] --> B[Larva]\n```', 'Egg → Larva'],
])('%j reads as plain words', (text, words) => expect(plainText(text)).toBe(words));

test.each(['1990.', '- 5', '2 * 3 * 4', '2*3*4', '> 7', '# of moles', '___'])(
  'the phrase %j stays as written',
  (text) => expect(plainText(text, { inline: true })).toBe(text),
);

test('only web addresses become links', () => {
  const [{ spans }] = parse('[a](javascript:x) [b](tel:1) [c](https://c.example) d@e.example');
  expect(spans.flatMap(({ href }) => href ?? [])).toEqual(['https://c.example']);
});

test('each block has its own direction', () => {
  const blocks = parse('DNA هو حمض نووي\n\nIt is long.\n\n- שלום $abc$');
  expect(blocks.map(({ direction }) => direction)).toEqual(['rtl', 'ltr', 'rtl']);
});

test('a stream shows no open marks and keeps its finished blocks', () => {
  const text = '# Cells\n\nThe **cell wall** is *very* `firm` here.';
  const stream = createParser();
  const [heading] = stream(text.slice(0, 10), { mend });
  for (let end = 10; end <= text.length; end++) {
    const blocks = stream(text.slice(0, end), { mend });
    expect(blocks[0]).toBe(heading);
    expect(JSON.stringify(blocks)).not.toMatch(/[*`]/);
  }
});

test.each([tex`\(a_1 * \{b`, tex`$\frac{a_1}{b_`, '$$\nx^2 *'])(
  'half of %j is its source',
  (text) => expect(parse(text, { mend })[0].spans).toEqual([{ text }]),
);

test('a diagram streams until its fence closes', () => {
  expect(parse('```mermaid\ngraph', { mend })[0].streaming).toBe(true);
  expect(parse('```mermaid\ngraph\n```', { mend })[0].streaming).toBe(false);
});

test('any chunking ends in the same blocks as the whole', () => {
  fc.assert(
    fc.property(pieces, (chunks) => {
      const stream = createParser();
      let text = '';
      for (const chunk of chunks) stream((text += chunk), { mend });
      expect(stream(text)).toEqual(parse(text));
    }),
  );
});

test('floods of markup are read without a fault', () => {
  const unit = fc.array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(unit, (parts) => {
      expect(plainText(`Start\n\n${parts.join('').repeat(5000)}`)).toMatch(/^Start/);
    }),
    { numRuns: 25 },
  );
});

test.each([
  tex`\ce{CH4 + 2O2 -> CO2 + 2H2O}`,
  tex`\text{скорость}=5\%`,
  tex`\begin{align}a&=1\tag{2}\end{align}`,
  tex`\color{red}{x}`,
  tex`a&=1\\b&=2`,
  tex`\pmb{\sqrt{`.repeat(25) + 'x' + '}}'.repeat(25),
])('typesets %s', (source) => expect(typeset(source, true).width).toBeGreaterThan(0));

test.each([
  tex`\frac{1`,
  tex`\href{https://a.example}{x}`,
  tex`\require{html}`,
  tex`\def\a{\a}\a`,
  tex`\DeclareMathOperator{\sin}{no}`,
  tex`\begin{alignat}{999999999}a\end{alignat}`,
  tex`\rule{1em}{9999em}`,
])('leaves %s as source', (source) => expect(typeset(source, true)).toBeNull());

test('highlighting keeps every character', () => {
  fc.assert(
    fc.property(fc.string(), fc.constantFrom('python', 'html', 'js'), (source, language) => {
      expect(
        highlight(source, language)
          .map(({ text }) => text)
          .join(''),
      ).toBe(source);
    }),
  );
});

test.each([
  ['## Tides\n\nThe Moon pulls.', 'Tides:\nThe Moon pulls.'],
  ['## Why tides?\n\nThe Moon pulls.', 'Why tides?\nThe Moon pulls.'],
  ['## Tides', 'Tides'],
])('a preview sets the heading of %j apart', (text, words) => {
  expect(plainText(text, { prefersProse: true })).toBe(words);
});

test('a preview has no citation marks, and a table only when there is no prose', () => {
  const table = '| Tide | Moon |\n|---|---|\n| Neap | Half |';
  const preview = (text) =>
    replyWords({ text, citations: [{ number: 1 }] }, { prefersProse: true });
  expect(preview(`${table}\n\nNeap tides are weak [1].`)).toBe('Neap tides are weak.');
  expect(preview(table)).toBe('Tide, Moon\nNeap, Half');
});
