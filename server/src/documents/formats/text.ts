import { isUtf8 } from 'node:buffer';
import { refusal } from '../refusals.ts';

export function readText(bytes: Buffer): string {
  // NUL is valid UTF-8, but in a text file it is half of a UTF-16 character.
  if (!isUtf8(bytes) || bytes.includes(0)) throw refusal('encoding');
  return bytes.toString('utf8');
}
