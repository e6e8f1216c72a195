import { tsvFormatRows } from 'd3-dsv';
import type { Sides } from '@/components/Flashcard/CardFace';
import { fieldHtml } from './fieldHtml';

// https://docs.ankiweb.net/importing/text-files.html. A deck named in a column is made if missing.
const HEADERS = ['#separator:Tab', '#html:true', '#notetype:Basic', '#deck column:3'];

// What Anki would take for a comment or a sound, and a spreadsheet for a formula.
const ACTIVE_CHARACTER = /^[#=+@-]|\[(?=sound:)/g;

const field = (side: string) =>
  fieldHtml(side).replace(ACTIVE_CHARACTER, (character) => `&#${character.charCodeAt(0)};`);

/** A deck as the text file that Anki imports. */
export function ankiText(title: string, cards: Sides[]): string {
  const deckName = title.replace(/^[\s=+@-]+/, '');
  const rows = cards.map(({ front, back }) => [field(front), field(back), deckName]);
  return [...HEADERS, tsvFormatRows(rows), ''].join('\n');
}
