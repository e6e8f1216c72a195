import type { MigrationInterface, QueryRunner } from 'typeorm';

export class TextlessPages1800144000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`ALTER TABLE sources ADD "textlessPages" integer[] NOT NULL DEFAULT '{}'`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE sources DROP "textlessPages"');
  }
}
