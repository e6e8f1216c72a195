import type { ThemeChoice } from '@lorefinch/core';
import type { Thunk } from '../context';
import { sync } from '../sync/syncThunks';
import { themeChosen } from './preferencesSlice';

/** Applies at once, also offline. The next sync tells the server. */
export const chooseTheme =
  (theme: ThemeChoice): Thunk =>
  (dispatch) => {
    dispatch(themeChosen(theme));
    void dispatch(sync());
  };
