import { expect, it } from 'vitest';
import { administer } from '../testing/database';
import { titlesIn } from '../testing/harness';
import { describeOnPostgres } from '../testing/postgres-suite';
import { PATIENTLY } from '../testing/processes';
import { deploy, expectNoneLost, makeEvents, startLiking } from './testing/deployment';
import { startProxy } from './testing/proxy';

describeOnPostgres('when the database goes away in the middle of writes', () => {
  it.each([
    ['breaking its connections', 'cut'],
    ['without a word', 'silence'],
  ])('%s, the server refuses them, serves guests and recovers', async (_how, fault) => {
    const events = makeEvents(1000);
    const { location, tokens, serve } = await deploy({ events });
    const proxy = await startProxy(location.url);
    const server = await serve({ DATABASE_URL: proxy.url });
    const liking = startLiking(server, tokens, events);
    await liking.reach(50);

    proxy[fault]();
    expect(await liking.stopped).toEqual(tokens.map(() => 503));
    const [health, feed] = await Promise.all(
      ['/health', '/feed'].map((path) => server.request('GET', path)),
    );
    expect(health.status).toBe(503);
    expect(titlesIn(feed.body)).toHaveLength(events.length);

    proxy.restore();
    const statusOf = async (request) => (await request).status;
    await expect.poll(() => statusOf(server.request('GET', '/health')), PATIENTLY).toBe(200);
    await expectNoneLost(server, tokens, liking.acknowledged);
    // No transaction that was left open still holds anyone's lock.
    for (const token of tokens) {
      const like = () => statusOf(server.react(token, events.at(-1).id, 'like'));
      await expect.poll(like, PATIENTLY).toBe(200);
    }
  });

  it('turning everyone away, the server says when to try again, and recovers', async () => {
    const events = makeEvents(1000);
    const { location, tokens, serve } = await deploy({ events });
    const name = new URL(location.url).pathname.slice(1);
    const server = await serve();
    const liking = startLiking(server, tokens, events);
    await liking.reach(50);

    await administer(`alter database ${name} allow_connections false`);
    await administer(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
    );
    expect(await liking.stopped).toEqual(tokens.map(() => 503));
    const like = () => server.react(tokens[0], events.at(-1).id, 'like');
    expect(await like()).toMatchObject({ status: 503, headers: { 'retry-after': '5' } });

    await administer(`alter database ${name} allow_connections true`);
    await expectNoneLost(server, tokens, liking.acknowledged);
    expect((await like()).status).toBe(200);
  });
});
