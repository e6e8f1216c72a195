import { configureStore } from '@reduxjs/toolkit';
import { PERSIST, persistReducer, persistStore, type Storage } from 'redux-persist';
import type { Services } from '@/services/services';
import { startTimer } from '@/services/timer';
import type { StoreContext } from './context';
import { rootReducer, type RootState } from './rootReducer';

/** `storage` keeps the preferences. A user's records are in the SQLite cache. */
export function createStore(services: Services, storage: Storage, timer = startTimer) {
  const context: StoreContext = { services, startTimer: timer };
  const store = configureStore({
    reducer: persistReducer<RootState>(
      { key: 'lorefinch', version: 1, storage, whitelist: ['preferences'] },
      rootReducer,
    ),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: context },
        serializableCheck: { ignoredActions: [PERSIST] },
      }),
  });
  return { store, persistor: persistStore(store) };
}

export type AppStore = ReturnType<typeof createStore>['store'];
