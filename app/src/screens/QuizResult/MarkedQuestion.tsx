import type { Artefact, Mark } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuestionActions } from '@/components/Quiz/QuestionActions';
import { VERDICT_ICONS, type Verdict } from '@/components/Quiz/verdicts';
import { RichText } from '@/components/RichText/RichText';
import { Icon } from '@/components/ui/content/Icon';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { useAskBot } from '@/hooks/useAskBot';
import { useStyles } from './QuizResult.styles';

function Answer({ verdict, text }: { verdict: Verdict; text: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.answer}>
      <View accessible role="img" aria-label={t(`quiz.result.answer.${verdict}`)}>
        <Icon name={VERDICT_ICONS[verdict]} size={18} tone={verdict} />
      </View>
      <View style={styles.answerText}>
        <RichText inline variant="small" tone={verdict} text={text} />
      </View>
    </View>
  );
}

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
        {!mark.isRight && <Answer verdict="wrong" text={chosen ?? t('quiz.result.timedOut')} />}
        <Answer verdict="right" text={rightAnswer} />
        <RichText variant="small" text={explanation} />
      </View>
      {!mark.isRight && (
        <Button small variant="tint" label={t('quiz.result.askWhy')} onPress={askWhy} />
      )}
      <QuestionActions quiz={quiz} question={question} questionIndex={mark.questionIndex} />
    </Card>
  );
}
