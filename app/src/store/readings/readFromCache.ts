import { classworkOf, pageOfLibrary, recordsOfArtefact } from '@/services/cache/artefactQueries';
import { notesOfBot } from '@/services/cache/noteQueries';
import type { UserCache } from '@/services/cache/userCache';
import type { DeviceRecords, Kind } from '@/services/records';
import type { AsyncThunk } from '../context';
import { changesApplied } from '../events';
import { readingChanged, selectReadingPhase, type Scope } from './readingsSlice';

const PAGE_SIZE = 200;
const LIBRARY_KINDS: Kind[] = ['artefacts', 'attempts', 'reports', 'quizRuns', 'deckRuns'];

// Each read is shown before the next begins, or it could undo a write that came between them.
type Show = (records: DeviceRecords) => void;

/** In pages, so that other reads get their turn. */
async function readOfBot(cache: UserCache, kind: Kind, botId: string, show: Show) {
  let page: { id: string }[] = [];
  do {
    page = await pageOfLibrary(cache, botId, kind, PAGE_SIZE, page.at(-1)?.id);
    show({ [kind]: page });
  } while (page.length === PAGE_SIZE);
}

const READERS: Record<Scope, (cache: UserCache, id: string, show: Show) => Promise<void>> = {
  artefact: async (cache, id, show) => show(await recordsOfArtefact(cache, id)),
  async attempt(cache, id, show) {
    const attempt = await cache.find('attempts', id);
    if (attempt) show({ attempts: [attempt] });
  },
  classwork: async (cache, botId, show) => show(await classworkOf(cache, botId)),
  async library(cache, botId, show) {
    for (const kind of LIBRARY_KINDS) await readOfBot(cache, kind, botId, show);
  },
  notes: async (cache, botId, show) => show({ notes: await notesOfBot(cache, botId) }),
};

/** Reads once. Every later change reaches the store as it is committed. */
export const readFromCache =
  (scope: Scope, id: string): AsyncThunk =>
  async (dispatch, getState, context) => {
    const { account } = context;
    const before = selectReadingPhase(getState(), scope, id);
    if (!account || before === 'reading' || before === 'read') return;
    dispatch(readingChanged({ scope, id, phase: 'reading' }));
    const phase = await READERS[scope](account.cache, id, (changed) => {
      if (context.account === account) dispatch(changesApplied({ changed }));
    }).then(
      () => 'read' as const,
      () => 'failed' as const,
    );
    if (context.account === account) dispatch(readingChanged({ scope, id, phase }));
  };
