/**
 * A run of marks such as [1][2], [1, 3], [2-4] or 【1】. It captures the space before, then the run.
 * A bracket that clings to a one-letter name is an index, and one before "(" is a link.
 */
export const CITATION_MARKS =
  /( ?)(?<![\]\\]|(?<![\wÀ-ɏ'’°])[a-zA-Z])((?:[[【［]\d{1,2}(?: ?[-–,，、;] ?\d{1,2}){0,9}[\]】］]){1,10})(?![([])/;

const STOP = /^$|[\n.,;:!?|*)。、，！？،؟।]/;

/** Passages count from 1, so a run with a 0 in it is notation and names none. */
export function citedNumbers(marks: string): number[] {
  const numbers = new Set<number>();
  for (const [, from, to = from] of marks.matchAll(/(\d+)(?: ?[-–] ?(\d+))?/g)) {
    for (let number = Number(from); number <= Number(to); number++) numbers.add(number);
  }
  return numbers.has(0) ? [] : [...numbers];
}

/** An invented citation stands at a clause's end, where a list or an index seldom does. */
export const standsAsCitation = (text: string, found: string, start: number) =>
  found.startsWith(' ') &&
  !found.includes(',') &&
  citedNumbers(found).length > 0 &&
  [start - 1, start + found.length].some((at) => STOP.test(text.charAt(at)));
