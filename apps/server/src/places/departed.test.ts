import { makeEvent } from '@arts-events/domain/testing/factories';
import { expect, it, onTestFinished } from 'vitest';
import { serverForEachTest, withShorthands } from '../testing/harness';
import { startTestServer } from '../testing/test-server';

const before = serverForEachTest();

it('keeps a person’s records usable after their venue leaves the catalog', async () => {
  const event = makeEvent({ venueId: 'maple-hall' });
  await before.addEvents([event]);
  const { token } = await before.signIn();
  await before.react(token, event.id, 'like');
  await before.choose(token, { followedVenueIds: ['maple-hall'] });
  const link = { installationId: 'phone', deviceEventId: '1', occurrenceAt: event.startsAt };
  await before.request('PUT', '/calendar-links/one', {
    token,
    body: { ...link, eventId: event.id },
  });

  const region = { venues: [{ id: 'corner-club', name: 'Corner Club' }] };
  const after = withShorthands(await startTestServer({ db: before.db, region }));
  onTestFinished(after.close);
  const ask = (method, path) => after.request(method, path, { token });
  expect((await ask('GET', '/feed')).body.days).toEqual([]);
  expect((await ask('GET', `/events/${event.id}`)).status).toBe(404);
  expect((await ask('GET', '/calendar-links')).body).toMatchObject([{ eventId: event.id }]);
  expect((await ask('GET', '/reactions')).body).toMatchObject([{ eventId: event.id }]);
  expect((await ask('DELETE', `/reactions/${event.id}`)).status).toBe(204);
  const saved = await after.choose(token, { followedVenueIds: ['maple-hall', 'corner-club'] });
  expect(saved.body.followedVenueIds).toEqual(['corner-club']);
});
