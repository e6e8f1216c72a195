import { TIMED_OUT, topicsOf } from '@lorefinch/core';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import type { AttemptEntity } from '../entities/attempt.entity.ts';
import { MOST_MISSES, MOST_WEAK_TOPICS, type Miss, type WeakSpots } from '../prompts/weak-spots.ts';

/** Nothing older is read, so the cost doesn't grow with the account. */
const ATTEMPTS_READ = 20;
const WEAK_BELOW_SCORE = 70;

// "Retry missed" is practice on answers just shown, and so proves nothing.
const LATEST_ATTEMPTS = `
  SELECT "artefactId", topic, answers, score, "finishedAt", seq FROM attempts
  WHERE "userId" = $1 AND "botId" = $2 AND "questionIndexes" IS NULL
  ORDER BY "finishedAt" DESC, seq DESC LIMIT ${ATTEMPTS_READ}`;

/**
 * Wrong in the last attempt at their quiz, and neither reported nor known in a review since. A
 * question that was corrected or unshared has no review item, and so is left out too.
 */
const OPEN_MISSES = `
  SELECT attempt.topic, question.prompt,
    question.options ->> NULLIF(attempt.answers[question.place], ${TIMED_OUT}) AS chosen,
    question.options ->> question."correctIndex" AS "right"
  FROM (
    SELECT DISTINCT ON ("artefactId") * FROM latest
    ORDER BY "artefactId", "finishedAt" DESC, seq DESC
  ) attempt,
  ROWS FROM (
    json_to_recordset((SELECT payload -> 'questions' FROM artefacts WHERE id = attempt."artefactId"))
    AS (prompt text, options json, "correctIndex" integer)
  ) WITH ORDINALITY question (prompt, options, "correctIndex", place)
  WHERE attempt.score < 100
    AND attempt.answers[question.place] <> question."correctIndex"
    AND question.place - 1 IN (
      SELECT "questionIndex" FROM review_items
      WHERE "artefactId" = attempt."artefactId" AND "userId" = $1 AND (
        log -> -1 ->> 'rating' = 'again' OR (log -> -1 ->> 'at')::timestamptz < attempt."finishedAt")
      EXCEPT
      SELECT "questionIndex" FROM reports
      WHERE "artefactId" = attempt."artefactId" AND "userId" = $1
    )
  ORDER BY lower(attempt.topic) = lower($3) DESC, attempt."finishedAt" DESC, attempt.seq DESC,
    question.place
  LIMIT ${MOST_MISSES}`;

const RESULTS = `
  WITH latest AS (${LATEST_ATTEMPTS})
  SELECT ARRAY(SELECT to_json(miss) FROM (${OPEN_MISSES}) miss) AS misses,
    ARRAY(SELECT json_build_object('topic', topic, 'score', score) FROM latest) AS attempts`;

interface Results {
  misses: Miss[];
  attempts: Pick<AttemptEntity, 'topic' | 'score'>[];
}

/** What a learner's quiz results tell their bot. */
@Injectable()
export class WeakSpotsService {
  constructor(private readonly db: EntityManager) {}

  /** Misses on `topic` come before newer ones on other topics. */
  async find(userId: string, botId: string, topic = ''): Promise<WeakSpots> {
    const [{ misses, attempts }] = await this.db.query<[Results]>(RESULTS, [userId, botId, topic]);
    const topics = topicsOf(attempts).filter(({ averageScore }) => averageScore < WEAK_BELOW_SCORE);
    return { misses, topics: topics.slice(0, MOST_WEAK_TOPICS) };
  }
}
