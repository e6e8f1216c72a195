import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { UnreadableDocument } from '../document.ts';

export function readText(bytes: Buffer): string {
  const text = legacyHookDecode(bytes);
  const isGarbled = text.includes('\0') || (text.includes('\uFFFD') && !isUtf8(bytes));
  if (isGarbled) throw new UnreadableDocument('encoding');
  return text;
}
