import { endIdleSessions } from '../auth/sessions';
import { withLease } from '../jobs/lease';
import type { Job } from '../jobs/scheduler';
import { forgetOldEvents } from './old-events';

export const retentionJob: Job = {
  name: 'retention',
  schedule: '0 40 4 * * *',
  run: (context) =>
    withLease(context, 'retention', async () => {
      const { db, clock, settings } = context;
      // A look ahead with `--now` must not age what is stored.
      const now = new Date(+clock() - Math.max(0, settings.clockOffsetMs));
      await endIdleSessions(db, now);
      await forgetOldEvents(db, now);
    }),
};
