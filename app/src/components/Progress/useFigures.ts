import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { AsyncThunk } from '@/store/context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectScoreSources } from '@/store/progress/progressThunks';

export interface Reading<Figures> {
  figures?: Figures;
  hasFailed?: boolean;
  retry: () => void;
}

/** Keeps figures fresh while their screen is in view. The old ones stay until the new are read. */
export function useFigures<Figures>(read: () => AsyncThunk<Figures>): Reading<Figures> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const sources = useAppSelector((state) => isFocused && selectScoreSources(state));
  const [outcome, setOutcome] = useState<Omit<Reading<Figures>, 'retry'>>({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    if (!sources) return;
    let isCurrent = true;
    dispatch(read()).then(
      (figures) => isCurrent && setOutcome({ figures }),
      () => isCurrent && setOutcome({ hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, read, sources, tries]);

  return { ...outcome, retry: () => setTries(tries + 1) };
}
