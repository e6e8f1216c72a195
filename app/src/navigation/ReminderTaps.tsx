import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation, useGoHome } from '@/hooks/useAppNavigation';
import { reminders } from '@/services/reminders';
import { useAppDispatch } from '@/store/hooks';
import { isReviewDue } from '@/store/reminder/reminderThunks';

/** A tap on the daily reminder opens the review, or Home when nothing is due. */
export function ReminderTaps() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const goHome = useGoHome();

  const open = useEffectEvent(async () => {
    if (await dispatch(isReviewDue())) navigation.navigate('Review', undefined, { pop: true });
    else goHome();
  });
  useEffect(() => reminders?.onTap(() => void open()), []);

  return null;
}
