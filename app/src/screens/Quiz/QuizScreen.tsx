import { ArtefactGate } from '@/components/Artefacts/ArtefactGate';
import type { AppScreenProps } from '@/navigation/types';
import { Sitting } from './Sitting';

export function QuizScreen({ route, navigation }: AppScreenProps<'Quiz'>) {
  const { artefactId, timerSec = null, retryOf } = route.params;
  return (
    <ArtefactGate artefactId={artefactId} type="quiz">
      {(quiz) => (
        <Sitting
          quiz={quiz}
          timerSec={timerSec}
          retryOf={retryOf}
          onLeave={() => navigation.goBack()}
          onFinished={(attemptId) => navigation.replace('QuizResult', { attemptId })}
        />
      )}
    </ArtefactGate>
  );
}
