import { makeEvent } from '@arts-events/domain/testing/factories';
import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { withLease } from '../jobs/lease';
import { createTestLocation } from '../testing/database';
import { titlesIn, withShorthands } from '../testing/harness';
import { startTestServer } from '../testing/test-server';
import { openDatabase } from './database';

let place;
let opened;
beforeEach(async () => void ([place, opened] = [await createTestLocation(), []]));
afterEach(async () => {
  for (const close of opened.reverse()) await close();
  await place.remove();
});

async function startInstance() {
  const db = await openDatabase(place.location);
  opened.push(() => db.destroy());
  const server = await startTestServer({ db, settings: { logLevel: 'silent' } });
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
