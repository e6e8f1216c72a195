import type { Attempt } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { scoreText } from '@/components/Progress/scoreText';
import { Text } from '@/components/ui/content/Text';
import { useTheme } from '@/theme';
import { useStyles } from './QuizResult.styles';

export function ScoreRing({ attempt: { correct, total, score } }: { attempt: Attempt }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <CircularProgress
      size={156}
      width={12}
      rotation={0}
      lineCap="round"
      fill={score ?? 0}
      tintColor={colors.right}
      backgroundColor={colors.line}
      style={styles.centered}
    >
      {() => (
        <View accessible>
          {score !== null && (
            <Text variant="figure" centered maxFontSizeMultiplier={1}>
              {t('quiz.result.fraction', { correct, total })}
            </Text>
          )}
          <Text variant="small" tone="muted" centered maxFontSizeMultiplier={1.5}>
            {score === null ? t('quiz.result.noScore') : scoreText(t, score)}
          </Text>
        </View>
      )}
    </CircularProgress>
  );
}
