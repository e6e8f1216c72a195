import type { Note } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/controls/Button';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { useDraft } from '@/hooks/useDraft';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch } from '@/store/hooks';
import { editNote } from '@/store/notes/notesThunks';
import { NoteComposer } from './NoteComposer';

/** Edits a note. Changes that are left unsaved are there when it next opens. */
export function NoteEditor({ note, onClose }: { note: Note; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [draft, setDraft] = useDraft(`note-edit:${note.id}`);
  // Kept with the draft, so that saving it later can't overwrite another device's edit.
  const [draftBase, setDraftBase] = useDraft(`note-edit-base:${note.id}`);
  const [text, setText] = useState(draft || note.text);
  const [revision] = useState((draft && draftBase) || note.revision);
  const hasChanges = text !== note.text;

  const change = (typed: string) => {
    setText(typed);
    if (draftBase !== revision) setDraftBase(revision);
    setDraft(typed);
  };

  const finish = () => {
    setDraft('');
    setDraftBase('');
    onClose();
  };

  const save = async (edited: string) => {
    if (edited !== note.text) await dispatch(editNote({ ...note, revision }, edited));
    finish();
  };

  const keepForLater = () => {
    showToast({ message: t('notes.editKept') });
    onClose();
  };

  return (
    <Dialog
      visible
      title={t('notes.editTitle')}
      onClose={hasChanges && text ? keepForLater : finish}
    >
      <NoteComposer
        isEditing
        label={t('notes.text')}
        text={text}
        onChangeText={change}
        onSave={save}
      >
        {hasChanges && <Button variant="link" label={t('notes.discardEdit')} onPress={finish} />}
      </NoteComposer>
    </Dialog>
  );
}
