import { writeCatalog } from '@arts-events/collector/catalog/testing/write-catalog';
import { startSite } from '@arts-events/collector/fetch/testing/site';
import { describe, expect, it, onTestFinished } from 'vitest';
import { parseEvent } from '../collection/store';
import { calendar, day, FEED, makeFolder, show } from '../collection/testing/town';
import { writeFirstRelease } from '../db/testing/first-release';
import { createTestLocation } from '../testing/database';
import { envFor, runCommand, startServing } from '../testing/processes';
import {
  deploy,
  expectNoneLost,
  killAt,
  makeEvents,
  savedLikes,
  startLiking,
} from './testing/deployment';

describe('after kill -9', () => {
  it('during reactions, every acknowledged one is there, and a half-replaced one is whole', async () => {
    const events = makeEvents(1000);
    const { tokens, serve } = await deploy({ events });
    const first = await serve();
    const liking = startLiking(first, tokens, events);
    await liking.reach(100);
    await first.stop('SIGKILL');
    expect(await liking.stopped).toEqual(tokens.map(() => 'dropped'));

    const second = await serve({}, killAt('insert into "reactions"'));
    const [token, eventId] = liking.acknowledged[0].split(' ');
    await expect(second.react(token, eventId, 'dislike')).rejects.toThrow();
    expect((await second.ended).code).toBe('SIGKILL');

    await expectNoneLost(await serve(), tokens, liking.acknowledged);
  });

  it('during collection, the events stand, and the next run finishes the work', async () => {
    const shows = Array.from({ length: 500 }, (_, index) =>
      show(`Band ${index}`, 2 + (index % 250), { at: index < 250 ? '14:00' : '20:00' }),
    );
    const site = await startSite({ [FEED]: calendar(shows.slice(0, 50)) });
    onTestFinished(site.close);
    const catalog = { sources: [{ id: 'club', url: site.origin + FEED }] };
    const { env, tokens, query, serve } = await deploy({ catalog, peopleCount: 1 });
    const now = (hour) => `${day(0)}T${hour}:00:00-05:00`;
    const collect = async (hour, fault, ...flags) =>
      (await runCommand(['collect', '--now', now(hour), ...flags], env, fault)).code;
    const rowsOf = (table) =>
      query((db) => db.selectFrom(table).select('record').orderBy('id').execute());

    expect(await collect(10)).toBe(0);
    const [listings, events] = [await rowsOf('listings'), await rowsOf('events')];
    const server = await serve({}, { now: now(10) });
    const liking = startLiking(server, tokens, events.map(parseEvent));
    expect(await liking.stopped).toEqual(['finished']);

    site.pages[FEED] = calendar(shows);
    expect(await collect(11, killAt('insert into "listings"', 2))).toBe('SIGKILL');
    expect([await rowsOf('listings'), await rowsOf('events')]).toEqual([listings, events]);

    // This run first waits for the dead one's lease to lapse.
    expect(await collect(12, killAt('insert into "events"', 2))).toBe('SIGKILL');
    const begun = await rowsOf('events');
    expect(begun.length).toBeGreaterThan(events.length);
    expect(begun.length).toBeLessThan(shows.length);

    // No source is due, but the publishing still is.
    expect(await collect(13, {}, '--due')).toBe(0);
    const finished = await rowsOf('events');
    expect(finished).toHaveLength(shows.length);
    expect(finished).toEqual(expect.arrayContaining([...events, ...begun]));
    expect(await savedLikes(server, tokens)).toEqual(liking.acknowledged);
  });

  it('during a migration, the next start makes it again, and the earlier records are there', async () => {
    const { location, remove } = await createTestLocation();
    onTestFinished(remove);
    await writeFirstRelease(
      location,
      `alter table sessions drop column used_at;
       alter table alert_outbox drop column request_id;
       delete from kysely_migration where name = '0005-receipts';`,
    );
    const env = { ...envFor(location), ARTS_CATALOG: writeCatalog(makeFolder()) };
    const serve = ['serve', '--no-collect', '--now', '2027-03-02T17:01:00Z'];
    // The tables have been altered by then, but the migration is not yet recorded.
    const fault = killAt('insert into "kysely_migration" ');
    expect((await runCommand([...serve, '--port', '0'], env, fault)).code).toBe('SIGKILL');

    const server = await startServing(serve, env);
    const { body } = await server.request('GET', '/reactions', { token: 'ada-token' });
    expect(body).toMatchObject([{ kind: 'like' }, { kind: 'hide' }]);
  });
});
