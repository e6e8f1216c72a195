import type { MigrationInterface, QueryRunner } from 'typeorm';

export class NotesAndMemory1799452800000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE notes (
        "id" uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        "botId" uuid REFERENCES bots ON DELETE SET NULL,
        "messageId" uuid REFERENCES messages ON DELETE SET NULL,
        "text" text NOT NULL,
        "foldedText" text NOT NULL,
        "revision" uuid NOT NULL,
        "pastRevisions" uuid[] NOT NULL,
        "createdAt" timestamptz NOT NULL,
        "updatedAt" timestamptz NOT NULL
      );
      CREATE INDEX ON notes ("userId", "createdAt", "id");
      CREATE INDEX ON notes ("botId", "userId", "createdAt", "id");
      CREATE INDEX ON notes ("messageId");

      CREATE EXTENSION IF NOT EXISTS btree_gin;
      CREATE EXTENSION IF NOT EXISTS pg_trgm;
      -- With fastupdate, each search would also read a list of everybody's recent notes.
      CREATE INDEX notes_search_idx ON notes USING gin ("userId", "foldedText" gin_trgm_ops)
        WITH (fastupdate = off);

      ALTER TABLE threads ADD "memorySeq" integer NOT NULL DEFAULT 0;

      CREATE TABLE memory_rewrites (
        "id" uuid PRIMARY KEY,
        "userId" uuid NOT NULL,
        "botId" uuid NOT NULL,
        "expiresAt" timestamptz NOT NULL,
        UNIQUE ("userId", "botId"),
        FOREIGN KEY ("userId", "botId") REFERENCES threads ON DELETE CASCADE
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE memory_rewrites, notes;
      ALTER TABLE threads DROP "memorySeq";
    `);
  }
}
