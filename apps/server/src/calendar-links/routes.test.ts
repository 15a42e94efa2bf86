import { makeEvent } from '@arts-events/domain/testing/factories';
import { beforeEach, expect, it } from 'vitest';
import { moveAccountRows } from '../account/move-event';
import { serverForEachTest } from '../testing/harness';

const [event, twin] = [makeEvent(), makeEvent()];
const server = serverForEachTest({ events: [event, twin] });
let token;
beforeEach(async () => void ({ token } = await server.signIn()));

const link = {
  eventId: event.id,
  installationId: 'phone',
  deviceEventId: '7',
  occurrenceAt: event.startsAt,
};
const put = (id, changes) =>
  server.request('PUT', `/calendar-links/${id}`, { token, body: { ...link, ...changes } });
const list = async (as = token) =>
  (await server.request('GET', '/calendar-links', { token: as })).body;

it('links an occurrence once on each installation, however its time is written', async () => {
  await put('a');
  await put('b', { occurrenceAt: '2027-01-08T20:00:00-05:00' });
  await put('c', { installationId: 'tablet' });
  expect(await list()).toMatchObject([{ id: 'b', event: { title: event.title } }, { id: 'c' }]);
});

it('refuses an unknown event and an impossible date', async () => {
  expect((await put('a', { eventId: 'unknown' })).status).toBe(404);
  expect((await put('a', { occurrenceAt: '2027-13-45T20:00:00Z' })).status).toBe(400);
});

it('keeps one link for each installation when events merge', async () => {
  await put('a');
  await put('b', { eventId: twin.id });
  await put('c', { eventId: twin.id, installationId: 'tablet' });
  await moveAccountRows(server.db, twin.id, event.id);
  expect(await list()).toMatchObject(['a', 'c'].map((id) => ({ id, eventId: event.id })));
});

it('lets only its owner read or delete a link', async () => {
  await put('a');
  const stranger = (await server.signIn()).token;
  await server.request('DELETE', '/calendar-links/a', { token: stranger });
  expect([await list(stranger), await list()]).toMatchObject([[], [{ id: 'a' }]]);
  await server.request('DELETE', '/calendar-links/a', { token });
  expect(await list()).toEqual([]);
});
