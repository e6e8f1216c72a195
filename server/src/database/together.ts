// What PostgreSQL answers to every statement that follows a failed one.
const TRANSACTION_ABORTED = '25P02';

const isConsequence = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === TRANSACTION_ABORTED;

/**
 * Runs steps of one transaction that don't depend on each other, so that their statements share a
 * round trip. A failure waits for the other steps, or one of them could write after the rollback.
 * It is that of the earliest step listed that failed by itself, as if they had run in turn.
 */
export async function together<Steps extends Promise<unknown>[]>(
  ...steps: Steps
): Promise<{ [Index in keyof Steps]: Awaited<Steps[Index]> }> {
  for (const outcome of await Promise.allSettled<unknown>(steps)) {
    if (outcome.status === 'rejected' && !isConsequence(outcome.reason)) throw outcome.reason;
  }
  return Promise.all(steps);
}
