import { decodeHTMLStrict } from 'entities/decode';
import hljs from 'highlight.js/lib/common';
import type { Tone } from '@/theme';
import { remembering } from '../remembering';

// Some grammars take quadratic time, so what lies past these limits is left in one colour.
const LONGEST_CODE = 8_000;
const ENDLESS_LINE = /^.{500}/m;

const TONES: [RegExp, Tone][] = [
  [/comment|quote|meta/, 'muted'],
  [/keyword|name|selector|section/, 'brand'],
  [/string|regexp|addition/, 'right'],
  [/number|literal|symbol|deletion/, 'wrong'],
  [/title|built_in|type|attr/, 'streak'],
  [/subst/, 'default'],
];

/** Code as stretches of one colour each. Null for a language that highlight.js doesn't know. */
export const highlight = remembering(40, (source: string, language: string) => {
  if (!hljs.getLanguage(language) || source.length > LONGEST_CODE || ENDLESS_LINE.test(source))
    return null;
  const html = hljs.highlight(source, { language, ignoreIllegals: true }).value;
  const open: Tone[] = [];
  const stretches: { text: string; tone: Tone }[] = [];
  // The output holds nothing but nested spans and escaped text.
  for (const piece of html.match(/<[^>]+>|[^<]+/g) ?? []) {
    const tone = open.at(-1) ?? 'default';
    if (piece === '</span>') open.pop();
    else if (piece.startsWith('<'))
      open.push(TONES.find(([scope]) => scope.test(piece))?.[1] ?? tone);
    else stretches.push({ text: decodeHTMLStrict(piece), tone });
  }
  return stretches;
});
