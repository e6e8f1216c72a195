import { isLongerThan, MAX_LENGTH } from '@lorefinch/core';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText } from '@/i18n';
import { toFailure } from '@/services/failure';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectNotes } from '@/store/notes/notesSlice';
import { loadNotes, saveNote } from '@/store/notes/notesThunks';
import { IconButton } from '../IconButton';
import { useToast } from '../Toast';

export function SaveAsNote({ botId, text }: { botId: string; text: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isSaving = useRef(false);
  const isSaved = useAppSelector(selectNotes).some(
    (note) => note.botId === botId && note.text === text,
  );

  useEffect(() => void dispatch(loadNotes()), [dispatch]);

  /** Resolves with what to tell the user. */
  const save = async () => {
    if (isSaved) return t('chat.reply.alreadySaved');
    if (isLongerThan(text, MAX_LENGTH.note)) return t('reader.tooLongForNote');
    await dispatch(saveNote({ botId, text }));
    return t('chat.reply.saved');
  };

  const press = async () => {
    if (isSaving.current) return;
    isSaving.current = true;
    showToast({
      message: await save().catch((cause: unknown) => failureText(toFailure(cause).code)),
    });
    isSaving.current = false;
  };

  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      size={22}
      label={t(isSaved ? 'chat.reply.alreadySaved' : 'chat.reply.save')}
      onPress={() => void press()}
    />
  );
}
