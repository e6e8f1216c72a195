import { buildArtefact } from './artefacts.ts';
import { obeyCommand } from './commands.ts';
import { COURSES } from './courses.ts';
import { readLesson } from './lessons.ts';
import { NOT_IN_MATERIAL, quoteMaterial, sentencesIn } from './material.ts';
import { continueQuiz, startQuiz } from './quiz.ts';
import { promptLine, type ReceivedRequest } from './received-request.ts';
import type { ScriptedReply } from './script.ts';

/** Chat's chips, each with the page that answers it. */
const CHIPS = [
  { page: 'check', asks: /what I already know/i },
  { page: 'topics', asks: /main topics/i },
  { page: 'homework', asks: /a homework question/i },
  { page: 'explain.simple', asks: /the basics/i },
  { page: 'explain.visual', asks: /draw how/i },
  { page: 'simpler', asks: /simpler/i },
  { page: 'example', asks: /example|work through/i },
  { page: 'deeper', asks: /deeper/i },
  { page: 'mistakes', asks: /mistakes/i },
  { page: 'redraw', asks: /another way/i },
  { page: 'table', asks: /in a table/i },
  { page: 'next', asks: /comes next/i },
];
const ASKS_FOR_QUIZ = /ask me|quiz me|a hint|make it (easier|harder)/i;

/** The course whose topic the learner named last, or else that of the bot's subject. */
function courseOf({ system, messages }: ReceivedRequest) {
  const named = messages
    .filter(({ role }) => role === 'user')
    .flatMap(({ content }) => COURSES.filter(({ topic }) => topic.test(content)));
  return named.at(-1) ?? COURSES.find(({ subject }) => subject.test(promptLine(system, 'Subject')));
}

function teach(question: string, request: ReceivedRequest): string | undefined {
  const course = courseOf(request);
  if (!course) return undefined;
  const page = (name: string) => readLesson(`${course.folder}/${name}.md`);

  const chip = CHIPS.find(({ asks }) => asks.test(question));
  const style = promptLine(request.system, 'Teaching style') || 'simple';
  if (chip?.page === 'check' && style === 'quiz') return startQuiz(course.folder);
  if (chip) return page(chip.page);
  if (course.topic.test(question)) {
    return style === 'quiz' ? startQuiz(course.folder) : page(`explain.${style}`);
  }

  const lastReply = request.messages.at(-2)?.content ?? '';
  const marked = continueQuiz(course.folder, lastReply, question);
  if (marked) return marked;
  if (ASKS_FOR_QUIZ.test(question)) return startQuiz(course.folder);
  return lastReply === page('check') ? page('check-answers') : undefined;
}

/** What the stand-in says when nothing has been queued. */
export function improvise(request: ReceivedRequest): ScriptedReply {
  const artefact = buildArtefact(request);
  if (artefact) return artefact;
  // Unanswered messages reach the model joined to the new one, and their commands are spent.
  const question = request.messages.at(-1)?.content.split('\n\n').at(-1) ?? '';
  const material = sentencesIn(request.system);
  const lesson = teach(question, request);
  const isChip = lesson !== undefined && CHIPS.some(({ asks }) => asks.test(question));
  const reply = isChip ? lesson : (quoteMaterial(question, material) ?? lesson);
  return obeyCommand(
    question,
    reply ?? (material.length > 0 ? NOT_IN_MATERIAL : readLesson('stand-in.md')),
  );
}
