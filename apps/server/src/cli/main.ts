import { Command } from 'commander';
import { isOutage } from '../db/outage';
import { codeOf } from '../errors';
import { backupCommand } from './backup';
import { collectCommand } from './collect';
import { demoCommand } from './demo';
import { readCommand } from './read';
import { resetLinkCommand } from './reset-link';
import { serveCommand } from './serve';
import { sourcesCommand } from './sources';
import { workerCommand } from './worker';

const program = new Command('arts-events').description(
  'Collects arts events and serves them to the app',
);

const COMMANDS: Command[] = [
  serveCommand,
  demoCommand,
  collectCommand,
  readCommand,
  sourcesCommand,
  workerCommand,
  backupCommand,
  resetLinkCommand,
];

function lineFor(error: unknown): string {
  const message = (error instanceof Error && error.message) || codeOf(error) || String(error);
  return isOutage(error) ? `The database cannot be used: ${message}` : message;
}

try {
  for (const command of COMMANDS) program.addCommand(command);
  await program.parseAsync();
} catch (error) {
  console.error(process.env.ARTS_LOG_LEVEL === 'debug' ? error : `arts-events: ${lineFor(error)}`);
  process.exitCode = 1;
}
