import { yupResolver } from '@hookform/resolvers/yup';
import { signInSchema, signUpSchema } from '@lorefinch/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSubmit } from '@/hooks/useSubmit';
import { useAppDispatch } from '@/store/hooks';
import { signIn, signUp } from '@/store/session/sessionThunks';

export const MODES = ['signIn', 'signUp'] as const;
type Mode = (typeof MODES)[number];

const WAYS_IN = {
  signIn: { schema: signInSchema, enter: signIn },
  signUp: { schema: signUpSchema, enter: signUp },
};

/** One form serves both ways in, so that what was typed carries over from one to the other. */
export function useWelcomeForm(email: string, firstMode: Mode) {
  const dispatch = useAppDispatch();
  const [mode, setMode] = useState(firstMode);
  const { schema, enter } = WAYS_IN[mode];
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { email, password: '' } });
  const submission = useSubmit(form, (values) => dispatch(enter(values)));

  const changeMode = (next: Mode) => {
    setMode(next);
    form.reset(form.getValues());
  };

  return { form, mode, changeMode, submission };
}
