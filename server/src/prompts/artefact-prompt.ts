import { clip, type ArtefactType, type Question } from '@lorefinch/core';
import { FLASHCARDS } from './artefacts/flashcards.ts';
import { MIND_MAP } from './artefacts/mind-map.ts';
import { QUIZ } from './artefacts/quiz.ts';
import { STEPS } from './artefacts/steps.ts';
import { SUMMARY } from './artefacts/summary.ts';
import { withinBudget, type Conversation, type Prompt } from './chat-prompt.ts';
import { GROUND_RULES } from './ground-rules.ts';
import { MATHS_NOTATION } from './notation.ts';
import {
  backgroundOf,
  courseOf,
  joinSections,
  oneLine,
  quoted,
  type TutorBrief,
} from './tutor-prompt.ts';

export interface ArtefactBrief {
  type: ArtefactType;
  topic: string;
  brief: TutorBrief;
  /** The thread's latest messages, oldest first. */
  context: Conversation;
  /** Questions from this learner's latest quizzes, newest first. */
  recentPrompts?: string[];
  budgetChars: number;
}

/** Where a quiz stands when the model is asked. */
interface QuizNeeds {
  count: number;
  accepted: Question[];
  toRewrite: Question[];
}

const CRAFT: Record<ArtefactType, string> = {
  quiz: QUIZ,
  summary: SUMMARY,
  flashcards: FLASHCARDS,
  mindmap: MIND_MAP,
  steps: STEPS,
};

const MANNER = `# How to write
- Keep to the topic, pitched at the learner's level. Where the conversation or your notes touch on it, use their terms and notation, and give most weight to what the learner found hard.
- Write every text in the language that the learner writes in or, if their own words don't show it, the language of the topic. The JSON keys stay in English.
- Reply with one JSON object and nothing else. "title" comes first, and names the content in a few plain words.`;

const RICH_TEXT = String.raw`# Notation
- Texts may use Markdown, with code in backticks. Use no HTML or images.
${MATHS_NOTATION}
- Inside a JSON string, double every LaTeX backslash: "$\\frac{1}{2}$".`;

const SECOND_TRY = `# Take care
Your last reply could not be used. Follow the form exactly, with the same keys, fill in every field, and keep it short enough to finish.`;

const LISTED_PROMPT_LENGTH = 160;
const RECENT_SHARE_OF_BUDGET = 0.15;

const listed = (prompts: string[]) =>
  prompts.map((prompt) => clip(oneLine(prompt), LISTED_PROMPT_LENGTH)).join('\n');

function quizSections({ recentPrompts = [], budgetChars }: ArtefactBrief, quiz: QuizNeeds) {
  const recentCount = Math.floor((budgetChars * RECENT_SHARE_OF_BUDGET) / LISTED_PROMPT_LENGTH);
  return joinSections(
    quoted(
      'Questions that the learner was asked lately: ask about other things, or from a new angle',
      listed(recentPrompts.slice(0, recentCount)),
    ),
    quoted(
      'Questions already in this quiz: repeat none, in any wording',
      listed(quiz.accepted.map(({ prompt }) => prompt)),
    ),
    quoted(
      'Start with these, whose right option gives itself away by its length. Keep each prompt word for word, shorten the right option, and write wrong ones just as long and as plausible',
      quiz.toRewrite.map((question) => JSON.stringify(question)).join('\n'),
    ),
  );
}

export function artefactPrompt(
  request: ArtefactBrief,
  { quiz, lastWasUnusable }: { quiz?: QuizNeeds; lastWasUnusable: boolean },
): Prompt {
  const { type, topic, brief, context, budgetChars } = request;
  const task = `# What to build\nTask: build ${type}\nTopic: ${oneLine(topic)}`;
  const system = joinSections(
    GROUND_RULES,
    courseOf(brief),
    quiz ? `${task}\nQuestions: ${quiz.count}` : task,
    CRAFT[type],
    MANNER,
    type === 'mindmap' ? '' : RICH_TEXT,
    backgroundOf(brief),
    quiz ? quizSections(request, quiz) : '',
    lastWasUnusable ? SECOND_TRY : '',
  );
  // Some servers would carry on the tutor's last message instead of starting a new one.
  const conversation: Conversation =
    context.at(-1)?.role === 'user' ? context : [...context, { role: 'user', text: topic }];
  return withinBudget(system, conversation, budgetChars);
}
