import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { AppScreenProps } from '@/navigation/types';

type ChatProps = AppScreenProps<'Chat'>;

/** Takes the route's `quizOn` once, so that neither a reload nor Back asks again. */
export function useLinkedQuiz(open: (topic: string | undefined) => void): void {
  const navigation = useNavigation<ChatProps['navigation']>();
  const { quizOn } = useRoute<ChatProps['route']>().params;
  const onLinked = useEffectEvent(open);

  useEffect(() => {
    if (quizOn === undefined) return;
    navigation.setParams({ quizOn: undefined });
    onLinked(quizOn || undefined);
  }, [navigation, quizOn]);
}
