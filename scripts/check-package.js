import { installIfStale, run } from './steps.js';

installIfStale();
run('npx vitest run --mode package');
