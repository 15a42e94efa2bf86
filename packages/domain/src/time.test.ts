import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { addDays, clockTimeAt, dateAt, isCalendarDate, zonedInstant } from './time';

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/Los_Angeles', 'Europe/London', 'Asia/Kolkata'])(
  'on a device in %s',
  (zone) => {
    it('agrees with Intl about every wall clock, and finds the instant again', () => {
      vi.stubEnv('TZ', zone);
      const quarterHours = fc.integer({ min: 1_990_000, max: 2_040_000 });
      fc.assert(
        fc.property(
          quarterHours,
          fc.constantFrom('America/New_York', 'Australia/Lord_Howe'),
          (quarters, timeZone) => {
            const at = new Date(quarters * 900_000);
            const wall = (moment) => `${dateAt(moment, timeZone)} ${clockTimeAt(moment, timeZone)}`;
            expect(wall(at)).toBe(at.toLocaleString('sv-SE', { timeZone }).slice(0, 16));
            expect(
              wall(zonedInstant(dateAt(at, timeZone), clockTimeAt(at, timeZone), timeZone)),
            ).toBe(wall(at));
          },
        ),
        { seed: 1, numRuns: 300 },
      );
    });

    it.each([
      ['2027-03-14', '00:00', '2027-03-14T05:00:00.000Z'],
      ['2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
      ['2027-03-14', '20:00', '2027-03-15T00:00:00.000Z'],
      ['2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
      ['2027-11-07', '20:00', '2027-11-08T01:00:00.000Z'],
    ])('reads %s %s across a clock change', (date, time, instant) => {
      vi.stubEnv('TZ', zone);
      expect(zonedInstant(date, time).toISOString()).toBe(instant);
    });
  },
);

it('steps by calendar dates', () => {
  expect([addDays('2027-03-13', 2), addDays('2027-11-06', 2), addDays('2028-03-01', -1)]).toEqual([
    '2027-03-15',
    '2027-11-08',
    '2028-02-29',
  ]);
});

it('knows a real date from an impossible one', () => {
  expect(['2027-02-28', '2027-02-30', '2027-13-01', '1/2/2027'].map(isCalendarDate)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
