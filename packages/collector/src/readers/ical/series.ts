import { DAY_MS, dateAt } from '@arts-events/domain/time';
import type { Timing } from '../../dates/date-text';
import { durationMsOf, readStamp, timingBetween } from '../machine-time';
import type { CalendarClock, CalendarTime } from './clock';
import { allOf, type Component, textOf } from './components';
import { MAX_OCCURRENCES } from './rule';

const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

function startsByRule(rule: string, start: CalendarTime, clock: CalendarClock): number[] {
  const written = /UNTIL=([\w-]+)/.exec(rule)?.[1];
  const until = readStamp(written, 'UTC');
  const lastWallMs = until ? +until.at + (until.hasTime ? 0 : DAY_MS - 1) : clock.horizonMs;
  const lastMs = Math.min(
    clock.horizonMs,
    written?.endsWith('Z') ? lastWallMs : +start.zone(lastWallMs),
  );
  // A series that starts in UTC keeps its local time, but its rule may name the UTC weekday.
  const weekday = WEEKDAYS[new Date(start.wallMs).getUTCDay()];
  const namesUtcDays =
    start.isUtc && /BYDAY=/.test(rule) && !new RegExp(`BYDAY=[^;]*${weekday}`).test(rule);
  const shiftMs = namesUtcDays ? +start.at - start.wallMs : 0;
  return clock
    .expand(rule, start.wallMs + shiftMs, lastMs + DAY_MS)
    .map((wallMs) => +start.zone(wallMs - shiftMs))
    .filter((ms) => ms <= lastMs);
}

function startsOf(
  event: Component,
  start: CalendarTime,
  moved: CalendarTime[],
  clock: CalendarClock,
): Date[] {
  const rules = new Set(allOf(event, 'RRULE').map(({ value }) => value.trim().toUpperCase()));
  const starts = new Set([
    +start.at,
    ...[...rules].filter(Boolean).flatMap((rule) => startsByRule(rule, start, clock)),
    ...clock
      .timesOf(event, 'RDATE')
      .map(({ at }) => +at)
      .filter((ms) => ms <= clock.horizonMs),
  ]);
  // An exception that matches no start exactly, such as a bare date, removes its day.
  const exceptions = [...clock.timesOf(event, 'EXDATE'), ...moved];
  const days = new Set(
    exceptions.filter(({ at }) => !starts.has(+at)).map(({ at }) => dateAt(at, clock.timeZone)),
  );
  for (const { at } of exceptions) starts.delete(+at);
  const kept = [...starts]
    .filter((ms) => !days.size || !days.has(dateAt(ms, clock.timeZone)))
    .sort((a, b) => a - b);
  const pastCount = kept.filter((ms) => ms < +clock.now).length;
  const skipped = Math.max(0, Math.min(pastCount, kept.length - MAX_OCCURRENCES));
  return kept.slice(skipped, skipped + MAX_OCCURRENCES).map((ms) => new Date(ms));
}

/** Null where the event has no start; undefined where every occurrence is excluded or moved. */
export function seriesTiming(
  event: Component,
  moved: CalendarTime[],
  clock: CalendarClock,
): Timing | null | undefined {
  const [start] = clock.timesOf(event, 'DTSTART');
  if (!start) return null;
  const [end] = clock.timesOf(event, 'DTEND');
  const lengthMs = end ? +end.at - +start.at : durationMsOf(textOf(event, 'DURATION'));
  const isAllDay = !start.hasTime || textOf(event, 'X-MICROSOFT-CDO-ALLDAYEVENT') === 'TRUE';
  // Noon of the last day stays on that day when the clocks change.
  const reachMs = start.hasTime ? lengthMs : lengthMs - DAY_MS / 2;
  const timingAt = (at: Date) =>
    timingBetween(
      { at, hasTime: true },
      { at: new Date(+at + reachMs), hasTime: true },
      clock.timeZone,
      isAllDay,
    );
  const starts = startsOf(event, start, moved, clock);
  const [first, last] = [starts[0], starts.at(-1)];
  if (!first || !last) return undefined;
  return {
    ...timingAt(first),
    endsAt: timingAt(last).endsAt,
    occurrences: starts.length > 1 ? starts : undefined,
  };
}
