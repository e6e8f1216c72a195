import type { Plan } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/status/Notice';
import { runBilling, type BillingAction } from '@/store/billing/billingThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/sync/syncSlice';

interface Attempt {
  action: BillingAction;
  /** Absent while the attempt is under way. */
  outcome?: Plan | 'cancelled' | 'failed';
}

export function PurchaseActions({ ownPlan, onDone }: { ownPlan: Plan; onDone: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [attempt, setAttempt] = useState<Attempt>();
  const running = attempt?.outcome ? undefined : attempt?.action;

  const start = async (action: BillingAction) => {
    setAttempt({ action });
    const outcome = await dispatch(runBilling(action)).catch(() => 'failed' as const);
    setAttempt({ action, outcome });
  };

  const buttonFor = (action: BillingAction) => ({
    label: t(`plans.${action}.action`),
    loading: running === action,
    // Nobody should pay while the server can't be told of it.
    disabled: running ? running !== action : isOffline,
    onPress: () => void start(action),
  });

  return (
    <>
      <Notice
        kind={attempt?.outcome === 'failed' ? 'error' : 'info'}
        message={attempt?.outcome && t(`plans.${attempt.action}.${attempt.outcome}`)}
      />
      {ownPlan === 'free' ? (
        <Button {...buttonFor('purchase')} />
      ) : (
        <Button label={t('plans.carryOn')} onPress={onDone} />
      )}
      {ownPlan === 'free' && <Button variant="tint" {...buttonFor('restore')} />}
    </>
  );
}
