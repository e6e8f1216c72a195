export * from './bots';
export * from './dates';
export * from './errors';
export * from './serverLines';
export { LANGUAGES, type LanguageChoice } from './languages';
