import type { ArtefactPatch } from '@lorefinch/core';
import { ignoreNotFound } from '@/services/failure';
import { commitAnswer } from '../commit';
import { signedInAccount, type AsyncThunk } from '../context';
import { selectWaiting } from '../outbox/outboxSlice';
import { sync } from '../sync/syncThunks';

const updateArtefact =
  (id: string, patch: ArtefactPatch): AsyncThunk =>
  async (dispatch, _, context) => {
    const account = signedInAccount(context);
    const artefact = await account.api.artefacts.update(id, patch);
    await dispatch(commitAnswer(account, { changed: { artefacts: [artefact] } }));
    // Deleted cards leave the review.
    if (patch.payload) void dispatch(sync());
  };

export const renameArtefact = (id: string, title: string) => updateArtefact(id, { title });

export const saveDeck = (id: string, cards: NonNullable<ArtefactPatch['payload']>['cards']) =>
  updateArtefact(id, { payload: { cards } });

export const deleteArtefact =
  (id: string): AsyncThunk =>
  async (dispatch, getState, context) => {
    const account = signedInAccount(context);
    // An attempt that still waits needs its quiz to be graded.
    if (selectWaiting(getState()).length > 0) await dispatch(sync());
    await account.api.artefacts.remove(id).catch(ignoreNotFound);
    await dispatch(commitAnswer(account, { deleted: [{ kind: 'artefacts', id }] }));
    void dispatch(sync());
  };
