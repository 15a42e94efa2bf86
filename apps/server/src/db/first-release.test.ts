import { loadCatalog } from '@arts-events/collector/catalog/load';
import { writeCatalog } from '@arts-events/collector/catalog/testing/write-catalog';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { ADA, enter, exchange } from '../auth/testing/browser';
import { collect } from '../collection/collect';
import { calendar, makeFolder, show } from '../collection/testing/town';
import { createTestLocation } from '../testing/database';
import { titlesIn } from '../testing/harness';
import { startTestServer } from '../testing/test-server';
import { openDatabase } from './database';
import { writeFirstRelease } from './testing/first-release';

const [ALDER, CEDAR, DOGWOOD] = ['8dovxwjlf5', 'ea1oou9vd7', 'cia8wtgtca'];
const [WALNUT, MERGED_INTO_WALNUT] = ['2yjvvb8rh0', 'rmzu6kw4hj'];
const token = 'ada-token';
let server;

async function read(path, method = 'GET', body = undefined) {
  const response = await server.request(method, path, { token, body });
  expect(response.status, path).toBe(200);
  return response.body;
}

beforeEach(async () => {
  const { location, remove } = await createTestLocation();
  onTestFinished(remove);
  await writeFirstRelease(location);
  const db = await openDatabase(location);
  onTestFinished(() => db.destroy());
  server = await startTestServer({ db, now: '2027-03-02T17:01:00Z' });
  onTestFinished(server.close);
});

describe('a database written by the first release', () => {
  it('serves its events, merged ids and pictures', async () => {
    expect(titlesIn(await read('/feed'))).toEqual([
      'Alder Jazz Trio',
      'Walnut (Album Release)',
      'Birch’s Café Choir',
      'Dogwood Jazz Quartet',
    ]);
    expect((await read(`/events/${MERGED_INTO_WALNUT}`)).event.id).toBe(WALNUT);
    const { event } = await read(`/events/${ALDER}`);
    expect(event).toMatchObject({ startsAt: '2027-03-06T01:00:00.000Z', tags: ['jazz'] });
    expect((await server.request('GET', event.imageUrl)).bytes.toString('latin1', 8, 12)).toBe(
      'WEBP',
    );
  });

  it('serves a person’s taste, filters and calendar links', async () => {
    expect(await read('/reactions')).toMatchObject([
      { eventId: ALDER, kind: 'like' },
      { eventId: CEDAR, kind: 'hide' },
    ]);
    expect(await read('/preferences')).toMatchObject({
      categories: ['concert'],
      neighborhoodIds: ['shaw'],
      followedVenueIds: ['corner-club'],
      avoidedVenueIds: ['north-gallery'],
      tasteText: 'jazz and blues, no opera',
      parsedBoosts: ['jazz'],
      parsedBlocks: ['opera'],
    });
    expect(await read('/filters')).toMatchObject([
      { name: 'Free weekends', freeOnly: true, dateRange: 'weekend', isDefault: true },
    ]);
    expect(await read('/calendar-links')).toMatchObject([{ eventId: ALDER, deviceEventId: '42' }]);
  });

  it('honors its sessions, passwords, codes, reset links and invites', async () => {
    const user = { email: ADA.email, id: 'c391e3a1-42f3-4ff7-b1fa-61f7d74bd8db' };
    expect(await read('/me')).toMatchObject({ user, hasPreferences: true });
    expect((await exchange(server, 'unused-code')).body.user).toMatchObject(user);
    expect((await enter(server, 'sign-in', ADA)).user).toMatchObject(user);
    expect(await read('/auth/reset/reset-token')).toContain('type="password"');
    const friend = { email: 'cy@example.org', password: 'another password' };
    await enter(server, 'sign-up', friend, { invite: 'open-invite' });
    expect(await read('/invites/mine')).toEqual({ joinedCount: 2 });
  });

  it('delivers the alert that was waiting, once', async () => {
    const collectAlerts = () => read('/alerts/collect', 'POST', { token: 'phone' });
    expect(await read('/notification-prefs')).toMatchObject({ dailyCap: 3, quietStart: '23:00' });
    expect(await collectAlerts()).toMatchObject([{ eventId: DOGWOOD }]);
    await server.runJob('alerts');
    expect(await collectAlerts()).toEqual([]);
  });

  it('goes on collecting from its stored listings, under the same ids', async () => {
    const sources = ['club', 'seller'].map((id) => ({
      id,
      url: `https://${id}.example/events.ics`,
    }));
    const region = await loadCatalog(writeCatalog(makeFolder(), { sources }));
    const body = Buffer.from(calendar([show('Walnut', 5), show('Elm', 9)]).body);
    const answer = { body, contentType: 'text/calendar', fetchedAt: server.context.clock() };
    const network = () => async (request) => ({ ...answer, url: request.url, validators: {} });
    const entries = async () =>
      (await read('/feed')).days.flatMap(({ events }) => events.map(({ event }) => event.id));

    const before = await entries();
    const { checks } = await collect(
      { ...server.context, region },
      { sources: region.sources.slice(1), network, report: () => {} },
    );
    await server.context.catalog.refresh();
    expect(checks.get('seller').health).toMatchObject({ flags: [], listingCount: 2 });
    expect(await entries()).toEqual([...before, expect.any(String)]);
  });
});
