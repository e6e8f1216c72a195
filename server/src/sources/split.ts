const SHORTEST = 200;
export const LONGEST_PASSAGE = 1_200;

const BETWEEN_CHARACTERS = [/.(?=\p{L})/gu, /.(?=\P{Surrogate})/gu];
const PARAGRAPH_ENDS = [/\n\s*\n/, /\p{Sentence_Terminal}[\p{Pe}\p{Pf}"' \r]*\n/u];
const PAUSES = [
  /\p{Sentence_Terminal}[\p{Pe}\p{Pf}"']*\s+(?!\p{Ll})|[。！？][」”]?/gu,
  /\n/g,
  /\s+/g,
  ...BETWEEN_CHARACTERS,
];

const endOf = (match: RegExpExecArray) => SHORTEST + match.index + match[0].length;

/** At the end of the paragraph or, in a long one, at the last good pause that there is room for. */
function firstPassageLength(text: string): number {
  const stretch = text.slice(SHORTEST, LONGEST_PASSAGE);
  for (const pattern of PARAGRAPH_ENDS) {
    const end = pattern.exec(stretch);
    if (end) return endOf(end);
  }
  if (text.length <= LONGEST_PASSAGE) return text.length;

  // Stopping short leaves the rest of the paragraph enough to stand by itself.
  const room = LONGEST_PASSAGE - SHORTEST;
  for (const pattern of PAUSES) {
    const pause = [...text.slice(SHORTEST, room).matchAll(pattern)].at(-1);
    if (pause) return endOf(pause);
  }
  return room;
}

/** Cuts a text into pieces of a passage's size, which add up to the whole of it. */
export function* split(text: string): Generator<string> {
  for (let rest = text; rest;) {
    const length = firstPassageLength(rest);
    yield rest.slice(0, length);
    rest = rest.slice(length);
  }
}
