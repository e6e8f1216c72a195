// Narrower text is a list, a table or a slide, whose line breaks were meant.
const NARROWEST_COLUMN = 40;
const SHARE_OF_A_FULL_LINE = 0.75;
const LIST_ITEM = /^(?:[•◦▪*–-]|\(?\w{1,2}[.)])\s/;

/** Joins the lines that a page's margin broke, so that they wrap again at the screen's. */
export function unwrapLines(text: string) {
  const lines = text.split('\n');
  const longest = Math.max(...lines.map(({ length }) => length));
  const full = Math.max(NARROWEST_COLUMN, longest * SHARE_OF_A_FULL_LINE);

  const endOf = (line: string, next?: string) => {
    if (next === undefined) return '';
    if (line.length < full || next === '' || LIST_ITEM.test(next)) return '\n';
    return /\p{L}-$/u.test(line) ? '' : ' ';
  };
  return lines.map((line, place) => line + endOf(line, lines[place + 1])).join('');
}
