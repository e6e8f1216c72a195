import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/controls/Button';
import type { Release, Releases } from '@/services/releases';
import { selectBots } from '@/store/bots/botsSlice';
import { useAppSelector } from '@/store/hooks';
import { selectHasSynced } from '@/store/sync/syncSlice';
import { QuietLine } from './QuietLine';

const ReadyRelease = createContext<Release | undefined>(undefined);

interface ReleaseProviderProps {
  releases: Releases | undefined;
  children: ReactNode;
}

export function ReleaseProvider({ releases, children }: ReleaseProviderProps) {
  const [ready, setReady] = useState<Release>();
  const isHomeReady = useAppSelector(
    (state) => selectHasSynced(state) || selectBots(state).length > 0,
  );
  const isWatching = useRef(false);

  useEffect(() => {
    // The first download of the whole app waits until Home has its content.
    if (!releases || isWatching.current || !(releases.isKept || isHomeReady)) return;
    isWatching.current = true;
    // A browser that refuses to keep the app still runs it online.
    releases.watch(setReady).catch(() => undefined);
  }, [releases, isHomeReady]);

  return <ReadyRelease value={ready}>{children}</ReadyRelease>;
}

/** Belongs only where a reload interrupts nothing. */
export function ReleaseOffer() {
  const { t } = useTranslation();
  const release = use(ReadyRelease);
  if (!release) return null;
  return (
    <QuietLine icon="sparkles-outline" message={t('common.release.ready')}>
      <Button variant="link" label={t('common.release.reload')} onPress={release.open} />
    </QuietLine>
  );
}
