import type { QuestionStats } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { scoreText } from '@/components/Progress/scoreText';
import { RichText } from '@/components/RichText/RichText';
import { Bar } from '@/components/ui/content/Bar';
import { Chevron } from '@/components/ui/content/Chevron';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Touchable } from '@/components/ui/controls/Touchable';
import { makeStyles, useTheme } from '@/theme';

interface MissedQuestionProps {
  question: QuestionStats;
  onCheck: () => void;
}

export function MissedQuestion({ question, onCheck }: MissedQuestionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { index, prompt, missedShare, commonWrongOption, reports } = question;
  const percent = Math.round(missedShare * 100);

  return (
    <View style={styles.question}>
      <View style={styles.spread}>
        <View style={styles.fill}>
          <RichText variant="small" text={prompt} />
        </View>
        <Text aria-hidden variant="label">
          {scoreText(t, percent)}
        </Text>
      </View>
      <Bar
        accessible
        role="img"
        aria-label={t('classwork.quizzes.missed', { percent })}
        percent={percent}
        color={colors.wrong}
      />
      {commonWrongOption !== null && (
        <View style={styles.wrongOption}>
          <Text variant="caption" tone="muted">
            {t('classwork.quizzes.wrongOption')}
          </Text>
          <View style={styles.shrink}>
            <RichText inline variant="caption" text={commonWrongOption} />
          </View>
        </View>
      )}
      {reports > 0 && (
        <Touchable onPress={onCheck} style={[styles.spread, styles.reports]}>
          <Icon name="flag" size={16} tone="streak" />
          <Text variant="captionStrong" tone="streak" style={styles.fill}>
            {t('classwork.quizzes.reports', { count: reports, number: index + 1 })}
          </Text>
          <Chevron tone="streak" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
  question: { gap: space.xs },
  wrongOption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
  },
  reports: {
    minHeight: size.target,
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.streakTint,
  },
}));
