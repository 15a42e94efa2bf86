import { loadCatalog } from '@arts-events/collector/catalog/load';
import { CATEGORIES, REGIONS } from '@arts-events/domain/records';
import { lastDateOf } from '@arts-events/domain/schedule';
import { dateAt, datesFrom } from '@arts-events/domain/time';
import { expect, it } from 'vitest';
import { regionsOfVenues } from '../collection/coverage';
import { readFolder } from '../collection/testing/folder';
import { makeFolder } from '../collection/testing/town';
import { readSettings } from '../settings';
import { collectSamples, demoSettings } from './demo';

async function demoOn(today, dataDir) {
  const settings = demoSettings(readSettings({ dataDir, now: `${today}T15:00:00Z` }, {}));
  await collectSamples(settings);
  const { events } = await readFolder(settings.dataDir);
  const regions = regionsOfVenues(await loadCatalog(settings.catalogDir));
  return { regions, events: events.filter((event) => lastDateOf(event) >= today) };
}

it('fills five weeks with every kind of event, on its first day and on later ones', async () => {
  const folder = makeFolder();
  for (const today of ['2027-02-20', '2027-03-02', '2027-09-15']) {
    const { events, regions } = await demoOn(today, folder);
    expect(events.filter(({ status }) => status !== 'active')).toEqual([]);
    expect(new Set(events.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
    expect(new Set(events.map(({ venueId }) => regions.get(venueId)))).toEqual(new Set(REGIONS));
    for (const trait of ['isFree', 'isSoldOut', 'isLongRunning', 'seriesKey']) {
      expect(
        events.some((event) => event[trait]),
        trait,
      ).toBe(true);
    }
    expect(events.filter(({ imageUrl }) => imageUrl).length / events.length).toBeGreaterThan(0.7);
    const dates = events
      .filter((event) => !event.isLongRunning)
      .flatMap(({ occurrences }) => occurrences.map((start) => dateAt(start)));
    for (const date of datesFrom(today, 35))
      expect(dates.filter((one) => one === date).length, date).toBeGreaterThan(3);
  }
});

it('keeps clear of the operator’s own database', () => {
  const own = readSettings(
    { dataDir: '/srv/arts' },
    { DATABASE_URL: 'postgres://db.example/arts' },
  );
  expect(demoSettings(own)).toMatchObject({
    databaseUrl: null,
    dataDir: '/srv/arts/demo',
    isSample: true,
    shouldCollect: false,
  });
});
