import type { Artefact, ArtefactPatch } from '@lorefinch/core';
import type { AsyncThunk } from '../context';
import { deleteOnServer, saveOnServer } from '../serverWrites';
import { sync } from '../sync/syncThunks';

type PayloadPatch = NonNullable<ArtefactPatch['payload']>;
type Edited<Key extends string> = Extract<PayloadPatch, Record<Key, unknown>>[Key];

const savePayload =
  (id: string, payload: PayloadPatch): AsyncThunk<Artefact> =>
  async (dispatch) => {
    const artefact = await dispatch(
      saveOnServer('artefacts', (api) => api.artefacts.update(id, { payload })),
    );
    // Deleted cards leave the review, and a quiz's new version replaces the old.
    void dispatch(sync());
    return artefact;
  };

export const renameArtefact = (id: string, title: string) =>
  saveOnServer('artefacts', (api) => api.artefacts.update(id, { title }));

export const setShared = (id: string, shared: boolean) =>
  saveOnServer('artefacts', (api) => api.artefacts.setShared(id, shared));

export const saveDeck = (id: string, cards: Edited<'cards'>) => savePayload(id, { cards });

/** A quiz that has been sat comes back as a new version, under a new id. */
export const saveQuiz = (id: string, questions: Edited<'questions'>) =>
  savePayload(id, { questions });

export const deleteArtefact = (id: string) =>
  deleteOnServer('artefacts', id, (api) => api.artefacts.remove(id));
