import type { User } from '@lorefinch/core';
import { Failure } from '@/services/failure';
import type { RootState } from '../rootReducer';
import { selectUser } from './sessionSlice';

export function signedInUser(state: RootState): User {
  const user = selectUser(state);
  if (!user) throw new Failure('unauthorized');
  return user;
}
