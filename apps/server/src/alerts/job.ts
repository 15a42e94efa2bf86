import { withLease } from '../jobs/lease';
import type { Job } from '../jobs/scheduler';
import { releaseHeldAlerts } from './release';
import { scoreAnnouncements } from './score';
import { outboxSender } from './sender';

export const alertJob: Job = {
  name: 'alerts',
  schedule: '0 * * * * *',
  run: (context) =>
    withLease(context, 'alerts', async () => {
      await scoreAnnouncements(context, outboxSender);
      await releaseHeldAlerts(context, outboxSender);
    }),
};
