import { grade, marksOf, type Attempt, type Report } from '@lorefinch/core';
import { createSelector } from '@reduxjs/toolkit';
import { artefacts } from '../artefacts/artefactsSlice';
import { mirrorRecords } from '../mirrorRecords';
import { selectWaiting } from '../outbox/outboxSlice';
import { onceRead } from '../readings/onceRead';
import type { RootState } from '../rootReducer';

export const attempts = mirrorRecords('attempts', {
  onDemand: onceRead(({ id, artefactId, botId }) => ({
    attempt: id,
    artefact: artefactId,
    classwork: botId,
    library: botId,
  })),
});
export const reports = mirrorRecords('reports');

export const selectReports = createSelector(reports.selectAll, selectWaiting, (synced, waiting) => {
  const byId = new Map(synced.map((report) => [report.id, report]));
  for (const { change } of waiting) {
    if (change.type === 'addReport') byId.set(change.report.id, change.report);
    if (change.type === 'removeReport') byId.delete(change.report.id);
  }
  return [...byId.values()];
});

const reportedIn = (all: Report[], artefactId: string) =>
  all.filter((report) => report.artefactId === artefactId).map((report) => report.questionIndex);

/** The indexes of the questions that the learner has reported in this quiz. */
export const selectReported = createSelector(
  [(state: RootState) => selectReports(state), (_: RootState, artefactId: string) => artefactId],
  reportedIn,
);

/** The attempts read so far, with this device's waiting attempts and reports applied, newest first. */
export const selectAttempts = createSelector(
  [attempts.selectAll, selectWaiting, selectReports, artefacts.selectEntities],
  (synced, waiting, allReports, artefactsById): Attempt[] => {
    const byId = new Map(synced.map((attempt) => [attempt.id, attempt]));
    const unsettledQuizzes = new Set<string>();
    for (const { change } of waiting) {
      if ('attempt' in change) byId.set(change.attempt.id, change.attempt);
      if ('report' in change) unsettledQuizzes.add(change.report.artefactId);
    }

    const regraded = (attempt: Attempt): Attempt => {
      const id = attempt.artefactId;
      const quiz = id && unsettledQuizzes.has(id) ? artefactsById[id] : undefined;
      if (quiz?.type !== 'quiz') return attempt;
      const marks = marksOf(quiz.payload.questions, attempt);
      return { ...attempt, ...grade(marks, reportedIn(allReports, quiz.id)) };
    };
    return Array.from(byId.values(), regraded).sort(
      (a, b) => Date.parse(b.finishedAt) - Date.parse(a.finishedAt),
    );
  },
);

export const selectAttempt = (state: RootState, id: string) =>
  selectAttempts(state).find((attempt) => attempt.id === id);

/** The latest attempt at the whole quiz. "Retry missed" is only practice. */
export const selectLastAttempt = (state: RootState, artefactId: string) =>
  selectAttempts(state).find(
    (attempt) => attempt.artefactId === artefactId && attempt.questionIndexes === null,
  );
