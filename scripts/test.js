import { buildWebIfStale, installIfStale, run } from './steps.js';

installIfStale();
run('npm run lint');
run('npm run typecheck');
run('npm test --workspace apps/mobile');
buildWebIfStale();
run('npx vitest run');
