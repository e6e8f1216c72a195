import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FadeIn } from '@/components/FadeIn';
import { FirstSyncGate } from '@/components/FirstSyncGate';
import { Header } from '@/components/Header';
import { OfflineLine } from '@/components/OfflineLine';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { selectBots } from '@/store/bots/botsSlice';
import { useAppSelector } from '@/store/hooks';
import { selectStudiedDays } from '@/store/progress/studyDaysSlice';
import { useStyles } from './Progress.styles';
import { StreakCard } from './StreakCard';

function NothingStudied() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const botId = useAppSelector((state) => selectBots(state)[0]?.id);

  return (
    <EmptyState
      icon="flame"
      title={t('progress.empty.title')}
      message={t('progress.empty.message')}
    >
      {botId === undefined ? (
        <Button
          small
          label={t('progress.empty.create')}
          onPress={() => navigation.navigate('BotEditor')}
        />
      ) : (
        <Button
          small
          label={t('progress.empty.ask')}
          onPress={() => navigation.navigate('Chat', { botId })}
        />
      )}
    </EmptyState>
  );
}

export function ProgressScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasStudied = useAppSelector((state) => selectStudiedDays(state).length > 0);

  const header = (
    <>
      <Header large title={t('common.tabs.Progress')} />
      <OfflineLine />
    </>
  );

  return (
    <Screen header={header}>
      <FirstSyncGate
        skeleton={<Skeleton height={168} style={styles.skeleton} />}
        failureTitle={t('progress.loadFailed')}
      >
        {hasStudied ? (
          <FadeIn>
            <StreakCard />
          </FadeIn>
        ) : (
          <NothingStudied />
        )}
      </FirstSyncGate>
    </Screen>
  );
}
