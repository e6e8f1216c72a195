/**
 * Runs steps of one transaction that don't depend on each other, so that their statements share a
 * round trip. A failure waits for the other steps, or one of them could write after the rollback.
 */
export function together<Steps extends Promise<unknown>[]>(
  ...steps: Steps
): Promise<{ [Index in keyof Steps]: Awaited<Steps[Index]> }> {
  return Promise.all(steps).finally(() => Promise.allSettled(steps));
}
