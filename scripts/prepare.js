/**
 * `prepare` is the only script that npm runs both for `npm pack` and for an install from a git URL.
 * It also runs on a checkout's own `npm ci` and `npx arts-events`, which need no build.
 */
import { realpathSync } from 'node:fs';
import { ROOT } from './steps.js';

const { env } = process;
const isPacking = ['pack', 'publish'].includes(env.npm_command ?? '');
const isForAnotherProject =
  realpathSync(env.npm_config_local_prefix ?? ROOT) !== realpathSync(ROOT);

// Here npm 11 would report success, having linked the command to a clone that it then deletes.
if (env._PACOTE_NO_PREPARE_ && env.npm_config_global && !env.npm_config_install_links) {
  console.error('To install globally from a git URL, add --install-links.');
  process.exit(1);
}

if (isPacking || isForAnotherProject) await import('./build.js');
