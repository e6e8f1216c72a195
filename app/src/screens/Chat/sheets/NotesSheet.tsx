import type { Bot } from '@lorefinch/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoteComposer } from '@/components/Notes/NoteComposer';
import { NoteList } from '@/components/Notes/NoteList';
import { Sheet } from '@/components/ui/overlays/Sheet/Sheet';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCached } from '@/hooks/useCached';
import { useDraft } from '@/hooks/useDraft';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectNotes } from '@/store/notes/notesSlice';
import { saveNote } from '@/store/notes/notesThunks';
import { makeStyles } from '@/theme';

function NewNote({ botId }: { botId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useDraft(`note:${botId}`, botId);

  const save = async (text: string) => {
    await dispatch(saveNote({ botId, text }));
    setDraft('');
  };

  return (
    <View style={styles.newNote}>
      <NoteComposer label={t('notes.write')} text={draft} onChangeText={setDraft} onSave={save} />
    </View>
  );
}

function NotesOfBot({ botId, onLeave }: { botId: string; onLeave: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reading = useCached('notes', botId);
  const all = useAppSelector(selectNotes);
  const notes = useMemo(() => all.filter((note) => note.botId === botId), [all, botId]);

  return (
    <NoteList
      notes={notes}
      reading={reading}
      header={<NewNote botId={botId} />}
      empty={
        <EmptyState
          icon="bookmark-outline"
          title={t('notes.empty.title')}
          message={t('notes.empty.inChat')}
        />
      }
      onShowSource={(source) => {
        onLeave();
        navigation.navigate('Chat', source);
      }}
    />
  );
}

interface NotesSheetProps {
  bot: Bot;
  onClose: () => void;
}

export function NotesSheet({ bot, onClose }: NotesSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('notes.sheetTitle', { name: bot.name })} onClose={onClose}>
      <NotesOfBot botId={bot.id} onLeave={onClose} />
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({ newNote: { paddingBottom: space.md } }));
