import { isLongerThan, MAX_LENGTH } from '@lorefinch/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/store/hooks';
import { saveNote } from '@/store/notes/notesThunks';
import { useFailureToast } from './useFailureToast';
import { useIsSavedAsNote, type NoteToSave } from './useIsSavedAsNote';
import { useToast } from './useToast';

/** A bookmark button's props. It saves the text once, however often it is pressed. */
export function useSaveAsNote(note: NoteToSave) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showFailure = useFailureToast();
  const isSaving = useRef(false);
  const isSaved = useIsSavedAsNote(note);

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
