import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingScreen } from '@/components/LoadingScreen';
import { Screen } from '@/components/Screen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSessionPhase } from '@/store/session/sessionSlice';
import { launch } from '@/store/session/sessionThunks';
import { watchDevice } from '@/store/watchDevice';
import { useFontsSettled } from '@/theme';

void SplashScreen.preventAutoHideAsync();

/** Opens the device's database, and holds the app back until it is known who is signed in. */
export function StartUpGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectSessionPhase);
  const isStarting = !useFontsSettled() || phase === 'starting';

  useEffect(() => {
    void dispatch(launch());
    return dispatch(watchDevice());
  }, [dispatch]);

  useEffect(() => {
    if (!isStarting) SplashScreen.hide();
  }, [isStarting]);

  if (isStarting) return <LoadingScreen />;
  if (phase === 'signedIn' || phase === 'signedOut') return children;

  const hasFailed = phase === 'storageFailed';
  return (
    <Screen>
      <EmptyState
        icon={hasFailed ? 'file-tray-full-outline' : 'browsers-outline'}
        title={t(`startUp.${phase}.title`)}
        message={t(`startUp.${phase}.message`)}
      >
        {hasFailed && (
          <Button small label={t('common.tryAgain')} onPress={() => void dispatch(launch())} />
        )}
      </EmptyState>
    </Screen>
  );
}
