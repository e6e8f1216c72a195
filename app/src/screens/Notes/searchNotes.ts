import { foldForSearch, searchTerms, type Note } from '@lorefinch/core';

// Folding is the slow part of a search, so each note is folded once and not at each keystroke.
const foldedTexts = new WeakMap<Note, string>();

function foldedTextOf(note: Note): string {
  const folded = foldedTexts.get(note) ?? foldForSearch(note.text);
  foldedTexts.set(note, folded);
  return folded;
}

export function searchNotes(notes: Note[], query: string): Note[] {
  const terms = searchTerms(query);
  return notes.filter((note) => terms.every((term) => foldedTextOf(note).includes(term)));
}
