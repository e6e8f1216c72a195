import { ARTEFACT_TYPES, type ArtefactType } from '@lorefinch/core';
import { obeyCommand } from './commands.ts';
import { COURSES } from './courses.ts';
import { readLesson } from './lessons.ts';
import { promptLine, type ReceivedRequest } from './received-request.ts';
import type { ScriptedReply } from './script.ts';

const UNKNOWN_TOPIC = { folder: 'stand-in', title: 'from the stand-in model' };
/** A prompt may list only the opening of a question that was asked before. */
const OPENING_LENGTH = 60;

/** The lines of each paragraph of a file. */
const entriesIn = (folder: string, name: string) =>
  readLesson(`${folder}/artefacts/${name}.txt`)
    .split('\n\n')
    .map((entry) => entry.split('\n'));

/** The right option is written first: shuffling is the server's job. */
export const questionBank = (folder: string) =>
  entriesIn(folder, 'questions').map(([prompt = '', options = '', explanation]) => ({
    prompt,
    options: options.split(' | '),
    correctIndex: 0,
    explanation,
  }));

function questionsFor(folder: string, { system, messages }: ReceivedRequest) {
  const said = [system, ...messages.map(({ content }) => content)].join('\n');
  const wasAsked = (prompt: string) => Number(said.includes(prompt.slice(0, OPENING_LENGTH)));
  return questionBank(folder)
    .sort((a, b) => wasAsked(a.prompt) - wasAsked(b.prompt))
    .slice(0, parseInt(promptLine(system, 'Questions')));
}

function contentOf(type: ArtefactType, folder: string, title: string, request: ReceivedRequest) {
  switch (type) {
    case 'quiz':
      return { questions: questionsFor(folder, request) };
    case 'summary':
      return { text: readLesson(`${folder}/artefacts/summary.md`) };
    case 'flashcards':
      return { cards: entriesIn(folder, 'cards').map(([front, back]) => ({ front, back })) };
    case 'steps':
      return { steps: entriesIn(folder, 'steps').map(([title, text]) => ({ title, text })) };
    case 'mindmap': {
      const children = entriesIn(folder, 'map').map(([label, ...leaves]) => ({
        label,
        children: leaves.map((leaf) => ({ label: leaf })),
      }));
      return { root: { label: title, children } };
    }
  }
}

/** The artefact that a request asks for, if it asks for one. */
export function buildArtefact(request: ReceivedRequest): ScriptedReply | undefined {
  const task = promptLine(request.system, 'Task');
  const type = ARTEFACT_TYPES.find((each) => task === `build ${each}`);
  if (!type) return undefined;

  const asked = promptLine(request.system, 'Topic');
  const course =
    COURSES.find(({ topic }) => topic.test(asked)) ??
    COURSES.find(({ subject }) => subject.test(asked)) ??
    UNKNOWN_TOPIC;
  const title = course.title.replace(/^./, (initial) => initial.toUpperCase());
  const artefact = { title, ...contentOf(type, course.folder, title, request) };
  return obeyCommand(asked, JSON.stringify(artefact));
}
