import { PLANS } from '@lorefinch/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusHeader } from '@/components/Connection/StatusHeader';
import { FactsCard } from '@/components/ui/content/FactsCard';
import { Screen } from '@/components/ui/layout/Screen';
import { Notice } from '@/components/ui/status/Notice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { hasBilling } from '@/store/billing/billingThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session/sessionSlice';
import { sync } from '@/store/sync/syncThunks';
import { PlanCard } from './PlanCard';
import { useStyles } from './Plans.styles';
import { PurchaseActions } from './PurchaseActions';
import { UsageCard } from './UsageCard';

const ON_EVERY_PLAN = [
  'bots',
  'styles',
  'artefacts',
  'review',
  'progress',
  'notes',
  'offline',
  'noAds',
] as const;

export function PlansScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const ownPlan = useAppSelector((state) => selectUser(state)?.plan);
  const dispatch = useAppDispatch();
  const [isOnSale] = useState(() => dispatch(hasBilling()));

  // The plan may have been granted, or calls used on another device, since the last sync.
  useEffect(() => void dispatch(sync()), [dispatch]);

  if (!ownPlan) return null;

  const goBack = () => navigation.goBack();
  const highlighted = isOnSale ? 'paid' : ownPlan;

  return (
    <Screen
      header={<StatusHeader title={t('plans.title')} onBack={goBack} />}
      footer={isOnSale && <PurchaseActions ownPlan={ownPlan} onDone={goBack} />}
    >
      <UsageCard />
      <View style={styles.plans}>
        {PLANS.map((plan) => (
          <PlanCard
            key={plan}
            plan={plan}
            isOwn={plan === ownPlan}
            isHighlighted={plan === highlighted}
          />
        ))}
      </View>
      {!isOnSale && <Notice kind="info" message={t(`plans.operator.${ownPlan}`)} />}
      <FactsCard
        title={t('plans.everyPlan')}
        iconTone="right"
        facts={ON_EVERY_PLAN.map((benefit) => ({
          icon: 'checkmark-circle',
          text: t(`plans.benefits.${benefit}`),
        }))}
      />
    </Screen>
  );
}
