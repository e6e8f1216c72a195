import { shareText } from '@/services/sharing';
import { useCopy } from './useCopy';

/** Gives the function that hands text to the share sheet, or copies it where there is none. */
export function useShare() {
  const copy = useCopy();
  return (title: string, text: string) => {
    void shareText(title, text).then((hasOpened) => {
      if (!hasOpened) copy(text);
    });
  };
}
