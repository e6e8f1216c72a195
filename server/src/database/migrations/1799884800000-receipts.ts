import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Receipts1799884800000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE receipts (
        "userId" uuid REFERENCES users ON DELETE CASCADE,
        "changeId" uuid,
        PRIMARY KEY ("userId", "changeId")
      );
      INSERT INTO receipts SELECT DISTINCT "userId", unnest("pastRevisions" || revision) FROM notes;
      ALTER TABLE notes DROP "pastRevisions";
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE notes ADD "pastRevisions" uuid[] NOT NULL DEFAULT '{}';
      DROP TABLE receipts;
    `);
  }
}
