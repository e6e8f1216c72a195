import type { parseDocument } from 'htmlparser2';

export type MarkupNode = ReturnType<typeof parseDocument>['children'][number];

/** Marks an exponent, so that 10⁸ is not read as 108. */
export const raised = (text: string) => (/^[-−+]?\d/.test(text) ? `^${text}` : text);

/** One line a row, so that a value stays beside its label. */
export function tableRow(cells: string[]): string {
  const texts = cells.map((cell) => cell.replace(/\s+/g, ' ').trim());
  return texts.some(Boolean) ? `${texts.join(' | ')}\n` : '';
}
