import type { Bot } from '@lorefinch/core';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoQuizzes } from '@/components/Progress/NoQuizzes';
import { ScoreChart } from '@/components/Progress/ScoreChart';
import { ScoreFigures } from '@/components/Progress/ScoreFigures';
import { useFigures } from '@/components/Progress/useFigures';
import { CardSlice } from '@/components/ui/layout/CardSlice';
import { List } from '@/components/ui/layout/List';
import { SectionHeading } from '@/components/ui/layout/SectionHeading';
import { FadeIn } from '@/components/ui/motion/FadeIn';
import { readBotProgress, readPastAttempts } from '@/store/progress/progressThunks';
import { AttemptRow } from './AttemptRow';
import { useStyles } from './BotProgress.styles';
import { Topics } from './Topics';

const PAGE_SIZE = 30;

export function BotHistory({ bot }: { bot: Bot }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const progress = useFigures(useCallback(() => readBotProgress(bot.id), [bot.id]));
  const past = useFigures(useCallback(() => readPastAttempts(bot.id, limit), [bot.id, limit]));
  const { figures } = progress;
  const attempts = (figures && past.figures) ?? [];

  const summary = figures && attempts.length > 0 && (
    <FadeIn style={styles.summary}>
      <ScoreFigures scores={figures} />
      <ScoreChart days={figures.days} />
      <Topics bot={bot} topics={figures.topics} />
      <SectionHeading title={t('progress.attempts.title')} />
    </FadeIn>
  );

  return (
    <List
      label={t('progress.attempts.title')}
      data={attempts}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === attempts.length - 1}>
          <AttemptRow attempt={item} />
        </CardSlice>
      )}
      header={summary}
      empty={<NoQuizzes botId={bot.id} reading={figures ? past : progress} />}
      onEndReached={() => setLimit(attempts.length + PAGE_SIZE)}
    />
  );
}
