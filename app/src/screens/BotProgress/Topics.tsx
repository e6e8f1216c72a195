import type { Bot, Topic } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScoreBar } from '@/components/Progress/ScoreBar';
import { ShortList } from '@/components/Progress/ShortList';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { SectionHeading } from '@/components/ui/layout/SectionHeading';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStyles } from './BotProgress.styles';

export function Topics({ bot, topics }: { bot: Bot; topics: Topic[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  if (topics.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('progress.topics.title')} />
      <ShortList moreLabel={t('progress.topics.more')}>
        {topics.map(({ topic, averageScore, quizzesTaken }) => (
          <View key={topic} style={styles.topic}>
            <ScoreBar name={topic} score={averageScore} colour={bot.colour} />
            <View style={styles.topicFoot}>
              <Text variant="caption" tone="muted">
                {t('progress.topics.taken', { count: quizzesTaken })}
              </Text>
              <Button
                variant="link"
                label={t('progress.topics.practise')}
                aria-label={t('progress.topics.practiseNamed', { topic })}
                onPress={() => navigation.navigate('Chat', { botId: bot.id, quizOn: topic })}
              />
            </View>
          </View>
        ))}
      </ShortList>
    </>
  );
}
