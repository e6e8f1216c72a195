export interface SharedFile {
  /** With its extension. It may hold any text, such as a title. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

// At four bytes a character, this stays within a file system's 255.
const MAX_STEM_CHARACTERS = 60;

/** A name that every file system takes, and that names no other folder. */
export function safeFileName(name: string): string {
  const dot = name.lastIndexOf('.');
  const words = name.slice(0, dot).replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ');
  const stem = Array.from(words.trim()).slice(0, MAX_STEM_CHARACTERS).join('').trim();
  return `${stem || 'Lorefinch'}${name.slice(dot)}`;
}
