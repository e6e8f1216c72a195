import type { Artefact } from '@lorefinch/core';
import { useCallback } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectQuizTimer } from '@/store/artefacts/quizTimer';
import { useAppStore } from '@/store/hooks';

const ROUTES = {
  summary: 'Summary',
  flashcards: 'Flashcards',
  mindmap: 'MindMap',
  steps: 'Steps',
} as const;

export function useOpenArtefact() {
  const navigation = useAppNavigation();
  const store = useAppStore();
  return useCallback(
    ({ id: artefactId, type }: Pick<Artefact, 'id' | 'type'>) => {
      if (type === 'quiz') {
        const timerSec = selectQuizTimer(store.getState(), artefactId);
        navigation.navigate('Quiz', { artefactId, timerSec });
      } else navigation.navigate(ROUTES[type], { artefactId });
    },
    [navigation, store],
  );
}
