import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthStackParamList = {
  Welcome: undefined;
  Privacy: undefined;
  ResetPassword: { email?: string } | undefined;
};

export type TabParamList = {
  Home: undefined;
  Notes: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type AppStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /**
   * Opens at the message with `messageId`, or else at the newest. `quizOn` opens the quiz sheet
   * with that topic, or with the usual suggestion if it is empty.
   */
  Chat: { botId: string; messageId?: string; quizOn?: string };
  /** With `retryOf`, an attempt's id, it asks only the questions missed in that attempt. */
  Quiz: { artefactId: string; timerSec?: number; retryOf?: string };
  QuizResult: { attemptId: string };
  Flashcards: { artefactId: string };
  DeckEditor: { artefactId: string };
  QuizEditor: { artefactId: string; questionIndex?: number };
  MindMap: { artefactId: string };
  Summary: { artefactId: string };
  /** `shown` counts the steps revealed so far, so that a reload keeps them. */
  Steps: { artefactId: string; shown?: number };
  Library: { botId: string };
  BotProgress: { botId: string };
  Lesson: { botId: string };
  Join: { code?: string } | undefined;
  Review: undefined;
  Plans: undefined;
  Privacy: undefined;
  /** Edits the bot with `botId`, or else makes a new one, from a starting point if one is named. */
  BotEditor: { botId?: string; starter?: string } | undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;

export type AppScreenProps<Name extends keyof AppStackParamList> = NativeStackScreenProps<
  AppStackParamList,
  Name
>;
