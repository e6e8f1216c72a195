const password = 'study-time';

export const LOGINS = [
  { label: 'Learner', role: 'learner', email: 'learner@lorefinch.test', password },
  { label: 'Teacher', role: 'teacher', email: 'teacher@lorefinch.test', password },
] as const;

export type Login = (typeof LOGINS)[number];
