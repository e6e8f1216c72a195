import { TIMED_OUT, type Question } from '@lorefinch/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { phraseWords, plainText } from '@/components/RichText/plainText';
import { RichText } from '@/components/RichText/RichText';
import { Text } from '@/components/ui/content/Text';
import { Card } from '@/components/ui/layout/Card';
import { FadeIn } from '@/components/ui/motion/FadeIn';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { makeStyles } from '@/theme';
import { MarkedAnswer } from './MarkedAnswer';

interface FeedbackProps {
  question: Question;
  answer: number;
  /** Said in place of the question's explanation. */
  message?: string;
  /** What can be done with the question. */
  children?: ReactNode;
}

export function Feedback({
  question,
  answer,
  message = question.explanation,
  children,
}: FeedbackProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const verdict = answer === question.correctIndex ? 'right' : 'wrong';
  const title = t(`quiz.verdict.${answer === TIMED_OUT ? 'timedOut' : verdict}`);
  const rightOption = question.options[question.correctIndex] ?? '';
  const rightAnswer = phraseWords(rightOption);
  useAnnouncement(t('quiz.verdict.spoken', { title, rightAnswer, message: plainText(message) }));

  return (
    <FadeIn>
      <Card>
        <View role="alert" style={styles.words}>
          <Text variant="bodyStrong" tone={verdict}>
            {title}
          </Text>
          {/* On a small screen, the options may have scrolled out of sight. */}
          {verdict === 'wrong' && <MarkedAnswer verdict="right" text={rightOption} />}
          <RichText variant="small" text={message} />
        </View>
        {children}
      </Card>
    </FadeIn>
  );
}

const useStyles = makeStyles(({ space }) => ({ words: { gap: space.xs } }));
