import { configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore, type Storage } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import type { Services } from '@/services/services';
import { startTimer } from '@/services/timer';
import type { StoreContext } from './context';
import { rootReducer, type RootState } from './rootReducer';

/** `storage` keeps the preferences. A user's records are in the SQLite cache. */
export function createStore(services: Services, storage: Storage, timer = startTimer) {
  const context: StoreContext = { services, startTimer: timer };
  const store = configureStore({
    reducer: persistReducer<RootState>(
      {
        key: 'lorefinch',
        version: 1,
        storage,
        whitelist: ['preferences'],
        // A preference that is newer than the saved ones gets its default.
        stateReconciler: autoMergeLevel2,
      },
      rootReducer,
    ),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: context },
        serializableCheck: { ignoredActions: [FLUSH, PERSIST] },
      }),
  });
  return { store, persistor: persistStore(store) };
}

export type AppStore = ReturnType<typeof createStore>['store'];
