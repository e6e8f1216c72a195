import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { Screen } from '@/components/ui/layout/Screen';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { LoadingScreen } from '@/components/ui/status/LoadingScreen';
import { useHasLasted } from '@/hooks/useHasLasted';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSessionPhase } from '@/store/session/sessionSlice';
import { watchDevice } from '@/store/watchDevice';
import { useFontsSettled } from '@/theme';
import { TakeOver } from './TakeOver';
import { useLanguageSettled } from './useLanguageSettled';

const SLOW_START_MS = 10_000;

const ICONS = {
  starting: 'hourglass-outline',
  needsHttps: 'lock-open-outline',
  outdated: 'download-outline',
  storageFailed: 'file-tray-full-outline',
  waitingForOtherTab: 'browsers-outline',
} as const;

/** Holds the app back until it is known who is signed in. */
export function StartUpGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectSessionPhase);
  const hasWords = useLanguageSettled();
  const isStarting = !useFontsSettled() || !hasWords || phase === 'starting';
  // In a browser, the database never answers if its worker couldn't be fetched.
  const isSlow = useHasLasted(isStarting, SLOW_START_MS);
  const isLoading = isStarting && !isSlow;

  useEffect(() => dispatch(watchDevice()), [dispatch]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return <LoadingScreen />;
  if (phase === 'signedIn' || phase === 'signedOut') return children;

  // Browsers give a page no database over plain http, except on localhost.
  const obstacle = Platform.OS === 'web' && !window.isSecureContext ? 'needsHttps' : phase;
  return (
    <Screen>
      <EmptyState
        icon={ICONS[obstacle]}
        title={t(`startUp.${obstacle}.title`)}
        message={t(`startUp.${obstacle}.message`)}
      >
        {obstacle === 'waitingForOtherTab' && <TakeOver />}
        {/* A database worker that has failed once stays broken until the page is loaded anew. */}
        {(obstacle === 'storageFailed' || obstacle === 'starting') && (
          <Button small label={t('common.tryAgain')} onPress={() => void reloadAppAsync()} />
        )}
      </EmptyState>
    </Screen>
  );
}
