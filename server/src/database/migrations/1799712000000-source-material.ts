import type { MigrationInterface, QueryRunner } from 'typeorm';

export class SourceMaterial1799712000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE sources (
        "id" uuid PRIMARY KEY,
        "botId" uuid NOT NULL REFERENCES bots ON DELETE CASCADE,
        "name" text NOT NULL,
        "format" text NOT NULL,
        "pages" integer,
        "characters" integer NOT NULL,
        "passageCount" integer NOT NULL,
        "preview" text NOT NULL,
        "createdAt" timestamptz NOT NULL,
        UNIQUE ("botId", "id")
      );

      CREATE TABLE passages (
        "sourceId" uuid REFERENCES sources ON DELETE CASCADE,
        "position" integer,
        "page" integer,
        "text" text NOT NULL,
        PRIMARY KEY ("sourceId", "position")
      );

      CREATE TABLE postings (
        "botId" uuid,
        "term" text COLLATE "C",
        "sourceId" uuid,
        "block" integer,
        "hits" integer[] NOT NULL,
        PRIMARY KEY ("botId", "term", "sourceId", "block"),
        FOREIGN KEY ("botId", "sourceId") REFERENCES sources ("botId", "id") ON DELETE CASCADE
      );

      ALTER TABLE messages ADD "citations" jsonb NOT NULL DEFAULT '[]';
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE messages DROP "citations";
      DROP TABLE postings, passages, sources;
    `);
  }
}
