import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makeEvent } from '@arts-events/domain/testing/factories';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createLogger } from './logger';
import { serverForEachTest } from './testing/harness';
import { STAND_IN_TOKEN, startTestServer } from './testing/test-server';

async function start(options) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

describe('the API', () => {
  const server = serverForEachTest({ events: [makeEvent()] });

  it('says that it is healthy and how it is set up', async () => {
    expect((await server.request('GET', '/health')).status).toBe(200);
    const url = await server.listen();
    expect(await (await fetch(`${url}/config`)).json()).toMatchObject({
      now: '2027-01-06T17:00:00.000Z',
      isSample: false,
      venueCount: 1,
      emptyReason: null,
      publicUrl: url,
    });
  });

  it('describes its routes and their inputs', async () => {
    const { paths } = (await server.request('GET', '/openapi.json')).body;
    expect(paths['/feed'].get.parameters.map(({ name }) => name)).toContain('from');
    const { schema } = paths['/reactions/{eventId}'].put.requestBody.content['application/json'];
    expect(schema.properties.kind.enum).toEqual(['like', 'dislike', 'hide']);
  });

  it('refuses a body that is too large or not JSON', async () => {
    const { token } = await server.signIn();
    const headers = { 'content-type': 'application/json' };
    const post = async (body) =>
      (await server.request('POST', '/taste', { token, headers, body })).status;
    expect(await post(JSON.stringify({ text: 'a'.repeat(70_000) }))).toBe(413);
    expect(await post('{"text":')).toBe(400);
  });

  it('sends security headers that leave the sign-in popup its opener', async () => {
    const { headers } = await server.request('GET', '/feed');
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['x-content-type-options']).toBe('nosniff');
    expect(headers).not.toHaveProperty('cross-origin-opener-policy');
  });
});

describe('rate limits', () => {
  async function statusesFrom(settings, clients) {
    const { request } = await start({ settings: { requestsPerMinute: 2, ...settings } });
    const statuses = [];
    for (const client of clients) {
      statuses.push(
        (await request('GET', '/feed', { headers: { 'x-forwarded-for': client } })).status,
      );
    }
    return statuses;
  }
  const clients = ['192.0.2.1', '192.0.2.1', '192.0.2.2', '192.0.2.1'];

  it('count each client behind a trusted proxy', async () => {
    expect(await statusesFrom({ trustedProxies: ['127.0.0.1'] }, clients)).toEqual([
      200, 200, 200, 429,
    ]);
  });

  it('ignore a forwarded address from anyone else', async () => {
    expect(await statusesFrom({}, clients)).toEqual([200, 200, 429, 429]);
  });
});

it('refuses a request that reached the proxy unencrypted', async () => {
  const { request } = await start({
    settings: { trustedProxies: ['127.0.0.1'], publicUrl: 'https://events.example' },
  });
  const over = (scheme) => request('GET', '/feed', { headers: { 'x-forwarded-proto': scheme } });
  expect((await over('http')).status).toBe(403);
  expect((await over('https')).headers).toHaveProperty('strict-transport-security');
});

it('logs no tokens, emails, searches or taste text', async () => {
  let logged = '';
  const log = createLogger('debug', { write: (line) => void (logged += line) });
  const server = await start({ log });
  const { token } = await server.signIn('ada@example.org');
  await server.request('POST', '/taste', { token, body: { text: 'private jazz' } });
  for (const url of ['/search?q=private', '/i/private', '/auth/authorize?state=private']) {
    await server.request('GET', url, { token });
  }
  log.error({
    err: Object.assign(new Error('No mailbox <ada@example.org>'), { detail: 'private' }),
  });
  expect(logged).toContain('/search');
  expect(logged).not.toMatch(new RegExp(`private|ada@|${token}`));
});

describe('the web build', () => {
  const webDir = mkdtempSync(join(tmpdir(), 'arts-web-'));
  const script = `js/entry-${'0a'.repeat(16)}.js`;
  mkdirSync(join(webDir, 'js'));
  writeFileSync(join(webDir, 'index.html'), '<title>App</title>');
  writeFileSync(join(webDir, script), 'start();'.repeat(500));
  afterAll(() => rmSync(webDir, { recursive: true }));
  const server = serverForEachTest({ settings: { webDir } });

  it.each(['/app/', '/app/events/abc', '/app/signed-in?code=a.b'])(
    'answers %s with the app, never stale',
    async (url) => {
      const headers = { 'cache-control': expect.stringContaining('no-cache') };
      expect(await server.request('GET', url)).toMatchObject({
        status: 200,
        body: '<title>App</title>',
        headers,
      });
    },
  );

  it('compresses hashed files and lets them be kept', async () => {
    const { headers } = await server.request('GET', `/app/${script}`, {
      headers: { 'accept-encoding': 'gzip' },
    });
    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': expect.stringContaining('immutable'),
    });
    expect((await server.request('GET', '/app/js/missing.js')).status).toBe(404);
  });

  it('is where the bare address leads', async () => {
    expect((await server.request('GET', '/')).headers.location).toBe('/app/');
  });
});

describe('the stand-in', () => {
  const signInWithAnyCode = ({ request }) =>
    request('POST', '/auth/session', { body: { code: 'anything' } });

  it('accepts any code only when a test asks for that', async () => {
    expect((await signInWithAnyCode(await start())).status).toBe(400);
    const server = await start({ acceptAnyCode: true });
    expect((await signInWithAnyCode(server)).body.token).toBe(STAND_IN_TOKEN);
    expect((await server.request('GET', '/reactions', { token: STAND_IN_TOKEN })).status).toBe(200);
  });

  it('fails, drops connections and stalls when told to', async () => {
    const server = await start();
    const url = `${await server.listen()}/feed`;
    server.setFailure(503);
    expect((await fetch(url)).status).toBe(503);
    server.setFailure('drop');
    await expect(fetch(url)).rejects.toThrow();
    server.setFailure(null);
    expect((await fetch(url)).status).toBe(200);
    server.setDelay(60_000);
    await expect(fetch(url, { signal: AbortSignal.timeout(50) })).rejects.toThrow(/timeout/);
  });
});
