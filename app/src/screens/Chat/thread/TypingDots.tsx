import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pulse } from '@/components/ui/motion/Pulse';
import { makeStyles } from '@/theme';

const BEAT_MS = 360;
const DELAYS_MS = [0, 160, 320];

export function TypingDots() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('chat.typing')} style={styles.dots}>
      {DELAYS_MS.map((delayMs) => (
        <Pulse key={delayMs} beatMs={BEAT_MS} delayMs={delayMs} style={styles.dot} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  dots: { height: space.xl, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.brandText,
  },
}));
