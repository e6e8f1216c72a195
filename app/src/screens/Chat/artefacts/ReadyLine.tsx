import type { Artefact } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { artefactFacts } from '@/components/Artefacts/artefactFacts';
import { useOpenArtefact } from '@/components/Artefacts/useOpenArtefact';
import { scoreText } from '@/components/Progress/scoreText';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectQuizRun } from '@/store/artefacts/artefactsSlice';
import { selectQuizTimer } from '@/store/artefacts/quizTimer';
import { selectLastAttempt } from '@/store/attempts/attemptsSlice';
import { useAppSelector } from '@/store/hooks';
import { CardLine } from './CardLine';

export function ReadyLine({ artefact }: { artefact: Artefact }) {
  const { t } = useTranslation();
  const open = useOpenArtefact();
  if (artefact.type === 'quiz') return <QuizLine quiz={artefact} onOpen={() => open(artefact)} />;
  return (
    <CardLine type={artefact.type} title={artefact.title} detail={artefactFacts(artefact)}>
      <Button small label={t('artefacts.card.open')} onPress={() => open(artefact)} />
    </CardLine>
  );
}

function QuizLine({ quiz, onOpen }: { quiz: Artefact; onOpen: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isUnderWay = useAppSelector((state) => selectQuizRun(state, quiz.id) !== undefined);
  const attempt = useAppSelector((state) => selectLastAttempt(state, quiz.id));
  const seconds = useAppSelector((state) => selectQuizTimer(state, quiz.id));
  const facts = artefactFacts(quiz);

  return (
    <CardLine
      type="quiz"
      title={quiz.title}
      detail={seconds ? t('artefacts.card.timed', { facts, seconds }) : facts}
    >
      {attempt && !isUnderWay ? (
        <>
          <IconButton
            icon="refresh-outline"
            label={t('artefacts.card.retake')}
            size={20}
            tone="muted"
            onPress={onOpen}
          />
          <Button
            small
            variant="tint"
            label={
              attempt.score === null ? t('artefacts.card.result') : scoreText(t, attempt.score)
            }
            onPress={() => navigation.navigate('QuizResult', { attemptId: attempt.id })}
          />
        </>
      ) : (
        <Button
          small
          label={t(isUnderWay ? 'artefacts.card.resume' : 'artefacts.card.start')}
          onPress={onOpen}
        />
      )}
    </CardLine>
  );
}
