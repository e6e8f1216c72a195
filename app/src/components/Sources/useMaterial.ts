import type { Source } from '@lorefinch/core';
import { useCallback, useEffect, useState } from 'react';
import { useToast } from '@/hooks/useToast';
import { useRemote } from '@/hooks/useRemote';
import { useAppDispatch } from '@/store/hooks';
import { addSource, readSources, removeSource } from '@/store/sources/sourcesThunks';
import { createUploadQueue, isAtStake, type Upload } from '@/store/sources/uploadQueue';
import { gapsOf } from './sourceFacts';

const noSources = () => Promise.resolve<Source[]>([]);

/** A bot's sources, and what is on its way to them. Without a bot, that is held until `finish`. */
export function useMaterial(botId: string | undefined) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const remote = useRemote(useCallback(() => (botId ? readSources(botId) : noSources), [botId]));
  const { data, retry: reload } = remote;
  // A change shows at once, and then gives way to the server's next list.
  const [shown, setShown] = useState({ basis: data, sources: data });
  if (data && data !== shown.basis) setShown({ basis: data, sources: data });

  const replace = (id: string, ...added: Source[]) => {
    setShown(({ basis, sources = [] }) => ({
      basis,
      sources: [...sources.filter((source) => source.id !== id), ...added],
    }));
    reload();
  };

  const [uploads, setUploads] = useState<Upload[]>([]);
  const [queue] = useState(() =>
    createUploadQueue(async (...upload) => {
      const source = await dispatch(addSource(...upload));
      replace(source.id, source);
      // The source's row says so too, but a new bot's editor closes before that can be read.
      const gaps = gapsOf(source);
      if (gaps) showToast({ message: `${source.name}: ${gaps}` });
    }, setUploads),
  );
  useEffect(() => queue.dropAll, [queue]);

  const remove = async (id: string) => {
    if (botId) await dispatch(removeSource(botId, id));
    replace(id);
  };

  return {
    sources: shown.sources,
    error: remote.error,
    reload,
    remove,
    uploads,
    hasUnsent: uploads.some(isAtStake),
    add: (source: Upload['source']) => queue.add(botId, source),
    finish: queue.finish,
    discard: ({ source, state }: Upload) => {
      queue.drop(source.id);
      // The server may have taken it before the answer was cut off.
      if (state === 'sending' || state === 'failed') remove(source.id).catch(reload);
    },
  };
}

export type Material = ReturnType<typeof useMaterial>;
