import { MAX_ITEMS, type Artefact } from '@lorefinch/core';
import { useCallback } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorGate } from '@/components/Artefacts/editor/EditorGate';
import { ListEditor } from '@/components/Artefacts/editor/ListEditor';
import type { AppScreenProps } from '@/navigation/types';
import { saveQuiz } from '@/store/artefacts/artefactsThunks';
import { selectLastAttempt } from '@/store/attempts/attemptsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { QuestionCard } from './QuestionCard';
import { blankQuestion, useQuizForm } from './useQuizForm';

export function QuizEditorScreen({ route }: AppScreenProps<'QuizEditor'>) {
  return (
    <EditorGate artefactId={route.params.artefactId} type="quiz">
      {(quiz) => <QuizEditor quiz={quiz} openAt={route.params.questionIndex} />}
    </EditorGate>
  );
}

function QuizEditor({ quiz, openAt }: { quiz: Artefact<'quiz'>; openAt?: number }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useQuizForm(quiz);
  const { control, getValues, trigger } = draft.form;
  const questions = useFieldArray({ control, name: 'questions' });
  const read = useCallback((index: number) => getValues(`questions.${index}`), [getValues]);
  // The device holds its user's attempts, but none of the students'.
  const isTaken = useAppSelector((state) => Boolean(selectLastAttempt(state, quiz.id)));
  const versionNote = t(isTaken ? 'classwork.version.taken' : 'classwork.version.shared');

  const addQuestion = () =>
    questions.append(blankQuestion(), { focusName: `questions.${questions.fields.length}.prompt` });

  return (
    <ListEditor
      artefact={quiz}
      draft={draft}
      list={{ ...questions, read }}
      maxItems={MAX_ITEMS.questions}
      openAt={openAt}
      saveNote={isTaken || quiz.shared ? versionNote : undefined}
      hasProblem={(errors, index) => Boolean(errors.questions?.[index])}
      renderItem={(item) => <QuestionCard control={control} trigger={trigger} {...item} />}
      onAdd={addQuestion}
      onSave={(values) => dispatch(saveQuiz(quiz.id, values.questions)).then(({ id }) => id)}
    />
  );
}
