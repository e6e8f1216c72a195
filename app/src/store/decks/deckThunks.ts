import type { DeckRun } from '@/services/deckRun';
import { commit } from '../commit';
import { signedInAccount, type AsyncThunk } from '../context';

/** A sitting with no ratings has not begun, and isn't kept. */
export const saveDeckRun =
  (run: DeckRun): AsyncThunk =>
  async (dispatch, _, context) =>
    dispatch(
      commit(
        signedInAccount(context),
        run.ratings.length > 0
          ? { changed: { deckRuns: [run] } }
          : { deleted: [{ kind: 'deckRuns', id: run.id }] },
      ),
    );
