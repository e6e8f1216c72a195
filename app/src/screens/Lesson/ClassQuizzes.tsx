import type { Bot, QuizStats } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { CardHeading } from '@/components/ui/layout/CardHeading';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { ClassQuiz } from './ClassQuiz';

/** How a class did in each quiz that its teacher shared. */
export function ClassQuizzes({ bot, quizzes }: { bot: Bot; quizzes: QuizStats[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openLibrary = () => navigation.navigate('Library', { botId: bot.id });

  if (quizzes.length > 0) {
    return (
      <>
        {quizzes.map((quiz) => (
          <ClassQuiz key={quiz.artefactId} {...quiz} />
        ))}
        <Button
          variant="link"
          icon="albums-outline"
          label={t('classwork.quizzes.shareAnother')}
          onPress={openLibrary}
        />
      </>
    );
  }

  return (
    <Card>
      <CardHeading
        title={t('classwork.quizzes.title')}
        link={{ label: t('classwork.quizzes.openLibrary'), onPress: openLibrary }}
      />
      <Text variant="small" tone="muted">
        {t('classwork.quizzes.empty')}
      </Text>
    </Card>
  );
}
