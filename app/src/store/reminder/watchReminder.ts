import { i18n } from '@/i18n/config';
import { oneAtATime } from '@/services/oneAtATime';
import { reminders } from '@/services/reminders';
import type { Thunk } from '../context';
import type { AppStore } from '../createStore';
import { selectReminderTime } from '../preferences/preferencesSlice';
import { selectUser } from '../session/sessionSlice';
import { reminderAt } from './reminderThunks';

/**
 * Keeps the phone's schedule in step with the saved time, the session and the language, and renews
 * it on each return to the app, when the zone may have changed. Returns the function that ends it.
 */
export const watchReminder =
  (store: Pick<AppStore, 'subscribe'>): Thunk<() => void> =>
  (_dispatch, getState, { services }) => {
    const wantedTime = () => (selectUser(getState()) ? selectReminderTime(getState()) : null);
    let lastTime: string | null;
    // Or a slow change could undo a later one.
    const queue = oneAtATime();

    const reconcile = () => {
      const time = wantedTime();
      lastTime = time;
      const change = () => (time ? reminders?.schedule(reminderAt(time)) : reminders?.cancel());
      // The next change makes up for one that fails.
      queue(change).catch(() => undefined);
    };

    reconcile();
    i18n.on('languageChanged', reconcile);
    const leaveForeground = services.onForeground(reconcile);
    const leaveStore = store.subscribe(() => {
      if (wantedTime() !== lastTime) reconcile();
    });

    return () => {
      i18n.off('languageChanged', reconcile);
      leaveForeground();
      leaveStore();
    };
  };
