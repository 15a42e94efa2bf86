import { startCollecting } from '../collection/background';
import type { Context } from '../context';
import { JOBS } from '../features';
import { startJobs } from './scheduler';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** After the first signal, a second ends the process at once. */
function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    const stop = () => {
      for (const signal of STOP_SIGNALS) process.off(signal, stop);
      resolve();
    };
    for (const signal of STOP_SIGNALS) process.on(signal, stop);
  });
}

/** Runs the jobs, and collection if it is on, until the process is told to stop. */
export async function runUntilStopped(context: Context, announce: () => void): Promise<void> {
  // Whoever reads the announcement may send a signal straight away.
  const stopped = stopSignal();
  announce();
  const stopJobs = startJobs(context, JOBS);
  const stopCollecting = context.settings.shouldCollect ? startCollecting(context) : undefined;
  await stopped;
  stopJobs();
  stopCollecting?.();
}
