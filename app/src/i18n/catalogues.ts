import type { Language } from './languages';
import { en } from './locales/en';

/** English is the fallback, so it is always at hand. A browser fetches another only to use it. */
export const CATALOGUES: Record<Language, () => Promise<object>> = {
  en: () => Promise.resolve(en),
  pt: async () => (await import('./locales/pt')).pt,
};
