const PASSAGE = /^\[(\d+)\] ".*\n((?:>.*\n?)+)/gm;
const SHORTEST_LATIN_WORD = 4;
const ASKING_WORDS = /^(what|when|where|which|does|about|explain|tell|this|that|with|have|from)$/;
const STAND_IN = "I'm a **stand-in** for a real model, so I can only quote.";

export const NOT_IN_MATERIAL = `I couldn't find that in the material.\n\n${STAND_IN}`;

const piecesOf = (text: string, granularity: 'word' | 'sentence') => [
  ...new Intl.Segmenter(undefined, { granularity }).segment(text),
];

const keywordsOf = (text: string) =>
  piecesOf(text.toLowerCase(), 'word')
    .filter(({ isWordLike }) => isWordLike)
    .map(({ segment }) => segment)
    .filter((word) => word.length >= SHORTEST_LATIN_WORD || /[^a-z]/.test(word))
    .filter((word) => !ASKING_WORDS.test(word));

/** Each sentence of the prompt's passages, with its passage's number. */
export const sentencesIn = (system: string) =>
  [...system.matchAll(PASSAGE)].flatMap(([, number = '', quotation = '']) =>
    quotation
      .replace(/^> ?/gm, '')
      .split(/\n{2,}/)
      .flatMap((paragraph) => piecesOf(paragraph.replace(/\s+/g, ' '), 'sentence'))
      .map(({ segment }) => ({ number, text: segment.trim() })),
  );

/** Quotes and cites the sentence that shares most words with the question, if any does. */
export function quoteMaterial(question: string, sentences: ReturnType<typeof sentencesIn>) {
  if (sentences.length === 0) return undefined;
  const keywords = keywordsOf(question);
  const score = (text: string) =>
    keywords.filter((word) => text.toLowerCase().includes(word)).length;
  const best = sentences.reduce((a, b) => (score(b.text) > score(a.text) ? b : a));
  if (score(best.text) === 0) return undefined;
  return `The material says: “${best.text}” [${best.number}]\n\n${STAND_IN}`;
}
