import { isLongerThan, MAX_LENGTH } from '@lorefinch/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsMessageSaved, selectNotes } from '@/store/notes/notesSlice';
import { saveNote } from '@/store/notes/notesThunks';
import { useCached } from './useCached';
import { useFailureToast } from './useFailureToast';
import { useToast } from './useToast';

/** A bookmark button's props. It saves the text once, however often it is pressed. */
export function useSaveAsNote(note: { botId: string; text: string; messageId?: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showFailure = useFailureToast();
  const isSaving = useRef(false);
  const isSaved = useAppSelector((state) =>
    note.messageId
      ? selectIsMessageSaved(state, note.messageId)
      : selectNotes(state).some(({ botId, text }) => botId === note.botId && text === note.text),
  );

  // Only the notes know what is saved.
  useCached('notes', note.botId);

  const save = () => {
    if (isSaving.current) return;
    if (isSaved || isLongerThan(note.text, MAX_LENGTH.note)) {
      showToast({ message: t(isSaved ? 'chat.reply.alreadySaved' : 'reader.tooLongForNote') });
      return;
    }
    isSaving.current = true;
    void dispatch(saveNote(note))
      .then(() => showToast({ message: t('chat.reply.saved') }), showFailure)
      .finally(() => (isSaving.current = false));
  };

  return {
    label: t(isSaved ? 'chat.reply.alreadySaved' : 'chat.reply.save'),
    icon: isSaved ? 'bookmark' : 'bookmark-outline',
    onPress: save,
  } as const;
}
