/** Each under its own name, so that a reader finds theirs whichever is in use. */
export const LANGUAGES = { en: 'English', pt: 'Português' } as const;

export type Language = keyof typeof LANGUAGES;
export type LanguageChoice = Language | 'system';

export const FALLBACK_LANGUAGE = 'en';

/** The catalogue that serves a locale such as `pt-BR`, if there is one. */
export function languageOf(locale: string): Language | undefined {
  const [code] = locale.split('-');
  return (Object.keys(LANGUAGES) as Language[]).find((language) => language === code);
}

/**
 * The first of the device's locales that fits the choice, so that dates and numbers keep to the
 * user's region: 14:02 in Britain, 2:02 PM in the United States.
 */
export function pickLocale(choice: LanguageChoice, deviceLocales: string[]): string {
  if (choice === 'system') return deviceLocales.find(languageOf) ?? FALLBACK_LANGUAGE;
  return deviceLocales.find((locale) => languageOf(locale) === choice) ?? choice;
}
