import type { Artefact, Question } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/status/Notice';
import { useAction } from '@/hooks/useAction';
import { useIsSavedAsNote } from '@/hooks/useIsSavedAsNote';
import { selectReported } from '@/store/attempts/attemptsSlice';
import { setReported } from '@/store/attempts/attemptsThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveNote } from '@/store/notes/notesThunks';
import { makeStyles } from '@/theme';

interface QuestionActionsProps {
  quiz: Artefact<'quiz'>;
  question: Question;
  questionIndex: number;
}

export function QuestionActions({ quiz, question, questionIndex }: QuestionActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isReported = useAppSelector((state) =>
    selectReported(state, quiz.id).includes(questionIndex),
  );
  const { prompt, options, correctIndex, explanation } = question;
  const note = {
    botId: quiz.botId,
    text: t('quiz.note', { prompt, rightAnswer: options[correctIndex], explanation }),
  };
  const isSaved = useIsSavedAsNote(note);

  const report = useAction(() => dispatch(setReported(quiz.id, questionIndex, !isReported)));
  const save = useAction(async () => {
    await dispatch(saveNote(note));
    AccessibilityInfo.announceForAccessibility(t('quiz.noteSaved'));
  });

  return (
    <>
      <View style={styles.actions}>
        <Button
          variant="link"
          icon={isSaved ? 'checkmark' : undefined}
          label={t(isSaved ? 'quiz.noteSaved' : 'quiz.saveNote')}
          onPress={isSaved || save.isRunning ? undefined : save.run}
        />
        <Button
          variant="link"
          label={t(isReported ? 'quiz.undoReport' : 'quiz.report')}
          onPress={report.isRunning ? undefined : report.run}
        />
      </View>
      <Notice kind="info" message={isReported ? t('quiz.reported') : undefined} />
      <Notice message={save.error ?? report.error} />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  // The links' words line up with the text, while their larger targets reach past it.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    margin: -space.sm,
  },
}));
