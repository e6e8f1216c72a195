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
  const shown = useRef<string>(undefined);
  const wantsFocus = useRef(false);

  useEffect(() => {
    if (wantsFocus.current && input.current) focusAtEnd(input.current);
    wantsFocus.current = false;
  }, [key, input]);

  // The draft also changes from outside, such as when the same chat is open on a screen above.
  useEffect(
    () =>
      drafts?.onChange((draft) => {
        if (draft.id !== id) return;
        setGist(gistOf(draft.text));
        if (draft.text !== shown.current) setKey((last) => last + 1);
        shown.current = draft.text;
      }),
    [drafts, id],
  );

  const onChangeText = (text: string) => {
    shown.current = text;
    drafts?.set({ id, botId, text });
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
