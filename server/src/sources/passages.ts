import { setImmediate as letOthersRun } from 'node:timers/promises';
import { isBlank, lengthOf } from '@lorefinch/core';
import type { PageText } from '../entities/passage.entity.ts';
import { refusal, requireRoomFor } from './refusal.ts';
import { split } from './split.ts';

/** Cuts each page into passages, and gives up as soon as they are more than a bot can hold. */
export async function passagesOf(parts: PageText[]) {
  const passages: PageText[] = [];
  let characters = 0;
  for (const { page, text } of parts) {
    for (const piece of split(text)) {
      characters += lengthOf(piece);
      requireRoomFor(characters);
      if (!isBlank(piece)) passages.push({ page, text: piece.trim() });
      await letOthersRun();
    }
  }
  if (passages.length === 0) throw refusal('empty');
  return { passages, characters };
}
