import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { plainText } from '@/components/RichText/plainText';
import { useToast } from '@/hooks/useToast';
import { speak } from '@/services/speech';

interface Reading {
  id: string;
  text: string;
}

interface Reader {
  readingId: string | undefined;
  /** Reads this reply in place of any other. With none, it stops. */
  read: (reply: Reading | undefined) => void;
}

const ReaderContext = createContext<Reader | null>(null);

export function useReadAloud() {
  const reader = use(ReaderContext);
  if (!reader) throw new Error('useReadAloud needs a ReadAloudProvider above it');
  return reader;
}

/** The voice belongs to the screen, so it goes on when its row scrolls out of the list. */
export function ReadAloudProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [reading, read] = useState<Reading>();
  const reader = useMemo(() => ({ readingId: reading?.id, read }), [reading]);

  useFocusEffect(useCallback(() => () => read(undefined), []));
  useEffect(() => {
    if (!reading) return;
    return speak(plainText(reading.text), (outcome) => {
      read(undefined);
      if (outcome === 'failed') showToast({ message: t('chat.reply.readFailed') });
    });
  }, [reading, showToast, t]);

  return <ReaderContext value={reader}>{children}</ReaderContext>;
}
