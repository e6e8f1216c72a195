import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ModelDays1799971200000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      'CREATE TABLE model_days (date date PRIMARY KEY, "reservedCalls" integer NOT NULL)',
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE model_days');
  }
}
