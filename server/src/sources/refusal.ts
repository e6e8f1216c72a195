import { MAX_LENGTH, type RefusalReason } from '@lorefinch/core';
import { ApiError } from '../http/api-error.ts';

const PAST_A_LIMIT: RefusalReason[] = ['file_too_large', 'too_many_pages', 'material_full'];

export const refusal = (reason: RefusalReason, message: string) =>
  new ApiError(PAST_A_LIMIT.includes(reason) ? 'too_large' : 'unreadable_file', message, {
    reason,
  });

export function requireRoomFor(characters: number): void {
  if (characters <= MAX_LENGTH.material) return;
  const most = MAX_LENGTH.material.toLocaleString('en');
  throw refusal('material_full', `A bot's material can hold at most ${most} characters.`);
}
