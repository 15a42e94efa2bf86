import { Cron } from 'croner';
import type { Context } from '../context';

/** Every process ticks, so `run` claims what is due, with `withLease` or a lock of its own. */
export interface Job {
  name: string;
  /** A cron pattern, with seconds. */
  schedule: string;
  run(context: Context): Promise<unknown>;
}

/** Runs each job now and then on its schedule, never twice at once. Answers how to stop. */
export function startJobs(context: Context, jobs: readonly Job[]): () => void {
  const timers = jobs.map((job) => {
    const tick = () => context.tasks.start(job.name, () => job.run(context));
    const timer = new Cron(job.schedule, { protect: true }, tick);
    void timer.trigger();
    return timer;
  });
  return () => timers.forEach((timer) => timer.stop());
}
