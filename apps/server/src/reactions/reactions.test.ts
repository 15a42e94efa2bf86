import { makeEvent } from '@arts-events/domain/testing/factories';
import { describe, expect, it } from 'vitest';
import { serverForEachTest, titlesIn } from '../testing/harness';

const jazz = Array.from({ length: 4 }, (_, n) =>
  makeEvent({ id: `jazz-${n}`, title: `Jazz ${n}`, tags: ['jazz'] }),
);
const rock = Array.from({ length: 40 }, (_, n) =>
  makeEvent({ id: `rock-${n}`, tags: ['rock'], venueId: 'maple-hall' }),
);
const server = serverForEachTest({ events: [...rock, ...jazz] });

const get = async (url, token) => (await server.request('GET', url, { token })).body;
const kindsOf = async (token) =>
  (await get('/reactions', token)).map(({ eventId, kind }) => `${kind} ${eventId}`);
const entryFor = async (id, token) =>
  (await get('/feed', token)).days[0].events.find(({ event }) => event.id === id);

async function merge(id, intoId) {
  await server.db.deleteFrom('events').where('id', '=', id).execute();
  await server.db
    .insertInto('event_aliases')
    .values({ id, event_id: intoId, revision: 2 })
    .execute();
  await server.addEvents([]);
}

describe('reacting', () => {
  it('lifts similar events at once, says why, and is undone exactly', async () => {
    const { token } = await server.signIn();
    const before = await get('/feed', token);
    for (const { id } of jazz.slice(0, 3)) await server.react(token, id, 'like');
    expect(await entryFor('jazz-3', token)).toMatchObject({
      band: 'top',
      reason: expect.stringMatching(/liked 3/),
    });

    for (const { id } of jazz) {
      expect((await server.request('DELETE', `/reactions/${id}`, { token })).status).toBe(204);
    }
    expect(await get('/feed', token)).toEqual(before);
  });

  it('changes nothing when repeated, and replaces the earlier reaction otherwise', async () => {
    const { token } = await server.signIn();
    const first = await server.react(token, 'jazz-0', 'like');
    await server.react(token, 'jazz-1', 'like');
    server.setNow('2027-01-06T18:00:00Z');
    expect((await server.react(token, 'jazz-0', 'like')).body).toEqual(first.body);
    expect(await kindsOf(token)).toEqual(['like jazz-0', 'like jazz-1']);

    await server.react(token, 'jazz-0', 'dislike');
    expect(await kindsOf(token)).toEqual(['like jazz-1', 'dislike jazz-0']);
  });

  it('keeps one reaction when requests race', async () => {
    const { token } = await server.signIn();
    const kinds = ['like', 'dislike', 'hide', 'like', 'dislike', 'hide'];
    const answers = await Promise.all(kinds.map((kind) => server.react(token, 'jazz-0', kind)));
    expect(answers.map(({ status }) => status)).toEqual(kinds.map(() => 200));
    expect(await kindsOf(token)).toHaveLength(1);
  });

  it('keeps the time of a reaction made offline, but not a time in the future', async () => {
    const { token } = await server.signIn();
    const ahead = await server.react(token, 'jazz-0', 'like', {
      createdAt: '2030-01-01T00:00:00Z',
    });
    const queued = await server.react(token, 'jazz-1', 'like', {
      id: 'mine',
      createdAt: '2027-01-05T07:00:00-05:00',
    });
    expect(ahead.body.createdAt).toBe('2027-01-06T17:00:00.000Z');
    expect(queued.body).toMatchObject({ id: 'mine', createdAt: '2027-01-05T12:00:00.000Z' });
    expect(await kindsOf(token)).toEqual(['like jazz-1', 'like jazz-0']);
  });

  it('hides an event from the feed, the map, search and its venue', async () => {
    const { token } = await server.signIn();
    await server.react(token, 'jazz-0', 'hide');
    for (const url of ['/feed', '/map?date=2027-01-08', '/search?q=jazz', '/venues/corner-club']) {
      expect(JSON.stringify(await get(url)), url).toContain('jazz-0');
      expect(JSON.stringify(await get(url, token)), url).not.toContain('jazz-0');
    }
  });

  it('goes on learning from events that are past or removed', async () => {
    const { token } = await server.signIn();
    for (const { id } of jazz.slice(0, 3)) await server.react(token, id, 'like');
    const past = {
      startsAt: '2026-06-01T00:00:00.000Z',
      occurrences: ['2026-06-01T00:00:00.000Z'],
    };
    await server.addEvents([
      { ...jazz[0], status: 'removed' },
      { ...jazz[1], ...past },
      { ...jazz[2], ...past },
    ]);
    expect(await entryFor('jazz-3', token)).toMatchObject({ band: 'top' });
  });

  it('follows a merge: the later reaction stands, and either id reaches it', async () => {
    const { token } = await server.signIn();
    await server.react(token, 'jazz-1', 'like');
    await server.react(token, 'jazz-0', 'hide');
    await merge('jazz-0', 'jazz-1');
    expect(await kindsOf(token)).toEqual(['hide jazz-1']);
    expect(titlesIn(await get('/feed', token))).not.toContain('Jazz 1');
    expect((await get('/events/jazz-0')).event.id).toBe('jazz-1');

    expect((await server.react(token, 'jazz-0', 'dislike')).body.eventId).toBe('jazz-1');
    await server.request('DELETE', '/reactions/jazz-1', { token });
    expect(await kindsOf(token)).toEqual([]);
  });

  it.each([
    ['no-such-event', { kind: 'like' }, 404],
    ['jazz-0', { kind: 'adore' }, 400],
    ['jazz-0', { kind: 'like', createdAt: 'yesterday' }, 400],
    ['jazz-0', { kind: 'like', createdAt: '2027-13-45T00:00:00Z' }, 400],
    ['jazz-0', undefined, 400],
    ['jazz-0', ['like'], 400],
  ])('refuses %s with %j and saves nothing', async (id, body, status) => {
    const { token } = await server.signIn();
    const answer = await server.request('PUT', `/reactions/${id}`, { token, body });
    expect([answer.status, answer.body]).toEqual([status, { message: expect.any(String) }]);
    expect(await kindsOf(token)).toEqual([]);
  });
});

