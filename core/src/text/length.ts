import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// The longest emoji take 15 code units. Without a ceiling, one letter under a million accents
// would count as a single character.
const MAX_UNITS_PER_CHARACTER = 16;

/** The first `max` characters as people see them, so an emoji or accent is never cut in half. */
export function clip(text: string, max: number): string {
  if (text.length <= max) return text;
  let end = 0;
  let count = 0;
  for (const character of splitGraphemes(text)) {
    if (count === max || end + character.length > max * MAX_UNITS_PER_CHARACTER) break;
    end += character.length;
    count += 1;
  }
  return text.slice(0, end);
}

export function isLongerThan(text: string, max: number): boolean {
  return clip(text, max).length < text.length;
}

/** The least limit that the text would pass. */
export function lengthOf(text: string): number {
  return Math.max(countGraphemes(text), Math.ceil(text.length / MAX_UNITS_PER_CHARACTER));
}
