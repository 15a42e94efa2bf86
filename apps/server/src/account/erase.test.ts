import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { DEFAULT_ALERT_SETTINGS } from '@arts-events/domain/alerts';
import { makeEvent } from '@arts-events/domain/testing/factories';
import { expect, it, onTestFinished } from 'vitest';
import { alertJob } from '../alerts/job';
import { createResetLink } from '../auth/reset';
import { digestOf } from '../auth/secrets';
import { ADA, enter, submit } from '../auth/testing/browser';
import { openDatabase } from '../db/database';
import { createTestLocation } from '../testing/database';
import { withShorthands } from '../testing/harness';
import { startTestServer, TEST_NOW } from '../testing/test-server';
import { erasureJob } from './erase';

async function start() {
  const { location, remove } = await createTestLocation();
  const db = await openDatabase(location);
  const server = withShorthands(await startTestServer({ db }));
  onTestFinished(async () => {
    await server.close();
    await db.destroy();
    await remove();
  });
  return { ...server, location };
}

async function useEverything(server, token) {
  const [liked, news] = [makeEvent({ tags: ['jazz'] }), makeEvent({ tags: ['jazz'] })];
  const send = (method, url, body) => server.request(method, url, { token, body });
  await server.addEvents([liked, news], { announcedAt: TEST_NOW });
  await server.react(token, liked.id, 'like');
  await server.choose(token, { followedVenueIds: ['corner-club'] });
  await server.describeTaste(token, 'jazz');
  await send('POST', '/filters', { name: 'Private filter' });
  await send('POST', '/invites');
  await send('PUT', '/calendar-links/a', {
    eventId: liked.id,
    installationId: 'phone',
    deviceEventId: '1',
    occurrenceAt: liked.startsAt,
  });
  await send('PUT', '/notification-prefs', DEFAULT_ALERT_SETTINGS);
  await send('PUT', '/push-token', { token: 'private-device', platform: 'ios' });
  await alertJob.run(server.context);
  await createResetLink(server.context, ADA.email);
  await submit(server, 'sign-in');
  await submit(server, 'sign-in', { ...ADA, password: 'wrong' });
}

async function tablesHolding(db, traces) {
  const names = [];
  for (const { name } of await db.introspection.getTables()) {
    const rows = JSON.stringify(await db.selectFrom(name).selectAll().execute());
    if (traces.some((trace) => rows.includes(trace))) names.push(name);
  }
  return names;
}

it('leaves no trace of a user in any table, or in SQLite’s files', async () => {
  const server = await start();
  const friend = await server.signIn();
  const invite = (await server.request('POST', '/invites', { token: friend.token })).body.url.split(
    '/i/',
  )[1];
  const { token, user } = await enter(server, 'sign-up', ADA, { invite });
  await useEverything(server, token);
  const traces = [
    user.id,
    user.authSubject,
    user.email,
    digestOf(user.email),
    'Private filter',
    'private-device',
  ];
  expect(await tablesHolding(server.db, traces)).toHaveLength(14);

  await server.request('DELETE', '/me', { token });
  await erasureJob.run(server.context);

  expect(await tablesHolding(server.db, traces)).toEqual([]);
  expect(await server.db.selectFrom('alert_outbox').selectAll().execute()).toEqual([]);
  expect((await server.request('GET', '/invites/mine', { token: friend.token })).body).toEqual({
    joinedCount: 1,
  });
  if (!server.location.file) return;
  const folder = dirname(server.location.file);
  const bytes = Buffer.concat(readdirSync(folder).map((name) => readFileSync(join(folder, name))));
  expect(traces.filter((trace) => bytes.includes(trace))).toEqual([]);
});

it('signs out every device at once, and lets the email make a fresh account', async () => {
  const server = await start();
  const [old, tablet] = [await enter(server, 'sign-up'), await server.signIn(ADA.email)];
  await server.request('DELETE', '/me', { token: old.token });
  expect((await server.request('GET', '/me', { token: tablet.token })).status).toBe(401);
  const fresh = await enter(server, 'sign-up');
  await erasureJob.run(server.context);
  expect(fresh.user.id).not.toBe(old.user.id);
  expect((await server.request('GET', '/me', { token: fresh.token })).body.user).toEqual(
    fresh.user,
  );
});
