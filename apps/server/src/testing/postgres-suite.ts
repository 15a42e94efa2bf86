import { beforeAll, describe } from 'vitest';
import { TEST_DATABASE_URL } from './database';

/** A suite that needs PostgreSQL. Without it, the suite says that it skipped; in CI it fails. */
export function describeOnPostgres(name, define) {
  if (!TEST_DATABASE_URL && !process.env.CI) {
    return describe.skip(`${name} (skipped: TEST_DATABASE_URL is not set)`, define);
  }
  describe(name, () => {
    beforeAll(() => {
      if (!TEST_DATABASE_URL) throw new Error('CI needs a PostgreSQL server in TEST_DATABASE_URL.');
    });
    define();
  });
}
