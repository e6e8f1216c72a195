import type { Artefact } from '@lorefinch/core';
import { useRef, useState, type ReactNode } from 'react';
import type { FieldErrors, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { phraseWords } from '@/components/RichText/plainText';
import { Button } from '@/components/ui/controls/Button';
import { FilterChips } from '@/components/ui/controls/FilterChips';
import { Header } from '@/components/ui/layout/Header';
import { Screen, type ScreenScroller } from '@/components/ui/layout/Screen';
import { DiscardDialog } from '@/components/ui/overlays/DiscardDialog';
import { Notice } from '@/components/ui/status/Notice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { useToast } from '@/hooks/useToast';
import { makeStyles } from '@/theme';
import { useSharing } from '../useSharing';
import type { ItemProps } from './ItemCard';
import { SharedLine } from './SharedLine';
import type { useDraftForm } from './useDraftForm';
import { usePages } from './usePages';
import { useRemovals, type ItemList } from './useRemovals';
import { useEditorWords, type EditableType } from './words';

interface ListEditorProps<Values extends FieldValues, Output, Item> {
  artefact: Artefact<EditableType>;
  draft: ReturnType<typeof useDraftForm<Values, Output>>;
  list: ItemList<Item>;
  maxItems: number;
  /** The index of the item that is in view at first. */
  openAt?: number;
  /** What to know before saving a change. */
  saveNote?: string;
  hasProblem: (errors: FieldErrors<Values>, index: number) => boolean;
  renderItem: (props: ItemProps) => ReactNode;
  onAdd: () => void;
  /** Resolves to the id under which the changes were saved. */
  onSave: (values: Output) => Promise<string>;
}

/** The screen on which a deck's cards or a quiz's questions are edited, saved and shared. */
export function ListEditor<Values extends FieldValues, Output, Item>({
  artefact,
  draft: { form, isResumed, dropDraft },
  list,
  maxItems,
  openAt,
  saveNote,
  hasProblem,
  renderItem,
  onAdd,
  onSave,
}: ListEditorProps<Values, Output, Item>) {
  const { t } = useTranslation();
  const words = useEditorWords(artefact.type);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { fields } = list;
  const { isDirty } = form.formState;
  const { pages, start, end, showItem } = usePages(fields.length, openAt);
  const { removedIndex, removeItem, putBack } = useRemovals(list);
  const guard = useLeaveGuard(isDirty);
  const { canShare, share } = useSharing(artefact);
  const [isSharing, setSharing] = useState(false);
  const scrollRef = useRef<ScreenScroller>(null);
  const hasScrolled = useRef(false);

  const scrollOnceTo = ({ nativeEvent }: LayoutChangeEvent) => {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  };

  const saveThen = (finish: (savedId: string) => unknown) => async (values: Output) => {
    await finish(isDirty ? await onSave(values) : artefact.id);
    dropDraft();
    if (!navigation.isFocused()) return;
    guard.release();
    navigation.goBack();
  };
  const saySaved = (savedId: string) =>
    showToast({ message: savedId === artefact.id ? words('saved') : t('classwork.version.saved') });
  const showProblem = (errors: FieldErrors<Values>) => {
    const first = fields.findIndex((_, index) => hasProblem(errors, index));
    showItem(Math.max(0, first));
  };
  const { submit: save, isSubmitting, error } = useSubmit(form, saveThen(saySaved), showProblem);
  const { submit: saveAndShare } = useSubmit(form, saveThen(share), showProblem);

  const isFull = fields.length >= maxItems;
  const header = (
    <>
      <Header
        title={words('title')}
        subtitle={words('subtitle', { count: fields.length, title: phraseWords(artefact.title) })}
        backKind="close"
        onBack={() => navigation.goBack()}
        trailing={
          <Button
            variant="link"
            icon="add"
            label={words('add')}
            disabled={isFull || isSubmitting}
            onPress={() => {
              showItem(fields.length);
              onAdd();
            }}
          />
        }
      />
      {pages.length > 1 && (
        <FilterChips
          label={words('pages')}
          filters={pages}
          chosen={String(start)}
          onChoose={(first) => showItem(Number(first))}
        />
      )}
    </>
  );
  const submitProps = (shares: boolean) => ({
    loading: isSubmitting && shares === isSharing,
    disabled: isSubmitting && shares !== isSharing,
    style: styles.submit,
    onPress: () => {
      setSharing(shares);
      if (shares) saveAndShare();
      else save();
    },
  });
  const footer = (
    <>
      <NeedsServer to="save" />
      <Notice message={error} />
      {removedIndex !== undefined && (
        <Button
          small
          variant="tint"
          icon="arrow-undo-outline"
          label={words('undoRemove', { number: removedIndex + 1 })}
          disabled={isFull || isSubmitting}
          onPress={() => {
            showItem(removedIndex);
            putBack();
          }}
        />
      )}
      <View style={styles.submits}>
        <Button
          variant={canShare ? 'tint' : 'gradient'}
          label={words('save')}
          {...submitProps(false)}
        />
        {canShare && (
          <Button
            label={t(isDirty ? 'classwork.saveAndShare' : 'classwork.share')}
            {...submitProps(true)}
          />
        )}
      </View>
    </>
  );

  return (
    <Screen header={header} footer={footer} page={start} scrollRef={scrollRef}>
      {artefact.shared && <SharedLine artefact={artefact} />}
      {isResumed && <Notice kind="info" message={t('library.editor.resumed')} />}
      <Notice kind="info" message={saveNote} />
      {isFull && <Notice kind="info" message={words('full', { max: maxItems })} />}
      {fields.slice(start, end).map(({ id }, offset) => (
        <View key={id} onLayout={start + offset === openAt ? scrollOnceTo : undefined}>
          {renderItem({
            index: start + offset,
            canRemove: fields.length > 1,
            isLocked: isSubmitting,
            onRemove: removeItem,
          })}
        </View>
      ))}
      <DiscardDialog guard={guard} message={words('unsaved')} onDiscard={dropDraft} />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  submits: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  submit: { flexGrow: 1, maxWidth: '100%' },
}));