describe('one person’s records', () => {
  it('cannot be read or changed by another, even with the same ids', async () => {
    const [ada, ben] = [await server.signIn(), await server.signIn()];
    await server.react(ada.token, 'jazz-0', 'hide', { id: 'shared-id' });
    await server.describeTaste(ada.token, 'no rock');
    const adasRecords = () =>
      Promise.all(['/reactions', '/preferences', '/feed'].map((url) => get(url, ada.token)));
    const before = await adasRecords();

    expect(await get(`/reactions?userId=${ada.user.id}`, ben.token)).toEqual([]);
    expect(await get('/preferences', ben.token)).toMatchObject({
      userId: ben.user.id,
      tasteText: '',
    });
    await server.request('DELETE', '/reactions/jazz-0', ben);
    await server.request('DELETE', '/taste/blocks/rock', ben);
    await server.react(ben.token, 'jazz-0', 'like', { id: 'shared-id', userId: ada.user.id });
    await server.choose(ben.token, { userId: ada.user.id, categories: ['film'] });
    expect(await adasRecords()).toEqual(before);
  });

  it.each([
    ['GET', '/reactions'],
    ['PUT', '/reactions/jazz-0'],
    ['DELETE', '/reactions/jazz-0'],
    ['GET', '/preferences'],
    ['PUT', '/preferences'],
    ['POST', '/taste'],
    ['DELETE', '/taste/boosts/jazz'],
  ])('are closed to a guest: %s %s', async (method, url) => {
    expect((await server.request(method, url)).status).toBe(401);
  });
});
