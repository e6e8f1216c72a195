import type { Usage, User } from '@lorefinch/core';
import { createAction } from '@reduxjs/toolkit';
import type { Changes, DeviceRecords } from '@/services/records';

/** A user is signed in, and this is what the cache holds for them. */
export const accountOpened = createAction<{
  user: User;
  usage: Usage | null;
  hasSynced: boolean;
  records: DeviceRecords;
}>('account/opened');

/** Empties every slice that holds a user's data. */
export const accountClosed = createAction<{ expiredEmail: string | null }>('account/closed');

/** Follows `accountClosed`, and resets the device's preferences. */
export const accountDeleted = createAction('account/deleted');

/** The cache has taken these changes. */
export const changesApplied = createAction<Changes>('account/changesApplied');
