import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Verdict } from '@/components/Quiz/verdicts';
import { makeStyles } from '@/theme';

interface MarkStripProps {
  marks: (Verdict | 'reported')[];
  total: number;
}

/** A segment for each question, coloured once it is answered. */
export function MarkStrip({ marks, total }: MarkStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const right = marks.filter((mark) => mark === 'right').length;

  return (
    <View
      accessible
      role="img"
      aria-label={t('quiz.marks', { answered: marks.length, total, right })}
      style={styles.strip}
    >
      {Array.from({ length: total }, (_, place) => (
        <View key={place} style={[styles.segment, styles[marks[place] ?? 'open']]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  strip: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
  segment: { flex: 1, height: size.bar, borderRadius: radius.pill },
  open: { backgroundColor: colors.line },
  right: { backgroundColor: colors.right },
  wrong: { backgroundColor: colors.wrong },
  reported: { backgroundColor: colors.muted },
}));
