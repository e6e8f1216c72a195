import type { MigrationInterface } from 'typeorm';

export class SourceMaterial1799712000000 implements MigrationInterface {
  up = () => Promise.resolve();
  down = () => Promise.resolve();
}
