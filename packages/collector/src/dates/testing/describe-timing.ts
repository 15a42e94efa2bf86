import { clockTimeAt, dateAt } from '@arts-events/domain/time';
import type { ReadContext } from '../../readers/reader';
import type { Timing } from '../timing';

export const noonOn = (date: string, timeZone = 'America/New_York'): ReadContext => ({
  now: new Date(`${date}T16:00:00Z`),
  timeZone,
});

/** "2026-10-03 19:00, 2026-10-04 14:00" for showings, and "2026-10-03..2026-11-01" for a span. */
export function describeTiming(timing: Timing | null, zone = 'America/New_York'): string | null {
  if (!timing) return null;
  const { startsAt, endsAt, occurrences, timePrecision, isStartUnknown } = timing;
  if (timePrecision === 'all-day' && endsAt && !occurrences) {
    return `${isStartUnknown ? '' : dateAt(startsAt, zone)}..${dateAt(+endsAt - 1, zone)}`;
  }
  const clock = (start: Date) => (timePrecision === 'exact' ? ` ${clockTimeAt(start, zone)}` : '');
  return (occurrences ?? [startsAt])
    .map((start) => `${dateAt(start, zone)}${clock(start)}`)
    .join(', ');
}
