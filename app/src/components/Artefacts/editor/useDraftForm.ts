import type { Artefact } from '@lorefinch/core';
import { useEffect, useState } from 'react';
import { useForm, type FieldValues, type UseFormProps } from 'react-hook-form';
import { useDrafts } from '@/hooks/useDraft';

/** An artefact's form. Its changes are kept as a draft, which outlives a restart or an expired session. */
export function useDraftForm<Values extends FieldValues, Output>(
  { id, botId, type }: Artefact,
  options: UseFormProps<Values, unknown, Output>,
) {
  const draftId = `${type}:${id}`;
  const drafts = useDrafts();
  const [earlierDraft] = useState(() => drafts?.get(draftId));
  const form = useForm(options);
  const { reset, subscribe } = form;

  useEffect(() => {
    if (earlierDraft) reset(JSON.parse(earlierDraft) as Values, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues }) => {
        const text = JSON.stringify(values);
        drafts?.set({
          id: draftId,
          botId,
          text: text === JSON.stringify(defaultValues) ? '' : text,
        });
      },
    });
  }, [reset, subscribe, drafts, draftId, botId, earlierDraft]);

  return {
    form,
    isResumed: Boolean(earlierDraft),
    dropDraft: () => drafts?.set({ id: draftId, botId, text: '' }),
  };
}
