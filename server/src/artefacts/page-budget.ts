import { MAX_JSON_BYTES } from '@lorefinch/core';

/** How many records of these sizes, from the first, go on one page. The one that fills it does. */
export function countFitting(payloadBytes: number[]): number {
  let used = 0;
  const filling = payloadBytes.findIndex((bytes) => (used += bytes) >= MAX_JSON_BYTES);
  return filling === -1 ? payloadBytes.length : filling + 1;
}
