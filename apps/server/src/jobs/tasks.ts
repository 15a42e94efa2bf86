import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Work that outlives the request or tick that started it. */
export interface Tasks {
  /** Never rejects: a failure is logged under `name`. */
  start(name: string, work: () => Promise<unknown>): Promise<void>;
  settled(): Promise<void>;
}

export function createTasks(log: Logger): Tasks {
  const running = new Set<Promise<void>>();
  return {
    start(name, work) {
      // SQLite answers without yielding, so work begun at once would hold up the caller's reply.
      const task: Promise<void> = nextTurn()
        .then(work)
        .catch((err: unknown) => log.error({ err, task: name }, 'Background work failed'))
        .then(() => void running.delete(task));
      running.add(task);
      return task;
    },
    async settled() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
