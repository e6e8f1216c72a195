import type { ReviewRating } from '@lorefinch/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BotAvatar } from '@/components/Bots/BotAvatar';
import { Flashcard } from '@/components/Flashcard/Flashcard';
import { SittingProgress } from '@/components/Flashcard/SittingProgress';
import { Feedback } from '@/components/Quiz/Feedback';
import { QuestionActions } from '@/components/Quiz/QuestionActions';
import { QuestionScreen } from '@/components/Quiz/QuestionScreen';
import { QuestionView } from '@/components/Quiz/QuestionView';
import { phraseWords } from '@/components/RichText/plainText';
import { TapGuard } from '@/components/ui/controls/TapGuard';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBot } from '@/hooks/useBot';
import { useSaveToast } from '@/hooks/useSaveToast';
import { useAppDispatch } from '@/store/hooks';
import type { ReviewSitting, Task } from '@/store/reviews/reviewSitting';
import { answerTask, finishTask } from '@/store/reviews/reviewThunks';
import { useStyles } from './Review.styles';

export function TaskPage({ sitting, task }: { sitting: ReviewSitting; task: Task }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { onSaved, onFailed } = useSaveToast();
  const bot = useBot(task.source.botId);
  const { turn, answered, queue } = sitting;

  const finish = useCallback(
    (rating?: ReviewRating) => void dispatch(finishTask(turn, rating)).then(onSaved, onFailed),
    [dispatch, turn, onSaved, onFailed],
  );

  const header = (
    <>
      <Header
        title={bot?.name ?? t('review.title')}
        subtitle={t('review.from', { title: phraseWords(task.source.title) })}
        leading={bot && <BotAvatar bot={bot} size={40} />}
        backKind="close"
        onBack={() => navigation.goBack()}
      />
      <View style={styles.progress}>
        <SittingProgress label={t('review.progress')} sitting={sitting} />
      </View>
    </>
  );

  if ('card' in task) {
    const { front, back } = task.card;
    return (
      <Screen header={header}>
        <TapGuard style={styles.grow}>
          <Flashcard
            turn={task.id}
            front={front}
            back={back}
            cardsBelow={queue.length - 1}
            onRate={finish}
          />
        </TapGuard>
      </Screen>
    );
  }

  const { source, question, questionIndex } = task;
  const ratingOf = (option: number) => (option === question.correctIndex ? 'knew' : 'again');
  const isLast = queue.length === 1 && answered?.rating === 'knew';
  const feedback = answered && (
    <Feedback question={question} answer={answered.answer}>
      <QuestionActions quiz={source} question={question} questionIndex={questionIndex} />
    </Feedback>
  );

  return (
    <QuestionScreen
      header={header}
      feedback={feedback}
      nextLabel={t(isLast ? 'review.finish' : 'review.next')}
      onNext={() => finish()}
    >
      <QuestionView
        question={question}
        answer={answered?.answer}
        onAnswer={(option) =>
          void dispatch(answerTask(turn, option, ratingOf(option))).then(onSaved, onFailed)
        }
      />
    </QuestionScreen>
  );
}
