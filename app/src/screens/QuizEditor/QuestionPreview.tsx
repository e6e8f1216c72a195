import type { Question } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuestionView } from '@/components/Quiz/QuestionView';
import { RichText } from '@/components/RichText/RichText';
import { Text } from '@/components/ui/content/Text';
import { useStyles } from './QuizEditor.styles';

/** What a student sees after giving the right answer. */
export function QuestionPreview({ question }: { question: Question }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <QuestionView question={question} answer={question.correctIndex} onAnswer={() => undefined} />
      <View style={styles.labelled}>
        <Text variant="captionStrong" tone="muted">
          {t('classwork.editor.explanation')}
        </Text>
        <RichText variant="small" text={question.explanation} />
      </View>
    </>
  );
}
