import { formatInTimeZone } from 'date-fns-tz';
import type { CalendarDate, ClockTime, Instant } from './records';

export const REGION_ZONE = 'America/New_York';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Clock = () => Date;
export type Moment = Date | Instant | number;

export const msOf = (moment: Moment): number =>
  typeof moment === 'string' ? Date.parse(moment) : +moment;

export const instantOf = (moment: Moment): Instant => new Date(moment).toISOString();

// Only the offset is taken from date-fns-tz. Its wall-clock functions pass through the device's
// own zone, and are an hour wrong while that zone's clocks change.
function lookUpOffsetMs(ms: number, zone: string): number {
  return -Date.parse(`1970-01-01T00:00:00${formatInTimeZone(ms, zone, 'xxx')}`);
}

const offsetsByZone = new Map<string, Map<number, number>>();

function offsetAtDayStart(day: number, zone: string): number {
  let offsets = offsetsByZone.get(zone);
  if (!offsets) offsetsByZone.set(zone, (offsets = new Map<number, number>()));
  let offset = offsets.get(day);
  if (offset === undefined) offsets.set(day, (offset = lookUpOffsetMs(day * DAY_MS, zone)));
  return offset;
}

/** Intl is slow, on phones above all, so it is asked per instant only on days when clocks change. */
function offsetMs(ms: number, zone: string): number {
  const day = Math.floor(ms / DAY_MS);
  const offset = offsetAtDayStart(day, zone);
  return offset === offsetAtDayStart(day + 1, zone) ? offset : lookUpOffsetMs(ms, zone);
}

function wallClockMs(moment: Moment, zone: string): number {
  const ms = msOf(moment);
  return ms + offsetMs(ms, zone);
}

const datesByDay = new Map<number, CalendarDate>();

export function dateAt(moment: Moment, zone = REGION_ZONE): CalendarDate {
  const day = Math.floor(wallClockMs(moment, zone) / DAY_MS);
  let date = datesByDay.get(day);
  if (!date) datesByDay.set(day, (date = instantOf(day * DAY_MS).slice(0, 10)));
  return date;
}

export const clockTimeAt = (moment: Moment, zone = REGION_ZONE): ClockTime =>
  instantOf(wallClockMs(moment, zone)).slice(11, 16);

/**
 * The instant at which a zone's clocks show this date and time. As in RFC 5545, a repeated time is
 * its first instance and a skipped one is read with the offset before the gap.
 */
export function zonedInstant(
  date: CalendarDate,
  time: ClockTime = '00:00',
  zone = REGION_ZONE,
): Date {
  const wall = Date.parse(`${date}T${time}Z`);
  const [before, after] = [offsetMs(wall - DAY_MS, zone), offsetMs(wall + DAY_MS, zone)];
  const fits = (offset: number) => offsetMs(wall - offset, zone) === offset;
  return new Date(wall - (fits(before) || !fits(after) ? before : after));
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text) === true;
}

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  instantOf(Date.parse(date) + days * DAY_MS).slice(0, 10);

export const daysBetween = (from: CalendarDate, to: CalendarDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (date: CalendarDate): number => new Date(date).getUTCDay();

export const datesFrom = (from: CalendarDate, count: number): CalendarDate[] =>
  Array.from({ length: count }, (_, day) => addDays(from, day));
