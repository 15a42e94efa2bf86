import type { ConfigResponse } from '@arts-events/domain/api';
import { instantOf } from '@arts-events/domain/time';
import { readEmptyReason } from '../collection/status';
import { readRevision } from '../collection/store';
import type { Context } from '../context';
import type { Routes } from '../http/routes';

const tags = ['Status'];
/** A real clock may move this far between two readings. */
const CLOCK_TOLERANCE_MS = 1000;

async function configOf(context: Context): Promise<ConfigResponse> {
  const { db, catalog, clock, region, settings, addresses } = context;
  const { snapshot, today } = await catalog.outlook();
  const hasEvents = (snapshot.lastDate ?? '') >= today;
  const emptyReason = hasEvents ? null : await readEmptyReason(db, region);
  return {
    now: instantOf(clock()),
    isClockShifted: Math.abs(+clock() - Date.now()) > CLOCK_TOLERANCE_MS,
    isSample: settings.isSample,
    venueCount: snapshot.venueCount(),
    emptyReason,
    publicUrl: addresses.publicUrl,
    tileUrl: settings.tileUrl,
    tileCredit: settings.tileCredit,
  };
}

export const statusRoutes: Routes = (app, context) => {
  app.get(
    '/health',
    {
      schema: { tags, summary: 'Answers 200 while the database does' },
      config: { rateLimit: false },
    },
    async () => {
      await Promise.all([readRevision(context.db), context.catalog.current()]);
      return { status: 'ok' };
    },
  );

  app.get(
    '/config',
    { schema: { tags, summary: 'What the app needs to know of this server' } },
    () => configOf(context),
  );
};
