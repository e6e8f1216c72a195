import type { Api } from '@/services/api';
import { ignoreNotFound } from '@/services/failure';
import type { Changes } from '@/services/records';
import type { ReportChange } from '@/services/records/outbox';

/** A report on a quiz that has since been deleted is dropped. */
export async function sendReport(
  api: Api,
  { type, report }: ReportChange,
  changeId: string,
): Promise<Changes> {
  const isReported = type === 'addReport';
  const regraded = await api.artefacts
    .setReported(report, isReported, changeId)
    .catch(ignoreNotFound);
  return regraded && isReported
    ? { changed: { ...regraded, reports: [report] } }
    : { changed: regraded, deleted: [{ kind: 'reports', id: report.id }] };
}
