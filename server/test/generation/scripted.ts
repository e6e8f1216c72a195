import { generateArtefact } from '../../src/generation/generate-artefact.ts';

export const requestFor = (type, more = {}) => ({
  type,
  topic: 'Rivers',
  questionCount: 1,
  brief: {
    bot: { subject: 'Geography', level: 'GCSE', style: 'simple', goals: '', instructions: '' },
    memorySummary: 'Shaky: meanders',
    learnerGoal: '',
  },
  context: [{ role: 'user', text: 'How do deltas form?' }],
  budgetChars: 48_000,
  signal: new AbortController().signal,
  ...more,
});

/** Runs the pipeline on a model that answers every call with these pieces. */
export function generateFrom(type, pieces, { ending = 'complete', ...more } = {}) {
  const complete = async ({ onText }) => {
    for (const piece of [pieces].flat()) onText(piece);
    return { ending, text: '' };
  };
  return generateArtefact({ complete }, requestFor(type, more));
}

export const sum = (n, more = {}) => ({
  prompt: `What is ${n} + 10?`,
  options: [9, 10, 11, 12].map((added) => String(n + added)),
  correctIndex: 1,
  explanation: 'Add one ten.',
  ...more,
});

export const quizOf = (...questions) => JSON.stringify({ title: 'Sums', questions });
export const promptsOf = ({ built }) => built?.payload.questions.map(({ prompt }) => prompt);
