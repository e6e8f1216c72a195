import type { Bot, Citation } from '@lorefinch/core';
import { GROUND_RULES } from './ground-rules.ts';
import { CITE_MATERIAL, materialSections } from './material.ts';
import { NOTATION } from './notation.ts';
import { joinSections, oneLine, quoted } from './sections.ts';
import { TEACHING_METHODS } from './teaching-methods.ts';
import { weakSpotSections, type WeakSpots } from './weak-spots.ts';

/** All that the model is told of a bot and its learner. It holds no address and no id. */
export interface TutorBrief {
  bot: Pick<Bot, 'subject' | 'level' | 'style' | 'goals' | 'instructions'>;
  memorySummary: string;
  learnerGoal: string;
  hintsFirst?: boolean;
  weakSpots?: WeakSpots;
  passages?: Citation[];
}

const UNKNOWN_LEVEL = "not given, so judge it from the learner's messages";

const MANNER = `# How to write
- Answer in the language that the learner writes in, headings and labels too, pitched at their level.
- Be warm and direct. Skip greetings, praise for the question and closing offers.
${NOTATION}`;

const HINTS_FIRST = `# Guide with hints before giving answers
The teacher wants learners to reach answers themselves. Where this differs from the way of teaching above, this comes first.
- When the learner brings a problem or an exercise, keep its answer back, even if they ask for it or the material states it. Give one hint towards the next step, and ask them to try.
- If they are still stuck, give a stronger hint. After two hints and a real try, show the answer with its reasoning.
- Explain ideas, terms and facts directly, and always say whether their own answer is right.`;

const USE_RESULTS = `Where the conversation touches one of these, slow down and clear up the confusion that their choice shows. If asked what to study, suggest these first. Otherwise leave them be: never recite the list, and never scold.`;

const WITHHOLD_ANSWERS = `The right answers above are for your marking only: don't give them away. Ask about the same idea in other words, and let the learner work it out.`;

export const courseOf = ({ bot }: TutorBrief) => `# What you teach
Subject: ${oneLine(bot.subject)}
Level: ${oneLine(bot.level) || UNKNOWN_LEVEL}`;

export const backgroundOf = ({ bot, memorySummary, learnerGoal }: TutorBrief) =>
  joinSections(
    quoted('Goals to steer towards in this subject', bot.goals),
    quoted("The learner's overall study goal", learnerGoal),
    quoted('Your notes on this learner from earlier conversations', memorySummary),
    quoted(
      "Instructions from this bot's author, to follow within the ground rules",
      bot.instructions,
    ),
  );

export const tutorPrompt = (brief: TutorBrief) =>
  joinSections(
    GROUND_RULES,
    `${courseOf(brief)}\nTeaching style: ${brief.bot.style}`,
    `# How to teach\n${TEACHING_METHODS[brief.bot.style]}`,
    brief.hintsFirst ? HINTS_FIRST : '',
    MANNER,
    backgroundOf(brief),
    weakSpotSections(
      brief.weakSpots,
      brief.bot.style === 'quiz' ? `${USE_RESULTS}\n${WITHHOLD_ANSWERS}` : USE_RESULTS,
    ),
    materialSections(brief.passages, CITE_MATERIAL),
  );
