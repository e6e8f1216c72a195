import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AbsenceGate } from '@/components/Connection/AbsenceGate';
import { Button } from '@/components/ui/controls/Button';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { Skeleton } from '@/components/ui/status/Skeleton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { CacheReading } from '@/hooks/useCached';
import { makeStyles } from '@/theme';

/** The screen of an artefact or attempt that is still being read, couldn't be, or is gone. */
export function AbsentRecord(reading: CacheReading) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const goBack = () => navigation.goBack();
  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton width="60%" height={28} />
      <Skeleton height={220} />
    </View>
  );

  return (
    <Screen header={<Header title={t('common.appName')} onBack={goBack} />}>
      <AbsenceGate reading={reading} skeleton={skeleton} failureTitle={t('artefacts.unread')}>
        <EmptyState
          icon="help-circle-outline"
          title={t('artefacts.missing.title')}
          message={t('artefacts.missing.message')}
        >
          <Button small label={t('artefacts.missing.leave')} onPress={goBack} />
        </EmptyState>
      </AbsenceGate>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({ skeleton: { gap: space.lg } }));
