import { TIMED_OUT, type Artefact, type Question } from '@lorefinch/core';
import { useCallback, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { Button } from '@/components/Button';
import { useReducedMotion } from '@/components/motion';
import { Feedback } from '@/components/Quiz/Feedback';
import { QuestionView } from '@/components/Quiz/QuestionView';
import { ShortQuizNotice } from '@/components/Quiz/ShortQuizNotice';
import { TapGuard } from '@/components/Quiz/TapGuard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useShortcuts } from '@/hooks/useShortcuts';
import type { QuizRun } from '@/services/quizRun';
import { useAppDispatch } from '@/store/hooks';
import { placeOf, type RunEvent } from '@/store/quiz/runMachine';
import { advanceRun } from '@/store/quiz/runThunks';
import { QuestionActions } from './QuestionActions';
import { useStyles } from './Quiz.styles';
import { useRunClock } from './useRunClock';

interface QuestionPageProps {
  header: ReactNode;
  quiz: Artefact<'quiz'>;
  run: QuizRun;
  question: Question;
  questionIndex: number;
  isLast: boolean;
}

export function QuestionPage({
  header,
  quiz,
  run,
  question,
  questionIndex,
  isLast,
}: QuestionPageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showFailure = useFailureToast();
  const isStill = useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const place = placeOf(run);
  const answer = run.answers[place];

  const send = useCallback(
    (event: RunEvent) => void dispatch(advanceRun(quiz.id, event)).catch(showFailure),
    [dispatch, quiz.id, showFailure],
  );
  const moveOn = () => send({ type: 'continued', place });
  // The page ends with the feedback, so this shows all of a short one and the top of a long one.
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isStill });

  useRunClock(run, send);
  useShortcuts({ Enter: moveOn });

  const footer =
    answer === undefined ? (
      <View style={styles.hint}>
        <Text variant="small" tone="muted" centered>
          {t('quiz.choose')}
        </Text>
      </View>
    ) : (
      <Button label={t(isLast ? 'quiz.seeResult' : 'quiz.next')} onPress={moveOn} />
    );

  return (
    <Screen header={header} footer={footer} scroll={false}>
      <ScrollView ref={scroller} contentContainerStyle={styles.page}>
        {isLast && !run.questionIndexes && <ShortQuizNotice quiz={quiz} />}
        <QuestionView
          question={question}
          answer={answer}
          onAnswer={(option) => send({ type: 'answered', place, answer: option })}
        />
        {answer !== undefined && (
          <TapGuard onLayout={reveal}>
            {answer === TIMED_OUT ? (
              <Feedback question={question} answer={answer} message={t('quiz.timedOut')} />
            ) : (
              <Feedback question={question} answer={answer}>
                <QuestionActions quiz={quiz} question={question} questionIndex={questionIndex} />
              </Feedback>
            )}
          </TapGuard>
        )}
      </ScrollView>
    </Screen>
  );
}
