import { MAX_ITEMS, type Artefact } from '@lorefinch/core';
import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';
import { useFieldArray } from 'react-hook-form';
import { EditorGate } from '@/components/Artefacts/editor/EditorGate';
import { ListEditor } from '@/components/Artefacts/editor/ListEditor';
import type { AppScreenProps } from '@/navigation/types';
import { saveDeck } from '@/store/artefacts/artefactsThunks';
import { useAppDispatch } from '@/store/hooks';
import { CardFields } from './CardFields';
import { useDeckForm } from './useDeckForm';

export function DeckEditorScreen({ route }: AppScreenProps<'DeckEditor'>) {
  return (
    <EditorGate artefactId={route.params.artefactId} type="flashcards">
      {(deck) => <DeckEditor deck={deck} />}
    </EditorGate>
  );
}

function DeckEditor({ deck }: { deck: Artefact<'flashcards'> }) {
  const dispatch = useAppDispatch();
  const draft = useDeckForm(deck);
  const { control, getValues } = draft.form;
  const cards = useFieldArray({ control, name: 'cards' });
  const read = useCallback((index: number) => getValues(`cards.${index}`), [getValues]);

  // With an id from the start, a card stays the same card however often its save is tried.
  const addCard = () =>
    cards.append(
      { id: randomUUID(), front: '', back: '' },
      { focusName: `cards.${cards.fields.length}.front` },
    );

  return (
    <ListEditor
      artefact={deck}
      draft={draft}
      list={{ ...cards, read }}
      maxItems={MAX_ITEMS.cards}
      hasProblem={(errors, index) => Boolean(errors.cards?.[index])}
      renderItem={(item) => <CardFields control={control} {...item} />}
      onAdd={addCard}
      onSave={(values) => dispatch(saveDeck(deck.id, values.cards)).then(() => deck.id)}
    />
  );
}
