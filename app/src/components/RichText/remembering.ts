/** Keeps the results for the `limit` most recently used arguments. */
export function remembering<Args extends (string | boolean)[], Result>(
  limit: number,
  compute: (...args: Args) => Result,
) {
  const entries = new Map<string, { result: Result }>();
  return (...args: Args): Result => {
    const key = JSON.stringify(args);
    const entry = entries.get(key) ?? { result: compute(...args) };
    entries.delete(key);
    entries.set(key, entry);
    const [oldest] = entries.keys();
    if (oldest && entries.size > limit) entries.delete(oldest);
    return entry.result;
  };
}
