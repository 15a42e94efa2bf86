import { writeCatalog } from '@arts-events/collector/catalog/testing/write-catalog';
import { startSite } from '@arts-events/collector/fetch/testing/site';
import { expect, it, onTestFinished, vi } from 'vitest';
import { closeContext, openContext } from '../context';
import { readSettings } from '../settings';
import { startCollecting } from './background';
import { readEmptyReason, readLastChecked } from './status';
import { readRevision } from './store';
import { calendar, day, FEED, makeFolder, show, startTown } from './testing/town';

it('collects in another process, on the server’s clock, into the server’s database', async () => {
  const site = await startSite({ [FEED]: calendar([show('Alder', 3)]) });
  onTestFinished(site.close);
  const ARTS_CATALOG = writeCatalog(makeFolder(), {
    sources: [{ id: 'club', url: site.origin + FEED }],
  });
  const context = await openContext(
    readSettings({ dataDir: makeFolder(), now: `${day(0)}T15:00:00Z` }, { ARTS_CATALOG }),
  );
  onTestFinished(() => closeContext(context));
  const { db, region } = context;
  expect(await readEmptyReason(db, region)).toBe('collecting');

  onTestFinished(startCollecting(context));
  await vi.waitUntil(async () => (await readRevision(db)) > 0, { timeout: 100_000 });
  expect(await readLastChecked(db, region, 'corner-club')).toContain(day(0));
});

it('says that the sources are unreachable once all have been tried', async () => {
  const town = await startTown();
  town.sites.club.pages[FEED] = { status: 500 };
  await town.collectOn(0);
  expect(await readEmptyReason(town.db, { sources: [{ id: 'club', enabled: true }] })).toBe(
    'unreachable',
  );
});
