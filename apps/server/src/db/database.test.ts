import { makeEvent } from '@arts-events/domain/testing/factories';
import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { withLease } from '../jobs/lease';
import { administer, createTestLocation, TEST_DATABASE_URL } from '../testing/database';
import { titlesIn, withShorthands } from '../testing/harness';
import { startTestServer } from '../testing/test-server';
import { backUp } from './backup';
import { openDatabase } from './database';

let place;
let opened;
beforeEach(async () => void ([place, opened] = [await createTestLocation(), []]));
afterEach(async () => {
  for (const close of opened.reverse()) await close();
  await place.remove();
});

async function startInstance(options, location = place.location) {
  const db = await openDatabase(location);
  opened.push(() => db.destroy());
  const server = await startTestServer({ db, settings: { logLevel: 'silent' }, ...options });
  opened.push(server.close);
  return withShorthands(server);
}

const gig = makeEvent({ id: 'gig', title: 'The Gig' });

describe('opening a database', () => {
  it('migrates it once when several start together', async () => {
    const all = await Promise.all([1, 2, 3].map(() => openDatabase(place.location)));
    opened.push(...all.map((db) => () => db.destroy()));
    expect(await all[2].selectFrom('publication').select('revision').execute()).toHaveLength(1);
  });

  it('leaves nothing behind of a migration that fails part way', async () => {
    const { db } = await startInstance();
    await sql`delete from kysely_migration where name >= '0003'`.execute(db);
    await db.schema.dropTable('preferences').execute();
    await expect(openDatabase(place.location)).rejects.toThrow(/reactions.* already exists/);
    await expect(db.selectFrom('preferences').selectAll().execute()).rejects.toThrow(/preferences/);
  });

  it('refuses one that a newer version has written', async () => {
    const { db } = await startInstance();
    await sql`insert into kysely_migration values ('9999-future', '2099-01-01T00:00:00.000Z')`.execute(
      db,
    );
    await expect(openDatabase(place.location)).rejects.toThrow(/newer version .*9999-future/);
  });
});

describe('two servers over one database', () => {
  it('see each other’s sessions, reactions and events', async () => {
    const [one, two] = [await startInstance(), await startInstance()];
    const { token } = await one.signIn();
    await one.addEvents([gig]);
    expect((await two.react(token, 'gig', 'hide')).status).toBe(200);
    expect(titlesIn((await one.request('GET', '/feed', { token })).body)).toEqual([]);

    await two.addEvents([{ ...gig, title: 'Renamed' }]);
    const titles = async () => titlesIn((await one.request('GET', '/feed')).body);
    await expect.poll(titles, { timeout: 30_000, interval: 200 }).toEqual(['Renamed']);
  });

  it('lose neither of two racing changes to one person’s preferences', async () => {
    const [one, two] = [await startInstance(), await startInstance()];
    const { token } = await one.signIn();
    await Promise.all([
      one.choose(token, { categories: ['film'] }),
      two.describeTaste(token, 'jazz'),
    ]);
    const { body } = await one.request('GET', '/preferences', { token });
    expect(body).toMatchObject({ categories: ['film'], parsedBoosts: ['jazz'] });
  });

  it('do leased work once, however long it takes', async () => {
    const [one, two] = [await startInstance(), await startInstance()];
    const rival = vi.fn(async () => 'rival');
    const outlast = async () => {
      const expiry = () => two.db.selectFrom('leases').select('expires_at').executeTakeFirst();
      const first = await expiry();
      await expect.poll(expiry, { timeout: 30_000 }).not.toEqual(first);
      return withLease(two.context, 'work', rival);
    };
    expect(await withLease(one.context, 'work', outlast, 3000)).toBeUndefined();
    expect(await withLease(two.context, 'work', rival)).toBe('rival');
    expect(rival).toHaveBeenCalledOnce();
  });

  it('take over a lease whose holder died', async () => {
    const { db, context } = await startInstance();
    await db
      .insertInto('leases')
      .values({ name: 'work', holder: 'gone', expires_at: '2000-01-01T00:00:00.000Z' })
      .execute();
    expect(await withLease(context, 'work', async () => 'done')).toBe('done');
  });
});

describe.skipIf(TEST_DATABASE_URL)('on SQLite', () => {
  it('answers 503 when there is no room to write, goes on reading, and recovers', async () => {
    const events = Array.from({ length: 200 }, () => makeEvent());
    const server = await startInstance({ events });
    const { token } = await server.signIn();
    await sql`pragma max_page_count = 1`.execute(server.db);
    const statuses = [];
    for (const { id } of events) statuses.push((await server.react(token, id, 'like')).status);
    expect(new Set(statuses)).toEqual(new Set([200, 503]));
    const { body: saved } = await server.request('GET', '/reactions', { token });
    expect(saved).toHaveLength(statuses.filter((status) => status === 200).length);

    await sql`pragma max_page_count = 1000000`.execute(server.db);
    expect((await server.react(token, events.at(-1).id, 'like')).status).toBe(200);
  });

  it('makes a backup that serves the same records, and never overwrites one', async () => {
    const server = await startInstance({ events: [gig] });
    const { token } = await server.signIn();
    await server.react(token, 'gig', 'like');
    const file = `${place.location.file}.backup`;
    await backUp(place.location, file);
    await expect(backUp(place.location, file)).rejects.toThrow(/already exists/);
    const restored = await startInstance({}, { file });
    expect((await restored.request('GET', '/reactions', { token })).body).toMatchObject([
      { eventId: 'gig' },
    ]);
  });
});

describe.runIf(TEST_DATABASE_URL)('on PostgreSQL', () => {
  it('answers 503 while the database is away, still serves guests, and recovers', async () => {
    const server = await startInstance({ events: [gig] });
    const { token } = await server.signIn();
    await administer(`alter database ${place.name} allow_connections false`);
    await administer(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${place.name}'`,
    );
    for (let attempt = 0; attempt < 3; attempt += 1) {
      expect(await server.react(token, 'gig', 'like')).toMatchObject({
        status: 503,
        headers: { 'retry-after': '5' },
      });
    }
    expect((await server.request('GET', '/health')).status).toBe(503);
    expect(titlesIn((await server.request('GET', '/feed')).body)).toEqual(['The Gig']);

    await administer(`alter database ${place.name} allow_connections true`);
    expect((await server.react(token, 'gig', 'like')).status).toBe(200);
  });
});
