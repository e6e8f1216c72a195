import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useToast } from '@/hooks/useToast';
import { CATALOGUES } from '@/i18n/catalogues';
import { i18n } from '@/i18n/config';
import { pickLanguage } from '@/i18n/languages';
import { useAppSelector } from '@/store/hooks';
import { selectLanguageChoice } from '@/store/preferences/preferencesSlice';
import { selectIsOffline } from '@/store/sync/syncSlice';

/** Keeps the app in the user's language. False until its words have arrived, or have failed to. */
export function useLanguageSettled() {
  const showToast = useToast();
  const language = pickLanguage(useAppSelector(selectLanguageChoice), useLocales());
  // A catalogue that couldn't be fetched is tried again when the connection comes back.
  const isOffline = useAppSelector(selectIsOffline);
  const [isSettled, setIsSettled] = useState(language === i18n.language);

  useEffect(() => {
    let isCurrent = true;

    async function follow() {
      if (!i18n.hasResourceBundle(language, 'translation')) {
        i18n.addResourceBundle(language, 'translation', await CATALOGUES[language]());
      }
      if (!isCurrent) return;
      if (Platform.OS === 'web') document.documentElement.lang = language;
      if (language !== i18n.language) await i18n.changeLanguage(language);
    }

    void follow()
      .catch(() => isCurrent && showToast({ message: i18n.t('startUp.languageFailed') }))
      .finally(() => isCurrent && setIsSettled(true));
    return () => {
      isCurrent = false;
    };
  }, [language, isOffline, showToast]);

  return isSettled;
}
