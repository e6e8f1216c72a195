import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/controls/IconButton';
import { makeStyles } from '@/theme';

interface PagerProps {
  unit: 'day' | 'month';
  isFirst: boolean;
  isLast: boolean;
  onStep: (by: number) => void;
  children: ReactNode;
}

/** A card's heading, with arrows that step through time. */
export function Pager({ unit, isFirst, isLast, onStep, children }: PagerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const arrow = (way: 'back' | 'forward', disabled: boolean) => (
    <IconButton
      icon={`chevron-${way}`}
      size={20}
      label={t(`progress.pager.${unit}.${way}`)}
      disabled={disabled}
      onPress={() => onStep(way === 'back' ? -1 : 1)}
    />
  );

  return (
    <View style={styles.pager}>
      <View aria-live="polite" style={styles.heading}>
        {children}
      </View>
      {arrow('back', isFirst)}
      {arrow('forward', isLast)}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pager: { flexDirection: 'row', alignItems: 'center', marginEnd: -space.md },
  heading: { flex: 1 },
}));
