import { readArtefactLine, WORDLESS_REFUSAL, type Message } from '@lorefinch/core';
import type { TFunction } from 'i18next';

// The server stores its own two lines in English, whoever comes to read them.

export const refusalText = (refusal: string, t: TFunction) =>
  refusal === WORDLESS_REFUSAL ? t('chat.refused') : refusal;

export function messageText({ text, role }: Pick<Message, 'text' | 'role'>, t: TFunction): string {
  // A reply keeps its line after the artefact is deleted, so `artefactId` can't tell.
  const line = readArtefactLine(text);
  if (role !== 'bot' || !line) return text;
  return t('home.artefact', { type: t(`artefacts.types.${line.type}`), title: line.title });
}
