import {
  createEntityAdapter,
  createReducer,
  type Comparer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { deletedIds, type DeviceRecords, type Kind, type Stored } from '@/services/records';
import { filingOf, GOES_WITH_ARTEFACT } from '@/services/records/filing';
import { accountOpened, changesApplied } from './events';

/** For a kind that a long sync leaves on the disk, until a screen asks for a part of it. */
export interface OnDemand<Item> {
  partAskedBy: (action: UnknownAction) => string | undefined;
  partsWith: (record: Item) => string[];
}

/** Mirrors in the store what the cache holds of one kind. */
export function mirrorRecords<K extends Kind>(
  kind: K,
  {
    sortComparer,
    onDemand,
  }: { sortComparer?: Comparer<Stored<K>>; onDemand?: OnDemand<Stored<K>> } = {},
) {
  const adapter = createEntityAdapter<Stored<K>, string>({
    selectId: ({ id }) => id,
    sortComparer,
  });
  const initialState = adapter.getInitialState<{ asked: Partial<Record<string, true>> }>({
    asked: {},
  });
  type State = typeof initialState;
  const ofKind = (records: DeviceRecords = {}): Stored<K>[] => records[kind] ?? [];
  const { selectAll } = adapter.getSelectors();

  const isWanted = ({ entities, asked }: State, record: Stored<K>) =>
    !onDemand || record.id in entities || onDemand.partsWith(record).some((part) => asked[part]);

  const reducer = createReducer(initialState, (builder) =>
    builder
      .addCase(accountOpened, (state, { payload }) =>
        adapter.setAll(state as State, ofKind(payload.records)),
      )
      .addCase(changesApplied, (draft, { payload }) => {
        const state = draft as State;
        const arrived = ofKind(payload.changed);
        const isLongSync = payload.hasMore === true;
        const wanted = isLongSync ? arrived.filter((record) => isWanted(state, record)) : arrived;
        // Figures that are read from the disk take a new `entities` as the sign to read again.
        if (wanted.length < arrived.length) state.entities = { ...state.entities };
        adapter.setMany(state, wanted);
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
      })
      .addDefaultCase((draft, action) => {
        const part = onDemand?.partAskedBy(action);
        if (part) (draft as State).asked[part] = true;
      }),
  );

  // An id from a link can be any text, such as `constructor`.
  const selectById = (
    { [kind]: { entities } }: Record<K, State>,
    id: string,
  ): Stored<K> | undefined => (Object.hasOwn(entities, id) ? entities[id] : undefined);

  return { reducer, ...adapter.getSelectors((root: Record<K, State>) => root[kind]), selectById };
}
