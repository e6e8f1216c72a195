import { setStringAsync } from 'expo-clipboard';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from './useToast';

/** Gives the function that puts text on the clipboard and says in a toast whether that worked. */
export function useCopy() {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback(
    (text: string) => {
      void setStringAsync(text)
        .catch(() => false)
        .then((done) =>
          showToast({ message: t(done ? 'richText.copied' : 'richText.copyFailed') }),
        );
    },
    [showToast, t],
  );
}
