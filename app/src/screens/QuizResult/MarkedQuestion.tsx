import type { Artefact, Mark } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MarkedAnswer } from '@/components/Quiz/MarkedAnswer';
import { QuestionActions } from '@/components/Quiz/QuestionActions';
import { RichText } from '@/components/RichText/RichText';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { useAskBot } from '@/hooks/useAskBot';
import { useStyles } from './QuizResult.styles';

export function MarkedQuestion({ quiz, mark }: { quiz: Artefact<'quiz'>; mark: Mark }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const askBot = useAskBot();
  const question = quiz.payload.questions[mark.questionIndex];
  if (!question) return null;

  const { prompt, options, correctIndex, explanation } = question;
  const chosen = options[mark.answer];
  const rightAnswer = options[correctIndex] ?? '';
  const why = chosen === undefined ? 'whyTimedOut' : 'whyChosen';
  const askWhy = () => askBot(quiz.botId, t(`quiz.result.${why}`, { prompt, chosen, rightAnswer }));

  return (
    <Card role="listitem">
      <View style={styles.words}>
        <RichText variant="label" text={prompt} />
        {!mark.isRight && (
          <MarkedAnswer verdict="wrong" text={chosen ?? t('quiz.result.timedOut')} />
        )}
        <MarkedAnswer verdict="right" text={rightAnswer} />
        <RichText variant="small" text={explanation} />
      </View>
      {!mark.isRight && (
        <Button small variant="tint" label={t('quiz.result.askWhy')} onPress={askWhy} />
      )}
      <QuestionActions quiz={quiz} question={question} questionIndex={mark.questionIndex} />
    </Card>
  );
}
