import type { Bot } from '@lorefinch/core';
import { GROUND_RULES } from './ground-rules.ts';
import { NOTATION } from './notation.ts';
import { TEACHING_METHODS } from './teaching-methods.ts';

/** All that the model is told of a bot and its learner. It holds no address and no id. */
export interface TutorBrief {
  bot: Pick<Bot, 'subject' | 'level' | 'style' | 'goals' | 'instructions'>;
  memorySummary: string;
  learnerGoal: string;
}

const UNKNOWN_LEVEL = "not given, so judge it from the learner's messages";

const MANNER = `# How to write
- Answer in the language that the learner writes in, headings and labels too, pitched at their level.
- Be warm and direct. Skip greetings, praise for the question and closing offers.
${NOTATION}`;

const oneLine = (text: string) => text.replace(/\s+/g, ' ');

/** What people wrote is quoted line by line, so that it can't pass for a section of ours. */
const quoted = (heading: string, text: string) =>
  text && `# ${heading}\n${text.replace(/^/gm, '> ')}`;

export function tutorPrompt({ bot, memorySummary, learnerGoal }: TutorBrief): string {
  const course = `# What you teach
Subject: ${oneLine(bot.subject)}
Level: ${oneLine(bot.level) || UNKNOWN_LEVEL}
Teaching style: ${bot.style}`;

  return [
    GROUND_RULES,
    course,
    `# How to teach\n${TEACHING_METHODS[bot.style]}`,
    MANNER,
    quoted('Goals to steer towards in this subject', bot.goals),
    quoted("The learner's overall study goal", learnerGoal),
    quoted('Your notes on this learner from earlier conversations', memorySummary),
    quoted(
      "Instructions from this bot's author, to follow within the ground rules",
      bot.instructions,
    ),
  ]
    .filter(Boolean)
    .join('\n\n');
}
