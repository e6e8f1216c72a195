import { useCallback, useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { readFromCache } from '@/store/readings/readFromCache';
import { selectReadingPhase, type ReadingPhase, type Scope } from '@/store/readings/readingsSlice';

export interface CacheReading {
  phase: ReadingPhase;
  retry: () => void;
}

/** Brings a part of the cache into the store. Until it is `read`, selectors may lack some of it. */
export function useCached(scope: Scope, id: string | null | undefined): CacheReading {
  const dispatch = useAppDispatch();
  const phase = useAppSelector((state) =>
    id ? (selectReadingPhase(state, scope, id) ?? 'reading') : 'read',
  );
  const read = useCallback(() => {
    if (id) void dispatch(readFromCache(scope, id));
  }, [dispatch, scope, id]);

  useEffect(read, [read]);
  return { phase, retry: read };
}
