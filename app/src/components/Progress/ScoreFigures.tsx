import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { FigureTile, FigureTiles } from '@/components/ui/content/FigureTiles';
import { Text } from '@/components/ui/content/Text';
import type { Scores } from '@/store/progress/progressThunks';
import { NO_FIGURE, scoreText, signed } from './scoreText';

function comparison(t: TFunction, { improvement, scoresNeeded }: Scores) {
  if (improvement === null) return t('progress.trend.unknown', { count: scoresNeeded });
  if (improvement === 0) return t('progress.trend.steady');
  return t(`progress.trend.${improvement > 0 ? 'up' : 'down'}`, { count: Math.abs(improvement) });
}

export function ScoreFigures({ scores }: { scores: Scores }) {
  const { t } = useTranslation();
  const { quizzesTaken, averageScore, improvement } = scores;

  return (
    <>
      <FigureTiles>
        <FigureTile name={t('progress.quizzes', { count: quizzesTaken })} value={quizzesTaken} />
        <FigureTile name={t('progress.average')} value={scoreText(t, averageScore)} />
        <FigureTile
          name={t('progress.improvement')}
          value={improvement === null ? NO_FIGURE : signed(improvement)}
          isGood={(improvement ?? 0) > 0}
        />
      </FigureTiles>
      <Text variant="caption" tone="muted" centered>
        {comparison(t, scores)}
      </Text>
    </>
  );
}
