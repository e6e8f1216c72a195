import { yupResolver } from '@hookform/resolvers/yup';
import { joinInputSchema, problem, type LessonPreview } from '@lorefinch/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSubmit } from '@/hooks/useSubmit';
import { Failure, ignoreNotFound } from '@/services/failure';
import { useAppDispatch } from '@/store/hooks';
import { previewLesson } from '@/store/lessons/lessonsThunks';

export interface FoundLesson {
  code: string;
  lesson: LessonPreview;
}

/** Finds the lesson that a code stands for. A code that came in a link is looked up at once. */
export function useCodeForm(linkedCode = '') {
  const dispatch = useAppDispatch();
  const [found, setFound] = useState<FoundLesson>();
  const form = useForm({
    resolver: yupResolver(joinInputSchema),
    defaultValues: { code: linkedCode },
  });

  const forget = () => setFound(undefined);
  const rejectCode = () => {
    forget();
    form.setError('code', { type: 'not_found' });
  };

  const submission = useSubmit(form, async ({ code }) => {
    // An empty field shouldn't use up one of the account's guesses.
    if (code === '')
      throw new Failure('invalid_input', { problems: { code: problem('required') } });
    const lesson = await dispatch(previewLesson(code)).catch(ignoreNotFound);
    if (lesson) setFound({ code, lesson });
    else rejectCode();
  });

  const lookUp = useEffectEvent(submission.submit);
  useEffect(() => {
    if (linkedCode) lookUp();
  }, [linkedCode]);

  return { form, found, forget, rejectCode, submission };
}
