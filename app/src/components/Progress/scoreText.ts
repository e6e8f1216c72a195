import type { TFunction } from 'i18next';

export const NO_FIGURE = '–';

export const scoreText = (t: TFunction, score: number | null) =>
  score === null ? NO_FIGURE : t('progress.score', { score });

export const signed = (points: number) =>
  points > 0 ? `+${points}` : String(points).replace('-', '−');
