import { AbsentRecord } from '@/components/Artefacts/AbsentRecord';
import { useCached } from '@/hooks/useCached';
import type { AppScreenProps } from '@/navigation/types';
import { selectAttempt } from '@/store/attempts/attemptsSlice';
import { useAppSelector } from '@/store/hooks';
import { Result } from './Result';

export function QuizResultScreen({ route, navigation }: AppScreenProps<'QuizResult'>) {
  const { attemptId } = route.params;
  const attempt = useAppSelector((state) => selectAttempt(state, attemptId));
  const reading = useCached('attempt', attemptId);
  const quizReading = useCached('artefact', attempt?.artefactId);
  if (!attempt) return <AbsentRecord {...reading} />;
  if (quizReading.phase !== 'read') return <AbsentRecord {...quizReading} />;

  const { botId, timerSec } = attempt;
  return (
    <Result
      attempt={attempt}
      onClose={() => navigation.goBack()}
      onRetry={(artefactId) =>
        navigation.replace('Quiz', {
          artefactId,
          retryOf: attemptId,
          ...(timerSec && { timerSec }),
        })
      }
      onBackToChat={() => navigation.popTo('Chat', { botId })}
    />
  );
}
