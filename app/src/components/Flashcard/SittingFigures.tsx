import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/content/Text';
import { Card } from '@/components/ui/layout/Card';
import type { Sitting } from '@/store/decks/sitting';
import { makeStyles } from '@/theme';

export function SittingFigures({ firstRatings }: Pick<Sitting<unknown>, 'firstRatings'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const known = [...firstRatings.values()].filter((rating) => rating === 'knew').length;
  const figures = [
    { label: t('flashcards.end.firstTime'), count: known, tone: 'right' },
    { label: t('flashcards.end.repeated'), count: firstRatings.size - known, tone: 'default' },
  ] as const;

  return (
    <View style={styles.figures}>
      {figures.map(({ label, count, tone }) => (
        <Card key={label} accessible style={styles.figure}>
          <Text variant="display" tone={tone} centered>
            {count}
          </Text>
          <Text variant="caption" tone="muted" centered>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  figures: { flexDirection: 'row', gap: space.sm },
  figure: { flex: 1, gap: 0 },
}));
