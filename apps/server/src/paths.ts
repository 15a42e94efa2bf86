import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Tests run this file where it lies, and the command runs it from a bundle in `dist/`. */
const isBundled = !import.meta.url.endsWith('.ts');
const root = fileURLToPath(new URL(isBundled ? '..' : '../../..', import.meta.url));
const isCheckout = existsSync(join(root, 'apps/server/src'));

/** Where the program's own files are, unless a setting names others. */
export const DEFAULT_PATHS = {
  catalogDir: join(root, 'catalog'),
  webDir: join(root, 'apps/mobile/dist'),
  // An upgrade replaces an installed package's folder, so its data lives elsewhere.
  dataDir: isCheckout ? join(root, '.data') : join(homedir(), '.arts-events'),
};

/** The `arts-events` command, for starting it in another process. */
export const COMMAND_FILE = join(root, 'bin/arts-events.js');
