import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import usual from './vitest.config.ts';

const RUNS = 1_000;

const seeds = process.env.SEEDS?.split(',').map(Number) ?? [...Array(RUNS).keys()];
const shares = Math.min(availableParallelism(), seeds.length);

// Vitest spreads files and projects over the cores, but not the tests of one file.
export default defineConfig({
  ...usual,
  test: {
    ...usual.test,
    // Redux's development checks are left to the quick share in `npm test`.
    env: { NODE_ENV: 'production' },
    maxWorkers: shares,
    projects: Array.from({ length: shares }, (_, share) => ({
      extends: true,
      test: {
        name: `share ${String(share + 1)}`,
        include: ['app/test/simulation/simulation.test.ts'],
        provide: {
          seeds: seeds.filter((_, place) => Math.floor((place * shares) / seeds.length) === share),
        },
      },
    })),
  },
});
