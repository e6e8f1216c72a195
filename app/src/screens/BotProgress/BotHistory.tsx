import type { Bot } from '@lorefinch/core';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { NoQuizzes } from '@/components/Progress/NoQuizzes';
import { ScoreChart } from '@/components/Progress/ScoreChart';
import { ScoreFigures } from '@/components/Progress/ScoreFigures';
import { Unread } from '@/components/Progress/Unread';
import { useFigures } from '@/components/Progress/useFigures';
import { CardSlice } from '@/components/ui/layout/CardSlice';
import { SectionHeading } from '@/components/ui/layout/SectionHeading';
import { FadeIn } from '@/components/ui/motion/FadeIn';
import { useBottomInset } from '@/hooks/useBottomInset';
import { readBotProgress, readPastAttempts } from '@/store/progress/progressThunks';
import { space } from '@/theme';
import { AttemptRow } from './AttemptRow';
import { useStyles } from './BotProgress.styles';
import { Topics } from './Topics';

const PAGE_SIZE = 30;

export function BotHistory({ bot }: { bot: Bot }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomInset() + space.lg;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const progress = useFigures(useCallback(() => readBotProgress(bot.id), [bot.id]));
  const past = useFigures(useCallback(() => readPastAttempts(bot.id, limit), [bot.id, limit]));
  const { figures } = progress;
  const { figures: attempts } = past;

  if (!figures || !attempts) {
    return (
      <View style={styles.list}>
        <Unread reading={figures ? past : progress} />
      </View>
    );
  }
  if (attempts.length === 0) return <NoQuizzes botId={bot.id} />;

  const summary = (
    <FadeIn style={styles.summary}>
      <ScoreFigures scores={figures} />
      <ScoreChart days={figures.days} />
      <Topics bot={bot} topics={figures.topics} />
      <SectionHeading title={t('progress.attempts.title')} />
    </FadeIn>
  );

  return (
    <FlatList
      role="list"
      aria-label={t('progress.attempts.title')}
      data={attempts}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === attempts.length - 1}>
          <AttemptRow attempt={item} />
        </CardSlice>
      )}
      ListHeaderComponent={summary}
      onEndReached={() => setLimit(attempts.length + PAGE_SIZE)}
      onEndReachedThreshold={1}
      contentContainerStyle={[styles.list, { paddingBottom }]}
    />
  );
}
