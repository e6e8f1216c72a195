import { isUnknownTimeZone } from '@/services/failure';
import type { Account, AsyncThunk } from '../context';
import { patchUser } from '../session/patchUser';

/** Tells the server of a theme that was chosen here, and of a new time zone. */
export const reportDeviceSettings =
  (account: Account): AsyncThunk =>
  async (dispatch, getState, context) => {
    if (context.account !== account) return;
    const { preferences, session } = getState();
    if (preferences.themeIsUnsent) await dispatch(patchUser(account, { theme: preferences.theme }));

    const timeZone = context.services.timeZone();
    if (timeZone === session.user?.timeZone) return;
    await dispatch(patchUser(account, { timeZone })).catch((error: unknown) => {
      if (!isUnknownTimeZone(error)) throw error;
    });
  };
