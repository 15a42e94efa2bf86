import type { CalendarDate } from '@arts-events/domain/records';
import { addDays, weekdayOf } from '@arts-events/domain/time';
import { isCue, isDash, type Part } from './parts';

/** "Every Thursday", "Tue–Sun" or "first and third Wednesday". */
export interface Repeat {
  weekdays: number[];
  /** Which of the month's weeks, -1 being the last. Empty for all of them. */
  weeks: number[];
  /** "Every other Friday" and "select Sundays" do not say which. */
  isVague: boolean;
  /** Does it say that it recurs? "Fri & Sat" alone may only name the days of a range. */
  isStated: boolean;
}

const DAYS_IN_WEEK = 7;

function weekOf(part: Part | undefined): number | undefined {
  if (part?.kind === 'nth') return part.value;
  return part?.kind === 'number' && part.isOrdinal && part.value <= 5 ? part.value : undefined;
}

function weeksBefore(parts: Part[], at: number): number[] {
  const weeks = [];
  for (let back = at - 1; back >= 0; back -= 1) {
    const week = weekOf(parts[back]);
    if (week !== undefined) weeks.push(week);
    else if (parts[back]?.kind !== 'and' && parts[back]?.kind !== 'comma') break;
  }
  return weeks;
}

export function repeatOf(parts: Part[]): Repeat | undefined {
  const weekdays = new Set<number>();
  const weeks = new Set<number>();
  let isStated = parts.some((part) => isCue(part, 'every'));
  for (const [at, part] of parts.entries()) {
    if (part.kind !== 'weekday' || parts[at + 1]?.kind === 'word') continue;
    const first = parts[at - 2];
    const from = first?.kind === 'weekday' && isDash(parts[at - 1]) ? first.weekday : part.weekday;
    for (let day = from; day !== part.weekday; day = (day + 1) % DAYS_IN_WEEK) weekdays.add(day);
    weekdays.add(part.weekday);
    for (const week of weeksBefore(parts, at)) weeks.add(week);
    isStated ||= part.isPlural;
  }
  if (weekdays.size === 0) return undefined;
  const isVague = parts.some((part) => isCue(part, 'other'));
  return {
    weekdays: [...weekdays],
    weeks: [...weeks],
    isVague,
    isStated: isStated || weeks.size > 0,
  };
}

export function repeatsOn({ weekdays, weeks }: Repeat, date: CalendarDate): boolean {
  if (!weekdays.includes(weekdayOf(date))) return false;
  const isLast = addDays(date, DAYS_IN_WEEK).slice(0, 7) !== date.slice(0, 7);
  const week = Math.ceil(Number(date.slice(8)) / DAYS_IN_WEEK);
  return weeks.length === 0 || weeks.includes(week) || (isLast && weeks.includes(-1));
}
