import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FirstSyncGate } from '@/components/Connection/FirstSyncGate';
import { Button } from '@/components/ui/controls/Button';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { Skeleton } from '@/components/ui/status/Skeleton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ReadingPhase } from '@/store/readings/readingsSlice';
import { makeStyles } from '@/theme';

/** The screen of an artefact or attempt that is still being read, couldn't be, or is gone. */
export function AbsentRecord({ phase, retry }: { phase: ReadingPhase; retry: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const goBack = () => navigation.goBack();
  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton width="60%" height={28} />
      <Skeleton width="100%" height={220} />
    </View>
  );

  return (
    <Screen header={<Header title={t('common.appName')} onBack={goBack} />}>
      {phase === 'reading' && (
        <View role="progressbar" aria-label={t('common.loading')}>
          {skeleton}
        </View>
      )}
      {phase === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          title={t('artefacts.unread.title')}
          message={t('artefacts.unread.message')}
        >
          <Button small label={t('common.tryAgain')} onPress={retry} />
        </EmptyState>
      )}
      {phase === 'read' && (
        <FirstSyncGate skeleton={skeleton} failureTitle={t('artefacts.unread.title')}>
          <EmptyState
            icon="help-circle-outline"
            title={t('artefacts.missing.title')}
            message={t('artefacts.missing.message')}
          >
            <Button small label={t('artefacts.missing.leave')} onPress={goBack} />
          </EmptyState>
        </FirstSyncGate>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({ skeleton: { gap: space.lg } }));
