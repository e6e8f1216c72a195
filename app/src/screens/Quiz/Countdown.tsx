import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { Text } from '@/components/ui/content/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { QuizRun } from '@/services/records/quizRun';
import { size, useTheme } from '@/theme';
import { useStyles } from './Quiz.styles';

const TICK_MS = 200;
const LOW_SEC = 5;

interface CountdownProps {
  timerSec: number;
  phase: QuizRun['phase'];
}

function useMsLeft({ timerSec, phase }: CountdownProps): number {
  const deadline = phase.name === 'asking' ? phase.deadline : null;
  const standsAt = (phase.name === 'feedback' ? phase.leftMs : null) ?? timerSec * 1000;
  const subscribe = useCallback(
    (onTick: () => void) => {
      const ticker = deadline === null ? undefined : setInterval(onTick, TICK_MS);
      return () => clearInterval(ticker);
    },
    [deadline],
  );
  return useSyncExternalStore(subscribe, () =>
    deadline === null
      ? standsAt
      : Math.max(0, Math.ceil((deadline - Date.now()) / TICK_MS) * TICK_MS),
  );
}

/** Reads the wall clock for itself, so a tick draws nothing but the ring. */
export function Countdown(props: CountdownProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const secondsLeft = useMsLeft(props) / 1000;
  const count = Math.ceil(secondsLeft);
  const isLow = count <= LOW_SEC;
  useAnnouncement(isLow && count > 0 ? t('quiz.timeLow') : undefined);

  return (
    <View accessible role="timer" aria-label={t('quiz.timeLeft', { count })} style={styles.ring}>
      <CircularProgress
        size={size.target}
        width={4}
        rotation={0}
        lineCap="round"
        fill={(100 * secondsLeft) / props.timerSec}
        tintColor={isLow ? colors.wrong : colors.brand}
        backgroundColor={colors.line}
      >
        {() => (
          <Text variant="label" tone={isLow ? 'wrong' : 'default'} maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        )}
      </CircularProgress>
    </View>
  );
}
