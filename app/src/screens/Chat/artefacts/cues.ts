import type artefacts from '@/i18n/locales/en/artefacts.json';

/** A language's phrases for asking. Each entry is a list of them, in lower case, between commas. */
export type Cues = typeof artefacts.cues;

const EDGE = /^[\s,:;.!?…]?$/;

export const phrasesOf = (list: string) => list.split(', ').sort((a, b) => b.length - a.length);

export const plain = (text: string) => text.toLowerCase().replaceAll('’', "'").replaceAll('-', ' ');

/** What follows the longest of these phrases that opens the text, if one does. */
export function after(list: string, text: string): string | undefined {
  const found = phrasesOf(list).find(
    (phrase) =>
      plain(text.slice(0, phrase.length)) === phrase && EDGE.test(text.charAt(phrase.length)),
  );
  return found && text.slice(found.length).replace(/^[\s,:;.!?…]+/, '');
}

/** What comes before the longest of these phrases that ends the text, if one does. */
export function before(list: string, text: string): string | undefined {
  const found = phrasesOf(list).find((phrase) => plain(` ${text}`).endsWith(` ${phrase}`));
  return found && withoutEnding(text.slice(0, -found.length));
}

/** The text without however many of these phrases open it. */
export function skip(list: string, text: string): string {
  const rest = after(list, text);
  return rest === undefined ? text : skip(list, rest);
}

const withoutEnding = (text: string) => text.replace(/[\s,.!?…]+$/, '');

/** A message without its courtesies and its closing punctuation. */
export function gistOf(text: string, { courtesies }: Cues): string {
  const gist = withoutEnding(skip(courtesies, text.trim()));
  return before(courtesies, gist) ?? gist;
}
