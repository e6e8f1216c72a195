import type { Day } from '@lorefinch/core';
import { useEffect, useState } from 'react';
import type { AsyncThunk } from '@/store/context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { readNextSitting } from '@/store/reviews/readQueue';
import { selectToday } from '@/store/usage/usageSlice';

/**
 * Reads the review queue, and again whenever it or the day changes. Until a read succeeds, the
 * last answer stands: the Review screen reports a failing disk when it opens a sitting.
 */
export function useReviewQuery<Answer>(query: (today: Day) => AsyncThunk<Answer>) {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const revision = useAppSelector((state) => state.queueRevision);
  const [answer, setAnswer] = useState<Answer>();

  useEffect(() => {
    // The database answers in the order in which it was asked.
    dispatch(query(today)).then(setAnswer, () => undefined);
  }, [dispatch, query, today, revision]);

  return answer;
}

/** How many items the next sitting would ask. */
export const useDueCount = () => useReviewQuery(readNextSitting)?.left.length ?? 0;
