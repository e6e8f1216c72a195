import { expect, it } from 'vitest';
import { withoutCitations } from './parse/citations';
import { createParser } from './parse/createParser';
import { mendLastLine } from './parse/mendLastLine';

const cited = [{ number: 1 }, { number: 2 }];

const shown = (text, options = { cited }) =>
  createParser()(text, options)
    .flatMap(({ spans }) => spans)
    .map((span) => (span.citation ? `<${span.citation}>` : span.text))
    .join('')
    .replaceAll('\u00a0', ' ');

it.each([
  ['Ice floats [1].', 'Ice floats <1>.', 'Ice floats.'],
  ['Ice floats[2][1], mostly.', 'Ice floats<2><1>, mostly.', 'Ice floats, mostly.'],
  ['**Ice floats.**[1, 9]', 'Ice floats.<1>', '**Ice floats.**'],
  ['It melts at 0 °C[1–3].', 'It melts at 0 °C<1><2>.', 'It melts at 0 °C.'],
  ['Ice sinks [9].', 'Ice sinks.', 'Ice sinks.'],
  ['冰会浮起来【1】。', '冰会浮起来<1>。', '冰会浮起来。'],
])('reads the marks of %s', (text, drawn, bare) => {
  expect(shown(text)).toBe(drawn);
  expect(withoutCitations(text, cited)).toBe(bare);
});

it.each([
  'Take `row [1]` first.',
  'So $x_{ab}[1] = \\sqrt[2]{y}$.',
  'Then a[1] and m[1][2] swap.',
  'It lies in [0, 1].',
  'See [1](https://example.com).',
])('leaves %s alone', (text) => {
  expect(shown(text)).not.toContain('<');
  expect(withoutCitations(text, cited)).toBe(text);
});

it('leaves a code block alone', () => {
  const code = '```js\nconst ones = [1];\n```';
  expect(withoutCitations(`${code}\n\nDone [1].`, cited)).toBe(`${code}\n\nDone.`);
});

it('shows no part of a mark while the reply streams', () => {
  const reply = 'Ice floats [1][12]. Steam rises [2].';
  for (let length = 1; length <= reply.length; length++) {
    expect(shown(reply.slice(0, length), { cited: 'unknown', mend: mendLastLine })).not.toMatch(
      /[[\d]/,
    );
  }
});
