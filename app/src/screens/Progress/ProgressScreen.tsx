import { useTranslation } from 'react-i18next';
import { FirstSyncGate } from '@/components/Connection/FirstSyncGate';
import { OfflineLine } from '@/components/Connection/OfflineLine';
import { NoQuizzes } from '@/components/Progress/NoQuizzes';
import { ScoreChart } from '@/components/Progress/ScoreChart';
import { ScoreFigures } from '@/components/Progress/ScoreFigures';
import { CardSkeleton, Unread } from '@/components/Progress/Unread';
import { useFigures } from '@/components/Progress/useFigures';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { FadeIn } from '@/components/ui/motion/FadeIn';
import { selectBots } from '@/store/bots/botsSlice';
import { useAppSelector } from '@/store/hooks';
import { readProgress } from '@/store/progress/progressThunks';
import { selectStudiedDays } from '@/store/progress/studyDaysSlice';
import { BotAverages } from './BotAverages';
import { useStyles } from './Progress.styles';
import { StreakCard } from './StreakCard';
import { StudyCalendar } from './StudyCalendar';

function Overview() {
  const styles = useStyles();
  const hasStudied = useAppSelector((state) => selectStudiedDays(state).length > 0);
  const lastBotId = useAppSelector((state) => selectBots(state)[0]?.id);
  const reading = useFigures(readProgress);
  const { figures } = reading;

  return (
    <FadeIn style={styles.overview}>
      {hasStudied && <StreakCard />}
      {!figures && <Unread reading={reading} />}
      {figures?.quizzesTaken === 0 && <NoQuizzes botId={lastBotId} />}
      {figures && figures.quizzesTaken > 0 && (
        <>
          <ScoreFigures scores={figures} />
          <ScoreChart days={figures.days} />
          <BotAverages averages={figures.bots} />
        </>
      )}
      {figures && hasStudied && <StudyCalendar />}
    </FadeIn>
  );
}

export function ProgressScreen() {
  const { t } = useTranslation();
  const header = (
    <>
      <Header large title={t('common.tabs.Progress')} />
      <OfflineLine />
    </>
  );

  return (
    <Screen header={header}>
      <FirstSyncGate skeleton={<CardSkeleton />} failureTitle={t('progress.loadFailed')}>
        <Overview />
      </FirstSyncGate>
    </Screen>
  );
}
