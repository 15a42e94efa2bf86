import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { writeCatalog } from '@arts-events/collector/catalog/testing/write-catalog';
import { expect, test } from 'vitest';
import { openDatabase, locationOf } from '../apps/server/src/db/database';
import { readSettings } from '../apps/server/src/settings';
import { TEST_NOW } from '../apps/server/src/testing/test-server';
import { afterTest, describeInBrowser, openApp, startServer } from './support/browser';
import { browseAsGuest, cards, eventually, feedOutline, text } from './support/steps';

const COMMAND = join(import.meta.dirname, '../bin/arts-events.js');
const FEED_URL = 'https://venue.example/events.ics';

const entry = (uid, ...lines) => ['BEGIN:VEVENT', `UID:${uid}`, ...lines, 'END:VEVENT'];
const CALENDAR = [
  'BEGIN:VCALENDAR',
  'VERSION:2.0',
  ...entry(
    '1',
    'SUMMARY:Night Owl Quartet',
    'DTSTART;TZID=America/New_York:20270106T200000',
    'DESCRIPTION:Two sets of jazz standards.',
  ),
  ...entry('2', 'SUMMARY:Private Event', 'DTSTART;TZID=America/New_York:20270107T180000'),
  ...entry('3', 'SUMMARY:SOLD OUT: The Paper Kites of Shaw', 'DTSTART:20270108T040000Z'),
  'END:VCALENDAR',
].join('\r\n');

/** Runs the collect command over a replay of the calendar, and opens the database that it wrote. */
async function collect() {
  const folder = mkdtempSync(join(tmpdir(), 'arts-events-'));
  afterTest(() => rmSync(folder, { recursive: true }));
  const [manifest, dataDir] = [join(folder, 'manifest.json'), join(folder, 'data')];
  writeFileSync(join(folder, 'events.ics'), CALENDAR);
  writeFileSync(
    manifest,
    JSON.stringify([
      {
        file: 'events.ics',
        url: FEED_URL,
        contentType: 'text/calendar',
        capturedAt: TEST_NOW,
        timeZone: 'America/New_York',
      },
    ]),
  );
  const catalog = writeCatalog(join(folder, 'catalog'), {
    sources: [{ id: 'corner-club', url: FEED_URL, reader: 'ical' }],
  });
  await promisify(execFile)(
    process.execPath,
    [COMMAND, 'collect', '--replay', manifest, '--now', TEST_NOW, '--data-dir', dataDir],
    {
      env: { PATH: process.env.PATH, ARTS_CATALOG: catalog },
    },
  );
  const db = await openDatabase(locationOf(readSettings({ dataDir }, {})));
  afterTest(() => db.destroy());
  return db;
}

describeInBrowser('from a venue’s calendar to the phone', () => {
  test('collected listings show on their New York days, and open in full', async () => {
    const page = await openApp(await startServer({ db: await collect() }));
    await browseAsGuest(page);
    await eventually(() => feedOutline(page)).toEqual([
      'Wednesday, January 6',
      'Night Owl Quartet',
      'Thursday, January 7',
      'The Paper Kites of Shaw',
    ]);
    expect(await cards(page, 'Paper Kites').innerText()).toMatch(/11:00 PM.*Sold out/s);

    await cards(page, 'Night Owl Quartet').getByRole('link').click();
    await text(page, 'Two sets of jazz standards.').waitFor();
    expect(await text(page, 'jazz').count()).toBe(1);
  });
});
