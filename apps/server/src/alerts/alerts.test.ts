import { DEFAULT_ALERT_SETTINGS } from '@arts-events/domain/alerts';
import { makeEvent } from '@arts-events/domain/testing/factories';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { serverForEachTest } from '../testing/harness';
import { startTestServer } from '../testing/test-server';
import { alertJob } from './job';
import { releaseHeldAlerts } from './release';
import { scoreAnnouncements } from './score';
import { outboxSender } from './sender';

const [NIGHT, MORNING] = ['2027-01-07T04:00:00Z', '2027-01-07T13:00:00Z'];
const server = serverForEachTest();
let token;

const jazz = (title, more) => makeEvent({ title, tags: ['jazz'], ...more });
const announce = (...events) =>
  server.addEvents(events, { announcedAt: server.context.clock().toISOString() });
const decide = () => alertJob.run(server.context);
const register = (device, as = token) =>
  server.request('PUT', '/push-token', { token: as, body: { token: device, platform: 'ios' } });
const collect = async (device = 'phone', as = token) =>
  (await server.request('POST', '/alerts/collect', { token: as, body: { token: device } })).body;
const titles = async (...how) => (await collect(...how)).map(({ title }) => title);
const setPrefs = (changes) =>
  server.request('PUT', '/notification-prefs', {
    token,
    body: { ...DEFAULT_ALERT_SETTINGS, ...changes },
  });
const rowsOf = (table) => server.db.selectFrom(table).selectAll().execute();

beforeEach(async () => {
  ({ token } = await server.signIn());
  await register('phone');
  await server.choose(token, { categories: ['concert'], followedVenueIds: ['corner-club'] });
  await server.describeTaste(token, 'jazz, no opera');
});

it('acceptance check 12: with two alerts sent under a cap of 2, a third strong match sends none', async () => {
  await announce(jazz('One'), jazz('Two'));
  await decide();
  expect(await collect()).toHaveLength(2);
  const third = jazz('Three');
  await announce(third);
  await decide();
  expect(
    (await rowsOf('match_scores')).find((row) => row.event_id === third.id).score,
  ).toBeGreaterThanOrEqual(0.9);
  expect(await collect()).toEqual([]);
  server.setNow(MORNING);
  await announce(jazz('Next day'));
  await decide();
  expect(await titles()).toEqual(['Next day']);
});

it('alerts once on each device, saying when and where', async () => {
  await register('tablet');
  const event = jazz('Trio');
  await announce(event);
  await decide();
  await decide();
  const alert = { eventId: event.id, title: 'Trio', body: 'Fri, Jan 8 · 8:00 PM · Corner Club' };
  expect([await collect(), await collect('tablet'), await collect()]).toMatchObject([
    [alert],
    [alert],
    [],
  ]);
});

it('fills the cap with the best match first', async () => {
  await setPrefs({ dailyCap: 1 });
  await announce(
    jazz('Good', { category: 'talk' }),
    jazz('Best'),
    jazz('Also good', { category: 'talk' }),
  );
  await decide();
  expect(await rowsOf('match_scores')).toHaveLength(3);
  expect(await titles()).toEqual(['Best']);
});

it('spends one alert on a new series, for its first date', async () => {
  const weekly = ['22', '08', '15'].map((date) =>
    jazz('Jam', { id: date, seriesKey: 'jam', startsAt: `2027-01-${date}T23:00:00.000Z` }),
  );
  await announce(...weekly, jazz('Talk', { id: 'talk', category: 'talk' }));
  await decide();
  expect((await collect()).map(({ eventId }) => eventId)).toEqual(['08', 'talk']);
});

it('answers a repeated request with the same alerts, and a new one with none of them', async () => {
  const ask = async (requestId) =>
    (
      await server.request('POST', '/alerts/collect', {
        token,
        body: { token: 'phone', requestId },
      })
    ).body;
  await announce(jazz('One'), jazz('Two'));
  await decide();
  const lost = await ask('first');
  expect(lost).toHaveLength(2);
  expect(await ask('first')).toEqual(lost);
  expect(await ask('second')).toEqual([]);
});

it('is silent for weak, blocked, cancelled, begun, unannounced and known events', async () => {
  const [hidden, liked] = [jazz('Hidden'), jazz('Liked')];
  await server.addEvents([jazz('First import')]);
  await announce(
    hidden,
    liked,
    makeEvent({ category: 'film', venueId: 'maple-hall' }),
    jazz('Blocked', { tags: ['jazz', 'opera'] }),
    jazz('Cancelled', { status: 'cancelled' }),
    jazz('Begun', { startsAt: '2027-01-06T16:30:00.000Z' }),
  );
  await server.react(token, hidden.id, 'hide');
  await server.react(token, liked.id, 'like');
  await decide();
  expect(await rowsOf('match_scores')).toEqual([]);
});

it('holds alerts through quiet hours, and checks them again in the morning', async () => {
  server.setNow(NIGHT);
  const doomed = jazz('Cancelled overnight');
  await announce(doomed, jazz('Still on'));
  await decide();
  expect(await rowsOf('sent_notifications')).toEqual([]);
  await server.addEvents([{ ...doomed, status: 'cancelled' }]);
  server.setNow(MORNING);
  await decide();
  expect(await rowsOf('sent_notifications')).toHaveLength(1);
  expect(await titles()).toEqual(['Still on']);
});

it('keeps to quiet hours and the cap when a device collects late', async () => {
  await announce(jazz('One'), jazz('Two'));
  await decide();
  server.setNow(NIGHT);
  expect(await collect()).toEqual([]);
  server.setNow(MORNING);
  await announce(jazz('Three'), jazz('Four'));
  await decide();
  expect(await rowsOf('alert_outbox')).toHaveLength(4);
  expect((await Promise.all([collect(), collect(), collect()])).flat()).toHaveLength(2);
});

it('neither sends nor delivers once alerts are off', async () => {
  await announce(jazz('Before'));
  await decide();
  await setPrefs({ enabled: false });
  await announce(jazz('After'));
  await decide();
  expect(await rowsOf('sent_notifications')).toHaveLength(1);
  expect(await collect()).toEqual([]);
});

it('refuses a third alert, and sends none twice, when two workers race without the lease', async () => {
  const other = await startTestServer({ db: server.db });
  onTestFinished(() => other.close());
  await announce(jazz('One'), jazz('Two'), jazz('Three'));
  await Promise.all(
    [server, other, server, other].map(async ({ context }) => {
      await scoreAnnouncements(context, outboxSender);
      await releaseHeldAlerts(context, outboxSender);
    }),
  );
  expect(await rowsOf('sent_notifications')).toHaveLength(2);
  expect(await rowsOf('alert_outbox')).toHaveLength(2);
});

it('keeps an outbox from someone else who knows the device token', async () => {
  await announce(jazz('Mine'));
  await decide();
  const stranger = (await server.signIn()).token;
  await register('phone', stranger);
  expect(await collect('phone', stranger)).toEqual([]);
  await server.request('DELETE', '/push-token/phone', { token: stranger });
  expect(await titles()).toEqual(['Mine']);
});
