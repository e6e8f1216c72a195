import { clip } from './length.ts';

// A full stop counts only before a space, unlike the one in 3.14. Chinese and Japanese use none.
const SENTENCE_END = /[.!?…؟।]["'”’)]*(?=\s)|[。！？][」』”）]*|(?=\n)/g;

/** At most `max` characters, ending with a whole sentence or line if there is one. */
export function clipAtSentence(text: string, max: number): string {
  const head = clip(text, max);
  if (head === text) return text;
  const ends = Array.from(
    text.slice(0, head.length + 1).matchAll(SENTENCE_END),
    (match) => match.index + match[0].length,
  );
  return head.slice(0, ends.filter((end) => end <= head.length).at(-1)).trimEnd();
}
