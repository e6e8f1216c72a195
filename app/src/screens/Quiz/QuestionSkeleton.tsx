import { QUIZ_OPTIONS } from '@lorefinch/core';
import { Skeleton } from '@/components/ui/status/Skeleton';
import { useStyles } from './Quiz.styles';

export function QuestionSkeleton() {
  const styles = useStyles();
  return (
    <>
      <Skeleton height={20} />
      <Skeleton height={20} width="60%" />
      {Array.from({ length: QUIZ_OPTIONS }, (_, option) => (
        <Skeleton key={option} height={56} style={styles.optionShape} />
      ))}
    </>
  );
}
