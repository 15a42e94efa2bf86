import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { serverForEachTest } from '../testing/harness';
import { startTestServer } from '../testing/test-server';
import { createResetLink } from './reset';
import {
  ADA,
  authQuery,
  codeIn,
  enter,
  exchange,
  postForm,
  statusesOf,
  submit,
} from './testing/browser';

const server = serverForEachTest();
const meStatus = async (token) => (await server.request('GET', '/me', { token })).status;

async function startOwnServer(options) {
  const own = await startTestServer(options);
  onTestFinished(() => own.close());
  return own;
}

describe('signing in', () => {
  it('reaches one account however the email is typed, with a session for each sign-in', async () => {
    const first = await enter(server, 'sign-up');
    const second = await enter(server, 'sign-in', { ...ADA, email: ' Ada@Example.ORG ' });
    expect(first).toMatchObject({
      user: { email: ADA.email },
      hasPreferences: false,
      invite: null,
    });
    expect(second.user).toEqual(first.user);
    expect(
      JSON.stringify(await server.db.selectFrom('sessions').selectAll().execute()),
    ).not.toContain(first.token);
    await server.request('DELETE', '/auth/session', { token: first.token });
    expect([await meStatus(first.token), await meStatus(second.token)]).toEqual([401, 200]);
  });

  it('returns to the app with its state, and gives one session for a code when requests race', async () => {
    const answer = await submit(server, 'sign-up');
    expect(answer.headers.location).toMatch(
      /^artsevents:\/\/signed-in\?code=\w+&state=some-state$/,
    );
    expect(await statusesOf([1, 2, 3].map(() => exchange(server, codeIn(answer))))).toEqual([
      200, 400, 400,
    ]);
  });

  it.each([{ codeVerifier: 'w'.repeat(50) }, { redirectUri: 'artsevents://elsewhere' }])(
    'spends a code that comes with %o',
    async (changes) => {
      const code = codeIn(await submit(server, 'sign-up'));
      expect((await exchange(server, code, changes)).status).toBe(400);
      expect((await exchange(server, code)).status).toBe(400);
    },
  );

  it('refuses a code after five minutes', async () => {
    const code = codeIn(await submit(server, 'sign-up'));
    server.setNow('2027-01-06T17:06:00Z');
    expect((await exchange(server, code)).status).toBe(400);
  });

  it('neither redirects nor makes an account for another address, or without S256', async () => {
    for (const changes of [
      { redirect_uri: 'https://other.example/app/signed-in' },
      { redirect_uri: 'artsevents://signed-in/more' },
      { code_challenge: undefined },
      { code_challenge_method: 'plain' },
    ]) {
      const { status, headers } = await submit(server, 'sign-up', ADA, changes);
      expect([status, headers.location]).toEqual([400, undefined]);
      expect((await server.request('GET', `/auth/authorize?${authQuery(changes)}`)).status).toBe(
        400,
      );
    }
    expect(await server.db.selectFrom('users').selectAll().execute()).toEqual([]);
  });

  it('shows the form again with its error and the typed email', async () => {
    const { status, body } = await submit(server, 'sign-up', { ...ADA, password: 'tiny' });
    expect(status).toBe(400);
    expect(body).toContain('Use at least 8 characters.');
    expect(body).toContain(`value="${ADA.email}"`);
    await submit(server, 'sign-up');
    expect((await submit(server, 'sign-up', { ...ADA, password: 'someone else' })).status).toBe(
      409,
    );
  });

  it('shows the form again when a field is repeated', async () => {
    const { status, body } = await submit(server, 'sign-in', 'email=a&email=b&constructor=1');
    expect([status, body]).toEqual([400, expect.stringContaining('Enter an email address')]);
  });

  it('allows an address ten tries at an account in a quarter of an hour, across processes', async () => {
    await submit(server, 'sign-up');
    const other = await startOwnServer({ db: server.db });
    const guesses = Array.from({ length: 11 }, (_, at) =>
      submit(at % 2 ? other : server, 'sign-in', { ...ADA, password: 'wrong' }),
    );
    expect(await statusesOf(guesses)).toEqual([...Array(10).fill(400), 429]);
    expect((await submit(server, 'sign-in')).status).toBe(429);
    server.setNow('2027-01-06T17:15:00Z');
    expect((await submit(server, 'sign-in')).status).toBe(303);
  });

  it('lets one address lock nobody else out, and stops guesses from many at fifty', async () => {
    await submit(server, 'sign-up');
    const tryFrom = (host, password) =>
      postForm(server, `/auth/sign-in?${authQuery()}`, { ...ADA, password }, `127.0.0.${host}`);
    const guess = (count, hostOf) =>
      statusesOf(Array.from({ length: count }, (_, at) => tryFrom(hostOf(at), 'wrong')));
    await guess(60, () => 2);
    expect((await tryFrom(3, ADA.password)).status).toBe(303);
    expect(await guess(51, (at) => 10 + at)).toEqual([...Array(50).fill(400), 429]);
  });

  it('limits each address', async () => {
    const limited = await startOwnServer({ settings: { requestsPerMinute: 1000 } });
    const statuses = await statusesOf(
      Array.from({ length: 31 }, () => submit(limited, 'sign-in', {})),
    );
    expect(statuses.slice(-2)).toEqual([400, 429]);
  });
});

describe('resetting a password', () => {
  const fresh = { password: 'a new password' };

  it('works once, and ends every session', async () => {
    const { token } = await enter(server, 'sign-up');
    const path = new URL(await createResetLink(server.context, ADA.email)).pathname;
    expect((await server.request('GET', path)).status).toBe(200);
    expect(await statusesOf([1, 2].map(() => postForm(server, path, fresh)))).toEqual([200, 410]);
    expect(await meStatus(token)).toBe(401);
    expect((await submit(server, 'sign-in')).status).toBe(400);
    expect((await submit(server, 'sign-in', { ...ADA, ...fresh })).status).toBe(303);
  });

  it('refuses a link after an hour', async () => {
    await server.signIn(ADA.email);
    const path = new URL(await createResetLink(server.context, ADA.email)).pathname;
    server.setNow('2027-01-06T18:00:00Z');
    expect((await postForm(server, path, fresh)).status).toBe(410);
  });

  it('mails up to three links, and only to an account', async () => {
    const mails = [];
    const smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, _session, done) =>
        text(stream).then((mail) => done(null, String(mails.push(mail)))),
    });
    await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
    onTestFinished(() => smtp.close());
    const mailing = await startOwnServer({
      settings: { smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}` },
    });
    await mailing.signIn(ADA.email);
    for (const email of ['nobody@example.org', ...Array(4).fill(ADA.email)]) {
      expect((await submit(mailing, 'forgot', { email })).body).toContain('Check your email');
    }
    await mailing.context.tasks.settled();
    expect(mails).toEqual(Array(3).fill(expect.stringContaining(`To: ${ADA.email}`)));
    const [path] = /\/auth\/reset\/\w+/.exec(mails[0].replaceAll('=\r\n', ''));
    expect((await postForm(mailing, path, fresh)).status).toBe(200);
  });
});
