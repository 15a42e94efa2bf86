import { makeEvent } from '@arts-events/domain/testing/factories';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { saveToken } from '../services/token-storage';
import { selectReactions, writeQueued } from './account';
import { detailsLoaded } from './feed';
import formatOne from './fixtures/stored-format-1.json';
import { persist, restoreState } from './persistence';
import { signedOut } from './session';
import { createStore } from './store';
import { splitIntoDays } from './stored-feed';

const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function change(...actions) {
  const store = createStore(await restoreState());
  const stop = persist(store);
  actions.forEach((action) => store.dispatch(action));
  await jest.advanceTimersByTimeAsync(5000);
  stop();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(
    Object.entries(formatOne).map(([key, entry]) => [key, JSON.stringify(entry)]),
  );
  await saveToken('secret-token');
});

test('opens what the first release stored', async () => {
  const state = await restoreState();
  expect(state.session).toMatchObject({
    token: 'secret-token',
    user: { email: 'ada@example.org' },
  });
  expect(state.appearance.themeMode).toBe('dark');
  expect(state.feed.pages[0].events).toMatchObject([{ title: 'Brass Hour' }]);
  expect(state.feed.details.brass.description).toBe('Two sets.');
  expect(selectReactions(state)).toMatchObject([{ eventId: 'brass', kind: 'like' }]);
});

test('unsent writes and the feed survive a restart, and the token is not stored with them', async () => {
  await change(
    writeQueued({ type: 'saveTaste', text: 'jazz' }),
    detailsLoaded({ brass: { description: 'Three sets.' } }),
  );
  const { account, feed } = await restoreState();
  expect(account.queue.map(({ type }) => type)).toEqual(['react', 'saveTaste']);
  expect(feed.details.brass.description).toBe('Three sets.');
  expect(await everythingStored()).not.toContain('secret-token');
});

test('a damaged day costs the cached feed and nothing else', async () => {
  await AsyncStorage.setItem('feed/3', '{"version":1,"val');
  const { account, feed } = await restoreState();
  expect(feed.pages).toEqual([]);
  expect(account.queue).toHaveLength(1);
});

test('signing out leaves nothing about the person, and no feed', async () => {
  await change(signedOut());
  expect(await everythingStored()).not.toMatch(/ada|brass/i);
});

test('an oversized day gives up descriptions, not cards', () => {
  const events = Array.from({ length: 200 }, () => makeEvent());
  const details = Object.fromEntries(
    events.map(({ id }) => [id, { description: 'é'.repeat(10_000) }]),
  );
  const friday = splitIntoDays({ from: '2027-01-06', events }, details)[2];
  expect(friday.events).toHaveLength(200);
  expect(Object.keys(friday.details).length).toBeGreaterThan(50);
  expect(Buffer.byteLength(JSON.stringify(friday))).toBeLessThan(2_000_000);
});

test('on a full device the cached feed makes room for an unsent write', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  await change(writeQueued({ type: 'saveTaste', text: 'jazz' }));
  const { account, feed } = await restoreState();
  expect(account.queue.map(({ type }) => type)).toEqual(['react', 'saveTaste']);
  expect(feed.pages).toEqual([]);
});

test('does not take up a queue that someone else left', async () => {
  const value = { ...formatOne.queue.value, ownerId: 'someone-else' };
  await AsyncStorage.setItem('queue', JSON.stringify({ version: 1, value }));
  const { account, session } = await restoreState();
  expect(account).toMatchObject({ queue: [], ownerId: session.user.id });
});
