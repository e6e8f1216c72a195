import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { FALLBACK_LANGUAGE, languageOf } from './languages';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The user's own locale. Dates and numbers follow it even where the words fall back to English. */
export const locale = getLocales()[0].languageTag;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: locale,
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

export const currentLanguage = () => languageOf(i18n.language) ?? FALLBACK_LANGUAGE;
