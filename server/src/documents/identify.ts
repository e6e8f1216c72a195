import { extname } from 'node:path';
import type { SourceFormat } from '@lorefinch/core';
import { UnreadableDocument } from './document.ts';
import { listArchive } from './formats/archive.ts';

const ZIP = Buffer.from('504b0304', 'hex');
/** The container of .doc and .ppt, and of any Office file with a password. */
const COMPOUND_FILE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const PHOTOS = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e47', 'hex')];
const TEXT_EXTENSIONS = ['.txt', '.text', '.md', '.markdown'];

/** Goes by content first, since names are often wrong. Only text has no mark of its own. */
export function identify(name: string, bytes: Buffer): SourceFormat {
  const extension = extname(name.trim()).toLowerCase();
  const head = bytes.subarray(0, 1024);
  const startsWith = (mark: Buffer | string) => head.indexOf(mark) === 0;

  if (bytes.length === 0) throw new UnreadableDocument('empty');
  if (startsWith('%PDF-')) return 'pdf';
  if (startsWith(COMPOUND_FILE)) {
    throw new UnreadableDocument(
      bytes.includes('EncryptedPackage', 0, 'utf16le') ? 'locked' : 'old_format',
    );
  }
  if (startsWith(ZIP)) return identifyArchive(bytes);
  if (PHOTOS.some(startsWith)) throw new UnreadableDocument('unknown_format');
  if (TEXT_EXTENSIONS.includes(extension)) return 'text';
  // Viewers accept stray bytes before a PDF's header.
  if (head.includes('%PDF-')) return 'pdf';
  if (['.doc', '.ppt'].includes(extension)) throw new UnreadableDocument('old_format');
  throw new UnreadableDocument(
    ['.pdf', '.docx', '.pptx'].includes(extension) ? 'damaged' : 'unknown_format',
  );
}

function identifyArchive(bytes: Buffer): SourceFormat {
  const paths = listArchive(bytes);
  if (paths.some((path) => path.startsWith('word/'))) return 'docx';
  if (paths.some((path) => path.startsWith('ppt/'))) return 'pptx';
  throw new UnreadableDocument('unknown_format');
}
