import { i18n } from '@/i18n/config';
import { reminders, type Reminder } from '@/services/reminders';
import type { AsyncThunk } from '../context';
import { reminderTimeChosen } from '../preferences/preferencesSlice';
import { readNextSitting } from '../reviews/readQueue';
import { dayChanged, deviceDay, selectToday } from '../usage/usageSlice';
import { dateOfTime } from './reminderTime';

export function reminderAt(time: string): Reminder {
  const date = dateOfTime(time);
  return {
    hour: date.getHours(),
    minute: date.getMinutes(),
    title: i18n.t('reminder.notification.title'),
    body: i18n.t('reminder.notification.body'),
    channelName: i18n.t('reminder.title'),
  };
}

/** Resolves with whether notifications are allowed. The time is saved once the phone has it. */
export const setReminder =
  (time: string): AsyncThunk<boolean> =>
  async (dispatch) => {
    const reminder = reminderAt(time);
    if (!reminders || !(await reminders.askPermission(reminder.channelName))) return false;
    await reminders.schedule(reminder);
    dispatch(reminderTimeChosen(time));
    return true;
  };

export const isReviewDue = (): AsyncThunk<boolean> => (dispatch, getState) => {
  // A tap can wake an app that has slept since yesterday.
  dispatch(dayChanged(deviceDay()));
  return dispatch(readNextSitting(selectToday(getState()))).then(
    ({ left }) => left.length > 0,
    () => false,
  );
};
