import ical from 'ical-generator';
import type { CalendarEntry } from './calendar-entry';

export function toIcs(id: string, { title, location, url, time }: CalendarEntry): string {
  const [start, end] = time.isAllDay
    ? [time.startDate, time.endDate]
    : [time.startsAt, time.endsAt];
  return ical({
    prodId: { company: 'Arts Events', product: 'App' },
    events: [{ id, summary: title, location, url, start, end, allDay: time.isAllDay }],
  }).toString();
}
