import { DOWNTOWN_DC } from '@arts-events/domain/geo';
import { makeEvent } from '@arts-events/domain/testing/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { browseAsGuest, open, press, pressText, startServer } from '../testing/app';
import { phone } from '../testing/phone';

const TONIGHT = '2027-01-07T01:00:00.000Z';
const NEAR_THE_CLUB = { latitude: 38.9085, longitude: -77.0219 };

const venues = [
  { id: 'corner-club', name: 'Corner Club' },
  { id: 'far-hall', name: 'Far Hall', lat: 38.89, lon: -77.04 },
  { id: 'upstairs', name: 'Upstairs', lat: 38.9, lon: -77.01 },
  { id: 'downstairs', name: 'Downstairs', lat: 38.9, lon: -77.01 },
];
const events = [
  makeEvent({ title: 'Night Trio', startsAt: TONIGHT }),
  makeEvent({ title: 'Late Set', startsAt: TONIGHT }),
  ...['far-hall', 'upstairs', 'downstairs'].map((venueId) =>
    makeEvent({ venueId, startsAt: TONIGHT }),
  ),
  makeEvent({ id: 'spring', venueId: 'far-hall', startsAt: '2027-04-03T00:00:00.000Z' }),
];

const expectCenter = (center) => waitFor(() => expect(phone.region).toMatchObject(center));
const DC = { latitude: DOWNTOWN_DC.lat, longitude: DOWNTOWN_DC.lon };

beforeEach(async () => {
  await startServer({ events, region: { venues } });
  await browseAsGuest();
});

afterEach(() => void (Platform.OS = 'ios'));

it('acceptance check 9: with location denied, the Map centers on DC and shows no walking chip', async () => {
  phone.answers.location = false;
  phone.position = NEAR_THE_CLUB;
  await press('Map');
  await press('Corner Club, 2 events');
  await screen.findByText('Late Set');
  expect(phone.permissions.location).toBe(false);
  expect(phone.region).toMatchObject(DC);
  expect(screen.queryByText(/walk|\d km/, { includeHiddenElements: true })).toBeNull();
});

it('centers on the person, narrows to a walk, and never sends where they are', async () => {
  const requests = jest.spyOn(globalThis, 'fetch');
  phone.position = NEAR_THE_CLUB;
  await press('Map');
  await expectCenter(NEAR_THE_CLUB);
  await press('10-minute walk');
  await screen.findByLabelText('2 events at 1 venue');
  await press('Corner Club, 2 events');
  await screen.findByText('6 min walk');
  expect(JSON.stringify(requests.mock.calls)).not.toMatch(/38\.9|77\.0/);
});

it('offers someone far away a way back to DC', async () => {
  phone.position = { latitude: 40.71, longitude: -74 };
  await press('Map');
  await expectCenter(phone.position);
  await press('Back to DC');
  await expectCenter(DC);
});

it('lists venues that share a building, which no zoom would part', async () => {
  await press('Map');
  await press('Group of 2 venues');
  await pressText('Upstairs');
  await screen.findByText('About this venue');
});

it('"Show on map" goes to the next date, even beyond the cached days, and lifts the radius', async () => {
  phone.position = NEAR_THE_CLUB;
  await press('Map');
  await press('10-minute walk');
  await open('/events/spring');
  await press('Show on map');
  await screen.findByLabelText('Far Hall, 1 event');
  await expectCenter({ latitude: 38.89, longitude: -77.04 });
  expect(screen.getByLabelText('Day: Fri, Apr 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('10-minute walk')).not.toBeChecked();
});

it('lists the venues on an Android build that has no map key', async () => {
  Platform.OS = 'android';
  await press('Map');
  await screen.findByText('This build has no map');
  await press('5 events at 4 venues');
  await pressText('Corner Club');
  expect(await screen.findByText('Late Set')).toBeOnTheScreen();
});
