import type { CalendarDate } from '@arts-events/domain/records';
import { addDays, dateAt, datesFrom, daysBetween, zonedInstant } from '@arts-events/domain/time';
import type { Listing } from '../listing';
import type { ReadContext } from '../readers/reader';
import type { Period, Phrase } from './phrase';
import { type Repeat, repeatsOn } from './repeat';
import type { WrittenTime } from './times';
import type { SettledDays } from './years';

export type Timing = Pick<
  Listing,
  'startsAt' | 'endsAt' | 'occurrences' | 'timePrecision' | 'isStartUnknown'
>;

export type SettledPeriod = Omit<Period, 'from' | 'to'> & SettledDays;

const HORIZON_DAYS = 365;
/** "Every Friday" does not say when it stops, and the page is read again long before this runs out. */
const OPEN_RULE_DAYS = 90;
const MOST_OCCURRENCES = 2000;
/** "Oct 3–5, 8pm" is three evenings. A longer range with a time does not say which days are dark. */
const LONGEST_NIGHTLY_DAYS = 3;
const SMALL_HOURS_END = '06:00';

interface Showing {
  date: CalendarDate;
  time?: WrittenTime;
}

const showingsOn = (dates: CalendarDate[], times: WrittenTime[]): Showing[] =>
  dates.flatMap((date) => (times.length > 0 ? times.map((time) => ({ date, time })) : [{ date }]));

function endOf({ date, time }: Showing, isAllDay: boolean, zone: string): Date | undefined {
  if (!time) return isAllDay ? zonedInstant(addDays(date, 1), '00:00', zone) : undefined;
  if (!time.end || time.end === time.start) return undefined;
  return zonedInstant(time.end > time.start ? date : addDays(date, 1), time.end, zone);
}

/** A time in the small hours after an evening's is when it ends, though no dash says so. */
function withoutClosingTimes(showings: Showing[]): Showing[] {
  const isNight = ({ time }: Showing) => time !== undefined && time.start < SMALL_HOURS_END;
  const evenings = new Set(showings.filter((one) => !isNight(one)).map(({ date }) => date));
  return showings.filter((one) => !isNight(one) || !evenings.has(addDays(one.date, -1)));
}

/** Where only some days have a time, the others are left out rather than shown at midnight. */
function timingOfShowings(all: Showing[], isAllDay: boolean, zone: string): Timing | null {
  const timed = withoutClosingTimes(all.filter(({ time }) => time));
  const byStart = new Map(
    (timed.length > 0 ? timed : all)
      .slice(0, MOST_OCCURRENCES)
      .map((showing) => [+zonedInstant(showing.date, showing.time?.start, zone), showing]),
  );
  const ordered = [...byStart].sort(([a], [b]) => a - b);
  const occurrences = ordered.map(([start]) => new Date(start));
  const [startsAt, last] = [occurrences[0], ordered.at(-1)?.[1]];
  if (!startsAt || !last) return null;
  const endsAt = endOf(last, isAllDay, zone);
  return {
    startsAt,
    ...(endsAt && { endsAt }),
    ...(occurrences.length > 1 && { occurrences }),
    timePrecision: last.time ? 'exact' : isAllDay ? 'all-day' : 'unknown',
  };
}

function timingOfSpan(
  from: CalendarDate | undefined,
  to: CalendarDate,
  context: ReadContext,
): Timing {
  const today = dateAt(context.now, context.timeZone);
  return {
    startsAt: zonedInstant(from ?? (to < today ? to : today), '00:00', context.timeZone),
    endsAt: zonedInstant(addDays(to, 1), '00:00', context.timeZone),
    timePrecision: 'all-day',
    ...(!from && { isStartUnknown: true }),
  };
}

/** "Previews begin Oct 2. Closes Nov 20" gives a range's two ends apart. */
function openingOf(periods: SettledPeriod[], last: CalendarDate): CalendarDate | undefined {
  return periods.find(({ from, isOpenEnded }) => isOpenEnded && from && from < last)?.from;
}

function repeatedDates(repeat: Repeat, { from, to }: SettledDays, today: CalendarDate) {
  const [earliest, horizon] = [addDays(today, -HORIZON_DAYS), addDays(today, HORIZON_DAYS)];
  const first = from && from < earliest ? earliest : (from ?? today);
  const last = to ?? addDays(first > today ? first : today, OPEN_RULE_DAYS);
  const count = daysBetween(first, last < horizon ? last : horizon) + 1;
  return datesFrom(first, Math.max(0, count)).filter((date) => repeatsOn(repeat, date));
}

/** The showings of a range that is not simply open from its first day to its last. */
function showingsOfRange({ from, to, times }: SettledPeriod): Showing[] | null {
  if (!from || !to) return null;
  const [days, time] = [daysBetween(from, to) + 1, times[0]];
  const isOvernight =
    days === 2 && time?.end && time.end <= SMALL_HOURS_END && time.start > time.end;
  if (days === 1 || isOvernight) return showingsOn([from], times);
  return time && days <= LONGEST_NIGHTLY_DAYS ? showingsOn(datesFrom(from, days), times) : null;
}

export function timingOf(
  phrase: Phrase,
  periods: SettledPeriod[],
  context: ReadContext,
): Timing | null {
  const { repeat, isAllDay } = phrase;
  const today = dateAt(context.now, context.timeZone);
  const fromShowings = (showings: Showing[]) =>
    timingOfShowings(showings, isAllDay, context.timeZone);
  const range = periods.find((period) => period.to && !showingsOfRange(period));
  const bounds = range ?? periods.find(({ isOpenEnded }) => isOpenEnded);
  const times = bounds?.times ?? phrase.times;
  const isGalleryHours = (repeat?.weekdays.length ?? 0) > 3 && times.every(({ end }) => end);
  if (repeat && !repeat.isVague && !isGalleryHours) {
    const isBounded = range !== undefined && (repeat.isStated || times.length > 0);
    if (isBounded || (repeat.isStated && (bounds || phrase.periods.length === 0))) {
      return fromShowings(showingsOn(repeatedDates(repeat, bounds ?? {}, today), times));
    }
  }
  if (range?.to)
    return repeat?.isVague
      ? null
      : timingOfSpan(range.from ?? openingOf(periods, range.to), range.to, context);
  return fromShowings(
    periods.flatMap(
      (period) =>
        showingsOfRange(period) ?? showingsOn(period.from ? [period.from] : [], period.times),
    ),
  );
}
