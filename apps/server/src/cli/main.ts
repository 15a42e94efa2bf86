import { Command } from 'commander';
import manifest from '../../../../package.json';
import { isOutage } from '../db/outage';
import { codeOf, reasonOf } from '../errors';

const program = new Command('arts-events')
  .version(manifest.version)
  .description('Collects arts events and serves them to the app');

/** Loaded on demand, so that a serving process does not carry the collector's libraries. */
const COMMANDS: Record<string, () => Promise<Command>> = {
  serve: async () => (await import('./serve')).serveCommand,
  demo: async () => (await import('./demo')).demoCommand,
  collect: async () => (await import('./collect')).collectCommand,
  read: async () => (await import('./read')).readCommand,
  sources: async () => (await import('./sources')).sourcesCommand,
  worker: async () => (await import('./worker')).workerCommand,
  backup: async () => (await import('./backup')).backupCommand,
  'move-to-postgres': async () => (await import('./move-to-postgres')).moveToPostgresCommand,
  'reset-link': async () => (await import('./reset-link')).resetLinkCommand,
};

function lineFor(error: unknown): string {
  const message = (error instanceof Error && error.message) || codeOf(error) || String(error);
  if (/^SQLITE_(NOTADB|CORRUPT)/.test(codeOf(error))) {
    return `arts-events.db in the data folder is damaged (${message}). Restore a backup.`;
  }
  if (isOutage(error)) return `The database cannot be used: ${message}`;
  if (error instanceof Error && 'syscall' in error && 'path' in error) {
    return `${String(error.path)} cannot be used: ${reasonOf(error)}.`;
  }
  return message;
}

// A reader such as `head` may leave early, which is no reason to stop.
process.stdout.on('error', (error) => {
  if (codeOf(error) !== 'EPIPE') throw error;
});

try {
  const named = Object.entries(COMMANDS).find(([name]) => name === process.argv[2]);
  for (const load of named ? [named[1]] : Object.values(COMMANDS)) program.addCommand(await load());
  await program.parseAsync();
} catch (error) {
  console.error(process.env.ARTS_LOG_LEVEL === 'debug' ? error : `arts-events: ${lineFor(error)}`);
  process.exitCode = 1;
}
