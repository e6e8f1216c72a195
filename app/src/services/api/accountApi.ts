import type {
  AccountDeletionInput,
  PasswordChangeInput,
  ResetConfirmInput,
  ResetRequestInput,
  Session,
  SignInInput,
  SignUpInput,
  User,
  UserPatch,
} from '@lorefinch/core';
import type { Http } from './http';

const EXPORT_TIMEOUT_MS = 120_000;

export const accountApi = ({ request }: Http) => ({
  signUp: (data: SignUpInput) => request<Session>({ method: 'post', url: '/auth/signup', data }),
  signIn: (data: SignInInput) => request<Session>({ method: 'post', url: '/auth/login', data }),
  signOut: () => request({ method: 'post', url: '/auth/logout' }),
  requestReset: (data: ResetRequestInput) => request({ method: 'post', url: '/auth/reset', data }),
  confirmReset: (data: ResetConfirmInput) =>
    request({ method: 'post', url: '/auth/reset/confirm', data }),
  update: (data: UserPatch) => request<User>({ method: 'patch', url: '/me', data }),
  changePassword: (data: PasswordChangeInput) =>
    request({ method: 'post', url: '/me/password', data }),
  exportRecords: () => request<unknown>({ url: '/me/export', timeout: EXPORT_TIMEOUT_MS }),
  remove: (data: AccountDeletionInput) => request({ method: 'delete', url: '/me', data }),
});
