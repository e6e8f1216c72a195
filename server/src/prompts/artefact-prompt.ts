import { clip, type ArtefactType, type Question } from '@lorefinch/core';
import { FLASHCARDS } from './artefacts/flashcards.ts';
import { MIND_MAP } from './artefacts/mind-map.ts';
import { QUIZ } from './artefacts/quiz.ts';
import { STEPS } from './artefacts/steps.ts';
import { SUMMARY } from './artefacts/summary.ts';
import { withinBudget, type Conversation, type Prompt } from './chat-prompt.ts';
import { GROUND_RULES } from './ground-rules.ts';
import { BUILD_FROM_MATERIAL, materialSections } from './material.ts';
import { MATHS_NOTATION } from './notation.ts';
import { joinSections, oneLine, quoted } from './sections.ts';
import { backgroundOf, courseOf, type TutorBrief } from './tutor-prompt.ts';
import { weakSpotSections } from './weak-spots.ts';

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
- Write every text in the language that the learner writes in or, if their own words don't show it, the language of the topic. A language being learnt is the exception: its words and examples stay in it. The JSON keys stay in English.
- Reply with one JSON object and nothing else, minified: on one line, with no space outside its strings. "title" comes first, and names the content in a few plain words.`;

const RICH_TEXT = String.raw`# Notation
- Texts may use Markdown, with code in backticks. Use no HTML or images.
${MATHS_NOTATION}
- Inside a JSON string, double every LaTeX backslash: "$\\frac{1}{2}$".`;

const SECOND_TRY = `# Take care
Your last reply could not be used. Follow the form exactly, with the same keys, fill in every field, and keep it short enough to finish.`;

const ASK_AGAIN = `Come back to the missed questions that belong to this quiz's topic, in up to half of its questions. Test the same idea in other words, with a new example or new numbers, and offer their mistake as one wrong option. Ignore those on other topics, and don't say that anything was missed.`;

const COVER_AGAIN = `Give more room to the ideas behind those that belong to this topic. Ignore the others, and don't say that anything was missed.`;

const LISTED_PROMPT_LENGTH = 160;
const RECENT_SHARE_OF_BUDGET = 0.15;

const listed = (prompts: string[]) =>
  prompts.map((prompt) => clip(oneLine(prompt), LISTED_PROMPT_LENGTH)).join('\n');

function quizSections({ brief, recentPrompts = [], budgetChars }: ArtefactBrief, quiz: QuizNeeds) {
  // A missed question is to come back, so it can't also be one to avoid.
  const missed = new Set(brief.weakSpots?.misses.map(({ prompt }) => prompt));
  const toAvoid = recentPrompts.filter((prompt) => !missed.has(prompt));
  const recentCount = Math.floor((budgetChars * RECENT_SHARE_OF_BUDGET) / LISTED_PROMPT_LENGTH);
  return joinSections(
    quoted(
      'Questions that the learner was asked lately: ask about other things, or from a new angle',
      listed(toAvoid.slice(0, recentCount)),
    ),
    quoted(
      'Questions already in this quiz: repeat none, in any wording',
      listed(quiz.accepted.map(({ prompt }) => prompt)),
    ),
    quoted(
      'Start with these, whose right option gives itself away by its length. Keep each prompt word for word, shorten the right option, and write wrong ones just as long and as plausible',
      quiz.toRewrite.map((question) => JSON.stringify(question)).join('\n'),
    ),
    // A small model heeds best what it read last.
    `# Now\nWrite a list of ${quiz.count} questions, each on a different idea, with options of a few words.`,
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
    weakSpotSections(brief.weakSpots, quiz ? ASK_AGAIN : COVER_AGAIN),
    materialSections(brief.passages, BUILD_FROM_MATERIAL),
    quiz ? quizSections(request, quiz) : '',
    lastWasUnusable ? SECOND_TRY : '',
  );
  // Some servers would carry on the tutor's last message instead of starting a new one.
  const conversation: Conversation =
    context.at(-1)?.role === 'user' ? context : [...context, { role: 'user', text: topic }];
  return withinBudget(system, conversation, budgetChars);
}
