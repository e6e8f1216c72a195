import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useToast } from '@/hooks/useToast';
import type { AppScreenProps } from '@/navigation/types';
import { loadBackTo } from '@/store/chat/threadThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectHasSynced } from '@/store/sync/syncSlice';
import { keyOfMessage } from './threadRows';

const HIGHLIGHT_MS = 2_500;

/** Loads the message that the route names, and marks its row for a moment. */
export function useMessageJump(botId: string, messageId: string | undefined) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<AppScreenProps<'Chat'>['navigation']>();
  const showToast = useToast();
  const showFailure = useFailureToast();
  const hasSynced = useAppSelector(selectHasSynced);
  const [jump, setJump] = useState<{ count: number; rowKey?: string; isFresh?: boolean }>({
    count: 0,
  });

  useEffect(() => {
    if (!messageId) return;
    let isWanted = true;
    void dispatch(loadBackTo(botId, messageId))
      .then((message) => {
        if (!isWanted) return;
        if (!message) {
          if (hasSynced) showToast({ message: t('chat.missingMessage') });
          // It may be on its way, and is looked for again when the first sync ends.
          else isWanted = false;
          return;
        }
        setJump(({ count }) => ({
          count: count + 1,
          rowKey: keyOfMessage(message),
          isFresh: true,
        }));
      }, showFailure)
      .then(() => {
        // Cleared, so that the same message can be asked for again.
        if (isWanted) navigation.setParams({ messageId: undefined });
      });
    return () => {
      isWanted = false;
    };
  }, [botId, messageId, hasSynced, dispatch, navigation, showFailure, showToast, t]);

  useEffect(() => {
    if (!jump.isFresh) return;
    const timer = setTimeout(() => setJump({ ...jump, isFresh: false }), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [jump]);

  return { ...jump, isPending: hasSynced && Boolean(messageId) };
}
