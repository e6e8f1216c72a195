import { useEffect } from 'react';
import { useOpenArtefact } from '@/components/Artefacts/useOpenArtefact';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectLiveTurn } from '@/store/chat/repliesSlice';
import { useAppStore } from '@/store/hooks';

/** Opens a quiz as its first question comes, if the learner is looking at this chat. */
export function useOpenArrivingQuiz(botId: string) {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const open = useOpenArtefact();

  // Listens to the store itself, since a quick turn can begin and end between two renders.
  useEffect(() => {
    const liveQuizId = () => selectLiveTurn(store.getState(), botId)?.artefactId;
    let knownId = liveQuizId();
    return store.subscribe(() => {
      const id = liveQuizId();
      if (!id || id === knownId) return;
      knownId = id;
      if (navigation.isFocused()) open({ id, type: 'quiz' });
    });
  }, [store, navigation, open, botId]);
}
