import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/content/Text';
import { Card } from '@/components/ui/layout/Card';
import type { Scores } from '@/store/progress/progressThunks';
import { makeStyles, type Tone } from '@/theme';
import { NO_FIGURE, scoreText, signed } from './scoreText';

export function Figure({ name, value, tone }: { name: string; value: string; tone?: Tone }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${name}: ${value}`} style={styles.figure}>
      <Text variant="title" tone={tone}>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {name}
      </Text>
    </View>
  );
}

function comparison(t: TFunction, { improvement, scoresNeeded }: Scores) {
  if (improvement === null) return t('progress.trend.unknown', { count: scoresNeeded });
  if (improvement === 0) return t('progress.trend.steady');
  return t(`progress.trend.${improvement > 0 ? 'up' : 'down'}`, { count: Math.abs(improvement) });
}

export function ScoreFigures({ scores }: { scores: Scores }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { quizzesTaken, averageScore, improvement } = scores;

  return (
    <Card>
      <View style={styles.figures}>
        <Figure
          name={t('progress.quizzes', { count: quizzesTaken })}
          value={String(quizzesTaken)}
        />
        <Figure name={t('progress.average')} value={scoreText(t, averageScore)} />
        <Figure
          name={t('progress.improvement')}
          value={improvement === null ? NO_FIGURE : signed(improvement)}
          tone={(improvement ?? 0) > 0 ? 'right' : 'default'}
        />
      </View>
      <Text variant="caption" tone="muted" centered style={styles.comparison}>
        {comparison(t, scores)}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  figure: { flexGrow: 1, minWidth: '33%', alignItems: 'center' },
  comparison: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.line },
}));
