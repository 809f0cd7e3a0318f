import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** More would use up the 100 connections that PostgreSQL allows by default. */
const MOST_WORKERS = 4;

const elsewhere = ['**/node_modules/**', '**/*.native.test.*'];

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), MOST_WORKERS),
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'quick',
          include: ['**/*.test.ts'],
          exclude: [...elsewhere, '**/*.slow.test.ts'],
          testTimeout: 120_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'slow',
          include: ['**/*.slow.test.ts'],
          exclude: elsewhere,
          testTimeout: 900_000,
          hookTimeout: 900_000,
          fileParallelism: false,
        },
      },
    ],
  },
});
