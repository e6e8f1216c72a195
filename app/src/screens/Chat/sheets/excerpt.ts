import { foldForSearch, searchTerms } from '@lorefinch/core';

const LEAD = 30;
const LENGTH = 110;
const LETTER_WITH_MARKS = /.\p{M}*/gu;

/** The stretch of a text around the first word of a query, with that word set apart. */
export function excerptAround(text: string, query: string) {
  const [term = ''] = searchTerms(query);
  const letters = text.normalize().replace(/\s+/g, ' ').match(LETTER_WITH_MARKS) ?? [];
  // Folding changes lengths, so each folded character remembers the letter it came from.
  const folded = letters.map(foldForSearch);
  const origins = folded.flatMap((form, index) => Array<number>(form.length).fill(index));
  const found = folded.join('').indexOf(term);
  const start = origins[found] ?? 0;
  const end = found < 0 ? 0 : (origins[found + term.length] ?? letters.length);
  const from = Math.max(start - LEAD, 0);
  const to = Math.max(from + LENGTH, end);

  return {
    before: (from > 0 ? '…' : '') + letters.slice(from, start).join(''),
    match: letters.slice(start, end).join(''),
    after: letters.slice(end, to).join('') + (to < letters.length ? '…' : ''),
  };
}
