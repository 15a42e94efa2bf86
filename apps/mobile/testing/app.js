/** The whole app on its native code path, against the server's real routes in a child process. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { fork } from 'node:child_process';
import { join } from 'node:path';
import { AppState } from 'react-native';
import { authorize } from '../services/authorize';
import { resetPhone } from './phone';

jest.mock('../services/authorize');

export const NOW = '2027-01-06T17:00:00.000Z';
const STAND_IN = join(__dirname, '../../server/src/testing/stand-in-process.ts');

let child;
let callCount = 0;
const answers = new Map();

/** Calls a method of the server's stand-in. */
export const server = (method, ...args) =>
  new Promise((resolve, reject) => {
    const id = (callCount += 1);
    answers.set(id, ({ result, error }) => (error ? reject(new Error(error)) : resolve(result)));
    child.send({ id, method, args });
  });

/** A request as the user that `signIn` signs in. */
export const asUser = async (method, url, body) =>
  (await server('request', method, url, { token: 'stand-in-token', body })).body;

configure({ asyncUtilTimeout: 15_000 });

const foregroundListeners = new Set();

beforeAll(() => {
  child = fork(STAND_IN, { execArgv: ['--import', 'tsx'] });
  child.on('message', (message) => answers.get(message.id)(message));
  authorize.mockResolvedValue({ code: 'any', codeVerifier: 'any', redirectUri: 'any' });
  AppState.addEventListener.mockImplementation((_, listener) => {
    foregroundListeners.add(listener);
    return { remove: () => foregroundListeners.delete(listener) };
  });
});

beforeEach(async () => {
  // Answers from a real server arrive between a test's steps, where no act() can wrap them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetPhone();
  await AsyncStorage.clear();
});

// The store's request cache keeps timers for a minute after the app is unmounted.
const timers = [];
const realSetTimeout = globalThis.setTimeout;
globalThis.setTimeout = (...args) => timers[timers.push(realSetTimeout(...args)) - 1];

afterAll(() => {
  child.disconnect();
  timers.forEach(clearTimeout);
});

export async function startServer(options) {
  process.env.EXPO_PUBLIC_API_URL = await server('start', {
    now: NOW,
    acceptAnyCode: true,
    ...options,
  });
}

export const launch = () =>
  render(<ExpoRoot context={getMockContext(join(__dirname, '../app'))} location="/" />);

export const quit = cleanup;

export const returnToApp = () =>
  act(async () => foregroundListeners.forEach((listener) => listener('active')));

export const press = (name) => waitFor(() => fireEvent.press(screen.getByLabelText(name)));

export const pressText = (text) => waitFor(() => fireEvent.press(screen.getByText(text)));

export const open = (path) => act(async () => router.push(path));

export async function browseAsGuest() {
  launch();
  await press('Browse as guest');
  await screen.findByLabelText('Map');
}

/** Signs in as someone who has been through onboarding. */
export async function signIn() {
  await server('signIn', 'stand-in@example.org', 'stand-in-token');
  const choices = {
    categories: [],
    neighborhoodIds: [],
    followedVenueIds: [],
    avoidedVenueIds: [],
  };
  await asUser('PUT', '/preferences', choices);
  launch();
  await press('Continue');
  await screen.findByLabelText('Map');
}
