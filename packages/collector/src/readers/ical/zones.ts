import { clockTimeAt, dateAt, instantOf, MINUTE_MS, zonedInstant } from '@arts-events/domain/time';
import { readStamp } from '../machine-time';
import { allOf, type Component, textOf } from './components';
import type { Expand } from './rule';

/** Turns a wall-clock time, given as if it were UTC, into an instant. */
export type Zone = (wallMs: number) => Date;

const US_ZONES: [RegExp, string][] = [
  [/eastern (standard |daylight )?time|^E[SD]?T$/i, 'America/New_York'],
  [/^central (standard |daylight )?time|central time \(US/i, 'America/Chicago'],
  [/^mountain (standard |daylight )?time|mountain time \(US/i, 'America/Denver'],
  [/^pacific (standard |daylight )?time|pacific time \(US/i, 'America/Los_Angeles'],
];

export function ianaName(name = ''): string | undefined {
  try {
    const timeZone = /[A-Z]\w+\/[A-Z][\w/+-]+$|^UTC$/.exec(name)?.[0];
    return timeZone && new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

export const usZoneName = (name = ''): string | undefined =>
  US_ZONES.find(([pattern]) => pattern.test(name))?.[1];

export const namedZone =
  (name: string): Zone =>
  (wallMs) => {
    const wall = instantOf(wallMs);
    return zonedInstant(wall.slice(0, 10), wall.slice(11, 16), name);
  };

export const wallMsAt = (at: Date, zone: string): number =>
  Date.parse(`${dateAt(at, zone)}T${clockTimeAt(at, zone)}Z`);

function offsetMsOf(observance: Component): number {
  const [, sign, hours, minutes] =
    /([+-])(\d\d):?(\d\d)/.exec(textOf(observance, 'TZOFFSETTO') ?? '') ?? [];
  return Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
}

/** The zone that a VTIMEZONE describes, for names that the zone database lacks. */
export function describedZone(
  definition: Component,
  expand: Expand,
  horizonMs: number,
): Zone | undefined {
  const changes = definition.children
    .flatMap((observance) => {
      // Outlook starts its rules in 1601, or in the year 1.
      const start = readStamp(
        textOf(observance, 'DTSTART')?.replace(/^(0\d|1[0-8])\d\d/, '1990'),
        'UTC',
      );
      const offsetMs = offsetMsOf(observance);
      if (!start || Number.isNaN(offsetMs)) return [];
      const repeats = allOf(observance, 'RRULE').flatMap(({ value }) => {
        const until = readStamp(/UNTIL=(\w+)/.exec(value)?.[1], 'UTC');
        return expand(value, +start.at, Math.min(horizonMs, +(until?.at ?? horizonMs)));
      });
      return [+start.at, ...repeats].map((fromMs) => ({ fromMs, offsetMs }));
    })
    .sort((a, b) => a.fromMs - b.fromMs);
  const [first] = changes;
  return (
    first &&
    ((wallMs) =>
      new Date(wallMs - (changes.findLast(({ fromMs }) => fromMs <= wallMs) ?? first).offsetMs))
  );
}
