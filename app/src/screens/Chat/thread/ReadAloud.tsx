import { createContext, use, useMemo, type ReactNode } from 'react';
import { useVoice } from '@/hooks/useVoice';

interface Reading {
  id: string;
  words: string;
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
  const [reading, read] = useVoice<Reading>();
  const reader = useMemo(() => ({ readingId: reading?.id, read }), [reading, read]);
  return <ReaderContext value={reader}>{children}</ReaderContext>;
}
