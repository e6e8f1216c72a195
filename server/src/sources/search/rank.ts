import type { EntityManager } from 'typeorm';
import type { PassageKey } from '../../entities/passage.entity.ts';
import { STRENGTHS } from '../../entities/posting.entity.ts';
import type { Query } from './queries.ts';

export interface Match extends PassageKey {
  /** The index of the query that found it. */
  query: number;
  /** Its place among that query's matches, from 1. */
  place: number;
  /** Its score against that of a passage which alone has every term of the query. */
  closeness: number;
  /** Its score, weighted by its query. */
  merit: number;
}

interface Scope {
  botId: string;
  passageCount: number;
}

const MATCHES_PER_QUERY = 24;

/** Each query's best passages by BM25, all in one list, best first. */
export async function rank(db: EntityManager, scope: Scope, queries: Query[]): Promise<Match[]> {
  const numbered = queries.map((fields, query) => ({ ...fields, query }));
  // The reply's first word waits for this. Two connections share the work about evenly.
  const halves = [numbered.slice(0, 2), numbered.slice(2)].filter(({ length }) => length > 0);
  const matches = await Promise.all(halves.map((half) => matchesOf(db, scope, half)));
  return matches.flat().sort((a, b) => b.merit - a.merit || a.place - b.place);
}

/**
 * Terms are read from the rarest on until the query's effort is spent: the common ones cost the
 * most and tell the least.
 */
function matchesOf(
  db: EntityManager,
  { botId, passageCount }: Scope,
  queries: (Query & Pick<Match, 'query'>)[],
) {
  return db.sql<Match[]>`
    WITH queries AS MATERIALIZED (
      SELECT *, ln(1 + ${passageCount}::float8) * (
        SELECT sum(weight) FROM jsonb_to_recordset(terms) AS asked(weight float8)
      ) AS ideal
      FROM jsonb_to_recordset(${JSON.stringify(queries)})
        AS (query integer, terms jsonb, weight float8, effort integer)
      -- Untold, the planner expects a hundred, and may find the plan worth the wait of compiling.
      LIMIT ${queries.length}
    )
    SELECT query, "sourceId", position, place::integer,
      score / ideal AS closeness, score * queries.weight AS merit
    FROM queries,
    LATERAL (
      WITH found AS (
        SELECT asked.*, postings.*
        FROM jsonb_to_recordset(terms) AS asked(term text COLLATE "C", weight float8),
        LATERAL (
          SELECT "sourceId", hits, sum(cardinality(hits)) OVER ()::float8 AS frequency
          FROM postings WHERE "botId" = ${botId} AND term = asked.term
        ) postings
      ), weighed AS MATERIALIZED (
        SELECT "sourceId", hits,
          weight * ln((${passageCount}::float8 + 1) / (frequency + 0.5)) AS worth,
          sum(cardinality(hits)) OVER (ORDER BY frequency / weight, term) - frequency AS spent
        FROM found
      ), scored AS (
        SELECT "sourceId", hit / ${STRENGTHS} AS position,
          sum(worth * (hit % ${STRENGTHS})) / ${STRENGTHS} AS score
        FROM (SELECT "sourceId", worth, unnest(hits) AS hit FROM weighed WHERE spent < effort) read
        GROUP BY 1, 2 ORDER BY score DESC, 2, 1 LIMIT ${MATCHES_PER_QUERY}
      )
      SELECT *, row_number() OVER (ORDER BY score DESC) AS place FROM scored
    ) best`;
}
