import { join } from 'node:path';
import { writeCatalog } from '@arts-events/collector/catalog/testing/write-catalog';
import { makeEvent } from '@arts-events/domain/testing/factories';
import { expect, onTestFinished, vi } from 'vitest';
import { makeFolder } from '../../collection/testing/town';
import { createTestLocation, withDatabase } from '../../testing/database';
import { withShorthands } from '../../testing/harness';
import { envFor, PATIENTLY, startServing } from '../../testing/processes';
import { startTestServer, TEST_NOW } from '../../testing/test-server';

export const makeEvents = (length) => Array.from({ length }, () => makeEvent());

/** The options that make a command die just before a statement. */
export const killAt = (statement, count = 1) => ({
  command: [process.execPath, join(import.meta.dirname, 'kill-at.js'), statement, String(count)],
});

/**
 * A database with these events and signed-in people, and a catalog folder, for real processes to
 * share. The test holds no connection, so that each process meets what the last one left.
 */
export async function deploy({ events = [], peopleCount = 4, catalog } = {}) {
  const { location, remove } = await createTestLocation();
  onTestFinished(remove);
  const env = { ...envFor(location), ARTS_CATALOG: writeCatalog(makeFolder(), catalog) };
  const query = (work) => withDatabase(location, work);

  const tokens = await query(async (db) => {
    const server = await startTestServer({ db, events });
    const people = await Promise.all(Array.from({ length: peopleCount }, () => server.signIn()));
    await server.close();
    return people.map(({ token }) => token);
  });

  async function serve(moreEnv, { now = TEST_NOW, ...options } = {}) {
    const args = ['serve', '--no-collect', '--now', now];
    return withShorthands(await startServing(args, { ...env, ...moreEnv }, options));
  }

  return { location, env, tokens, query, serve };
}

/**
 * Everyone likes the events one after another, each until a like is not acknowledged. `stopped`
 * answers what stopped each person: a status, 'dropped', or 'finished'.
 */
export function startLiking(server, tokens, events) {
  const acknowledged = [];
  async function like(token) {
    for (const { id } of events) {
      const { status } = await server.react(token, id, 'like').catch(() => ({ status: 'dropped' }));
      if (status !== 200) return status;
      acknowledged.push(`${token} ${id}`);
    }
    return 'finished';
  }
  return {
    acknowledged,
    stopped: Promise.all(tokens.map(like)),
    reach: (count) => vi.waitUntil(() => acknowledged.length >= count, PATIENTLY),
  };
}

/** What the server holds, in the form of `acknowledged`. */
export async function savedLikes(server, tokens) {
  const saved = [];
  for (const token of tokens) {
    const { status, body } = await server.request('GET', '/reactions', { token });
    expect(status).toBe(200);
    const likes = body.filter(({ kind }) => kind === 'like');
    saved.push(...likes.map(({ eventId }) => `${token} ${eventId}`));
  }
  return saved;
}

/** Beyond what was acknowledged, each person's last, unanswered like may have been saved. */
export async function expectNoneLost(server, tokens, acknowledged) {
  const saved = await savedLikes(server, tokens);
  expect(acknowledged.length).toBeGreaterThan(0);
  expect(acknowledged.filter((like) => !saved.includes(like))).toEqual([]);
  expect(saved.length).toBeLessThanOrEqual(acknowledged.length + tokens.length);
}
