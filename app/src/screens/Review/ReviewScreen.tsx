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
  const [hasReadAll, setHasReadAll] = useState(false);
  const hasBegun = phase === 'read' && Boolean(sitting?.task ?? sitting?.turn);

  const open = useCallback(() => {
    dispatch(openReview()).then(
      () => {
        setPhase('read');
        setHasReadAll(hasSynced);
      },
      () => setPhase('failed'),
    );
  }, [dispatch, hasSynced]);
  useEffect(() => {
    if (!hasBegun) open();
  }, [hasBegun, open]);

  if (!sitting || phase !== 'read') return <AbsentRecord phase={phase} retry={open} />;
  // What is due may still be on its way, and `AbsentRecord` says how the first sync is going.
  if (!hasBegun && !hasReadAll) {
    return <AbsentRecord phase={hasSynced ? 'reading' : 'read'} retry={open} />;
  }
  const { task, turn, firstRatings } = sitting;
  return task ? (
    <TaskPage key={`${turn} ${task.id}`} sitting={sitting} task={task} />
  ) : (
    <ReviewEnd firstRatings={firstRatings} onMore={open} />
  );
}
