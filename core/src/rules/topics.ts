import type { Attempt } from '../schemas/attempt.ts';
import { searchTerms } from '../text/search.ts';
import { averageScoreOf, quizzesTakenOf, scoreTotalOf, type ScoreTotal } from './quiz-figures.ts';

export interface Topic {
  topic: string;
  quizzesTaken: number;
  averageScore: number;
}

/**
 * Weakest first. Spellings that differ only in case, accents or spacing are one topic, named by
 * the first. A topic with no score can't be ranked, and is left out.
 */
export function rankTopics(totals: (ScoreTotal & { topic: string })[]): Topic[] {
  const groups = new Map<string, { topic: string; totals: ScoreTotal[] }>();
  for (const total of totals) {
    const key = searchTerms(total.topic).join(' ');
    const group = groups.get(key) ?? { topic: total.topic, totals: [] };
    group.totals.push(total);
    groups.set(key, group);
  }
  return [...groups.values()]
    .flatMap((group) => {
      const averageScore = averageScoreOf(group.totals);
      if (averageScore === null) return [];
      return { topic: group.topic, quizzesTaken: quizzesTakenOf(group.totals), averageScore };
    })
    .sort((a, b) => a.averageScore - b.averageScore || b.quizzesTaken - a.quizzesTaken);
}

/** The topics of these full attempts, weakest first. */
export const topicsOf = (attempts: Pick<Attempt, 'topic' | 'score'>[]): Topic[] =>
  rankTopics(attempts.map(({ topic, score }) => ({ topic, ...scoreTotalOf(score) })));
