import { IconButton } from '@/components/ui/controls/IconButton';
import { useSaveAsNote } from '@/hooks/useSaveAsNote';

export function SaveAsNote(note: { botId: string; text: string }) {
  return <IconButton {...useSaveAsNote(note)} size={22} />;
}
