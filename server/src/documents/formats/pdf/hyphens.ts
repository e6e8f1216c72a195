const COMPOUND = /(?<!\p{L})\p{L}+-\p{L}+/gu;
const BROKEN_WORD = /(?<!\p{L})(\p{L}+)[-\u00AD\u2010]\n(?=(\p{L}+))/gu;

/** A hyphen at a line's end stays in "x-axis", "Baden-Baden" and words that have it elsewhere. */
export function joinBrokenWords(pages: string[]): string[] {
  const compounds = new Set(pages.flatMap((page) => page.toLowerCase().match(COMPOUND) ?? []));
  const isCompound = (start: string, end: string) =>
    start.length === 1 ||
    /^\p{Lu}\p{Ll}/u.test(end) ||
    compounds.has(`${start}-${end}`.toLowerCase());

  return pages.map((page) =>
    page.replace(BROKEN_WORD, (_, start: string, end: string) =>
      isCompound(start, end) ? `${start}-` : start,
    ),
  );
}
