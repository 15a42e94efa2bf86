import { type DayPart, isCue, isDash, type Part, partsOf, type WrittenDay } from './parts';
import { type Repeat, repeatOf } from './repeat';
import { timesOf, type WrittenTime } from './times';
import { tokenize } from './tokens';

export type FullDay = WrittenDay & { month: number };

/** One day or one range, with the times written beside it. */
export interface Period {
  /** Absent in "Through May 17". */
  from?: FullDay;
  to?: FullDay;
  /** "Opens May 17" and "From May 17". */
  isOpenEnded?: boolean;
  times: WrittenTime[];
}

/** What a text says, before any year is settled. */
export interface Phrase {
  periods: Period[];
  /** The times of a text that names no day. */
  times: WrittenTime[];
  repeat?: Repeat;
  isAllDay: boolean;
}

export const isFullDay = (part: Part | undefined): part is DayPart & FullDay =>
  part?.kind === 'day' && part.month !== undefined;

/** Figures are read month first in the Americas and day first elsewhere. */
export const isDayFirstIn = (timeZone: string): boolean =>
  !/^(?:America|US|Pacific\/Honolulu|UTC)/.test(timeZone);

interface Draft extends Omit<Period, 'times'> {
  before: Part[];
  after: Part[];
}

/** Only times may stand between a range's first day and its dash. */
function closesRange(last: Draft | undefined, between: Part[]): boolean {
  if (!last?.from || last.to || !isDash(between.findLast(({ kind }) => kind !== 'comma')))
    return false;
  const dashes = between.filter(isDash).length;
  const times = between.filter(({ kind }) => kind === 'time').length;
  return between.every(({ kind }) => kind !== 'word') && times <= 1 && dashes <= 2;
}

function draftsOf(parts: Part[]): Draft[] {
  const drafts: Draft[] = [];
  let between: Part[] = [];
  for (const part of parts) {
    if (!isFullDay(part)) {
      between.push(part);
      continue;
    }
    const last = drafts.at(-1);
    const [before, after] = [between, []];
    if (last && closesRange(last, between)) {
      last.to = part;
      if (!hasTime(between)) between.length = 0;
      continue;
    }
    if (isCue(before.at(-1), 'until')) drafts.push({ to: part, before, after });
    else drafts.push({ from: part, isOpenEnded: isCue(before.at(-1), 'opens'), before, after });
    between = after;
  }
  return drafts;
}

const hasTime = (parts: Part[]): boolean => parts.some(({ kind }) => kind === 'time');

/** Times follow their day, unless the text opens with one and does not close with one. */
function periodsOf(drafts: Draft[]): Period[] {
  const lead = drafts[0]?.before ?? [];
  const doTimesLead = hasTime(lead) && !hasTime(drafts.at(-1)?.after ?? []);
  const periods = drafts.map(({ before, after, ...days }, at) => {
    const own = doTimesLead ? before : at === 0 ? [...lead, ...after] : after;
    return { ...days, times: timesOf(own) };
  });
  // "Oct 3 & 4, 8pm": a day without times shares those of the day that it is listed with.
  const [ordered, side] = doTimesLead
    ? [periods, 'before' as const]
    : [periods.toReversed(), 'after' as const];
  const gaps = (doTimesLead ? drafts : drafts.toReversed()).map((draft) => draft[side]);
  for (const [at, period] of ordered.entries()) {
    const isListed = gaps[at]?.every(({ kind }) => kind === 'and' || kind === 'comma');
    if (isListed && period.times.length === 0) period.times = ordered[at - 1]?.times ?? [];
  }
  return periods;
}

export function phraseOf(parts: Part[]): Phrase {
  const periods = periodsOf(draftsOf(parts));
  return {
    periods,
    times: periods.length === 0 ? timesOf(parts) : [],
    repeat: repeatOf(parts),
    isAllDay: parts.some((part) => isCue(part, 'all-day', 'daily')),
  };
}

export const parsePhrase = (text: string, timeZone: string): Phrase =>
  phraseOf(partsOf(tokenize(text), isDayFirstIn(timeZone)));
