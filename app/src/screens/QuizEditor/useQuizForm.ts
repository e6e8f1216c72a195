import { yupResolver } from '@hookform/resolvers/yup';
import { QUIZ_OPTIONS, type Artefact, type Question } from '@lorefinch/core';
import { useDraftForm } from '@/components/Artefacts/editor/useDraftForm';
import { quizFormSchema } from './quizFormSchema';

// The schema refuses it, so no question is saved with a key that nobody chose.
const NO_KEY = -1;

export const blankQuestion = (): Question => ({
  prompt: '',
  options: Array.from({ length: QUIZ_OPTIONS }, () => ''),
  correctIndex: NO_KEY,
  explanation: '',
});

export const useQuizForm = (quiz: Artefact<'quiz'>) =>
  useDraftForm(quiz, { resolver: yupResolver(quizFormSchema), defaultValues: quiz.payload });

export type QuizForm = ReturnType<typeof useQuizForm>['form'];
