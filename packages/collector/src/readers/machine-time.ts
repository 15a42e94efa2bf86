import {
  addDays,
  DAY_MS,
  dateAt,
  HOUR_MS,
  MINUTE_MS,
  isCalendarDate,
  zonedInstant,
} from '@arts-events/domain/time';
import type { Timing } from '../dates/date-text';

export interface Stamp {
  at: Date;
  hasTime: boolean;
}

const ISO =
  /^(\d{4})-?(\d\d?)-?(\d\d?)(?:[T ]?(\d\d?):?(\d\d)(?::?\d\d(?:\.\d+)?)? ?(Z|[+-]\d\d?(?::?\d\d)?)?|T)?$/;
const two = (digits: string) => digits.padStart(2, '0');

function offsetOf(written: string): string {
  const [, sign, hours = '', minutes = '00'] = /^([+-])(\d\d?):?(\d\d)?$/.exec(written) ?? [];
  return sign ? `${sign}${two(hours)}:${minutes}` : 'Z';
}

/** Reads ISO 8601 in its loose forms, or epoch milliseconds, to the minute. */
export function readStamp(text: string | undefined, zone: string): Stamp | null {
  if (!text) return null;
  if (/^\d{13}$/.test(text)) return { at: new Date(+text - (+text % MINUTE_MS)), hasTime: true };
  const [, year, month = '', day = '', hour, minute, offset] = ISO.exec(text.trim()) ?? [];
  const date = `${year}-${two(month)}-${two(day)}`;
  if (!isCalendarDate(date) || date < '1900' || date > '2999') return null;
  if (!hour) return { at: zonedInstant(date, '00:00', zone), hasTime: false };
  const time = `${two(hour)}:${minute}`;
  const written = new Date(`${date}T${time}${offsetOf(offset ?? 'Z')}`);
  if (Number.isNaN(+written)) return null;
  return { at: offset ? written : zonedInstant(date, time, zone), hasTime: true };
}

/** An end that has no time, like that of an all-day event, names the last day. */
export function timingBetween(
  start: Stamp,
  end: Stamp | null,
  zone: string,
  isAllDay = false,
): Timing {
  const midnight = (at: Date, days: number) =>
    zonedInstant(addDays(dateAt(at, zone), days), '00:00', zone);
  const last = end && end.at > start.at ? end : null;
  const lastMoment = last && new Date(+last.at - Number(last.hasTime));
  const dayEnd = midnight(lastMoment ?? start.at, 1);
  const startsAt = midnight(start.at, 0);
  // Calendars write midnight to 23:59 for an event that has no time.
  const fillsDays = +start.at === +startsAt && last && +dayEnd - +last.at <= MINUTE_MS;
  if (isAllDay || fillsDays) return { startsAt, endsAt: dayEnd, timePrecision: 'all-day' };
  if (!start.hasTime) return { startsAt, timePrecision: 'unknown' };
  const endsAt = last ? (last.hasTime ? last.at : dayEnd) : undefined;
  return { startsAt: start.at, endsAt, timePrecision: 'exact' };
}

export function readTiming(
  start: string | undefined,
  end: string | undefined,
  zone: string,
  isAllDay = false,
): Timing | null {
  const stamp = readStamp(start, zone);
  return stamp && timingBetween(stamp, readStamp(end, zone), zone, isAllDay);
}

/** The length of an ISO 8601 duration, or 0. */
export function durationMsOf(text = ''): number {
  const parts =
    /^P(?:(\d{1,3})W)?(?:(\d{1,4})D)?(?:T(?:(\d{1,4})H)?(?:(\d{1,5})M)?)?/.exec(text) ?? [];
  return [7 * DAY_MS, DAY_MS, HOUR_MS, MINUTE_MS].reduce(
    (sum, unitMs, index) => sum + unitMs * Number(parts[index + 1] ?? 0),
    0,
  );
}
