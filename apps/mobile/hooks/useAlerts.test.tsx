import { makeEvent } from '@arts-events/domain/testing/factories';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pushChannel } from '../services/push/device-channel';
import {
  asUser,
  launch,
  NOW,
  open,
  press,
  pressText,
  quit,
  returnToApp,
  server,
  signIn,
  startServer,
} from '../testing/app';
import { createLocalPushChannel, LOCAL_TOKEN } from '../testing/local-push-channel';
import { phone, runBackgroundTasks, tapNotification } from '../testing/phone';

const known = makeEvent({ id: 'known', title: 'Known Trio', tags: ['jazz'] });
const jazz = (title) => makeEvent({ title, tags: ['jazz'], description: `About ${title}` });

async function announce(event) {
  await server('addEvents', [event], { announcedAt: NOW });
  await server('runJob', 'alerts');
}

const outboxStatus = async (token) =>
  (await server('request', 'POST', '/alerts/collect', { token: 'stand-in-token', body: { token } }))
    .status;

const expectRegistered = (token, isRegistered) =>
  waitFor(async () => expect(await outboxStatus(token)).toBe(isRegistered ? 200 : 404));

async function followTheClub() {
  await open('/venues/corner-club');
  await press('Follow Corner Club');
  await waitFor(async () =>
    expect((await asUser('GET', '/preferences')).followedVenueIds).toHaveLength(1),
  );
}

/** Someone who follows the club and loves jazz, with alerts allowed. Answers the device's token. */
async function becomeAFan() {
  await signIn();
  await asUser('POST', '/taste', { text: 'I love jazz' });
  await asUser('PUT', '/reactions/known', { kind: 'like' });
  await followTheClub();
  await waitFor(async () => expect(await pushChannel.token()).not.toBeNull());
  const token = await pushChannel.token();
  await expectRegistered(token, true);
  return token;
}

const shownTitles = () => phone.notifications.map(({ title }) => title);

beforeEach(() => startServer({ events: [known] }));

it('acceptance check 12: with a cap of 2 and two alerts sent, a third strong match brings no push', async () => {
  await becomeAFan();
  await quit();
  const third = jazz('Third');
  for (const event of [jazz('First'), jazz('Second'), third]) {
    await announce(event);
    await runBackgroundTasks();
  }
  const { days } = await asUser('GET', '/feed');
  const entry = days.flatMap(({ events }) => events).find(({ event }) => event.id === third.id);
  expect(entry.score).toBeGreaterThanOrEqual(0.9);
  expect(shownTitles()).toEqual(['First', 'Second']);
});

it('collects on return to the app, and opens the event when its alert is tapped', async () => {
  await becomeAFan();
  await announce(jazz('Fresh'));
  await returnToApp();
  await waitFor(() => expect(shownTitles()).toEqual(['Fresh']));
  await act(async () => tapNotification(phone.notifications[0]));
  await screen.findByText('About Fresh');
});

it('opens the event when its alert launches the app', async () => {
  await becomeAFan();
  await quit();
  await announce(jazz('Fresh'));
  await runBackgroundTasks();
  tapNotification(phone.notifications[0]);
  launch();
  await screen.findByText('About Fresh');
  await press('Back');
  await screen.findByLabelText('Map');
});

it('withdraws the token on sign-out', async () => {
  const token = await becomeAFan();
  await open('/account');
  await pressText('Sign out');
  await press('Sign out');
  await screen.findByLabelText('Browse as guest');
  await server('signIn', 'stand-in@example.org', 'stand-in-token-2');
  const again = await server('request', 'POST', '/alerts/collect', {
    token: 'stand-in-token-2',
    body: { token },
  });
  expect(again.status).toBe(404);
  expect(phone.scheduledTasks.size).toBe(0);
});

describe('on the local channel', () => {
  let channel;
  const real = { ...pushChannel };
  beforeEach(() => Object.assign(pushChannel, (channel = createLocalPushChannel())));
  afterEach(() => Object.assign(pushChannel, real));

  it('asks for permission only after a first follow, and withdraws the token when it is taken back', async () => {
    await signIn();
    expect(channel.requestPermission).not.toHaveBeenCalled();
    await followTheClub();
    await expectRegistered(LOCAL_TOKEN, true);
    channel.setPermission('denied');
    await returnToApp();
    await expectRegistered(LOCAL_TOKEN, false);
    expect(channel.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('brings the event into the feed when an alert is fired by hand', async () => {
    await signIn();
    await screen.findByText('Known Trio');
    const fresh = jazz('Fresh');
    await server('addEvents', [fresh]);
    await act(async () =>
      channel.fire({ id: 'alert', eventId: fresh.id, title: 'Fresh', body: '' }),
    );
    await screen.findByText('Fresh');
  });
});
