import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { writeCatalog } from '@arts-events/collector/catalog/testing/write-catalog';
import { startSite } from '@arts-events/collector/fetch/testing/site';
import { clockTimeAt, dateAt } from '@arts-events/domain/time';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readFolder } from '../collection/testing/folder';
import { calendar, day, FEED, makeFolder, show } from '../collection/testing/town';
import { runCommand } from '../testing/processes';

const NOW = ['--now', `${day(0)}T09:00:00-05:00`];
const CAPTURES = resolve(import.meta.dirname, '../../../../../shared/data/captures/manifest.json');
const ROOMS = [
  'union-stage',
  'howard-theatre',
  'pearl-street-warehouse',
  'jammin-java',
  'miracle-theatre',
  'capital-turnaround',
  'nationals-park',
];
const withoutTimestamps = ({ events }) => events.map((event) => ({ ...event, updatedAt: null }));

async function setUp(shows, fields = {}) {
  const site = await startSite({ [FEED]: calendar(shows) });
  onTestFinished(site.close);
  const ARTS_CATALOG = writeCatalog(makeFolder(), {
    sources: [{ id: 'club', url: site.origin + FEED, ...fields }],
  });
  const run = (args, dataDir, env) =>
    runCommand([...args, '--data-dir', dataDir], { ARTS_CATALOG, ...env });
  return { site, run };
}

describe('arts-events collect', () => {
  it('replays a recording to the same events under another host time zone, with no request and no key saved', async () => {
    const shows = [
      show('Alder', 3),
      show('Jazz Jam', 6, { at: '02:30', lines: ['RRULE:FREQ=WEEKLY;COUNT=5'] }),
    ];
    const { site, run } = await setUp(shows, {
      apiKey: { variable: 'CLUB_KEY', parameter: 'key' },
    });
    const [live, replayed, recording] = [makeFolder(), makeFolder(), makeFolder()];
    const first = await run(['collect', '--record', recording, ...NOW], live, {
      TZ: 'Europe/London',
      CLUB_KEY: 'swordfish',
    });
    expect(first).toMatchObject({ code: 0, stdout: expect.stringContaining('club: 2 listings') });
    expect(site.requests.splice(0).at(-1).url).toContain('key=swordfish');
    const saved = [live, recording]
      .flatMap((folder) => readdirSync(folder, { recursive: true, withFileTypes: true }))
      .filter((entry) => entry.isFile());
    for (const { parentPath, name } of saved)
      expect(readFileSync(join(parentPath, name), 'latin1')).not.toContain('swordfish');

    const replay = [
      'collect',
      'club',
      '--replay',
      join(recording, 'manifest.json'),
      '--now',
      `${day(0)}T10:00:00-05:00`,
    ];
    await run(replay, replayed, { TZ: 'Pacific/Kiritimati' });
    expect(site.requests).toEqual([]);
    const events = withoutTimestamps(await readFolder(live));
    expect(events).toHaveLength(6);
    expect(withoutTimestamps(await readFolder(replayed))).toEqual(events);
  });

  it('points to the demo when no source can be read, and says so in `sources`', async () => {
    const { site, run } = await setUp([]);
    site.pages[FEED] = { status: 403 };
    const folder = makeFolder();
    expect(await run(['collect', ...NOW], folder)).toMatchObject({
      code: 1,
      stdout: expect.stringContaining('npm run demo'),
    });
    const [table, json] = await Promise.all([
      run(['sources'], folder),
      run(['sources', '--json'], folder),
    ]);
    expect(table.stdout).toMatch(/club +documented +never +0 +blocked/);
    expect(JSON.parse(json.stdout)).toMatchObject([
      {
        id: 'club',
        url: site.origin + FEED,
        reader: null,
        evidence: 'documented',
        enabled: true,
        venues: [{ id: 'corner-club', region: 'DC' }],
        health: { flags: ['blocked'] },
      },
    ]);
  });

  it('leaves a source off until it has its key', async () => {
    const { site, run } = await setUp([], { apiKey: { variable: 'CLUB_KEY', parameter: 'key' } });
    expect((await run(['collect'], makeFolder())).stdout).toContain(
      'club: off, needs a key in CLUB_KEY',
    );
    expect(site.requests).toEqual([]);
  });

  it.skipIf(!existsSync(CAPTURES))(
    'replays Union Stage’s real season, and a second time changes nothing',
    async () => {
      const folder = makeFolder();
      const replay = () =>
        runCommand(
          [
            'collect',
            '--replay',
            CAPTURES,
            '--now',
            '2026-06-15T12:00:00-04:00',
            '--data-dir',
            folder,
          ],
          { ARTS_CATALOG: '' },
        );
      expect((await replay()).code).toBe(0);
      const first = await readFolder(folder);
      const events = first.events.filter(({ venueId }) => ROOMS.includes(venueId));
      const showings = events.flatMap(({ venueId, title, occurrences }) =>
        occurrences.map((start) => `${venueId} ${start} ${title}`),
      );
      expect(new Set(showings).size).toBe(showings.length);
      // The pages list 367, among them fitness classes and other bookings that are not arts.
      expect(Math.abs(showings.length - 367)).toBeLessThan(20);
      expect(new Set(events.map(({ venueId }) => venueId)).size).toBe(7);
      expect(events.filter(({ title }) => /private event/i.test(title))).toEqual([]);

      const starts = new Set(
        events.flatMap(({ occurrences }) =>
          occurrences.map((start) => `${dateAt(start)} ${clockTimeAt(start)}`),
        ),
      );
      const { expected } = JSON.parse(readFileSync(CAPTURES, 'utf8')).find(({ url }) =>
        url.endsWith('/jammin-java/shows'),
      );
      const found = expected.filter(({ date, time }) => starts.has(`${date} ${time}`));
      expect(found.length / expected.length).toBeGreaterThan(0.95);

      await replay();
      expect(await readFolder(folder)).toEqual(first);
    },
  );
});

describe('arts-events read', () => {
  it('reads a saved file with no address, and lets none of its text command the terminal', async () => {
    const file = join(makeFolder(), 'saved.ics');
    writeFileSync(file, calendar([show('Alder\u001b[2J\u009b1m', 3)]).body);
    const [table, json] = await Promise.all([
      runCommand(['read', file, ...NOW]),
      runCommand(['read', file, '--json', ...NOW]),
    ]);
    expect(table.stdout).toMatch(new RegExp(`${day(3)} +8:00 PM +Alder`));
    expect(JSON.parse(json.stdout).listings).toHaveLength(1);
    expect((table.stdout + json.stdout).replaceAll('\n', '')).not.toMatch(/\p{Cc}/u);
  });
});
