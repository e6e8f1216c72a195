import { SHIELDED_FORMULA } from './shield';
import type { Direction } from './types';

const NOT_PROSE = new RegExp(`${SHIELDED_FORMULA.source}|\`[^\`]*\`|\\[x\\]`, 'g');
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdcf\ufdf0-\ufdff\ufe70-\ufefc]/;

/** Goes by most words, since an Arabic sentence may well open with "DNA". A tie goes to the first. */
export function directionOf(shielded: string): Direction {
  const words = shielded.replace(NOT_PROSE, ' ').match(/[\p{L}\p{M}]+/gu) ?? [];
  const votes = words.map((word): number => (RIGHT_TO_LEFT.test(word) ? 1 : -1));
  const lead = votes.reduce((sum, vote) => sum + vote, 0) || (votes[0] ?? 0);
  return lead > 0 ? 'rtl' : 'ltr';
}
