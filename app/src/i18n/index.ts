export * from './bots';
export * from './dates';
export * from './errors';
export { currentLanguage } from './config';
export { LANGUAGES, type Language, type LanguageChoice } from './languages';
