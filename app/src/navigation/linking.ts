import { TIMER_SECONDS } from '@lorefinch/core';
import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { AppStackParamList, AuthStackParamList } from './types';

const prefixes = ['lorefinch://'];

// Where on its server the web build lives. Expo fills it in from the app config's `baseUrl`.
const path = Platform.OS === 'web' ? process.env.EXPO_BASE_URL : undefined;

/**
 * Welcome shows at whatever address was asked for, and leaves it as it is. So a link outlives
 * signing in, a reload and an expired session, and opens once the app's own screens take over.
 */
export const authLinking: LinkingOptions<AuthStackParamList> = {
  prefixes,
  config: {
    path,
    initialRouteName: 'Welcome',
    screens: {
      Welcome: { path: '', alias: ['*'] },
      ResetPassword: 'reset-password',
      Privacy: 'privacy',
    },
  },
  // Keeps the user's e-mail address out of the browser's history.
  getPathFromState: (state, options) => getPathFromState(state, options).replace(/\?.*/, ''),
};

/** The server would refuse an attempt with any other timer. */
function parseTimer(text: string) {
  const seconds = Math.round(Number(text));
  return seconds >= TIMER_SECONDS.min && seconds <= TIMER_SECONDS.max ? seconds : undefined;
}

const parseStepCount = (text: string) => Math.max(1, parseInt(text, 10) || 1);

export const appLinking: LinkingOptions<AppStackParamList> = {
  prefixes,
  config: {
    path,
    // Puts Home beneath a linked screen, for Back to return to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Notes: 'notes', Progress: 'progress', Settings: 'settings' } },
      Chat: 'bots/:botId',
      Library: 'bots/:botId/library',
      BotProgress: 'bots/:botId/progress',
      Lesson: 'bots/:botId/lesson',
      Join: 'join/:code?',
      Review: 'review',
      Quiz: { path: 'quiz/:artefactId', parse: { timerSec: parseTimer } },
      QuizEditor: { path: 'quiz/:artefactId/edit', parse: { questionIndex: Number } },
      QuizResult: 'results/:attemptId',
      Flashcards: 'flashcards/:artefactId',
      DeckEditor: 'flashcards/:artefactId/edit',
      MindMap: 'mindmap/:artefactId',
      Summary: 'summary/:artefactId',
      Steps: { path: 'steps/:artefactId', parse: { shown: parseStepCount } },
      Plans: 'plans',
      Privacy: 'privacy',
      BotEditor: 'editor/:botId?',
    },
  },
  // On a phone: the latest link, also one that came while Welcome was showing.
  getInitialURL: () => {
    const url = getLinkingURL();
    clearInitialURL();
    return url;
  },
};
