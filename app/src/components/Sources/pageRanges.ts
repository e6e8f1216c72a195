const MOST_RANGES = 8;
const UNBROKEN_DASH = '–\u2060';

/** Rising page numbers as "2, 5–9". A long list is cut short. */
export function pageRanges(pages: number[]): string {
  const firsts = pages.filter((page, index) => pages[index - 1] !== page - 1);
  const lasts = pages.filter((page, index) => pages[index + 1] !== page + 1);
  const ranges = firsts.map((first, index) =>
    [...new Set([first, lasts[index]])].join(UNBROKEN_DASH),
  );
  return ranges.slice(0, MOST_RANGES).join(', ') + (ranges.length > MOST_RANGES ? '…' : '');
}
