import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import { artefacts, deckRuns, quizRuns } from './artefacts/artefactsSlice';
import { attempts, reports } from './attempts/attemptsSlice';
import { bots } from './bots/botsSlice';
import { repliesSlice } from './chat/repliesSlice';
import { threadsSlice } from './chat/threadsSlice';
import { turns } from './chat/turnsSlice';
import { accountClosed, accountDeleted } from './events';
import { notes, notesPhaseReducer } from './notes/notesSlice';
import { heldEntriesSlice, outbox } from './outbox/outboxSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { studyDays } from './progress/studyDaysSlice';
import { readingsSlice } from './readings/readingsSlice';
import { queueRevision, reviewRuns } from './reviews/reviewsSlice';
import { sessionSlice } from './session/sessionSlice';
import { syncSlice } from './sync/syncSlice';
import { usageSlice } from './usage/usageSlice';

const slices = combineReducers({
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
  sync: syncSlice.reducer,
  usage: usageSlice.reducer,
  bots: bots.reducer,
  studyDays: studyDays.reducer,
  notes: notes.reducer,
  notesPhase: notesPhaseReducer,
  artefacts: artefacts.reducer,
  attempts: attempts.reducer,
  reports: reports.reducer,
  quizRuns: quizRuns.reducer,
  deckRuns: deckRuns.reducer,
  reviewRuns: reviewRuns.reducer,
  queueRevision,
  readings: readingsSlice.reducer,
  outbox: outbox.reducer,
  heldEntries: heldEntriesSlice.reducer,
  threads: threadsSlice.reducer,
  turns: turns.reducer,
  replies: repliesSlice.reducer,
});

export type RootState = ReturnType<typeof slices>;

/** Only what belongs to the device outlives an account, so a new slice can't leak by oversight. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (accountDeleted.match(action)) return slices({ ...state, preferences: undefined }, action);
  return slices(
    accountClosed.match(action) ? { preferences: state?.preferences, sync: state?.sync } : state,
    action,
  );
}
