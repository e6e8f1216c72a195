import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ArtefactsAndAttempts1799539200000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE artefacts (
        "id" uuid PRIMARY KEY,
        "userId" uuid NOT NULL,
        "botId" uuid NOT NULL,
        "type" text NOT NULL,
        "title" text NOT NULL,
        "topic" text NOT NULL,
        "payload" json NOT NULL,
        "payloadBytes" integer NOT NULL,
        "building" boolean NOT NULL,
        "questionCount" integer,
        "createdAt" timestamptz NOT NULL,
        FOREIGN KEY ("userId", "botId") REFERENCES threads ON DELETE CASCADE
      );
      CREATE INDEX ON artefacts ("userId", "botId", "createdAt", "id");

      ALTER TABLE messages
        ADD "request" json,
        ADD "artefactId" uuid REFERENCES artefacts ON DELETE SET NULL;
      CREATE INDEX ON messages ("artefactId");

      CREATE TABLE attempts (
        "id" uuid PRIMARY KEY,
        "userId" uuid NOT NULL,
        "botId" uuid NOT NULL,
        "artefactId" uuid REFERENCES artefacts ON DELETE SET NULL,
        "title" text NOT NULL,
        "topic" text NOT NULL,
        "answers" integer[] NOT NULL,
        "questionIndexes" integer[],
        "correct" integer NOT NULL,
        "total" integer NOT NULL,
        "score" integer,
        "correctBeforeReports" integer NOT NULL,
        "timerSec" integer,
        "durationSec" integer NOT NULL,
        "finishedAt" timestamptz NOT NULL,
        "day" date NOT NULL,
        "seq" integer NOT NULL,
        FOREIGN KEY ("userId", "botId") REFERENCES threads ON DELETE CASCADE
      );
      CREATE INDEX ON attempts ("userId", "finishedAt", "id");
      CREATE INDEX ON attempts ("userId", "botId", "finishedAt", "seq");
      CREATE INDEX ON attempts ("userId", "botId", "day");
      CREATE INDEX ON attempts ("artefactId", "userId");

      CREATE TABLE reports (
        "userId" uuid,
        "id" text,
        "botId" uuid NOT NULL,
        "artefactId" uuid NOT NULL REFERENCES artefacts ON DELETE CASCADE,
        "questionIndex" integer NOT NULL,
        PRIMARY KEY ("userId", "id"),
        FOREIGN KEY ("userId", "botId") REFERENCES threads ON DELETE CASCADE
      );
      CREATE INDEX ON reports ("artefactId", "userId");

      CREATE TABLE score_totals (
        "userId" uuid,
        "botId" uuid,
        "day" date,
        "taken" integer NOT NULL,
        "scored" integer NOT NULL,
        "scoreSum" integer NOT NULL,
        PRIMARY KEY ("userId", "botId", "day"),
        FOREIGN KEY ("userId", "botId") REFERENCES threads ON DELETE CASCADE
      );
      CREATE INDEX ON score_totals ("userId", "day");

      ALTER TABLE threads ADD "scores" jsonb;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE messages DROP "request", DROP "artefactId";
      ALTER TABLE threads DROP "scores";
      DROP TABLE score_totals, reports, attempts, artefacts;
    `);
  }
}
