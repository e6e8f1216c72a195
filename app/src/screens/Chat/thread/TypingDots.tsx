import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/content/Text';
import { Pulse } from '@/components/ui/motion/Pulse';
import { useHasLasted } from '@/hooks/useHasLasted';
import { makeStyles } from '@/theme';

const BEAT_MS = 360;
const DELAYS_MS = [0, 160, 320];
const LONG_WAIT_MS = 8_000;

export function TypingDots() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLong = useHasLasted(true, LONG_WAIT_MS);
  return (
    <View accessible role="progressbar" aria-label={t('chat.typing')} style={styles.dots}>
      {DELAYS_MS.map((delayMs) => (
        <Pulse key={delayMs} beatMs={BEAT_MS} delayMs={delayMs} style={styles.dot} />
      ))}
      {isLong && (
        <Text variant="small" tone="muted" style={styles.words}>
          {t('chat.stillThinking')}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  dots: { minHeight: space.xl, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1, marginStart: space.sm },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.brandText,
  },
}));
