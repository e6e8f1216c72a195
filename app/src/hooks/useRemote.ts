import { useCallback, useEffect, useState } from 'react';
import { errorText } from '@/i18n/errorText';
import type { AsyncThunk } from '@/store/context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/sync/syncSlice';
import { useIsVisible } from './useIsVisible';

interface Outcome<Data> {
  read: () => AsyncThunk<Data>;
  data?: Data;
  error?: string;
}

/**
 * Reads from the server what the cache doesn't hold, and again when the screen or the connection
 * comes back. The last answer stays until the next one. Memoise `read`: a new one starts afresh.
 */
export function useRemote<Data>(read: () => AsyncThunk<Data>, refreshMs?: number) {
  const dispatch = useAppDispatch();
  const isVisible = useIsVisible();
  const isOffline = useAppSelector(selectIsOffline);
  const [outcome, setOutcome] = useState<Outcome<Data>>();
  const [tries, setTries] = useState(0);

  useEffect(() => {
    if (!isVisible) return;
    let isCurrent = true;
    dispatch(read()).then(
      (data) => isCurrent && setOutcome({ read, data }),
      (cause: unknown) => {
        const error = errorText(cause);
        if (isCurrent) setOutcome((last) => ({ ...(last?.read === read && last), read, error }));
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, read, isVisible, isOffline, tries]);

  useEffect(() => {
    if (refreshMs === undefined || !outcome) return;
    const timer = setTimeout(() => setTries((count) => count + 1), refreshMs);
    return () => clearTimeout(timer);
  }, [refreshMs, outcome]);

  const retry = useCallback(() => {
    setOutcome((last) => last && { ...last, error: undefined });
    setTries((count) => count + 1);
  }, []);

  const { data, error } = outcome?.read === read ? outcome : {};
  return { data, error, isLoading: data === undefined && error === undefined, retry };
}
