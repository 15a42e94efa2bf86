import { installIfStale, run } from './steps.js';

installIfStale();
for (const script of ['lint', 'format:check', 'typecheck', 'test:suites']) run(`npm run ${script}`);
