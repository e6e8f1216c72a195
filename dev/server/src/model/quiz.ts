import { readLesson } from './lessons.ts';

interface Question {
  ask: string;
  /** A pattern that a right answer matches. */
  accept: string;
  hints: string[];
  why: string;
}

const FINISHED = 'That was my hardest question. Shall we go again from the first?';

/** Easiest first. */
const questionsOf = (folder: string) =>
  JSON.parse(readLesson(`${folder}/quiz.json`)) as [Question, ...Question[]];

export const startQuiz = (folder: string) =>
  `Let's work it out together.\n\n${questionsOf(folder)[0].ask}`;

/** The reply to `answer`, if the bot's last message asked one of the course's questions. */
export function continueQuiz(
  folder: string,
  lastReply: string,
  answer: string,
): string | undefined {
  if (lastReply.endsWith(FINISHED)) return startQuiz(folder);
  const questions = questionsOf(folder);
  const index = questions.findIndex(({ ask }) => lastReply.endsWith(ask));
  const question = questions[index];
  if (!question) return undefined;

  const sayThenAsk = (words: string, step: number) =>
    `${words}\n\n${questions[Math.max(0, index + step)]?.ask ?? FINISHED}`;
  if (/easier/i.test(answer))
    return sayThenAsk(index > 0 ? "Let's take a step back." : question.hints.join(' '), -1);
  if (/harder/i.test(answer)) return sayThenAsk("Let's move on.", 1);
  if (new RegExp(question.accept, 'i').test(answer))
    return sayThenAsk(`**Right.** ${question.why}`, 1);

  const hint = question.hints[question.hints.findLastIndex((each) => lastReply.includes(each)) + 1];
  if (!hint) return sayThenAsk(`Here is the answer. ${question.why}`, 1);
  const isStuck = /hint|not sure|know/i.test(answer);
  return sayThenAsk(`${isStuck ? '' : 'Not quite. '}**Hint:** ${hint}`, 0);
}
