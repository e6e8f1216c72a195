import type { Bot, QuizStats } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { ClassQuiz } from './ClassQuiz';
import { useStyles } from './Classwork.styles';

/** How a class did in each quiz that its teacher shared. */
export function ClassQuizzes({ bot, quizzes }: { bot: Bot; quizzes: QuizStats[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  if (quizzes.length > 0)
    return quizzes.map((quiz) => <ClassQuiz key={quiz.artefactId} {...quiz} />);

  return (
    <Card>
      <View style={styles.spread}>
        <Text role="heading" aria-level={2} variant="label" style={styles.fill}>
          {t('classwork.quizzes.title')}
        </Text>
        <Button
          variant="link"
          label={t('classwork.quizzes.openLibrary')}
          onPress={() => navigation.navigate('Library', { botId: bot.id })}
          style={styles.link}
        />
      </View>
      <Text variant="small" tone="muted">
        {t('classwork.quizzes.empty')}
      </Text>
    </Card>
  );
}
