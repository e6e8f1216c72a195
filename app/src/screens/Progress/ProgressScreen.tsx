import { useTranslation } from 'react-i18next';
import { FirstSyncGate } from '@/components/Connection/FirstSyncGate';
import { StatusHeader } from '@/components/Connection/StatusHeader';
import { NoQuizzes } from '@/components/Progress/NoQuizzes';
import { ScoreChart } from '@/components/Progress/ScoreChart';
import { ScoreFigures } from '@/components/Progress/ScoreFigures';
import { useFigures } from '@/components/Progress/useFigures';
import { Screen } from '@/components/ui/layout/Screen';
import { FadeIn } from '@/components/ui/motion/FadeIn';
import { CardSkeleton } from '@/components/ui/status/Skeleton';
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
      {figures && figures.quizzesTaken > 0 ? (
        <>
          <ScoreFigures scores={figures} />
          <ScoreChart days={figures.days} />
          <BotAverages averages={figures.bots} />
        </>
      ) : (
        <NoQuizzes botId={lastBotId} reading={reading} />
      )}
      {figures && hasStudied && <StudyCalendar />}
    </FadeIn>
  );
}

export function ProgressScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<StatusHeader large title={t('common.tabs.Progress')} />}>
      <FirstSyncGate skeleton={<CardSkeleton />} failureTitle={t('progress.loadFailed')}>
        <Overview />
      </FirstSyncGate>
    </Screen>
  );
}
