import { makeEvent } from '@arts-events/domain/testing/factories';
import { expect, it } from 'vitest';
import { serverForEachTest } from '../testing/harness';

const server = serverForEachTest();
const statusOf = async (path, token) => (await server.request('GET', path, { token })).status;

async function runOn(date) {
  server.setNow(`${date}T17:00:00Z`);
  await server.runJob('retention');
  return server.context.catalog.refresh();
}

it('forgets an event 90 days after it ends, unless someone has marked it', async () => {
  const ids = ['plain', 'liked', 'planned', 'successor'];
  const events = ids.map((id) => makeEvent({ id }));
  await server.addEvents([...events, makeEvent({ id: 'merged' })]);
  const { token } = await server.signIn();
  for (const id of ['liked', 'merged']) await server.react(token, id, 'like');
  await server.db.deleteFrom('events').where('id', '=', 'merged').execute();
  const alias = { id: 'merged', event_id: 'successor', revision: 1 };
  await server.db.insertInto('event_aliases').values(alias).execute();
  const link = { installationId: 'phone', deviceEventId: '1', occurrenceAt: events[2].startsAt };
  await server.request('PUT', '/calendar-links/one', {
    token,
    body: { ...link, eventId: 'planned' },
  });

  expect((await runOn('2027-04-08')).event('plain')).toBeDefined();
  const snapshot = await runOn('2027-04-09');
  expect(ids.filter((id) => snapshot.event(id))).toEqual(['liked', 'planned', 'successor']);
  expect([await statusOf('/events/plain'), await statusOf('/events/merged')]).toEqual([404, 200]);
});

it('ends a session after a year without use', async () => {
  const [idle, used] = [await server.signIn(), await server.signIn()];
  await runOn('2027-12-01');
  await statusOf('/me', used.token);
  await server.context.tasks.settled();
  await runOn('2028-01-07');
  expect([await statusOf('/me', idle.token), await statusOf('/me', used.token)]).toEqual([
    401, 200,
  ]);
});

it('deletes nothing because the clock was set ahead', async () => {
  await server.addEvents([makeEvent({ id: 'plain' })]);
  server.context.settings.clockOffsetMs = Date.parse('2030-01-06') - Date.parse('2027-01-06');
  expect((await runOn('2030-01-06')).event('plain')).toBeDefined();
});
