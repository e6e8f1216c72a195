import type {
  AccountDeletionInput,
  PasswordChangeInput,
  ResetConfirmInput,
  ResetRequestInput,
  SignInInput,
  UserPatch,
} from '@lorefinch/core';
import { NewerDatabase } from '@/services/cache/migrations';
import { Failure, isUnknownTimeZone } from '@/services/failure';
import { signedInAccount, withAccount, type AsyncThunk } from '../context';
import { accountDeleted } from '../events';
import { forgetAccount, openSavedAccount } from './accountLifecycle';
import { patchUser } from './patchUser';
import { phaseChanged } from './sessionSlice';

/** Opens the device's database and the account saved in it. */
export const launch = (): AsyncThunk => async (dispatch, _, context) => {
  try {
    context.device ??= await context.services.openCache(() =>
      dispatch(phaseChanged('waitingForOtherTab')),
    );
    await dispatch(openSavedAccount(context.device));
  } catch (error) {
    dispatch(phaseChanged(error instanceof NewerDatabase ? 'outdated' : 'storageFailed'));
  }
};

const enterBy =
  (route: 'signUp' | 'signIn') =>
  ({ email, password }: SignInInput): AsyncThunk =>
  async (dispatch, _, { services, device }) => {
    if (!device) throw new Failure('storage');
    const enter = services.api().account[route];
    const session = await enter({ email, password, timeZone: services.timeZone() }).catch(
      (error: unknown) => {
        if (!isUnknownTimeZone(error)) throw error;
        return enter({ email, password });
      },
    );
    await device.saveSession(session);
    await dispatch(openSavedAccount(device));
  };

export const signUp = enterBy('signUp');
export const signIn = enterBy('signIn');

/** Wipes the user's data from the device, whether or not the server can be reached. */
export const signOut = (): AsyncThunk => async (dispatch, _, context) => {
  const account = signedInAccount(context);
  await dispatch(forgetAccount(account));
  // Offline, the token's only copy is gone all the same, and it lapses on the server.
  await account.api.account.signOut().catch(() => undefined);
};

export const requestResetCode =
  (input: ResetRequestInput): AsyncThunk =>
  (_dispatch, _getState, { services }) =>
    services.api().account.requestReset(input);

/** Sets the new password and signs in with it. */
export const resetPassword =
  (input: ResetConfirmInput): AsyncThunk =>
  async (dispatch, _, { services }) => {
    await services.api().account.confirmReset(input);
    await dispatch(signIn(input));
  };

export const updateUser =
  (patch: UserPatch): AsyncThunk =>
  async (dispatch, _, context) =>
    dispatch(patchUser(signedInAccount(context), patch));

export const changePassword = (input: PasswordChangeInput) =>
  withAccount(({ api }) => api.account.changePassword(input));

/** The device forgets the user only once the server has. */
export const deleteAccount =
  (input: AccountDeletionInput): AsyncThunk =>
  async (dispatch, _, context) => {
    const account = signedInAccount(context);
    await account.api.account.remove(input);
    await dispatch(forgetAccount(account));
    dispatch(accountDeleted());
  };
