import { clip, MAX_LENGTH } from '@lorefinch/core';
import { useCallback } from 'react';
import { selectCanAsk } from '@/store/chat/chatSelectors';
import { sendMessage } from '@/store/chat/turnThunks';
import { accountDrafts, messageDraftId } from '@/store/drafts';
import { useAppStore } from '@/store/hooks';
import { useAppNavigation } from './useAppNavigation';

/** Opens a bot's chat and sends the text, or leaves it in the composer if it can't be sent now. */
export function useAskBot() {
  const navigation = useAppNavigation();
  const store = useAppStore();
  return useCallback(
    (botId: string, question: string) => {
      const text = clip(question, MAX_LENGTH.message);
      if (selectCanAsk(store.getState(), botId)) void store.dispatch(sendMessage(botId, text));
      else store.dispatch(accountDrafts())?.append({ id: messageDraftId(botId), botId, text });
      navigation.navigate('Chat', { botId }, { pop: true });
    },
    [navigation, store],
  );
}
