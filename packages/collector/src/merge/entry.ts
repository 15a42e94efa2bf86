import type { CalendarDate, ClockTime, Instant } from '@arts-events/domain/records';
import { isSpan, lastDateOf } from '@arts-events/domain/schedule';
import { clockTimeAt, dateAt, HOUR_MS, instantOf, msOf } from '@arts-events/domain/time';
import type { Source } from '../catalog/catalog';
import { fullListing, scheduleOf, type TrackedListing } from '../source/tracked';
import type { Prepared, Preparer } from './prepare';
import { productionKey, type Showing } from './same-event';

const ROLE_ORDER: Source['role'][] = ['venue', 'tickets', 'calendar'];
/** An exhibition's timed entry gives its opening hours if it lasts longer than any tour would. */
const OPENING_HOURS_MS = 3.5 * HOUR_MS;

/** A tracked listing, ready to be merged. */
export interface Entry extends Prepared {
  /** Unique among all sources. */
  id: string;
  source: Source;
  /** Lower is more to be believed. */
  rank: number;
  production: string;
  newsAt: Instant | undefined;
  isMissed: boolean;
}

/** One start of an entry. A span, such as an exhibition, is one slot of many days. */
export interface Slot extends Showing {
  entry: Entry;
  startsAt: Instant;
  endsAt: Instant | null;
  lastDate: CalendarDate;
  isSpan: boolean;
  /** A day on which an exhibition is open, rather than something that happens in it. */
  isOpenDay: boolean;
}

export function entryOf(tracked: TrackedListing, source: Source, prepare: Preparer): Entry | null {
  const prepared = tracked.isGone ? null : prepare(fullListing(tracked), source);
  if (!prepared) return null;
  // A venue's site speaks for itself, but only at second hand for a show that it puts on elsewhere.
  const isAway = !source.venueIds.includes(prepared.venueId);
  return {
    ...prepared,
    id: `${source.id}/${tracked.id}`,
    source,
    rank: isAway ? ROLE_ORDER.length : ROLE_ORDER.indexOf(source.role),
    production: productionKey(prepared.listing.title),
    newsAt: tracked.newsAt,
    isMissed: tracked.missedOn !== undefined,
  };
}

export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** A total order, so that no result depends on which source answered first. */
export const byTrust = (a: Entry, b: Entry): number =>
  a.rank - b.rank ||
  compareText(a.source.id, b.source.id) ||
  Number(a.isMissed) - Number(b.isMissed) ||
  compareText(a.id, b.id);

function isOpenDay({ category, tags }: Entry, time: ClockTime | null, lengthMs: number | null) {
  if (category !== 'exhibition' || tags.includes('opening')) return false;
  if (time === null) return true;
  return lengthMs === null ? time <= '12:00' : lengthMs >= OPENING_HOURS_MS && time < '17:00';
}

export function slotsOf(entry: Entry): Slot[] {
  const schedule = scheduleOf(entry.listing);
  const { endsAt, occurrences, timePrecision } = schedule;
  const lengthMs = endsAt ? msOf(endsAt) - msOf(occurrences.at(-1) ?? endsAt) : null;
  const spans = isSpan(schedule);
  return occurrences.map((startsAt) => {
    const date = dateAt(startsAt);
    const time = timePrecision === 'exact' ? clockTimeAt(startsAt) : null;
    const hasEnd = lengthMs !== null && (time !== null || occurrences.length === 1);
    return {
      entry,
      source: entry.source.id,
      title: entry.listing.title,
      venueId: entry.venueId,
      date,
      time,
      startsAt,
      endsAt: hasEnd ? instantOf(msOf(startsAt) + lengthMs) : null,
      lastDate: spans ? lastDateOf(schedule) : date,
      isSpan: spans,
      isOpenDay: !spans && isOpenDay(entry, time, lengthMs),
    };
  });
}
