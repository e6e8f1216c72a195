import type { MigrationInterface, QueryRunner } from 'typeorm';

export class HintsByDefault1800057600000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      UPDATE bots SET "hintsFirst" = true WHERE "hintsFirst" IS NULL;
      ALTER TABLE bots ALTER "hintsFirst" SET NOT NULL, ALTER "hintsFirst" SET DEFAULT true;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'ALTER TABLE bots ALTER "hintsFirst" DROP NOT NULL, ALTER "hintsFirst" DROP DEFAULT',
    );
  }
}
