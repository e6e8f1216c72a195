import type { ThemeChoice } from '@lorefinch/core';
import type { LanguageChoice } from '@/i18n/languages';
import type { Thunk } from '../context';
import { sync } from '../sync/syncThunks';
import { languageChosen, themeChosen } from './preferencesSlice';

/** Applies at once, also offline. The next sync tells the server. */
export const chooseTheme =
  (theme: ThemeChoice): Thunk =>
  (dispatch) => {
    dispatch(themeChosen(theme));
    void dispatch(sync());
  };

export const chooseLanguage =
  (choice: LanguageChoice): Thunk =>
  (dispatch) => {
    dispatch(languageChosen(choice));
  };
