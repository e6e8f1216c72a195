import { existsSync, readFileSync } from 'node:fs';
import { obeyCommand } from './commands.ts';
import { COURSES } from './courses.ts';
import type { ReceivedRequest } from './received-request.ts';
import type { ScriptedReply } from './script.ts';

const LESSONS = new URL('../../lessons/', import.meta.url);

/** The empty chat's chips, each with the page that answers it. */
const OPENERS = [
  { page: 'check', asks: /what I already know/i },
  { page: 'topics', asks: /main topics/i },
  { page: 'homework', asks: /a homework question/i },
];

/** The first of these pages that has been written. */
function readPage(...pages: string[]): string {
  const file = pages.map((page) => new URL(`${page}.md`, LESSONS)).find(existsSync);
  return file ? readFileSync(file, 'utf8').trim() : '';
}

const promptLine = (system: string, label: string) =>
  new RegExp(`^${label}: (.*)$`, 'm').exec(system)?.[1] ?? '';

function teach(question: string, { system, messages }: ReceivedRequest): string {
  const asked = COURSES.find(({ topic }) => topic.test(question));
  if (asked) {
    const style = /^\w*/.exec(promptLine(system, 'Teaching style'))?.[0] ?? '';
    return readPage(`${asked.folder}/explain.${style}`, `${asked.folder}/explain`);
  }

  const course = COURSES.find(({ subject }) => subject.test(promptLine(system, 'Subject')));
  if (!course) return readPage('stand-in');
  const opener = OPENERS.find(({ asks }) => asks.test(question));
  if (opener) return readPage(`${course.folder}/${opener.page}`);
  const answersCheck = messages.at(-2)?.content === readPage(`${course.folder}/check`);
  return readPage(answersCheck ? `${course.folder}/check-answers` : 'stand-in');
}

/** What the stand-in says when nothing has been queued. */
export function improvise(request: ReceivedRequest): ScriptedReply {
  // Unanswered messages reach the model joined to the new one, and their commands are spent.
  const question = request.messages.at(-1)?.content.split('\n\n').at(-1) ?? '';
  return obeyCommand(question, teach(question, request));
}
