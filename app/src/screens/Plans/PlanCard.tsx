import { DAILY_AI_CALLS, type Plan } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/content/Badge';
import { Text } from '@/components/ui/content/Text';
import { Card } from '@/components/ui/layout/Card';
import { useStyles } from './Plans.styles';

interface PlanCardProps {
  plan: Plan;
  isOwn: boolean;
  isHighlighted: boolean;
}

export function PlanCard({ plan, isOwn, isHighlighted }: PlanCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card
      accessible
      style={[styles.plan, isHighlighted && (isOwn ? styles.ownPlan : styles.offeredPlan)]}
    >
      <View style={styles.line}>
        <Text variant="bodyStrong">{t(`plans.names.${plan}`)}</Text>
        {isOwn && <Badge label={t('plans.yours')} />}
      </View>
      <View>
        <Text variant="figure" maxFontSizeMultiplier={1.4}>
          {DAILY_AI_CALLS[plan]}
        </Text>
        <Text variant="small" tone="muted">
          {t('plans.callsADay')}
        </Text>
      </View>
    </Card>
  );
}
