import type { Page, PastedSourceInput, Source } from '@lorefinch/core';
import type { PickedFile } from '../filePicker';
import type { Http } from './http';

// Long enough for the largest file on a slow connection.
const UPLOAD_TIMEOUT_MS = 600_000;

/** It keeps its `id` across tries, so a lost answer can't add it twice. */
export type NewSource = { id: string; name: string } & (
  Pick<PastedSourceInput, 'text'> | { picked: PickedFile }
);

export interface Transfer {
  signal: AbortSignal;
  /** Called with the share that has been sent, from 0 to 1. */
  onProgress: (share: number) => void;
}

function formOf(id: string, { file, uri, name, mimeType }: PickedFile) {
  const form = new FormData();
  form.append('id', id);
  // React Native percent-encodes the name that goes with the file.
  form.append('name', name);
  // A browser gives the file itself. React Native's FormData reads it from its address.
  const onDevice = { uri, name, type: mimeType ?? 'application/octet-stream' };
  form.append('file', file ?? (onDevice as unknown as Blob));
  return form;
}

export const sourcesApi = ({ request }: Http) => ({
  /** All of them, oldest first. */
  async list(botId: string) {
    const sources: Source[] = [];
    let cursor: string | null = null;
    do {
      const page: Page<Source> = await request({
        url: `/bots/${botId}/sources`,
        params: { cursor },
      });
      sources.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return sources.reverse();
  },
  add: (botId: string, source: NewSource, { signal, onProgress }: Transfer) =>
    request<Source>({
      method: 'post',
      url: `/bots/${botId}/sources`,
      ...('picked' in source
        ? {
            data: formOf(source.id, source.picked),
            headers: { 'Content-Type': 'multipart/form-data' },
          }
        : { data: source }),
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    }),
  remove: (botId: string, id: string) =>
    request({ method: 'delete', url: `/bots/${botId}/sources/${id}` }),
});
