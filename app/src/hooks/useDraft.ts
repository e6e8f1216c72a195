import { useCallback, useState } from 'react';
import { accountDrafts } from '@/store/drafts';
import { useAppDispatch } from '@/store/hooks';

export function useDrafts() {
  const dispatch = useAppDispatch();
  return useState(() => dispatch(accountDrafts()))[0];
}

/**
 * A field's text, which outlives the screen, a restart and an expired session. Setting it to ''
 * removes the draft, and so does deleting the bot with `botId`.
 */
export function useDraft(key: string, botId?: string): [string, (text: string) => void] {
  const drafts = useDrafts();
  const [typed, setTyped] = useState<{ key: string; text: string }>();

  const setText = useCallback(
    (text: string) => {
      setTyped({ key, text });
      drafts?.set({ id: key, botId, text });
    },
    [drafts, key, botId],
  );

  return [typed?.key === key ? typed.text : (drafts?.get(key) ?? ''), setText];
}
