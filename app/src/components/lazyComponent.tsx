import { useEffect, useState, type ComponentType } from 'react';

export interface StandbyProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/**
 * A component whose code the web build fetches apart from the rest, with `Standby` in its place
 * until then. Unlike React's `lazy`, it renders at once when it has been preloaded, and a fetch
 * that failed can be tried again.
 */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Standby: ComponentType<NoInfer<Props> & StandbyProps>,
) {
  let loaded: { Component: ComponentType<Props> } | undefined;

  const preload = () =>
    load().then(
      (Component) => (loaded = { Component }),
      () => 'failed' as const,
    );

  function LazyComponent(props: Props) {
    const [outcome, setOutcome] = useState<typeof loaded | 'failed'>(loaded);

    useEffect(() => {
      if (!outcome) void preload().then(setOutcome);
    }, [outcome]);

    if (outcome && outcome !== 'failed') return <outcome.Component {...props} />;
    return (
      <Standby {...props} hasFailed={outcome === 'failed'} onRetry={() => setOutcome(undefined)} />
    );
  }

  return Object.assign(LazyComponent, { preload });
}
