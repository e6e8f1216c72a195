import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Lessons1799798400000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE bots ADD "hintsFirst" boolean;
      ALTER TABLE bots DROP CONSTRAINT "bots_joinCode_key";
      CREATE UNIQUE INDEX ON bots ("joinCode") WHERE "joinCode" IS NOT NULL;
      ALTER TABLE threads ADD "joinedAt" timestamptz, ADD "leftAt" timestamptz;
      ALTER TABLE artefacts
        ADD "shared" boolean NOT NULL DEFAULT false,
        ADD "replacedById" uuid REFERENCES artefacts ON DELETE CASCADE;
      CREATE INDEX ON artefacts ("botId", "shared");
      CREATE INDEX ON artefacts ("replacedById");
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE artefacts DROP "shared", DROP "replacedById";
      ALTER TABLE threads DROP "joinedAt", DROP "leftAt";
      DROP INDEX "bots_joinCode_idx";
      ALTER TABLE bots DROP "hintsFirst", ADD UNIQUE ("joinCode");
    `);
  }
}
