import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/layout/Screen';
import { lazyComponent, type StandbyProps } from '@/components/ui/lazy/lazyComponent';
import { FailedState } from '@/components/ui/status/FailedState';
import { LoadingScreen } from '@/components/ui/status/LoadingScreen';
import { failureText } from '@/i18n';

function ScreenStandby({ hasFailed, onRetry }: StandbyProps) {
  const { t } = useTranslation();
  if (!hasFailed) return <LoadingScreen />;
  return (
    <Screen>
      <FailedState
        icon="cloud-offline-outline"
        title={t('startUp.screenFailed')}
        message={failureText('network')}
        onRetry={onRetry}
      />
    </Screen>
  );
}

const loadStudyScreens = () => import('./studyScreens');
type StudyScreens = Awaited<ReturnType<typeof loadStudyScreens>>;

/** One of the screens whose code the web build fetches after its first load. */
export const lazyScreen = <Props extends object>(
  pick: (screens: StudyScreens) => ComponentType<Props>,
) => lazyComponent<Props>(() => loadStudyScreens().then(pick), ScreenStandby);
