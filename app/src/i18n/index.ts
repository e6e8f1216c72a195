export * from './bots';
export * from './dates';
export * from './errors';
export * from './serverLines';
export { currentLanguage } from './config';
export { LANGUAGES, type Language, type LanguageChoice } from './languages';
