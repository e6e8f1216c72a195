import type { Bot } from '@lorefinch/core';
import { shallowEqual } from 'react-redux';
import { useCached } from '@/hooks/useCached';
import { useAppSelector } from '@/store/hooks';
import { selectUntakenQuizzes } from '@/store/lessons/untakenQuizzes';

/** Only a joined lesson has any, so no other bot costs a read. */
export function useUntakenQuizzes({ id, readOnly }: Bot) {
  useCached('classwork', readOnly ? id : null);
  return useAppSelector((state) => selectUntakenQuizzes(state, id), shallowEqual);
}
