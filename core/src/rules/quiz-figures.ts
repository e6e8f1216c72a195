import type { Progress } from '../schemas/progress.ts';

const COMPARED = 5;

/** How many scores it takes to tell an improvement. */
export const IMPROVEMENT_SCORES = 2 * COMPARED;

/** Full attempts, added up. One whose questions were all reported is taken but not scored. */
export interface ScoreTotal {
  taken: number;
  scored: number;
  scoreSum: number;
}

export type QuizFigures = Pick<Progress, 'quizzesTaken' | 'averageScore' | 'improvement'>;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const scoreTotalOf = (score: number | null): ScoreTotal => ({
  taken: 1,
  scored: score === null ? 0 : 1,
  scoreSum: score ?? 0,
});

export const quizzesTakenOf = (totals: ScoreTotal[]) => sum(totals.map((total) => total.taken));

export function averageScoreOf(totals: ScoreTotal[]): number | null {
  const scored = sum(totals.map((total) => total.scored));
  return scored === 0 ? null : Math.round(sum(totals.map((total) => total.scoreSum)) / scored);
}

/** The mean of the last five scores less the mean of the five before, in whole points. */
export function improvementOf(newestFirst: number[]): number | null {
  if (newestFirst.length < IMPROVEMENT_SCORES) return null;
  const latest = sum(newestFirst.slice(0, COMPARED));
  const before = sum(newestFirst.slice(COMPARED, IMPROVEMENT_SCORES));
  // A slight fall rounds to -0, which would be shown with its sign.
  return Math.round((latest - before) / COMPARED) || 0;
}

export function quizFiguresOf(totals: ScoreTotal[], scoresNewestFirst: number[]): QuizFigures {
  return {
    quizzesTaken: quizzesTakenOf(totals),
    averageScore: averageScoreOf(totals),
    improvement: improvementOf(scoresNewestFirst),
  };
}
