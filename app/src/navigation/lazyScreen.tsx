import { useEffect, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingScreen } from '@/components/LoadingScreen';
import { Screen } from '@/components/Screen';
import { failureText } from '@/i18n';

/**
 * A screen whose code the web build fetches apart from the rest. Unlike React's `lazy`, it renders
 * at once when it has been preloaded, and a fetch that failed can be tried again.
 */
export function lazyScreen<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  let loaded: { Component: ComponentType<Props> } | undefined;

  const preload = () =>
    load().then(
      (Component) => (loaded = { Component }),
      () => 'failed' as const,
    );

  function LazyScreen(props: Props) {
    const { t } = useTranslation();
    const [outcome, setOutcome] = useState<typeof loaded | 'failed'>(loaded);

    useEffect(() => {
      if (!outcome) void preload().then(setOutcome);
    }, [outcome]);

    if (!outcome) return <LoadingScreen />;
    if (outcome !== 'failed') return <outcome.Component {...props} />;
    return (
      <Screen>
        <EmptyState
          icon="cloud-offline-outline"
          title={t('startUp.screenFailed')}
          message={failureText('network')}
        >
          <Button small label={t('common.tryAgain')} onPress={() => setOutcome(undefined)} />
        </EmptyState>
      </Screen>
    );
  }

  return Object.assign(LazyScreen, { preload });
}
