/** Each under its own name, so that a reader finds theirs whichever is in use. */
export const LANGUAGES = { en: 'English', pt: 'Português' } as const;

export type Language = keyof typeof LANGUAGES;
export type LanguageChoice = Language | 'system';

export const FALLBACK_LANGUAGE = 'en';

type DeviceLocales = { languageTag: string }[];

/** The catalogue that serves a locale such as `pt-BR`, if there is one. */
export function languageOf(locale: string): Language | undefined {
  const [code] = locale.split('-');
  return (Object.keys(LANGUAGES) as Language[]).find((language) => language === code);
}

export function pickLanguage(choice: LanguageChoice, device: DeviceLocales): Language {
  if (choice !== 'system') return choice;
  return (
    device.map(({ languageTag }) => languageOf(languageTag)).find(Boolean) ?? FALLBACK_LANGUAGE
  );
}

/** The language as the user's region writes it: 14:02 in Britain, 2:02 PM in the United States. */
export const regionalLocale = (language: Language, device: DeviceLocales) =>
  device.find(({ languageTag }) => languageOf(languageTag) === language)?.languageTag ?? language;
