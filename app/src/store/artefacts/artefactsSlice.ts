import type { Artefact, ArtefactType } from '@lorefinch/core';
import { createSelector } from '@reduxjs/toolkit';
import { mirrorRecords } from '../mirrorRecords';
import { onceRead } from '../readings/onceRead';
import type { RootState } from '../rootReducer';

// These hold what `useCached` has asked for, and what has changed since the launch.
export const artefacts = mirrorRecords('artefacts', {
  onDemand: onceRead(({ id, botId, shared }) => ({
    artefact: id,
    classwork: shared ? botId : null,
    library: botId,
  })),
});
export const quizRuns = mirrorRecords('quizRuns');
export const deckRuns = mirrorRecords('deckRuns');

export const selectArtefact = artefacts.selectById;
export const selectQuizRun = quizRuns.selectById;
export const selectDeckRun = deckRuns.selectById;

export function selectArtefactOfType<Type extends ArtefactType>(
  state: RootState,
  id: string,
  type: Type,
) {
  const artefact = selectArtefact(state, id);
  return artefact?.type === type ? (artefact as Artefact<Type>) : undefined;
}

/** Newest first, and of a corrected quiz only the latest version. */
export const selectArtefactsOfBot = createSelector(
  [(state: RootState) => artefacts.selectAll(state), (_: RootState, botId: string) => botId],
  (all, botId): Artefact[] =>
    all
      .filter((artefact) => artefact.botId === botId && !artefact.replacedById)
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
);
