import { ARTEFACT_TYPES, artefactLine, WORDLESS_REFUSAL, type Message } from '@lorefinch/core';
import type { TFunction } from 'i18next';

// The server stores its own two lines in English, whoever comes to read them.

export const refusalText = (refusal: string, t: TFunction) =>
  refusal === WORDLESS_REFUSAL ? t('chat.refused') : refusal;

export function messageText({ text, role }: Pick<Message, 'text' | 'role'>, t: TFunction): string {
  // A reply keeps its line after the artefact is deleted, so `artefactId` can't tell.
  const type = ARTEFACT_TYPES.find((each) => text.startsWith(artefactLine(each, '')));
  if (role !== 'bot' || !type || text.includes('\n')) return text;
  const title = text.slice(artefactLine(type, '').length);
  return t('home.artefact', { type: t(`artefacts.types.${type}`), title });
}
