import { yupResolver } from '@hookform/resolvers/yup';
import { PAYLOAD_SCHEMAS, type Artefact } from '@lorefinch/core';
import { useEffect, useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import type { InferType } from 'yup';
import { accountDrafts } from '@/store/drafts';
import { useAppDispatch } from '@/store/hooks';

export type DeckValues = InferType<typeof PAYLOAD_SCHEMAS.flashcards>;

/** A deck's form. Its changes are kept as a draft, which outlives a restart or an expired session. */
export function useDeckForm({ id, botId, payload }: Artefact<'flashcards'>) {
  const dispatch = useAppDispatch();
  const draftId = `deck:${id}`;
  const [drafts] = useState(() => dispatch(accountDrafts()));
  const [earlierDraft] = useState(() => drafts?.get(draftId));
  const form = useForm({
    resolver: yupResolver(PAYLOAD_SCHEMAS.flashcards),
    defaultValues: payload,
  });
  const { control, reset, subscribe } = form;
  const cards = useFieldArray({ control, name: 'cards' });

  useEffect(() => {
    if (earlierDraft) reset(JSON.parse(earlierDraft) as DeckValues, { keepDefaultValues: true });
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
    cards,
    isResumed: Boolean(earlierDraft),
    dropDraft: () => drafts?.set({ id: draftId, botId, text: '' }),
  };
}

export type DeckControl = ReturnType<typeof useDeckForm>['form']['control'];
