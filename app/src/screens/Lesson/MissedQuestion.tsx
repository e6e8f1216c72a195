import type { QuestionStats } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RichText } from '@/components/RichText/RichText';
import { Bar } from '@/components/ui/content/Bar';
import { Chevron } from '@/components/ui/content/Chevron';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Touchable } from '@/components/ui/controls/Touchable';
import { makeStyles, useTheme } from '@/theme';

function Answer({ label, text }: { label: string; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.answer}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View style={styles.shrink}>
        <RichText inline variant="caption" text={text} />
      </View>
    </View>
  );
}

interface MissedQuestionProps {
  question: QuestionStats;
  /** Unknown until the quiz has reached this device. */
  rightOption?: string;
  onCheck: () => void;
}

export function MissedQuestion({ question, rightOption, onCheck }: MissedQuestionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { index, prompt, missedShare, commonWrongOption, reports } = question;
  const percent = Math.round(missedShare * 100);

  return (
    <View style={styles.question}>
      <RichText variant="small" text={prompt} />
      <View style={styles.spread}>
        <View aria-hidden style={styles.fill}>
          <Bar percent={percent} color={colors.wrong} />
        </View>
        <Text variant="captionStrong" tone="wrong" style={styles.missed}>
          {t('classwork.quizzes.missed', { percent })}
        </Text>
      </View>
      {rightOption !== undefined && (
        <Answer label={t('classwork.quizzes.rightOption')} text={rightOption} />
      )}
      {commonWrongOption !== null && (
        <Answer label={t('classwork.quizzes.wrongOption')} text={commonWrongOption} />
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
  question: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.line },
  // As wide as the longest figure, so that the bars share one scale.
  missed: { minWidth: 88, textAlign: 'right' },
  answer: {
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
