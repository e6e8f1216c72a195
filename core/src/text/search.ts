// Accents of Latin, Greek and Cyrillic, and the optional vowel marks of Hebrew and Arabic. Other
// combining marks stay: in Hindi, Thai or Japanese they make a different letter.
const OPTIONAL_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|[\u064b-\u065f]|\u0670|\u0640/g;

// Letters that Unicode doesn't decompose, but that people type without their stroke or ligature.
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** The form in which texts are compared in a search: blind to case, accents and width. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter)
    .normalize('NFC');
}

/** A text matches a query when its folded form contains every one of these. */
export function searchTerms(query: string): string[] {
  return foldForSearch(query).split(/\s+/).filter(Boolean);
}

export function matchesSearch(text: string, query: string): boolean {
  if (query === '') return true;
  const folded = foldForSearch(text);
  return searchTerms(query).every((term) => folded.includes(term));
}
