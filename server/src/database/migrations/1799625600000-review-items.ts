import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ReviewItems1799625600000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE review_items (
        "userId" uuid,
        "id" uuid,
        "botId" uuid NOT NULL,
        "artefactId" uuid NOT NULL REFERENCES artefacts ON DELETE CASCADE,
        "kind" text NOT NULL,
        "questionIndex" integer,
        "cardId" uuid,
        "log" jsonb NOT NULL,
        "dueDay" date NOT NULL,
        PRIMARY KEY ("userId", "id"),
        FOREIGN KEY ("userId", "botId") REFERENCES threads ON DELETE CASCADE
      );
      CREATE INDEX ON review_items ("userId", "dueDay", "id");
      CREATE INDEX ON review_items ("artefactId", "userId");
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE review_items');
  }
}
