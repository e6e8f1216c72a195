import { randomUUID } from 'node:crypto';
import type { Role, Session } from '@lorefinch/core';
import { Account, type AccountOptions } from '../client/account.ts';
import { ApiClient } from '../client/api-client.ts';
import { createAccountWithHistory } from '../seed/learner.ts';
import { createAccountWithClass } from '../seed/teacher.ts';
import type { Stack } from '../stack/index.ts';

export { Student } from '../seed/student.ts';
export { ALGEBRA, BIOLOGY, ECONOMICS } from '../seed/subjects.ts';
export { questionBank } from '../model/artefacts.ts';
export { readLesson } from '../model/lessons.ts';

type Seeding = (stack: Stack, login: AccountOptions) => Promise<unknown>;

const signedInAfter = (seeding: Seeding, role: Role) => async (stack: Stack) => {
  const password = randomUUID();
  const login = { email: `${role}-${randomUUID()}@lorefinch.test`, password };
  await seeding(stack, { ...login, role });
  const session = await new ApiClient(stack.url).call<Session>('POST', '/auth/login', login);
  return new Account(stack.url, session, password);
};

/** A new account that holds what the learner's test login does. */
export const learnerWithHistory = signedInAfter(createAccountWithHistory, 'learner');

/** The same for the teacher's. Its students have fixed addresses, so a database takes only one. */
export const teacherWithClass = signedInAfter(createAccountWithClass, 'teacher');
