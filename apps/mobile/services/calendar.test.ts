import { Platform } from 'react-native';
import { phone, resetPhone } from '../testing/phone';
import { deviceCalendar } from './calendar';

const time = { isAllDay: true, startDate: '2027-03-14', endDate: '2027-03-15' };
const visit = { title: 'Prints', location: '', url: 'https://arts.example/e/prints', time };

beforeEach(() => {
  resetPhone();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it('writes a whole day on Android as UTC midnights, to a calendar that can be edited', async () => {
  phone.calendars.unshift({ id: 'holidays', allowsModifications: false });
  const id = await deviceCalendar.add(visit);
  expect(phone.calendarEntries.get(id)).toMatchObject({
    calendarId: 'personal',
    startDate: new Date('2027-03-14T00:00:00Z'),
    endDate: new Date('2027-03-15T00:00:00Z'),
    timeZone: 'UTC',
  });
});

it('fails when no calendar can be edited', async () => {
  phone.calendars = [];
  await expect(deviceCalendar.add(visit)).rejects.toThrow('no calendar');
});

it('does not call an entry missing when the calendar cannot be read', async () => {
  expect(await deviceCalendar.isMissing('gone')).toBe(false);
  await deviceCalendar.requestAccess();
  expect(await deviceCalendar.isMissing('gone')).toBe(true);
});
