import './pluralRules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { FALLBACK_LANGUAGE, languageOf } from './languages';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  // Never with a region: to match one, the plural rules need Intl.Locale, which Hermes lacks.
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  resources: { en: { translation: en } },
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

export const currentLanguage = () => languageOf(i18n.language) ?? FALLBACK_LANGUAGE;
