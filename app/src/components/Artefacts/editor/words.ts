import { useTranslation } from 'react-i18next';

const KEY_PREFIXES = { quiz: 'classwork.editor', flashcards: 'flashcards.editor' } as const;

export type EditableType = keyof typeof KEY_PREFIXES;

/** The editor's wording, which speaks of either questions or cards. */
export const useEditorWords = (type: EditableType) =>
  useTranslation('translation', { keyPrefix: KEY_PREFIXES[type] }).t;
