import { turns } from '../chat/turnsSlice';
import type { AppStore } from '../createStore';
import type { RootState } from '../rootReducer';
import { selectHasSynced } from '../sync/syncSlice';
import { selectToday } from '../usage/usageSlice';
import { selectStreak, studyDays } from './studyDaysSlice';

function grewByOwnStudy(before: RootState, after: RootState): boolean {
  const today = selectToday(after);
  const isStudied = (state: RootState) => selectStreak(state).lastStudyDate === today;
  if (!selectHasSynced(before) || isStudied(before) || !isStudied(after)) return false;

  const isFromOutbox = studyDays.selectById(after, today) === undefined;
  return isFromOutbox || turns.selectAll(before).some(({ state }) => state === 'sending');
}

/** Calls back when study on this device adds today to the streak. Returns the function that ends it. */
export function watchStreakGrowth(store: AppStore, onGrowth: (days: number) => void): () => void {
  let latest = store.getState();
  return store.subscribe(() => {
    const before = latest;
    latest = store.getState();
    if (grewByOwnStudy(before, latest)) onGrowth(selectStreak(latest).current);
  });
}
