import { type ChildProcess, spawn } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { instantOf } from '@arts-events/domain/time';
import { Cron } from 'croner';
import type { Context } from '../context';
import { COMMAND_FILE } from '../paths';

/** Each run loads the catalog afresh, so this is also how soon an operator's edit takes effect. */
const SCHEDULE = '*/5 * * * *';

function spawnCollector({ settings, clock, log }: Context): ChildProcess {
  const now = settings.clockOffsetMs === 0 ? [] : ['--now', instantOf(clock())];
  const child = spawn(
    process.execPath,
    [COMMAND_FILE, 'collect', '--due', '--data-dir', settings.dataDir, ...now],
    {
      env: {
        ...process.env,
        ARTS_CATALOG: settings.catalogDir,
        DATABASE_URL: settings.databaseUrl ?? '',
      },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  child.on('error', (err) => log.error({ err }, 'Collection could not be started'));
  try {
    if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  } catch (err) {
    log.warn({ err }, 'Collection runs at the same priority as serving');
  }
  return child;
}

/**
 * Collects what is due, now and from then on, in a process of its own: parsing never delays a
 * request, and its memory goes back when it ends. Answers how to stop.
 */
export function startCollecting(context: Context): () => void {
  let child: ChildProcess | undefined;
  const timer = new Cron(SCHEDULE, () => {
    child ??= spawnCollector(context).once('close', () => (child = undefined));
  });
  void timer.trigger();
  return () => {
    timer.stop();
    child?.kill();
  };
}
