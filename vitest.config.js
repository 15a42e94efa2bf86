import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const MINUTE_MS = 60_000;
const { TEST_DATABASE_URL = '' } = process.env;

const SERVER = 'apps/server/src/**/*.test.ts';
const only = (database) => `apps/server/src/**/*.${database}.test.ts`;
/** These use the embedded database or none, whatever the environment says. */
const NEVER_POSTGRES = [only('sqlite'), 'apps/server/src/{cli,demo}/**', '**/settings.test.ts'];

/** The limits only catch a hang: a busy machine must not fail a test. */
const project = (name, files, { databaseUrl = '', limitMs = 3 * MINUTE_MS } = {}) => ({
  test: {
    name,
    ...files,
    env: { TEST_DATABASE_URL: databaseUrl },
    testTimeout: limitMs,
    hookTimeout: limitMs,
  },
});

const SUITES = [
  project('packages', { include: ['packages/*/src/**/*.test.ts'] }),
  project('sqlite', { include: [SERVER], exclude: [only('postgres')] }),
  // With no server, the suites that need one are still listed, as skipped.
  project(
    'postgres',
    { include: [TEST_DATABASE_URL ? SERVER : only('postgres')], exclude: NEVER_POSTGRES },
    { databaseUrl: TEST_DATABASE_URL },
  ),
  project('browser', { include: ['e2e/**/*.test.ts'] }),
];

/** It builds and installs the package, which takes minutes, so only `check:package` runs it. */
const PACKAGE = project('package', { include: ['scripts/*.test.ts'] }, { limitMs: 20 * MINUTE_MS });

export default defineConfig(({ mode }) => ({
  test: {
    // Vitest would leave one of two cores idle, and many tests start processes of their own.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: mode === 'package' ? [PACKAGE] : SUITES,
  },
}));
