import type { LessonPreview } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BotAvatar } from '@/components/Bots/BotAvatar';
import { Heading } from '@/components/ui/content/Heading';
import { Text } from '@/components/ui/content/Text';
import { botTagline } from '@/i18n';
import { makeStyles } from '@/theme';

export function LessonHero({ lesson }: { lesson: LessonPreview }) {
  // Subscribes to the language, which `botTagline` follows.
  useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View style={styles.avatar}>
        <BotAvatar bot={lesson} size={72} ringed />
      </View>
      <Heading variant="title" centered>
        {lesson.name}
      </Heading>
      <Text variant="small" tone="muted" centered>
        {botTagline(lesson)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  hero: { paddingVertical: space.sm },
  avatar: { alignItems: 'center', marginBottom: space.md },
}));
