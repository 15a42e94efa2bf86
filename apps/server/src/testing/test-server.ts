/**
 * The stand-in: the real routes on a database of their own, with a settable clock, delay and
 * failure. Nothing outside `testing/` imports it, so no setting can bring it into a real server.
 */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createUser } from '../account/users';
import { buildApp } from '../app';
import { findSessionUser, saveSession } from '../auth/sessions';
import { saveEvents } from '../collection/store';
import { openContext } from '../context';
import { JOBS } from '../features';
import { listen } from '../http/listen';
import { hasPreferences } from '../preferences/queries';
import { readSettings } from '../settings';
import { createTestDatabase } from './database';
import { makeRegion } from './region';

/** Noon on a Wednesday in New York, two days before `makeEvent`'s concert. */
export const TEST_NOW = '2027-01-06T17:00:00.000Z';
export const STAND_IN_TOKEN = 'stand-in-token';
const STAND_IN_EMAIL = 'stand-in@example.org';

/** The web build is spared, so that a page can load and then meet the trouble. */
function addFaults(app, faults) {
  app.addHook('onRequest', async (request, reply) => {
    if (request.url.startsWith('/app')) return;
    if (faults.delayMs > 0) await sleep(faults.delayMs, null, { ref: false });
    if (faults.failure === 'drop') return void reply.hijack().raw.destroy();
    if (faults.failure) return reply.code(faults.failure).send({ message: faults.message });
  });
}

function acceptAnyCodeFor(app, { db }, signIn) {
  app.addHook('preValidation', async (request, reply) => {
    if (request.method !== 'POST' || request.routeOptions.url !== '/auth/session') return;
    const { user } = await signIn(STAND_IN_EMAIL, STAND_IN_TOKEN);
    const isOnboarded = await hasPreferences(db, user.id);
    return reply.send({ token: STAND_IN_TOKEN, user, hasPreferences: isOnboarded, invite: null });
  });
}

/**
 * Options: `events`, `region` (see `makeRegion`), `now`, `settings` (overrides), `acceptAnyCode`,
 * `log`, and `db` to use a database that the caller opens and closes.
 */
export async function startTestServer(options = {}) {
  const { events = [], region, settings, acceptAnyCode = false, log } = options;
  const database = options.db ? null : await createTestDatabase();
  const db = options.db ?? database.db;
  const faults = { delayMs: 0, failure: null, message: '' };
  let now = new Date(options.now ?? TEST_NOW);

  const defaults = readSettings(
    { port: 0, collect: false },
    { ARTS_RATE_LIMIT: '0', ARTS_LOG_LEVEL: 'error' },
  );
  const context = await openContext(
    { ...defaults, ...settings },
    { db, log, region: makeRegion(region), clock: () => now },
  );
  const app = await buildApp(context);
  addFaults(app, faults);
  if (acceptAnyCode) acceptAnyCodeFor(app, context, signIn);
  await app.ready();
  await addEvents(events);

  /** Makes the account if there is none, and a new session for it. */
  async function signIn(email = `${randomUUID()}@example.org`, token = randomUUID()) {
    await createUser(db, { email, passwordHash: '' }, now);
    const { id } = await db
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .where('deletion_requested_at', 'is', null)
      .executeTakeFirstOrThrow();
    await saveSession(db, id, token, now);
    return { token, user: await findSessionUser(db, token) };
  }

  /** Adds or replaces events. Pass `{ announcedAt }` to make them news. */
  async function addEvents(added, how) {
    await saveEvents(db, added, how);
    await context.catalog.refresh();
  }

  /** Answers `{ status, headers, body }`, with a JSON body parsed. */
  async function request(method, url, { token, body, headers, ...rest } = {}) {
    const authorization = token && { authorization: `Bearer ${token}` };
    const response = await app.inject({
      method,
      url,
      payload: body,
      headers: { ...authorization, ...headers },
      ...rest,
    });
    const { 'content-type': type = '', 'content-encoding': encoding } = response.headers;
    const isJson = type.includes('json') && !encoding && response.body !== '';
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
      bytes: response.rawPayload,
    };
  }

  return {
    app,
    context,
    db,
    signIn,
    addEvents,
    request,
    runJob: (name) => JOBS.find((job) => job.name === name).run(context),
    setNow: (moment) => void (now = new Date(moment)),
    setDelay: (delayMs) => void Object.assign(faults, { delayMs }),
    /** A status to answer with, 'drop' to cut each connection, or null to recover. */
    setFailure: (failure, message = 'The stand-in was told to fail.') =>
      void Object.assign(faults, { failure, message }),
    /** Listens on a free loopback port, and answers its address. */
    async listen() {
      await listen(app, context);
      return `http://127.0.0.1:${app.addresses()[0].port}`;
    },
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await context.tasks.settled();
      await database?.close();
    },
  };
}
