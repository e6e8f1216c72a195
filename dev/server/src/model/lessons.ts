import { readFileSync } from 'node:fs';

export const readLesson = (path: string) =>
  readFileSync(new URL(`../../lessons/${path}`, import.meta.url), 'utf8').trim();
