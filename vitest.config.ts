import { defineConfig } from 'vitest/config';

const DATABASE_SETUP = 'test/support/database-setup.ts';
/** expo-server-sdk reads its address at import, so each file that mocks it needs its own process. */
const PUSH_TESTS = [
  'test/server/notifications/*push.test.ts',
  'test/server/operations/degraded-services.test.ts',
];

export default defineConfig({
  test: {
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 25 } },
    // Each worker runs a server with its own pools; PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    // Importing the server takes longer than most test files run.
    isolate: false,
    projects: [
      {
        extends: true,
        test: { name: 'rules', include: ['{common,server,mobile,dev}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/{server,services}/**/*.test.ts'],
          exclude: PUSH_TESTS,
          globalSetup: [DATABASE_SETUP],
        },
      },
      {
        extends: true,
        test: { name: 'push', include: PUSH_TESTS, globalSetup: [DATABASE_SETUP], isolate: true },
      },
      {
        extends: true,
        test: {
          name: 'acceptance',
          include: ['test/acceptance/**/*.test.ts'],
          globalSetup: [DATABASE_SETUP, 'test/support/preview-setup.ts'],
          testTimeout: 120_000,
          fileParallelism: false,
        },
      },
      {
        extends: true,
        test: {
          name: 'operations',
          include: ['test/operations/**/*.test.ts'],
          globalSetup: ['test/operations/support/build-setup.ts'],
          testTimeout: 180_000,
        },
      },
      { extends: true, test: { name: 'bundles', include: ['test/bundles/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'public-data',
          include: ['test/public-data/**/*.test.ts'],
          globalSetup: [DATABASE_SETUP],
          testTimeout: 120_000,
        },
      },
    ],
  },
});
