import { MAX_ITEMS, type Artefact } from '@lorefinch/core';
import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtefactGate } from '@/components/Artefacts/ArtefactGate';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FilterChips } from '@/components/FilterChips';
import { Header } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { OfflineLine } from '@/components/OfflineLine';
import { Screen } from '@/components/Screen';
import { useToast } from '@/components/Toast';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import type { AppScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { saveDeck } from '@/store/artefacts/artefactsThunks';
import { useAppDispatch } from '@/store/hooks';
import { CardFields } from './CardFields';
import { useCardPages } from './useCardPages';
import { useDeckForm, type DeckValues } from './useDeckForm';

export function DeckEditorScreen({ route }: AppScreenProps<'DeckEditor'>) {
  return (
    <ArtefactGate artefactId={route.params.artefactId} type="flashcards">
      {(deck) => <DeckForm deck={deck} />}
    </ArtefactGate>
  );
}

interface Removal {
  index: number;
  card: DeckValues['cards'][number];
}

function DeckForm({ deck }: { deck: Artefact<'flashcards'> }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { form, cards, isResumed, dropDraft } = useDeckForm(deck);
  const { control, getValues } = form;
  const { fields, append, insert, remove } = cards;
  const { pages, start, end, showCard } = useCardPages(fields.length);
  const guard = useLeaveGuard(form.formState.isDirty);
  const [[lastRemoval, ...earlierRemovals], setRemovals] = useState<Removal[]>([]);

  const save = async (values: DeckValues) => {
    await dispatch(saveDeck(deck.id, values.cards));
    dropDraft();
    showToast({ message: t('flashcards.editor.saved') });
    if (!navigation.isFocused()) return;
    guard.release();
    navigation.goBack();
  };
  const { submit, isSubmitting, error } = useSubmit(form, save, (errors) =>
    showCard(
      Math.max(
        0,
        fields.findIndex((_, index) => errors.cards?.[index]),
      ),
    ),
  );

  // With an id from the start, a card stays the same card however often its save is tried.
  const addCard = () => {
    showCard(fields.length);
    append(
      { id: randomUUID(), front: '', back: '' },
      { focusName: `cards.${fields.length}.front` },
    );
  };

  const removeCard = useCallback(
    (index: number) => {
      const card = { ...getValues(`cards.${index}`) };
      setRemovals((earlier) => [{ index, card }, ...earlier]);
      remove(index);
    },
    [getValues, remove],
  );

  const putBack = ({ index, card }: Removal) => {
    setRemovals(earlierRemovals);
    showCard(index);
    insert(index, card, { shouldFocus: false });
  };

  const discard = () => {
    dropDraft();
    guard.leave();
  };

  const isFull = fields.length >= MAX_ITEMS.cards;
  const header = (
    <>
      <Header
        title={t('flashcards.edit')}
        subtitle={t('flashcards.editor.subtitle', { count: fields.length, title: deck.title })}
        backKind="close"
        onBack={() => navigation.goBack()}
        trailing={
          <Button
            variant="link"
            icon="add"
            label={t('flashcards.editor.add')}
            disabled={isFull || isSubmitting}
            onPress={addCard}
          />
        }
      />
      <OfflineLine />
      {pages.length > 1 && (
        <FilterChips
          label={t('flashcards.editor.pages')}
          filters={pages}
          chosen={String(start)}
          onChoose={(first) => showCard(Number(first))}
        />
      )}
    </>
  );
  const footer = (
    <>
      <Notice message={error} />
      {lastRemoval && (
        <Button
          small
          variant="tint"
          icon="arrow-undo-outline"
          label={t('flashcards.editor.undoRemove', { number: lastRemoval.index + 1 })}
          disabled={isFull || isSubmitting}
          onPress={() => putBack(lastRemoval)}
        />
      )}
      <Button label={t('flashcards.editor.save')} loading={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <Screen header={header} footer={footer} page={start}>
      {isResumed && <Notice kind="info" message={t('flashcards.editor.resumed')} />}
      {isFull && (
        <Notice kind="info" message={t('flashcards.editor.full', { max: MAX_ITEMS.cards })} />
      )}
      {fields.slice(start, end).map(({ id }, offset) => (
        <CardFields
          key={id}
          control={control}
          index={start + offset}
          canRemove={fields.length > 1}
          isLocked={isSubmitting}
          onRemove={removeCard}
        />
      ))}
      <ConfirmDialog
        visible={guard.isAsking}
        title={t('editor.discard.title')}
        message={t('flashcards.editor.unsaved')}
        cancelLabel={t('editor.discard.cancel')}
        confirmLabel={t('editor.discard.confirm')}
        onCancel={guard.stay}
        onConfirm={discard}
      />
    </Screen>
  );
}
