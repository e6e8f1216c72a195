import { MAX_FILE_BYTES, MAX_LENGTH, type RefusalReason } from '@lorefinch/core';
import { ApiError } from '../http/api-error.ts';

const MESSAGES: Record<RefusalReason, string> = {
  scanned:
    'This PDF holds pictures of pages, not text. Run it through text recognition (OCR), or paste the text.',
  locked: 'This file is locked with a password. Save a copy without one and add that.',
  damaged: 'This file is damaged, or is not what its name says. Save or download it again.',
  old_format: 'This is an old Office format. Save it as DOCX, PPTX or PDF.',
  unknown_format: 'This kind of file can’t be read. Use PDF, DOCX, PPTX, TXT or Markdown.',
  encoding: 'This text is not saved as UTF-8. Choose UTF-8 under “Save as”, or paste the text.',
  empty: 'There is no text in this file.',
  too_complex: 'This file takes too much time or memory to read. Split it into smaller files.',
  file_too_large: `This file is too large: the limit is ${MAX_FILE_BYTES / 2 ** 20} MB.`,
  too_many_pages: 'This file has too many pages. Add only the chapters you need.',
  material_full: `A bot's material can hold at most ${MAX_LENGTH.material.toLocaleString('en')} characters.`,
};

const PAST_A_LIMIT: RefusalReason[] = ['file_too_large', 'too_many_pages', 'material_full'];

export const refusal = (reason: RefusalReason) =>
  new ApiError(PAST_A_LIMIT.includes(reason) ? 'too_large' : 'unreadable_file', MESSAGES[reason], {
    reason,
  });

export function requireRoomFor(characters: number): void {
  if (characters > MAX_LENGTH.material) throw refusal('material_full');
}
