import type { EntryTime } from '@arts-events/domain/plans';
import { REGION_ZONE } from '@arts-events/domain/time';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import type { DeviceCalendar } from './calendar-entry';

/** Android has no default calendar, and may list holidays and birthdays first. */
async function calendarToWrite(): Promise<Calendar.ExpoCalendar> {
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarSync();
  const writable = (await Calendar.getCalendars()).filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false,
  );
  const calendar = writable.find(({ isPrimary }) => isPrimary) ?? writable[0];
  if (!calendar) throw new Error('This phone has no calendar that can be written to.');
  return calendar;
}

function datesOf(time: EntryTime) {
  if (!time.isAllDay) {
    const [startDate, endDate] = [new Date(time.startsAt), new Date(time.endsAt)];
    return { startDate, endDate, timeZone: REGION_ZONE };
  }
  // iOS reads a whole day in the phone's own zone, and includes the end. Android wants UTC
  // midnights, and excludes it.
  if (Platform.OS === 'ios') {
    const noon = new Date(`${time.startDate}T12:00:00`);
    return { allDay: true, startDate: noon, endDate: noon };
  }
  const [startDate, endDate] = [new Date(time.startDate), new Date(time.endDate)];
  return { allDay: true, startDate, endDate, timeZone: 'UTC' };
}

/** For a deleted entry iOS throws its not-found error, and Android a TypeError on a null. */
const findEntry = (id: string) => Calendar.ExpoCalendarEvent.get(id).catch(() => null);

export const deviceCalendar: DeviceCalendar = {
  isEditable: true,

  // Write-only access would not let us check or remove the entry later.
  requestAccess: async () => (await Calendar.requestCalendarPermissions()).granted,

  async add({ title, location, url, time }) {
    const calendar = await calendarToWrite();
    return (await calendar.createEvent({ title, location, notes: url, ...datesOf(time) })).id;
  },

  isMissing: async (id) =>
    (await Calendar.getCalendarPermissions()).granted && (await findEntry(id)) === null,

  async remove(id) {
    await (await findEntry(id))?.delete();
  },
};
