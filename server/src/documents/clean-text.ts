// Ligatures, shaped Hebrew and Arabic letters, and the radicals that CJK fonts give for ideographs.
// NFKC on everything would also turn x² into x2.
const PRESENTATION_FORMS = /[\u2E80-\u2FD5\uFB00-\uFDFF\uFE70-\uFEFC]/gu;
const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const INVISIBLE = /(?![\t\n])[\p{Cc}\p{Cs}\u00AD\uFEFF]/gu;

/** Text as it would be typed, without the NULs and lone surrogates that PostgreSQL refuses. */
export const cleanText = (text: string) =>
  text
    .replace(LINE_BREAKS, '\n')
    .replace(INVISIBLE, '')
    .replace(PRESENTATION_FORMS, (form) => form.normalize('NFKC'))
    .normalize('NFC')
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
