import { makeEvent } from '@arts-events/domain/testing/factories';
import { selectReactions } from './account';
import { sendLastWrites } from './auth';
import { enqueue, flushQueue } from './queue';
import { signedIn } from './session';
import { createStore } from './store';

process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:1';

const sessionOf = (id) => ({
  token: `token-${id}`,
  user: { id },
  hasPreferences: true,
  invite: null,
});
const like = (eventId) => ({
  type: 'react',
  reaction: {
    id: `r-${eventId}`,
    eventId,
    kind: 'like',
    createdAt: '2027-01-06T17:00:00.000Z',
    event: makeEvent({ id: eventId }),
  },
});
const settle = () => new Promise((resolve) => setTimeout(resolve));

let store;
let statusOf;
let accepted;

const shown = () => selectReactions(store.getState()).map(({ eventId }) => eventId);

async function queueLikes(...eventIds) {
  eventIds.forEach((id) => store.dispatch(enqueue(like(id))));
  await settle();
}

beforeEach(() => {
  accepted = [];
  global.fetch = async (url) => {
    const eventId = url.split('/').at(-1);
    const status = statusOf(eventId);
    if (status === 'unreachable') throw new TypeError('Network request failed');
    if (status === 200) accepted.push(eventId);
    return { status, ok: status === 200, json: async () => ({ message: 'No such event.' }) };
  };
  store = createStore();
  store.dispatch(signedIn(sessionOf('ada')));
});

test.each(['unreachable', 429, 503])(
  'keeps writes on show through %s, then sends them in order',
  async (failure) => {
    statusOf = () => failure;
    await queueLikes('a', 'b');
    expect(shown()).toEqual(['a', 'b']);

    statusOf = () => 200;
    await store.dispatch(flushQueue());
    expect(accepted).toEqual(['a', 'b']);
    expect(shown()).toEqual(['a', 'b']);
    expect(store.getState().account.queue).toEqual([]);
  },
);

test('a refusal rolls back, explains itself and unblocks the rest', async () => {
  statusOf = (eventId) => (eventId === 'a' ? 404 : 200);
  await queueLikes('a', 'b');
  expect(shown()).toEqual(['b']);
  expect(accepted).toEqual(['b']);
  expect(store.getState().toast.current.message).toBe('Not saved. No such event.');
});

test.each([
  ['ada', ['a']],
  ['grace', []],
])('after ada’s session expires, signing in as %s sends %j', async (next, sent) => {
  statusOf = () => 401;
  await queueLikes('a');
  expect(store.getState().session.user).toBeNull();
  expect(shown()).toEqual([]);

  statusOf = () => 200;
  store.dispatch(signedIn(sessionOf(next)));
  await store.dispatch(flushQueue());
  expect(accepted).toEqual(sent);
});

test('a 401 in the middle of a replay keeps only what was not sent', async () => {
  statusOf = (eventId) => (eventId === 'a' ? 200 : 401);
  await queueLikes('a', 'b', 'c');
  statusOf = () => 200;
  store.dispatch(signedIn(sessionOf('ada')));
  await store.dispatch(flushQueue());
  expect(accepted).toEqual(['a', 'b', 'c']);
});

test('signing out waits for writes that are already on their way', async () => {
  statusOf = () => 200;
  ['a', 'b'].forEach((id) => store.dispatch(enqueue(like(id))));
  expect(await store.dispatch(sendLastWrites())).toBe(0);
  expect(accepted).toEqual(['a', 'b']);
});
