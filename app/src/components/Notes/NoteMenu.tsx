import type { Note } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, type MenuAction } from '@/components/ui/overlays/ActionMenu';
import { useBot } from '@/hooks/useBot';
import { useCopy } from '@/hooks/useCopy';
import { useToast } from '@/hooks/useToast';
import { errorText } from '@/i18n/errorText';
import { useAppDispatch } from '@/store/hooks';
import { deleteNote, saveNote } from '@/store/notes/notesThunks';
import { NoteEditor } from './NoteEditor';

export interface NoteMenuProps {
  note: Note;
  visible: boolean;
  onClose: () => void;
  onShowSource: (source: { botId: string; messageId: string }) => void;
}

export function NoteMenu({ note, visible, onClose, onShowSource }: NoteMenuProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const copy = useCopy();
  const bot = useBot(note.botId ?? undefined);
  const [isEditing, setEditing] = useState(false);
  const { messageId } = note;

  const offerRetry = (onPress: () => void) => (error: unknown) =>
    showToast({
      message: errorText(error),
      action: { label: t('common.tryAgain'), onPress },
    });

  function restore() {
    dispatch(saveNote(note)).catch(offerRetry(restore));
  }

  function remove() {
    const action = { label: t('common.undo'), onPress: restore };
    dispatch(deleteNote(note)).then(
      () => showToast({ message: t('notes.deleted'), action }),
      offerRetry(remove),
    );
  }

  const actions: MenuAction[] = [
    { label: t('notes.edit'), icon: 'create-outline', onPress: () => setEditing(true) },
    { label: t('notes.copy'), icon: 'copy-outline', onPress: () => copy(note.text) },
  ];
  if (bot && messageId) {
    actions.push({
      label: t('notes.showSource'),
      icon: 'chatbubble-outline',
      onPress: () => onShowSource({ botId: bot.id, messageId }),
    });
  }
  actions.push({
    label: t('notes.delete'),
    icon: 'trash-outline',
    destructive: true,
    onPress: remove,
  });

  return (
    <>
      <ActionMenu
        visible={visible}
        title={t('notes.options')}
        actions={actions}
        onClose={onClose}
      />
      {isEditing && <NoteEditor note={note} onClose={() => setEditing(false)} />}
    </>
  );
}
