import type { Report } from '@lorefinch/core';
import type { Api } from '@/services/api';
import { ignoreNotFound } from '@/services/failure';
import type { AttemptChange, Changes } from '@/services/records';

export async function sendAttempt(
  api: Api,
  { attempt, foreseen }: AttemptChange,
): Promise<Changes> {
  const { id, artefactId, answers, timerSec, durationSec, finishedAt } = attempt;
  const questionIndexes = attempt.questionIndexes ?? undefined;
  const saved = await api.attempts.create({
    id,
    artefactId,
    answers,
    questionIndexes,
    timerSec,
    durationSec,
    finishedAt,
  });
  // The foreseen items stand in until the sync that follows brings the server's own.
  return { changed: { attempts: [saved], reviewItems: foreseen, studyDays: [{ id: saved.day }] } };
}

/** A report on a quiz that has since been deleted is dropped. */
export async function sendReport(api: Api, report: Report, isReported: boolean): Promise<Changes> {
  const regraded = await api.artefacts.setReported(report, isReported).catch(ignoreNotFound);
  return regraded && isReported
    ? { changed: { ...regraded, reports: [report] } }
    : { changed: regraded, deleted: [{ kind: 'reports', id: report.id }] };
}
