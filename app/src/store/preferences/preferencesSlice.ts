import { QUESTION_COUNT, TIMER_SECONDS, type ThemeChoice, type User } from '@lorefinch/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LanguageChoice } from '@/i18n/languages';
import { accountClosed, accountOpened, changesApplied } from '../events';

interface QuizSetup {
  questionCount: number;
  isTimed: boolean;
  timerSec: number;
}

interface Preferences {
  theme: ThemeChoice;
  /** The server has yet to hear of `theme`, so its own must not replace it. */
  themeIsUnsent: boolean;
  /** Whose session ran out, for Welcome to say so. */
  expiredEmail: string | null;
  /** As it was last chosen. */
  quizSetup: QuizSetup;
  language: LanguageChoice;
  /** The daily reminder's local time as `HH:mm`, or null while it is off. */
  reminderTime: string | null;
}

const initialState: Preferences = {
  theme: 'system',
  themeIsUnsent: false,
  expiredEmail: null,
  quizSetup: { questionCount: QUESTION_COUNT.usual, isTimed: false, timerSec: TIMER_SECONDS.min },
  language: 'system',
  reminderTime: null,
};

function followAccount(state: Preferences, { theme }: User) {
  if (theme === state.theme) state.themeIsUnsent = false;
  else if (!state.themeIsUnsent) state.theme = theme;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    quizSetUp(state, { payload }: PayloadAction<QuizSetup>) {
      state.quizSetup = payload;
    },
    languageChosen(state, { payload }: PayloadAction<LanguageChoice>) {
      state.language = payload;
    },
    reminderTimeChosen(state, { payload }: PayloadAction<string | null>) {
      state.reminderTime = payload;
    },
    themeChosen(state, { payload }: PayloadAction<ThemeChoice>) {
      state.theme = payload;
      state.themeIsUnsent = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (state, { payload }) => {
        state.expiredEmail = null;
        followAccount(state, payload.user);
      })
      .addCase(changesApplied, (state, { payload }) => {
        if (payload.user) followAccount(state, payload.user);
      })
      .addCase(accountClosed, (state, { payload }) => {
        state.expiredEmail = payload.expiredEmail;
        state.themeIsUnsent = false;
        state.reminderTime = null;
      }),
  selectors: {
    selectQuizSetup: (state) => state.quizSetup,
    selectThemeChoice: (state) => state.theme,
    selectLanguageChoice: (state) => state.language,
    selectReminderTime: (state) => state.reminderTime,
    selectExpiredEmail: (state) => state.expiredEmail,
  },
});

export const { quizSetUp, languageChosen, reminderTimeChosen, themeChosen } =
  preferencesSlice.actions;
export const {
  selectQuizSetup,
  selectThemeChoice,
  selectLanguageChoice,
  selectReminderTime,
  selectExpiredEmail,
} = preferencesSlice.selectors;
