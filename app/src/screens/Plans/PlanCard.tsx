import { DAILY_AI_CALLS, type Plan } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useStyles } from './Plans.styles';

export function PlanCard({ plan, isOwn }: { plan: Plan; isOwn: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card accessible style={[styles.plan, isOwn && styles.ownPlan]}>
      <View style={styles.line}>
        <Text variant="bodyStrong">{t(`plans.names.${plan}`)}</Text>
        {isOwn && <Badge label={t('plans.yours')} />}
      </View>
      <View>
        <Text variant="display" style={styles.figure}>
          {DAILY_AI_CALLS[plan]}
        </Text>
        <Text variant="small" tone="muted">
          {t('plans.callsADay')}
        </Text>
      </View>
    </Card>
  );
}
