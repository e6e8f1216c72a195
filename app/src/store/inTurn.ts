let last: Promise<unknown> = Promise.resolve();

/** Changes to a run take turns, so each starts from what the one before it saved. */
export function inTurn(change: () => Promise<void> | void): Promise<void> {
  const saved = last.then(change);
  last = saved.catch(() => undefined);
  return saved;
}
