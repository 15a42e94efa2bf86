import type { CalendarDate } from '@arts-events/domain/records';
import { DAY_MS, daysBetween, instantOf } from '@arts-events/domain/time';
import type { FullDay, Period } from './phrase';

export interface SettledDays {
  from?: CalendarDate;
  to?: CalendarDate;
}

/** Lists show more of the future than of the past, so a day past counts as two ahead. */
const PAST_WEIGHT = 2;
/** "Through May 17" is taken down soon after it closes. */
const CLOSED_WEIGHT = 5;
const LONGEST_STEP_FORWARD_DAYS = 150;
const LONGEST_STEP_BACK_DAYS = 60;
/** A jump of this much that lands on the coming fortnight starts a second list, not a new year. */
const RESTART_STEP_DAYS = 45;
const FORTNIGHT_DAYS = 14;
/** A weekday that fits only a list starting further ahead than this is a misprint. */
const FURTHEST_START_DAYS = 330;
const YEAR_DAYS = 365;
/** Nobody lists a day this far off without its year: the list's order has misled. */
const FURTHEST_GUESS_DAYS = 2.5 * YEAR_DAYS;

const dayNumber = ({ month, day }: FullDay, year: number): number =>
  Date.UTC(year, month - 1, day) / DAY_MS;

const weekdayIn = (day: FullDay, year: number): number =>
  new Date(dayNumber(day, year) * DAY_MS).getUTCDay();

function dateOf(day: FullDay, year: number): CalendarDate | undefined {
  const date = instantOf(dayNumber(day, year) * DAY_MS).slice(0, 10);
  return Number(date.slice(8)) === day.day ? date : undefined;
}

/** A period whose last day falls `years` after its first, and its first `offset` after its run's. */
interface Entry {
  period: Period;
  first: FullDay;
  last: FullDay;
  years: number;
  statedYear?: number;
  offset: number;
}

function entryOf(period: Period): Entry | null {
  const [first, last] = [period.from ?? period.to, period.to ?? period.from];
  if (!first || !last) return null;
  const wraps = dayNumber(last, 2000) < dayNumber(first, 2000) ? 1 : 0;
  const years = first.year && last.year ? last.year - first.year : wraps;
  const statedYear = first.year ?? (last.year && last.year - years);
  return { period, first, last, years, statedYear, offset: 0 };
}

/** Splits a list where its order breaks, and counts the New Years that each run crosses. */
function runsOf(entries: Entry[], today: CalendarDate): Entry[][] {
  const todayInYear = Date.parse(`2000${today.slice(4)}`) / DAY_MS;
  const runs: Entry[][] = [];
  for (const entry of entries) {
    const run = runs.at(-1);
    const previous = run?.at(-1);
    const inYear = dayNumber(entry.first, 2000);
    const jump = previous ? inYear - dayNumber(previous.first, 2000) : 0;
    const turn = -Math.round(jump / YEAR_DAYS);
    const step = jump + turn * YEAR_DAYS;
    const isSoon = (inYear - todayInYear + YEAR_DAYS + 1) % (YEAR_DAYS + 1) < FORTNIGHT_DAYS;
    const furthest = isSoon ? RESTART_STEP_DAYS : LONGEST_STEP_FORWARD_DAYS;
    const isInOrder = step <= furthest && step >= -LONGEST_STEP_BACK_DAYS;
    if (run && previous?.period.from && entry.period.from && isInOrder) {
      entry.offset = previous.offset + turn;
      run.push(entry);
    } else runs.push([entry]);
  }
  return runs;
}

/** Above zero when most of the run's stated years and weekdays fit its starting in `year`. */
function agreement(run: Entry[], year: number): number {
  const vote = (stated: number | undefined, actual: number) =>
    stated === undefined ? 0 : stated === actual ? 1 : -0.9;
  return run.reduce(
    (sum, { first, last, years, statedYear, offset }) =>
      sum +
      2 * vote(statedYear, year + offset) +
      vote(first.weekday, weekdayIn(first, year + offset)) +
      vote(last.weekday, weekdayIn(last, year + offset + years)),
    0,
  );
}

function remoteness(run: Entry[], year: number, today: number): number {
  const distances = run.map(({ period, first, last, years, offset }) => {
    const ahead = dayNumber(first, year + offset) - today;
    const past = today - dayNumber(last, year + offset + years);
    return Math.max(0, ahead, past * (period.from ? PAST_WEIGHT : CLOSED_WEIGHT));
  });
  const mean = distances.reduce((sum, distance) => sum + distance, 0) / distances.length;
  const isAhead = run.map(({ first, offset }) => dayNumber(first, year + offset) >= today);
  const spansToday = isAhead.includes(true) && isAhead.includes(false);
  return mean + (spansToday ? 0 : 2 * distances.reduce((a, b) => Math.min(a, b)));
}

function firstYearOf(run: Entry[], today: CalendarDate): number {
  const [thisYear, todayNumber] = [Number(today.slice(0, 4)), Date.parse(today) / DAY_MS];
  const stated = run.find(({ statedYear }) => statedYear);
  const near = [-2, -1, 0, 1].map((shift) => thisYear + shift);
  const years = near
    .map((year) => ({ year, cost: remoteness(run, year, todayNumber) }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ year }) => year);
  if (stated?.statedYear) years.unshift(stated.statedYear - stated.offset);
  const isCredible = (year: number) =>
    Boolean(stated) ||
    run.some(
      ({ first, offset }) => dayNumber(first, year + offset) - todayNumber <= FURTHEST_START_DAYS,
    );
  return years.find((year) => agreement(run, year) > 0 && isCredible(year)) ?? years[0] ?? thisYear;
}

/** A weekday overrules the list's order only where the order would put the day far from today. */
function yearOf(entry: Entry, firstYear: number, today: CalendarDate): number {
  if (entry.statedYear) return entry.statedYear;
  const year = firstYear + entry.offset;
  const lone = [{ ...entry, offset: 0 }];
  if (agreement(lone, year) >= 0) return year;
  const isFar = Math.abs(dayNumber(entry.first, year) - Date.parse(today) / DAY_MS) > YEAR_DAYS / 2;
  return isFar ? firstYearOf(lone, today) : year;
}

/** Gives each period of a list, in the list's order, its dates. One that names no real day gets none. */
export function settleYears(periods: Period[], today: CalendarDate): Map<Period, SettledDays> {
  const settled = new Map<Period, SettledDays>();
  for (const run of runsOf(
    periods.flatMap((period) => entryOf(period) ?? []),
    today,
  )) {
    const firstYear = firstYearOf(run, today);
    for (const entry of run) {
      const year = yearOf(entry, firstYear, today);
      const [from, to] = [dateOf(entry.first, year), dateOf(entry.last, year + entry.years)];
      if (!from || !to || to < from) continue;
      if (!entry.statedYear && daysBetween(today, from) > FURTHEST_GUESS_DAYS) continue;
      settled.set(entry.period, { from: entry.period.from && from, to: entry.period.to && to });
    }
  }
  return settled;
}
