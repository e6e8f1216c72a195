import type { Artefact } from '@lorefinch/core';
import { i18n } from '@/i18n/config';

const CHARACTERS_READ_A_MINUTE = 1_000;

function sizeOf({ type, payload }: Artefact): number {
  switch (type) {
    case 'quiz':
      return payload.questions.length;
    case 'summary':
      return Math.ceil(payload.text.length / CHARACTERS_READ_A_MINUTE);
    case 'flashcards':
      return payload.cards.length;
    case 'mindmap':
      return payload.root.children.length;
    case 'steps':
      return payload.steps.length;
  }
}

/** Such as "Quiz · 5 questions". A quiz with fewer than were asked for says so. */
export function artefactFacts(artefact: Artefact): string {
  const count = sizeOf(artefact);
  const asked = artefact.questionCount ?? count;
  return count < asked
    ? i18n.t('artefacts.facts.shortQuiz', { count, asked })
    : i18n.t(`artefacts.facts.${artefact.type}`, { count });
}
