import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate, Category, ClockTime, Instant, Region, TimePrecision } from './records';
import { isSpan, lastDateOf, type Scheduled } from './schedule';
import { clockTimeAt, dateAt } from './time';

export const CATEGORY_LABELS: Record<Category, string> = {
  exhibition: 'Exhibition',
  concert: 'Concert',
  theater: 'Theater',
  comedy: 'Comedy',
  film: 'Film',
  talk: 'Talk',
  other: 'Other',
};

export const REGION_LABELS: Record<Region, string> = {
  DC: 'Washington DC',
  NOVA: 'Northern Virginia',
  MD: 'Suburban Maryland',
};

/** "Friday, January 8", or any other date-fns pattern. */
export const formatDate = (date: CalendarDate, pattern = 'EEEE, MMMM d'): string =>
  format(parseISO(date), pattern);

/** "8:00 PM" */
export const formatClockTime = (time: ClockTime): string =>
  format(parseISO(`2000-01-01T${time}`), 'h:mm a');

/** "2:00 PM, 8:00 PM" in New York time, and never an invented midnight. */
export function formatTimes(times: Instant[], precision: TimePrecision): string {
  if (precision !== 'exact') return precision === 'all-day' ? 'All day' : 'Time not listed';
  return times.map((time) => formatClockTime(clockTimeAt(time))).join(', ');
}

/** "Fri, Jan 8 · 8:00 PM" */
export function formatOccurrence(occurrence: Instant, precision: TimePrecision): string {
  return `${formatDate(dateAt(occurrence), 'EEE, MMM d')} · ${formatTimes([occurrence], precision)}`;
}

/** What a card says under a day's heading, given that day's starts. */
export function formatWhen(event: Scheduled, times: Instant[]): string {
  if (!isSpan(event)) return formatTimes(times, event.timePrecision);
  const through = `Through ${formatDate(lastDateOf(event), 'MMM d, yyyy')}`;
  const hasOpeningTime = event.timePrecision === 'exact' && times.length > 0;
  return hasOpeningTime ? `${formatTimes(times, 'exact')} · ${through}` : through;
}

/** One showing, away from any day's heading. An exhibition is "Jan 8 – Mar 3, 2027". */
export function formatShowing(event: Scheduled, occurrence: Instant): string {
  if (!isSpan(event)) return formatOccurrence(occurrence, event.timePrecision);
  const [first, last] = [dateAt(event.startsAt), lastDateOf(event)];
  const isSameYear = first.slice(0, 4) === last.slice(0, 4);
  const opening = formatDate(first, isSameYear ? 'MMM d' : 'MMM d, yyyy');
  return `${opening} – ${formatDate(last, 'MMM d, yyyy')}`;
}
