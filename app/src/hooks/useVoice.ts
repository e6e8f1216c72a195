import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { speak } from '@/services/speech';
import { useToast } from './useToast';

/** State whose plain `words` are read aloud. It clears when they end, or the screen is left. */
export function useVoice<Reading extends { words: string }>() {
  const { t } = useTranslation();
  const showToast = useToast();
  const [reading, read] = useState<Reading>();

  useFocusEffect(useCallback(() => () => read(undefined), []));
  useEffect(() => {
    if (!reading) return;
    return speak(reading.words, (outcome) => {
      read(undefined);
      if (outcome === 'failed') showToast({ message: t('chat.reply.readFailed') });
    });
  }, [reading, showToast, t]);

  return [reading, read] as const;
}
