import { DAY_MS } from '@arts-events/domain/time';
import { readStamp, type Stamp } from '../machine-time';
import type { ReadContext } from '../reader';
import { allOf, type Component, type Property, textOf } from './components';
import { createExpander } from './rule';
import { describedZone, ianaName, namedZone, usZoneName, wallMsAt, type Zone } from './zones';

export interface CalendarTime extends Stamp {
  wallMs: number;
  zone: Zone;
  isUtc: boolean;
}

const HORIZON_MS = 366 * DAY_MS;

/** Reads one calendar's times, in whichever way each names its zone. */
export function createClock(calendar: Component, { now, timeZone }: ReadContext) {
  const expand = createExpander();
  const horizonMs = +now + HORIZON_MS;
  const declared = textOf(calendar, 'X-WR-TIMEZONE')?.replace(/^UTC$/, '');
  const home = ianaName(declared) ?? usZoneName(declared) ?? timeZone;
  const zones = new Map<string, Zone>();

  function findZone(id: string): Zone {
    const name = ianaName(id);
    if (name) return namedZone(name);
    const definition = calendar.children.find(
      (child) => child.name === 'VTIMEZONE' && textOf(child, 'TZID')?.trim() === id,
    );
    const described = definition && describedZone(definition, expand, horizonMs + HORIZON_MS);
    return described ?? namedZone(usZoneName(id) ?? home);
  }

  function zoneOf(id = ''): Zone {
    const zone = zones.get(id) ?? findZone(id);
    zones.set(id, zone);
    return zone;
  }

  function read({ value, parameters }: Property): CalendarTime | null {
    const stamp = readStamp(value, 'UTC');
    if (!stamp) return null;
    const hasTime = stamp.hasTime && parameters.VALUE !== 'DATE';
    const isUtc = hasTime && value.trim().endsWith('Z');
    if (isUtc) return { ...stamp, isUtc, wallMs: wallMsAt(stamp.at, home), zone: namedZone(home) };
    const zone = hasTime ? zoneOf(parameters.TZID) : namedZone(timeZone);
    return { at: zone(+stamp.at), hasTime, isUtc, wallMs: +stamp.at, zone };
  }

  const timesOf = (event: Component, name: string): CalendarTime[] =>
    allOf(event, name).flatMap(({ value, parameters }) =>
      value.split(',').flatMap((one) => read({ value: one.split('/')[0] ?? '', parameters }) ?? []),
    );

  return { timesOf, expand, horizonMs, now, timeZone };
}

export type CalendarClock = ReturnType<typeof createClock>;
