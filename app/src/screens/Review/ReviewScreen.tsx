import { useCallback, useEffect, useState } from 'react';
import { AbsentRecord } from '@/components/Artefacts/AbsentRecord';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { ReadingPhase } from '@/store/readings/readingsSlice';
import { selectReviewSitting } from '@/store/reviews/reviewSitting';
import { openReview } from '@/store/reviews/reviewThunks';
import { selectHasSynced } from '@/store/sync/syncSlice';
import { ReviewEnd } from './ReviewEnd';
import { TaskPage } from './TaskPage';

export function ReviewScreen() {
  const dispatch = useAppDispatch();
  const hasSynced = useAppSelector(selectHasSynced);
  const sitting = useAppSelector(selectReviewSitting);
  const [phase, setPhase] = useState<ReadingPhase>('reading');

  const open = useCallback(() => {
    dispatch(openReview()).then(
      () => setPhase('read'),
      () => setPhase('failed'),
    );
  }, [dispatch]);
  useEffect(() => {
    if (hasSynced) open();
  }, [hasSynced, open]);

  // Before a first sync there is nothing to read, and `AbsentRecord` says how that sync is going.
  if (!sitting || phase !== 'read') {
    return <AbsentRecord phase={hasSynced ? phase : 'read'} retry={open} />;
  }
  const { task, turn, firstRatings } = sitting;
  return task ? (
    <TaskPage key={`${turn} ${task.id}`} sitting={sitting} task={task} />
  ) : (
    <ReviewEnd firstRatings={firstRatings} onMore={open} />
  );
}
