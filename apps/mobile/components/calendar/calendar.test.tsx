import { makeEvent } from '@arts-events/domain/testing/factories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  asUser,
  open,
  press,
  pressText,
  returnToApp,
  server,
  signIn,
  startServer,
} from '../../testing/app';
import { phone } from '../../testing/phone';

const [FRIDAY, SATURDAY] = ['2027-01-09T01:00:00.000Z', '2027-01-10T01:00:00.000Z'];
const concert = makeEvent({ id: 'trio', title: 'Night Trio', startsAt: FRIDAY });
const play = makeEvent({ id: 'play', title: 'Two Chairs', occurrences: [FRIDAY, SATURDAY] });
const exhibition = makeEvent({
  id: 'prints',
  startsAt: '2026-12-01T05:00:00.000Z',
  endsAt: '2027-01-12T05:00:00.000Z',
  timePrecision: 'all-day',
});

const entries = () => [...phone.calendarEntries.values()];
const expectLinks = (links) =>
  waitFor(async () => expect(await asUser('GET', '/calendar-links')).toMatchObject(links));

async function addConcert() {
  await open('/events/trio');
  await press('Add to calendar');
  await screen.findByLabelText('Added');
  await expectLinks([{ eventId: 'trio', occurrenceAt: FRIDAY }]);
}

beforeEach(async () => {
  await startServer({ events: [concert, play, exhibition] });
  await signIn();
});

it('acceptance check 7: "Add to calendar" writes a device entry, and the button reads "Added"', async () => {
  await addConcert();
  expect(entries()).toMatchObject([
    {
      title: 'Night Trio',
      location: 'Corner Club, 1 Example St NW, Washington, DC',
      startDate: new Date(FRIDAY),
      endDate: new Date('2027-01-09T03:00:00.000Z'),
      timeZone: 'America/New_York',
    },
  ]);
  expect(screen.queryByLabelText('Add to calendar')).toBeNull();
});

it('adds the showing that is picked, and not twice', async () => {
  await open('/events/play');
  await press('Add to calendar');
  const saturday = ['button', { name: /^Sat, Jan 9/ }];
  fireEvent.press(await screen.findByRole(...saturday));
  await press('Added');
  await screen.findByLabelText('Remove Sat, Jan 9 · 8:00 PM');
  expect(screen.queryByRole(...saturday)).toBeNull();
  await expectLinks([{ occurrenceAt: SATURDAY }]);
  expect(entries()).toMatchObject([{ startDate: new Date(SATURDAY) }]);
});

it('adds a visit to an exhibition as one whole day', async () => {
  await open('/events/prints');
  await press('Add to calendar');
  await pressText('Sunday, January 10');
  await screen.findByLabelText('Added');
  const noon = new Date(2027, 0, 10, 12);
  expect(entries()).toMatchObject([{ allDay: true, startDate: noon, endDate: noon }]);
});

it('stops saying "Added" once the entry is deleted in the calendar app', async () => {
  await addConcert();
  phone.calendarEntries.clear();
  await returnToApp();
  await screen.findByLabelText('Add to calendar');
  await expectLinks([]);
});

it('explains a denied permission and links to Settings', async () => {
  phone.answers.calendar = false;
  await open('/events/trio');
  await press('Add to calendar');
  await screen.findByText('Calendar access is off');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(entries()).toEqual([]);
});

it.each([
  ['cancelled', { status: 'cancelled' }, /^Cancelled\. It’s still in your calendar/],
  ['moved', { startsAt: SATURDAY, occurrences: [SATURDAY] }, /The date or time changed/],
])(
  'flags a %s event in My plans, and removes its entry only when asked',
  async (_, change, news) => {
    await addConcert();
    await server('addEvents', [{ ...concert, ...change }]);
    await open('/plans');
    await screen.findByText(news);
    expect(entries()).toHaveLength(1);
    await pressText('Remove');
    await expectLinks([]);
    expect(entries()).toEqual([]);
  },
);
