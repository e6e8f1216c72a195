export const MATHS =
  /\$\$[^]+?\$\$|(?<!\\)\$(?!\s)[^$\n]+(?<!\s)\$(?!\d)|\\\([^]+?\\\)|\\\[[^]+?\\\]/g;
export const CODE = /```[^]*?```|`[^`\n]+`/g;

const FULL_WIDTH = /[！-～]/g;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;

/** Unlike NFKC on the whole text, this keeps 2³ apart from 23. */
export const narrowed = (text: string) =>
  text.replace(FULL_WIDTH, (character) => character.normalize('NFKC'));

/** Equal for texts that read the same. Letter case counts, and so does spacing in code. */
export function asRead(text: string): string {
  const visible = narrowed(text.normalize()).replace(INVISIBLE, '').trim();
  if (visible.includes('`')) return visible;
  return visible
    .replace(MATHS, (formula) => formula.replace(/\\[()[\]]|[\s$]/g, ''))
    .replace(/\s+/g, ' ');
}
