import { useTranslation } from 'react-i18next';
import { BotAvatar } from '@/components/Bots/BotAvatar';
import { ScoreBar } from '@/components/Progress/ScoreBar';
import { scoreText } from '@/components/Progress/scoreText';
import { ShortList } from '@/components/Progress/ShortList';
import { Chevron } from '@/components/ui/content/Chevron';
import { Touchable } from '@/components/ui/controls/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBot } from '@/hooks/useBot';
import type { BotAverage } from '@/store/progress/progressThunks';
import { useStyles } from './Progress.styles';

function AverageRow({ botId, averageScore, quizzesTaken: count }: BotAverage) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const bot = useBot(botId);
  if (!bot) return null;

  const { name, colour } = bot;
  return (
    <Touchable
      feedback="wash"
      aria-label={t('progress.botAverage', { name, count, score: scoreText(t, averageScore) })}
      onPress={() => navigation.navigate('BotProgress', { botId })}
      style={styles.row}
    >
      <BotAvatar bot={bot} size={40} />
      <ScoreBar name={name} score={averageScore} colour={colour} />
      <Chevron />
    </Touchable>
  );
}

export function BotAverages({ averages }: { averages: BotAverage[] }) {
  const { t } = useTranslation();
  return (
    <ShortList role="group" aria-label={t('progress.byBot')} moreLabel={t('progress.moreBots')}>
      {averages.map((average) => (
        <AverageRow key={average.botId} {...average} />
      ))}
    </ShortList>
  );
}
