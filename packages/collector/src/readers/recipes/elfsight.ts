import {
  addDays,
  clockTimeAt,
  dateAt,
  datesFrom,
  daysBetween,
  weekdayOf,
  zonedInstant,
} from '@arts-events/domain/time';
import type { Timing } from '../../dates/date-text';
import { textAt, textsAt } from '../json-path';
import type { JsonRecipe } from '../json-recipe';
import type { ReadContext } from '../reader';

const WEEKDAYS = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'];
const REACH_DAYS = 366;

/** Daily and weekly repeats that end on a date or never. Of any other, only the first date is sure. */
function repeat(first: Timing, item: unknown, { now, timeZone }: ReadContext): Timing | null {
  const period = textAt(item, 'repeatPeriod=custom.repeatFrequency|repeatPeriod') ?? '';
  const ends = textAt(item, 'repeatEnds') ?? 'never';
  if (!/^(daily|weekly(On)?)$/.test(period) || !/^(never|onDate)$/.test(ends)) return first;
  const interval = Number(textAt(item, 'repeatPeriod=custom.repeatInterval') ?? 1);
  const from = dateAt(first.startsAt, timeZone);
  const today = dateAt(now, timeZone);
  const until = textAt(item, 'repeatEnds=onDate.repeatEndsDate.date') ?? addDays(today, REACH_DAYS);
  const weekdays = textsAt(item, 'repeatWeeklyOnDays').map((day) => WEEKDAYS.indexOf(day));
  if (!weekdays.length) weekdays.push(weekdayOf(from));
  const skipped = textsAt(item, 'exceptions.originalDate')
    .filter((ms) => /^\d{13}$/.test(ms))
    .map((ms) => dateAt(+ms, timeZone));
  const falls = (date: string) =>
    period === 'daily'
      ? daysBetween(from, date) % interval === 0
      : weekdays.includes(weekdayOf(date)) &&
        Math.floor((daysBetween(from, date) + weekdayOf(from)) / 7) % interval === 0;
  const occurrences = datesFrom(addDays(today, -REACH_DAYS), 2 * REACH_DAYS)
    .filter((date) => date >= from && date <= until && falls(date) && !skipped.includes(date))
    .map((date) => zonedInstant(date, clockTimeAt(first.startsAt, timeZone), timeZone));
  const [startsAt] = occurrences;
  return startsAt ? { startsAt, occurrences, timePrecision: first.timePrecision } : first;
}

export const elfsight: JsonRecipe = {
  id: 'elfsight',
  items: 'data.widgets.*.data.settings.events',
  marker: 'start.date',
  title: 'name',
  start: ['start.date', 'start.time'],
  repeat,
  isAllDay: 'isAllDay',
  uid: 'id',
  url: 'buttonLink.value',
  image: 'image.url',
  description: 'description',
};
