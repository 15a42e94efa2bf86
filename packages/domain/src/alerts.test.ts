import { expect, it } from 'vitest';
import { capDayStart, DEFAULT_ALERT_SETTINGS, isAlertable, isQuietAt } from './alerts';
import { makeEvent } from './testing/factories';
import { zonedInstant } from './time';

it.each([
  ['22:00', '08:00', ['22:00', '00:00', '07:59'], ['08:00', '21:59']],
  ['13:00', '15:00', ['13:00', '14:59'], ['12:59', '15:00']],
  ['09:00', '09:00', [], ['09:00', '03:00']],
])('is quiet from %s until %s in New York', (quietStart, quietEnd, quiet, awake) => {
  const settings = { ...DEFAULT_ALERT_SETTINGS, quietStart, quietEnd };
  const isQuiet = (time) => isQuietAt(settings, zonedInstant('2027-03-14', time));
  expect([...quiet, ...awake].filter(isQuiet)).toEqual(quiet);
});

it('counts the cap from New York midnight, on a 25-hour day too', () => {
  expect(capDayStart('2027-11-08T04:59:00Z')).toEqual(new Date('2027-11-07T04:00:00Z'));
});

it('alerts for an exhibition that is open, but not for a concert that has begun', () => {
  const now = '2027-01-09T01:30:00Z';
  expect(isAlertable(makeEvent({ endsAt: '2027-03-01T05:00:00.000Z' }), now)).toBe(true);
  expect(isAlertable(makeEvent(), now)).toBe(false);
});
