import { FEED_PAGE_DAYS } from '@arts-events/domain/api';
import type { Instant } from '@arts-events/domain/records';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { freeze } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { clearToken, readToken } from '../services/token-storage';
import type { FeedPage } from './feed';
import { type AppStore, initialState, type RootState } from './store';
import { joinDays, splitIntoDays, type StoredDay } from './stored-feed';
import { toastShown } from './toast';

/** Raise this when a stored shape changes, and convert the older entries in `decode`. */
const FORMAT_VERSION = 1;
/** Lets the cards be drawn, and their details arrive, before megabytes are serialized. */
const FEED_SAVE_DELAY_MS = 1000;

const FEED_KEY = 'feed';
const DAY_KEYS = Array.from({ length: FEED_PAGE_DAYS }, (_, day) => `feed/${day}`);

/** What is kept of the state, by storage key. The feed has keys of its own. */
const PARTS = {
  appearance: ({ appearance }: RootState) => appearance,
  session: ({
    session: { user, isGuest, needsOnboarding, hasDismissedStarters, inviteToken },
  }: RootState) => ({ user, isGuest, needsOnboarding, hasDismissedStarters, inviteToken }),
  account: ({ account: { saved, isLoaded } }: RootState) => ({ saved, isLoaded }),
  queue: ({ account: { ownerId, queue } }: RootState) => ({ ownerId, queue }),
  catalog: ({ catalog }: RootState) => catalog,
  clock: ({ clock: { offsetMs } }: RootState) => ({ offsetMs }),
};

type Parts = { [Key in keyof typeof PARTS]: ReturnType<(typeof PARTS)[Key]> };
type FeedHead = Omit<FeedPage, 'events'> & { loadedAt: Instant | null };

const encode = (key: string, value: unknown): [string, string] => [
  key,
  JSON.stringify({ version: FORMAT_VERSION, value }),
];

/** An entry that is damaged, or from a newer release, counts as absent. */
async function decode<Value>(key: string): Promise<Value | undefined> {
  try {
    const entry = JSON.parse((await AsyncStorage.getItem(key)) ?? '{}') as {
      version?: number;
      value?: Value;
    };
    return entry.version === FORMAT_VERSION ? entry.value : undefined;
  } catch {
    return undefined;
  }
}

async function restoreFeed(): Promise<Partial<RootState['feed']>> {
  const [head, ...stored] = await Promise.all([
    decode<FeedHead>(FEED_KEY),
    ...DAY_KEYS.map(decode<StoredDay>),
  ]);
  const days = stored.filter((day) => day !== undefined);
  if (!head || days.length < DAY_KEYS.length) return {};
  const { loadedAt, ...page } = head;
  const { events, details } = joinDays(days);
  return { pages: [freeze({ ...page, events })], details: freeze(details), loadedAt };
}

export async function restoreState(): Promise<RootState> {
  const part = <Key extends keyof Parts>(key: Key) => decode<Parts[Key]>(key);
  const [token, appearance, session, account, queue, catalog, clock, feed] = await Promise.all([
    readToken().catch(() => null),
    part('appearance'),
    part('session'),
    part('account'),
    part('queue'),
    part('catalog'),
    part('clock'),
    restoreFeed(),
  ]);
  // The iOS keychain outlives an uninstall, so a token may have no user to go with it.
  const user = (token && session?.user) || null;
  if (token && !user) await clearToken().catch(() => undefined);
  const ownerId = user?.id ?? queue?.ownerId ?? null;
  const state = initialState();
  return {
    ...state,
    appearance: appearance ?? state.appearance,
    session: { ...state.session, ...session, user, token: user && token },
    account: {
      ...state.account,
      ...(user && account),
      ...(queue?.ownerId === ownerId && queue),
      ownerId,
    },
    catalog: freeze(catalog ?? state.catalog),
    clock: { ...state.clock, ...clock },
    feed: { ...state.feed, ...(catalog && feed) },
  };
}

const removeFeed = () => AsyncStorage.multiRemove([FEED_KEY, ...DAY_KEYS]);

async function saveFeed({ pages: [page], details, loadedAt }: RootState['feed']): Promise<void> {
  if (!page) return removeFeed();
  const { from, nextFrom, catalogEnds } = page;
  const days = splitIntoDays(page, details);
  const entries = DAY_KEYS.map((key, day) => encode(key, days[day]));
  const head: FeedHead = { from, nextFrom, catalogEnds, loadedAt };
  // The feed can be fetched again, and a half-written one would mix two loads.
  await AsyncStorage.multiSet([...entries, encode(FEED_KEY, head)]).catch(removeFeed);
}

/** Writes whatever changes from now on. Returns the function that stops it. */
export function persist(store: AppStore): () => void {
  let last = store.getState();
  let feedTimer: ReturnType<typeof setTimeout> | undefined;

  function warn() {
    const message = 'This device’s storage is full, so offline changes may be lost.';
    store.dispatch(toastShown({ message, isError: true }));
  }

  /** Unsent writes exist nowhere else, so on a full device the feed gives them its room. */
  function saveParts(parts: [string, (state: RootState) => unknown][]) {
    const write = () =>
      AsyncStorage.multiSet(parts.map(([key, pick]) => encode(key, pick(store.getState()))));
    write()
      .catch(() => removeFeed().then(write))
      .catch(warn);
  }

  const unsubscribe = store.subscribe(() => {
    const [before, state] = [last, store.getState()];
    last = state;
    const changed = Object.entries(PARTS).filter(
      ([, pick]) => !shallowEqual(pick(before), pick(state)),
    );
    if (changed.length > 0) saveParts(changed);
    const { feed } = state;
    if (feed.pages[0] === before.feed.pages[0] && feed.details === before.feed.details) return;
    clearTimeout(feedTimer);
    feedTimer = setTimeout(
      () => saveFeed(feed).catch(warn),
      feed.pages[0] ? FEED_SAVE_DELAY_MS : 0,
    );
  });

  return () => {
    unsubscribe();
    clearTimeout(feedTimer);
  };
}
