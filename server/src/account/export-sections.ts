export interface ExportSection {
  /** Finds the records of the user `$1`. Columns are named, so that a new one can't slip out. */
  query: string;
  /** Columns that order the records as an index does, and tell any two apart. */
  order: string[];
  /** For records so large that the usual batch would take much memory. */
  batchSize?: number;
}

const ownRows = (table: string, columns: string) =>
  `SELECT ${columns} FROM ${table} WHERE "userId" = $1`;

export const EXPORT_SECTIONS: Record<string, ExportSection> = {
  bots: {
    query: `
      SELECT id, name, subject, level, style, goals, instructions, "hintsFirst", colour, icon,
        "isLesson", "joinCode", "memorySummary", "createdAt", "lastUsedAt"
      FROM bots JOIN threads ON "botId" = id WHERE "userId" = $1 AND "ownerId" = $1`,
    order: ['id'],
  },
  lessons: {
    query: `
      SELECT id, name, subject, level, "memorySummary", "joinedAt", "leftAt", "lastUsedAt"
      FROM bots JOIN threads ON "botId" = id WHERE "userId" = $1 AND "ownerId" <> $1`,
    order: ['id'],
  },
  messages: {
    query: ownRows(
      'messages',
      `id, "botId", seq, role, text, status, "replyToId", stopped, refusal, request, "artefactId",
        citations, "createdAt"`,
    ),
    order: ['botId', 'seq'],
  },
  notes: {
    query: ownRows('notes', 'id, "botId", "messageId", text, "createdAt", "updatedAt"'),
    order: ['createdAt', 'id'],
  },
  artefacts: {
    query: ownRows(
      'artefacts',
      'id, "botId", type, title, topic, payload, shared, "replacedById", "createdAt"',
    ),
    order: ['botId', 'createdAt', 'id'],
    batchSize: 20,
  },
  attempts: {
    query: ownRows(
      'attempts',
      `id, "botId", "artefactId", title, topic, answers, "questionIndexes", correct, total, score,
        "timerSec", "durationSec", "finishedAt", day`,
    ),
    order: ['finishedAt', 'id'],
  },
  reports: {
    query: ownRows('reports', 'id, "botId", "artefactId", "questionIndex"'),
    order: ['id'],
  },
  reviewItems: {
    query: ownRows(
      'review_items',
      'id, "botId", "artefactId", kind, "questionIndex", "cardId", log, "dueDay"',
    ),
    order: ['id'],
  },
  usage: { query: ownRows('usage_days', 'date, "aiCalls", studied'), order: ['date'] },
  sources: {
    query: `
      SELECT id, "botId", name, format, pages, "textlessPages", characters, "createdAt"
      FROM sources WHERE "botId" IN (SELECT id FROM bots WHERE "ownerId" = $1)`,
    order: ['botId', 'id'],
  },
  passages: {
    query: `
      SELECT "sourceId", position, page, text FROM passages WHERE "sourceId" = ANY(ARRAY(
        SELECT sources.id FROM sources JOIN bots ON bots.id = "botId" WHERE "ownerId" = $1))`,
    order: ['sourceId', 'position'],
  },
};
