import type { Bot, Topic } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListRow';
import { ScoreBar } from '@/components/Progress/ScoreBar';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useStyles } from './BotProgress.styles';

const SHOWN_AT_FIRST = 5;
const ADDED_BY_A_TAP = 20;

export function Topics({ bot, topics }: { bot: Bot; topics: Topic[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (topics.length === 0) return null;

  return (
    <>
      <Text role="heading" aria-level={2} variant="bodyStrong" style={styles.section}>
        {t('progress.topics.title')}
      </Text>
      <ListCard>
        {topics.slice(0, shown).map(({ topic, averageScore, quizzesTaken }) => (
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
        {topics.length > shown && (
          <Button
            variant="link"
            label={t('progress.topics.more')}
            onPress={() => setShown(shown + ADDED_BY_A_TAP)}
          />
        )}
      </ListCard>
    </>
  );
}
