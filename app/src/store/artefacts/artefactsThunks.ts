import type { Artefact, ArtefactPatch } from '@lorefinch/core';
import type { Api } from '@/services/api';
import { ignoreNotFound } from '@/services/failure';
import { commitAnswer } from '../commit';
import { signedInAccount, type AsyncThunk } from '../context';
import { selectWaiting } from '../outbox/outboxSlice';
import { sync } from '../sync/syncThunks';

type PayloadPatch = NonNullable<ArtefactPatch['payload']>;
type Edited<Key extends string> = Extract<PayloadPatch, Record<Key, unknown>>[Key];

const changeArtefact =
  (send: (api: Api) => Promise<Artefact>): AsyncThunk<Artefact> =>
  async (dispatch, _, context) => {
    const account = signedInAccount(context);
    const artefact = await send(account.api);
    await dispatch(commitAnswer(account, { changed: { artefacts: [artefact] } }));
    return artefact;
  };

const savePayload =
  (id: string, payload: PayloadPatch): AsyncThunk<Artefact> =>
  async (dispatch) => {
    const artefact = await dispatch(changeArtefact((api) => api.artefacts.update(id, { payload })));
    // Deleted cards leave the review, and a quiz's new version replaces the old.
    void dispatch(sync());
    return artefact;
  };

export const renameArtefact = (id: string, title: string) =>
  changeArtefact((api) => api.artefacts.update(id, { title }));

export const setShared = (id: string, shared: boolean) =>
  changeArtefact((api) => api.artefacts.setShared(id, shared));

export const saveDeck = (id: string, cards: Edited<'cards'>) => savePayload(id, { cards });

/** A quiz that has been sat comes back as a new version, under a new id. */
export const saveQuiz = (id: string, questions: Edited<'questions'>) =>
  savePayload(id, { questions });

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
