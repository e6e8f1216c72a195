import { clip, type Topic } from '@lorefinch/core';
import { joinSections, oneLine, quoted } from './sections.ts';

export interface Miss {
  topic: string;
  prompt: string;
  /** Null if the time ran out. */
  chosen: string | null;
  right: string;
}

/** What one learner's quizzes on one bot show. Each list has the most pressing first. */
export interface WeakSpots {
  misses: Miss[];
  topics: Topic[];
}

export const MOST_MISSES = 5;
export const MOST_WEAK_TOPICS = 3;

const LENGTH = { topic: 60, prompt: 240, option: 80 };

const brief = (text: string, kind: keyof typeof LENGTH) => clip(oneLine(text), LENGTH[kind]);

const describeMiss = ({ topic, prompt, chosen, right }: Miss) =>
  `- On ${brief(topic, 'topic')}: ${brief(prompt, 'prompt')}
  ${chosen === null ? 'Ran out of time' : `Chose: ${brief(chosen, 'option')}`}
  Right answer: ${brief(right, 'option')}`;

/** `advice` says what to do with them, and is left out when there are none. */
export function weakSpotSections(spots: WeakSpots | undefined, advice: string): string {
  if (!spots) return '';
  const topics = spots.topics.map(
    ({ topic, averageScore }) => `- ${brief(topic, 'topic')}: ${averageScore}%`,
  );
  const findings = joinSections(
    quoted('Quiz questions that the learner missed', spots.misses.map(describeMiss).join('\n')),
    quoted("The learner's weakest topics, with their recent average", topics.join('\n')),
  );
  return findings && joinSections(findings, `# How to use these quiz results\n${advice}`);
}
