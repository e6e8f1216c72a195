import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FirstSyncGate } from '@/components/FirstSyncGate';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useStyles } from './BotEditor.styles';

/** A link can name a bot that this device has yet to sync, or one that is gone. */
export function MissingBot({ onLeave }: { onLeave: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();

  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton width={72} height={72} />
      <Skeleton height={188} style={styles.skeletonCard} />
      <Skeleton height={220} style={styles.skeletonCard} />
    </View>
  );

  return (
    <Screen header={<Header title={t('bots.edit')} backKind="close" onBack={onLeave} />}>
      <FirstSyncGate skeleton={skeleton} failureTitle={t('editor.loadFailed')}>
        <EmptyState
          icon="help-circle-outline"
          title={t('editor.missing.title')}
          message={t('editor.missing.message')}
        >
          <Button small label={t('editor.missing.leave')} onPress={onLeave} />
        </EmptyState>
      </FirstSyncGate>
    </Screen>
  );
}
