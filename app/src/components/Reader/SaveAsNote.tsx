import { useSaveAsNote } from '@/hooks/useSaveAsNote';
import { IconButton } from '../IconButton';

export function SaveAsNote(note: { botId: string; text: string }) {
  return <IconButton {...useSaveAsNote(note)} size={22} />;
}
