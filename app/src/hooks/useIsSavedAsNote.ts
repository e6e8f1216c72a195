import { useAppSelector } from '@/store/hooks';
import { selectIsMessageSaved, selectNotes } from '@/store/notes/notesSlice';
import { useCached } from './useCached';

export interface NoteToSave {
  botId: string;
  text: string;
  /** The reply that the text comes from. */
  messageId?: string;
}

export function useIsSavedAsNote({ botId, text, messageId }: NoteToSave): boolean {
  useCached('notes', botId);
  return useAppSelector((state) =>
    messageId
      ? selectIsMessageSaved(state, messageId)
      : selectNotes(state).some((note) => note.botId === botId && note.text === text.trim()),
  );
}
