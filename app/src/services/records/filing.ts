import { foldForSearch } from '@lorefinch/core';
import type { Kind, Stored } from '.';

/** What a record is found by. One with a `botId` is deleted with that bot. */
interface Filing {
  botId?: string;
  artefactId?: string | null;
  position?: number;
  search?: string;
}

const FILING: { [K in Kind]: (record: Stored<K>) => Filing } = {
  bots: () => ({}),
  studyDays: () => ({}),
  messages: ({ botId, seq, text }) => ({ botId, position: seq, search: foldForSearch(text) }),
  outbox: ({ position }) => ({ position }),
  // Filed under no bot, so that they outlive theirs.
  notes: () => ({}),
  drafts: ({ botId }) => ({ botId }),
  turns: ({ botId }) => ({ botId }),
  artefacts: ({ botId, id }) => ({ botId, artefactId: id }),
  attempts: ({ botId, artefactId, finishedAt }) => ({
    botId,
    artefactId,
    position: Date.parse(finishedAt),
  }),
  reports: ({ botId, artefactId }) => ({ botId, artefactId }),
  reviewItems: ({ botId, artefactId, dueDay }) => ({
    botId,
    artefactId,
    position: Date.parse(dueDay),
  }),
  reviewRuns: () => ({}),
  unconfirmed: () => ({}),
  quizRuns: ({ botId, id }) => ({ botId, artefactId: id }),
  deckRuns: ({ botId, id }) => ({ botId, artefactId: id }),
};

export const KINDS = Object.keys(FILING) as Kind[];

/** What is deleted with an artefact. Its attempts stay, for their scores. */
export const GOES_WITH_ARTEFACT: Kind[] = ['reports', 'reviewItems', 'quizRuns', 'deckRuns'];

export const filingOf = <K extends Kind>(kind: K, record: Stored<K>): Filing =>
  FILING[kind](record);
