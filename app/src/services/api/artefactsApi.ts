import type { Artefact, ArtefactPatch, Regraded, Report } from '@lorefinch/core';
import type { Http } from './http';

export const artefactsApi = ({ request }: Http) => ({
  update: (id: string, data: ArtefactPatch) =>
    request<Artefact>({ method: 'patch', url: `/artefacts/${id}`, data }),
  remove: (id: string) => request({ method: 'delete', url: `/artefacts/${id}` }),
  setShared: (id: string, shared: boolean) =>
    request<Artefact>({ method: shared ? 'post' : 'delete', url: `/artefacts/${id}/share` }),
  setReported: ({ artefactId, questionIndex }: Report, isReported: boolean, changeId: string) =>
    request<Regraded>({
      method: isReported ? 'put' : 'delete',
      url: `/artefacts/${artefactId}/reports/${questionIndex}`,
      params: { changeId },
    }),
});
