import type { RefusalReason } from '@lorefinch/core';
import { UnreadableDocument } from './document.ts';

const MESSAGES = {
  scanned:
    'This PDF holds pictures of pages, not text. Run it through text recognition (OCR), or paste the text.',
  locked: 'This file is locked with a password. Save a copy without one and add that.',
  damaged: 'This file is damaged, or is not what its name says. Save or download it again.',
  old_format: 'This is an old Office format. Save it as DOCX, PPTX or PDF.',
  unknown_format: 'This kind of file can’t be read. Use PDF, DOCX, PPTX, TXT or Markdown.',
  encoding: 'This text is not saved as UTF-8. Choose UTF-8 under “Save as”, or paste the text.',
  empty: 'There is no text in this file.',
  too_complex: 'This file takes too much time or memory to read. Split it into smaller files.',
  too_many_pages: 'This file has too many pages. Add only the chapters you need.',
  material_full: 'This file has more text than a bot can hold. Add only the chapters you need.',
} satisfies Partial<Record<RefusalReason, string>>;

export const refusal = (reason: keyof typeof MESSAGES) =>
  new UnreadableDocument(reason, MESSAGES[reason]);
