import { useEffect, useEffectEvent } from 'react';
import { reminders } from '@/services/reminders';
import { useAppDispatch } from '@/store/hooks';
import { isReviewDue } from '@/store/reminder/reminderThunks';
import { useAppNavigation, useGoHome } from './useAppNavigation';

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
