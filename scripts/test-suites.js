import { bundleIfStale } from './bundle.js';
import { buildWebIfStale, installIfStale, run } from './steps.js';

installIfStale();
run('npm test --workspace apps/mobile', { env: { TEST_DATABASE_URL: '' } });
buildWebIfStale();
await bundleIfStale();
run('npx vitest run');
if (!process.env.TEST_DATABASE_URL) {
  console.log('The PostgreSQL suites were skipped. Set TEST_DATABASE_URL to run them.');
}
