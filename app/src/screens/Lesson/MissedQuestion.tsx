import type { QuestionStats } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { scoreText } from '@/components/Progress/scoreText';
import { RichText } from '@/components/RichText/RichText';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Touchable } from '@/components/ui/controls/Touchable';
import { useStyles } from './Classwork.styles';

interface MissedQuestionProps {
  question: QuestionStats;
  onCheck: () => void;
}

export function MissedQuestion({ question, onCheck }: MissedQuestionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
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
      <View
        accessible
        role="img"
        aria-label={t('classwork.quizzes.missed', { percent })}
        style={styles.track}
      >
        <View style={[styles.track, styles.missed, { width: `${percent}%` }]} />
      </View>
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
          <Icon name="chevron-forward" size={16} tone="streak" />
        </Touchable>
      )}
    </View>
  );
}
