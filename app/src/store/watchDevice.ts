import type { Thunk } from './context';
import { connectionChanged } from './sync/syncSlice';
import { sync } from './sync/syncThunks';
import { dayChanged, deviceDay } from './usage/usageSlice';

// A timer set for midnight would miss it after a sleep or a change of zone, so the day is polled.
const DAY_CHECK_MS = 5_000;

/** Follows the connection, the foreground and the date. Returns the function that ends it. */
export const watchDevice = (): Thunk<() => void> => (dispatch, getState, context) => {
  const { services } = context;
  const refresh = () => {
    dispatch(dayChanged(deviceDay()));
    // A connection that has just come back often fails once more, which must not cost a minute.
    if (context.account) context.account.sync.failuresInARow = 0;
    void dispatch(sync());
  };
  const dayCheck = setInterval(() => {
    if (deviceDay() !== getState().usage.deviceDay) refresh();
  }, DAY_CHECK_MS);
  const leaveForeground = services.onForeground(refresh);
  const leaveBackground = services.onBackground(() => context.account?.drafts.flush());
  const leaveConnection = services.onConnectionChange((connected) => {
    if (connected === getState().sync.connected) return;
    dispatch(connectionChanged(connected));
    if (connected) refresh();
  });

  return () => {
    clearInterval(dayCheck);
    leaveForeground();
    leaveBackground();
    leaveConnection();
  };
};
