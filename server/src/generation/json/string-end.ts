export type StringRole = 'key' | 'value' | 'element';

export const CLOSING_QUOTES: Partial<Record<string, string>> = { '"': '"', "'": "'", '“': '”' };

const NEXT_KEY = String.raw`(?:["'“][^"\n]*["'”]|\w+)\s*:`;
const LINE_END = String.raw`[ \t,]*(?:[\r\n]|/[/*]|$)`;

/** What follows a string's real end. Any other quotation mark is one that wasn't escaped. */
const AFTER: Record<StringRole, RegExp> = {
  key: /(?:)/y,
  value: new RegExp(String.raw`${LINE_END}|[\s,]*(?:\}|\.{3}|…|${NEXT_KEY})`, 'y'),
  element: new RegExp(String.raw`${LINE_END}|\s*[,\]]|\s+"`, 'y'),
};

export function matchAt(pattern: RegExp, text: string, index: number): string | undefined {
  pattern.lastIndex = index;
  return pattern.exec(text)?.[0];
}

/** Looks for a string's closing quote. Gives the text's length if it hasn't come yet. */
export function stringEnd(text: string, from: number, quote: string, role: StringRole): number {
  for (let index = from; index < text.length; index += 1) {
    if (text[index] === '\\') index += 1;
    else if (text[index] === quote && matchAt(AFTER[role], text, index + 1) !== undefined)
      return index;
  }
  return text.length;
}
