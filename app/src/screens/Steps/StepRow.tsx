import type { Step } from '@lorefinch/core';
import { View, type ViewProps } from 'react-native';
import { RichText } from '@/components/RichText/RichText';
import { Text } from '@/components/ui/content/Text';
import { Card } from '@/components/ui/layout/Card';
import { FadeIn } from '@/components/ui/motion/FadeIn';
import { makeStyles } from '@/theme';

interface StepRowProps extends Step, Pick<ViewProps, 'onLayout'> {
  number: number;
  /** Until it is shown, a step gives only its title, as a hint. */
  isShown: boolean;
}

export function StepRow({ number, title, text, isShown, onLayout }: StepRowProps) {
  const styles = useStyles();
  return (
    <View onLayout={onLayout} style={styles.row}>
      <View style={[styles.number, isShown && styles.shownNumber]}>
        <Text variant="label" tone={isShown ? 'onBrand' : 'default'} centered>
          {number}
        </Text>
      </View>
      <Card aria-live="polite" style={styles.card}>
        <RichText inline variant="bodyStrong" tone={isShown ? 'default' : 'muted'} text={title} />
        {isShown && (
          <FadeIn>
            <RichText text={text} />
          </FadeIn>
        )}
      </Card>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  number: {
    minWidth: 30,
    marginTop: space.md,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  shownNumber: { backgroundColor: colors.brand },
  card: { flex: 1, gap: space.xs },
}));
