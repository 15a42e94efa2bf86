/** Gets a checkout ready, then runs the `arts-events` command with the given arguments. */
import { buildWebIfStale, installIfStale } from './steps.js';

installIfStale();
buildWebIfStale();
await import('../bin/arts-events.js');
