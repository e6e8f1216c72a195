import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { CacheReading } from '@/hooks/useCached';
import type { AsyncThunk } from '@/store/context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectScoreSources } from '@/store/progress/progressThunks';

interface FiguresReading<Figures> extends CacheReading {
  figures?: Figures;
}

/** Keeps figures fresh while their screen is in view. The old ones stay until the new are read. */
export function useFigures<Figures>(read: () => AsyncThunk<Figures>): FiguresReading<Figures> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const sources = useAppSelector((state) => isFocused && selectScoreSources(state));
  const [outcome, setOutcome] = useState<Omit<FiguresReading<Figures>, 'retry'>>({
    phase: 'reading',
  });
  const [tries, setTries] = useState(0);

  useEffect(() => {
    if (!sources) return;
    let isCurrent = true;
    dispatch(read()).then(
      (figures) => isCurrent && setOutcome({ phase: 'read', figures }),
      () => isCurrent && setOutcome({ phase: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, read, sources, tries]);

  return { ...outcome, retry: () => setTries(tries + 1) };
}
