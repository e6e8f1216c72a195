import { useEffect, useState, type ComponentType } from 'react';

export interface StandbyProps {
  hasFailed: boolean;
  onRetry: () => void;
}

const isFetchFailure = (error: unknown) =>
  error instanceof Error && error.name === 'AsyncRequireError';

/**
 * A component whose code the web build fetches apart from the rest, with `Standby` in its place
 * until then. Unlike React's `lazy`, it renders at once when it has been preloaded, and a fetch
 * that failed can be tried again. Code that arrives and then throws is a crash like any other.
 */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Standby: ComponentType<NoInfer<Props> & StandbyProps>,
) {
  let loaded: { Component: ComponentType<Props> } | undefined;

  const preload = () =>
    load().then(
      (Component) => (loaded = { Component }),
      (error: unknown) => ({ error }),
    );

  function LazyComponent(props: Props) {
    const [outcome, setOutcome] = useState<typeof loaded | { error: unknown }>(loaded);

    useEffect(() => {
      if (!outcome) void preload().then(setOutcome);
    }, [outcome]);

    if (outcome && 'Component' in outcome) return <outcome.Component {...props} />;
    if (outcome && !isFetchFailure(outcome.error)) throw outcome.error;
    return (
      <Standby {...props} hasFailed={Boolean(outcome)} onRetry={() => setOutcome(undefined)} />
    );
  }

  return Object.assign(LazyComponent, { preload });
}
