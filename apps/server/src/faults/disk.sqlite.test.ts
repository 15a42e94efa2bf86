import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { makeFolder } from '../collection/testing/town';
import { titlesIn, withShorthands } from '../testing/harness';
import { COMMAND, runCommand } from '../testing/processes';
import { startTestServer } from '../testing/test-server';
import { deploy, expectNoneLost, makeEvents, savedLikes, startLiking } from './testing/deployment';

/** To the process, a limit on the size of its files is a disk that fills. */
const withRoomFor = (kilobytes) => ({
  command: ['bash', '-c', `ulimit -f ${kilobytes} && exec "$@"`, 'bash', ...COMMAND],
});

const integrityOf = async (db) => (await sql`pragma integrity_check`.execute(db)).rows;

it('refuses writes on a full disk, goes on reading, and has lost none that it acknowledged', async () => {
  const events = makeEvents(300);
  const { tokens, query, serve } = await deploy({ events });
  // A stale bundle is rebuilt by the next command, which needs room for it.
  await runCommand(['--version']);
  const full = await serve({}, withRoomFor(1024));
  const liking = startLiking(full, tokens, events);
  expect(await liking.stopped).toEqual(tokens.map(() => 503));
  await expectNoneLost(full, tokens, liking.acknowledged);
  const feed = await full.request('GET', '/feed', { token: tokens[0] });
  expect(titlesIn(feed.body)).toHaveLength(events.length);
  await full.stop('SIGKILL');

  const roomy = await serve();
  await expectNoneLost(roomy, tokens, liking.acknowledged);
  expect((await roomy.react(tokens[0], events.at(-1).id, 'like')).status).toBe(200);
  expect(await query(integrityOf)).toEqual([{ integrity_check: 'ok' }]);
});

it('writes again as soon as there is room, with no restart', async () => {
  const events = makeEvents(200);
  const server = withShorthands(
    await startTestServer({ events, settings: { logLevel: 'silent' } }),
  );
  onTestFinished(server.close);
  const { token } = await server.signIn();
  await sql`pragma max_page_count = 1`.execute(server.db);
  const liking = startLiking(server, [token], events);
  expect(await liking.stopped).toEqual([503]);
  expect(await savedLikes(server, [token])).toEqual(liking.acknowledged);

  await sql`pragma max_page_count = 1000000`.execute(server.db);
  expect(await startLiking(server, [token], events).stopped).toEqual(['finished']);
});

it('restores a backup made under load, with all that was acknowledged before it began', async () => {
  const events = makeEvents(2000);
  const { location, env, tokens, query, serve } = await deploy({ events });
  const server = await serve();
  const liking = startLiking(server, tokens, events);
  await liking.reach(50);
  const before = [...liking.acknowledged];
  const backup = join(makeFolder(), 'backup.db');
  expect(await runCommand(['backup', backup], env)).toMatchObject({ code: 0 });
  await server.stop('SIGKILL');
  expect(await liking.stopped).toEqual(tokens.map(() => 'dropped'));
  expect(liking.acknowledged.length).toBeGreaterThan(before.length);
  expect((await runCommand(['backup', backup], env)).stderr).toContain('already exists');

  for (const ending of ['', '-wal', '-shm']) rmSync(location.file + ending, { force: true });
  copyFileSync(backup, location.file);
  const saved = await savedLikes(await serve(), tokens);
  expect(saved).toEqual(expect.arrayContaining(before));
  // It is of one moment, so nobody has a like without all of their earlier ones.
  for (const token of tokens) {
    const own = saved.filter((like) => like.startsWith(token));
    expect(own).toEqual(events.slice(0, own.length).map(({ id }) => `${token} ${id}`));
  }
  expect(await query(integrityOf)).toEqual([{ integrity_check: 'ok' }]);
});
