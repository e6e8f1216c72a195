import { yupResolver } from '@hookform/resolvers/yup';
import { PAYLOAD_SCHEMAS, type Artefact } from '@lorefinch/core';
import { useDraftForm } from '@/components/Artefacts/editor/useDraftForm';

export const useDeckForm = (deck: Artefact<'flashcards'>) =>
  useDraftForm(deck, {
    resolver: yupResolver(PAYLOAD_SCHEMAS.flashcards),
    defaultValues: deck.payload,
  });

export type DeckControl = ReturnType<typeof useDeckForm>['form']['control'];
