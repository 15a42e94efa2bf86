import { beforeEach, expect, it } from 'vitest';
import { ADA, enter } from '../auth/testing/browser';
import { serverForEachTest } from '../testing/harness';

const server = serverForEachTest();
let token, invite;

beforeEach(async () => {
  ({ token } = await server.signIn());
  invite = (await server.request('POST', '/invites', { token })).body.url.split('/i/')[1];
});

const join = (email) => enter(server, 'sign-up', { ...ADA, email }, { invite });
const joinedCount = async () =>
  (await server.request('GET', '/invites/mine', { token })).body.joinedCount;
const landing = async () => (await server.request('GET', `/i/${invite}`)).body;

it('acceptance check 11: a used invite still makes an account, and is said to have expired', async () => {
  expect(await landing()).toContain(`artsevents://invite/${invite}`);
  expect((await join('first@example.org')).invite).toBe('accepted');
  expect(await landing()).toContain('This invite has expired');
  expect(await join('second@example.org')).toMatchObject({
    invite: 'expired',
    user: { email: 'second@example.org' },
  });
  expect(await joinedCount()).toBe(1);
});

it('goes to one of two friends who race for it', async () => {
  const sessions = await Promise.all([join('a@example.org'), join('b@example.org')]);
  expect(sessions.map((session) => session.invite).sort()).toEqual(['accepted', 'expired']);
});

it('expires after 30 days', async () => {
  server.setNow('2027-02-05T17:00:00Z');
  expect((await join(ADA.email)).invite).toBe('expired');
});

it('is not used up by someone who has an account', async () => {
  await enter(server, 'sign-up');
  expect((await join(ADA.email)).invite).toBeNull();
  expect(await joinedCount()).toBe(0);
});
