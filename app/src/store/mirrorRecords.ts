import { createEntityAdapter, createReducer, type Comparer } from '@reduxjs/toolkit';
import {
  deletedIds,
  filingOf,
  GOES_WITH_ARTEFACT,
  type DeviceRecords,
  type Kind,
  type Stored,
} from '@/services/records';
import { accountOpened, changesApplied } from './events';

/** Mirrors in the store all that the cache holds of one kind. */
export function mirrorRecords<K extends Kind>(kind: K, sortComparer?: Comparer<Stored<K>>) {
  const adapter = createEntityAdapter<Stored<K>, string>({
    selectId: ({ id }) => id,
    sortComparer,
  });
  type State = ReturnType<typeof adapter.getInitialState<object>>;
  const ofKind = (records: DeviceRecords = {}): Stored<K>[] => records[kind] ?? [];
  const { selectAll } = adapter.getSelectors();

  const reducer = createReducer(adapter.getInitialState(), (builder) =>
    builder
      .addCase(accountOpened, (state, { payload }) =>
        adapter.setAll(state as State, ofKind(payload.records)),
      )
      .addCase(changesApplied, (draft, { payload }) => {
        const state = draft as State;
        adapter.setMany(state, ofKind(payload.changed));
        adapter.removeMany(state, deletedIds(payload, kind));
        const owners = new Set<unknown>([
          ...deletedIds(payload, 'bots'),
          ...(GOES_WITH_ARTEFACT.includes(kind) ? deletedIds(payload, 'artefacts') : []),
        ]);
        if (owners.size === 0) return;
        const orphans = selectAll(state).filter((record) => {
          const { botId, artefactId } = filingOf(kind, record);
          return owners.has(botId) || owners.has(artefactId);
        });
        adapter.removeMany(
          state,
          orphans.map(({ id }) => id),
        );
      }),
  );

  // An id from a link can be any text, such as `constructor`.
  const selectById = (
    { [kind]: { entities } }: Record<K, State>,
    id: string,
  ): Stored<K> | undefined => (Object.hasOwn(entities, id) ? entities[id] : undefined);

  return { reducer, ...adapter.getSelectors((root: Record<K, State>) => root[kind]), selectById };
}
