import { makeEvent } from '@arts-events/domain/testing/factories';
import { DAY_MS } from '@arts-events/domain/time';
import { expect, test } from 'vitest';
import { describeInBrowser, openApp, startServer } from './support/browser';
import {
  browseAsGuest,
  button,
  cards,
  eventually,
  feedOutline,
  joinAndSkip,
  reaction,
  text,
} from './support/steps';

const TONIGHT = '2027-01-07T01:00:00.000Z';
const trio = makeEvent({ id: 'trio', title: 'Night Trio', startsAt: TONIGHT });

const isCached = (page) => page.evaluate(() => localStorage.getItem('feed') !== null);

async function join(events = [trio]) {
  const server = await startServer({ events });
  const page = await openApp(server);
  const api = await joinAndSkip(page, server);
  return { server, page, api };
}

async function askToSignOut(page) {
  await page.getByRole('tab', { name: 'You' }).click();
  await button(page, /^Account/).click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
}

async function merge(server, id, intoId) {
  await server.db.deleteFrom('events').where('id', '=', id).execute();
  await server.db
    .insertInto('event_aliases')
    .values({ id, event_id: intoId, revision: 2 })
    .execute();
  await server.addEvents([]);
}

describeInBrowser('a phone that is out of step with the server', () => {
  test('asks before signing out would discard a like, and sends it if the person stays', async () => {
    const { server, page, api } = await join();
    server.setFailure('drop');
    await reaction(page, 'Like', 'Night Trio').click();
    await askToSignOut(page);
    await text(page, 'Discard 1 unsent change?').waitFor();
    await button(page, 'Stay signed in').click();
    server.setFailure(null);
    await eventually(() => api('GET', '/reactions')).toMatchObject([{ eventId: 'trio' }]);
  });

  test('signs out offline once the person agrees to discard', async () => {
    const { server, page } = await join();
    server.setFailure('drop');
    await reaction(page, 'Like', 'Night Trio').click();
    await askToSignOut(page);
    await button(page, 'Discard and sign out').click();
    await button(page, 'Browse as guest').waitFor();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/trio|ada@/);
  });

  test('shows a like on the event that it was merged into', async () => {
    const copy = makeEvent({ id: 'copy', title: 'Night Trio (Live)', startsAt: TONIGHT });
    const { server, page, api } = await join([trio, copy]);
    await reaction(page, 'Like', copy.title).click();
    await eventually(() => api('GET', '/reactions')).toHaveLength(1);
    await merge(server, 'copy', 'trio');
    await cards(page, copy.title).getByRole('link').click();
    await text(page, 'Your kind of thing?').waitFor();
    await eventually(() => reaction(page, 'Like', trio.title).isChecked()).toBe(true);
  });

  test('after a launch offline, reads what another phone did meanwhile', async () => {
    const { server, page, api } = await join();
    await eventually(() => isCached(page)).toBe(true);
    await api('PUT', '/reactions/trio', { kind: 'like' });
    server.setFailure('drop');
    await page.reload();
    await text(page, /You’re offline/).waitFor();
    server.setFailure(null);
    await eventually(() => reaction(page, 'Like', trio.title).isChecked()).toBe(true);
  });

  test('does not pass off a cache whose days are all past as an empty city', async () => {
    const server = await startServer({ events: [trio] });
    const page = await openApp(server);
    await browseAsGuest(page);
    await eventually(() => isCached(page)).toBe(true);
    server.setFailure('drop');
    await page.clock.install({ time: Date.now() + 20 * DAY_MS });
    await page.reload();
    await eventually(() => text(page, 'This needs a connection').count()).toBe(1);
  });

  test('rolls over at New York midnight with no connection', async () => {
    const events = [
      makeEvent({ title: 'Late Set', startsAt: '2027-01-07T04:30:00.000Z' }),
      makeEvent({ title: 'Matinee', startsAt: '2027-01-07T19:00:00.000Z' }),
    ];
    const server = await startServer({ events, now: '2027-01-07T04:50:00.000Z' });
    const page = await openApp(server);
    await page.clock.install();
    await page.reload();
    await browseAsGuest(page);
    await cards(page, 'Late Set').waitFor();
    server.setFailure('drop');
    await page.clock.fastForward('11:00');
    await eventually(() => feedOutline(page)).toEqual(['Thursday, January 7', 'Matinee']);
    expect(await text(page, 'Today').count()).toBe(1);
  });
});
