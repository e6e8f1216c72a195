import { isBlank, MAX_LENGTH } from '@lorefinch/core';
import { startTransition, useEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { isNearLimit } from '@/components/ui/fields/LengthCounter';
import { useDrafts } from '@/hooks/useDraft';
import { messageDraftId } from '@/store/drafts';
import { focusAtEnd } from './composerInput';

/** Ties a field to its chat's draft. The field holds its own text, so most keys render nothing. */
export function useMessageField(botId: string, input: RefObject<TextInput | null>) {
  const id = messageDraftId(botId);
  const drafts = useDrafts();
  const read = () => drafts?.get(id) ?? '';
  const [gist, setGist] = useState(() => gistOf(read()));
  // Such a field takes text from outside by being mounted afresh.
  const [key, setKey] = useState(0);
  const wantsFocus = useRef(false);

  useEffect(() => {
    if (wantsFocus.current && input.current) focusAtEnd(input.current);
    wantsFocus.current = false;
  }, [key, input]);

  useEffect(
    () =>
      drafts?.onAppend((draft) => {
        if (draft.id !== id) return;
        setGist(gistOf(draft.text));
        setKey((last) => last + 1);
      }),
    [drafts, id],
  );

  const onChangeText = (text: string) => {
    drafts?.set({ id, botId, text });
    setGist(gistOf(text));
  };

  return {
    key,
    props: { defaultValue: read(), onChangeText },
    isBlank: gist === undefined,
    /** The text, once it is long enough to be counted. */
    countedText: gist ?? '',
    read,
    append: (text: string) => {
      wantsFocus.current = true;
      drafts?.append({ id, botId, text });
    },
    clear: () => {
      input.current?.clear();
      // A message's request leaves before the composer is drawn again.
      startTransition(() => onChangeText(''));
    },
  };
}

/** As much of a text as shows outside its field: that there is one, and its length near the limit. */
function gistOf(text: string) {
  if (isBlank(text)) return undefined;
  return isNearLimit(text, MAX_LENGTH.message) ? text : '';
}
