import { describe, expect, it } from 'vitest';
import { formatWhen } from '../display';
import { NO_CHOICES, NO_FILTER } from '../filters';
import { nextDateOf } from '../schedule';
import { makeEvent } from '../testing/factories';
import { datesFrom, zonedInstant } from '../time';
import { arrangeDays } from './arrange';
import { scheduleDays } from './days';

const at = (text) => zonedInstant(...text.split(' ')).toISOString();
const show = (title, when, more) => makeEvent({ title, startsAt: at(when), ...more });
const NEIGHBORHOODS = { 'corner-club': 'shaw', barn: 'vienna' };

function feed(events, { now = '2027-01-06 12:00', filter, places } = {}) {
  return arrangeDays(scheduleDays(events, now.slice(0, 10), 14), {
    now: at(now),
    filter: { ...NO_FILTER, ...filter },
    places: { ...NO_CHOICES, ...places },
    neighborhoodOf: (venueId) => NEIGHBORHOODS[venueId],
    ranking: null,
  });
}
const titles = (days, part = 'events') =>
  Object.fromEntries(days.map((day) => [day.date, day[part].map(({ event }) => event.title)]));
const whens = (entries) => entries.map(({ event, times }) => formatWhen(event, times));

describe('days', () => {
  it('lists a show that crosses midnight on its start day only, and hides empty days', () => {
    const late = show('Late', '2027-01-08 23:30', { endsAt: at('2027-01-10 02:30') });
    expect(titles(feed([late]))).toEqual({ '2027-01-08': ['Late'] });
  });

  it('puts a guest’s day in time order, with unknown times last and never as midnight', () => {
    const [day] = feed([
      show('Untimed', '2027-01-08', { timePrecision: 'unknown' }),
      show('Evening', '2027-01-08 20:00'),
      makeEvent({ occurrences: [at('2027-01-08 14:00'), at('2027-01-08 19:30')] }),
    ]);
    expect(whens(day.events)).toEqual(['2:00 PM, 7:30 PM', '8:00 PM', 'Time not listed']);
  });

  it('drops what has ended today, assuming two hours', () => {
    const [day] = feed([
      show('Over', '2027-01-06 09:59'),
      show('Still on', '2027-01-06 10:30'),
      show('Untimed', '2027-01-06', { timePrecision: 'unknown' }),
      makeEvent({ occurrences: [at('2027-01-06 09:00'), at('2027-01-06 19:00')] }),
    ]);
    expect(whens(day.events).sort()).toEqual(['10:30 AM', '7:00 PM', 'Time not listed']);
  });

  it('leaves out cancelled and removed events', () => {
    expect(feed(['cancelled', 'removed'].map((status) => makeEvent({ status })))).toEqual([]);
  });

  it.each([['2027-03-13'], ['2027-11-06']])(
    'keeps each night on its day as the clocks change after %s',
    (first) => {
      const dates = datesFrom(first, 3);
      const days = feed(
        dates.map((date) => show(date, `${date} 23:45`)),
        { now: `${first} 00:10` },
      );
      expect(titles(days)).toEqual(Object.fromEntries(dates.map((date) => [date, [date]])));
    },
  );
});

describe('long-running shows', () => {
  const exhibition = show('Prints', '2026-12-01', {
    endsAt: at('2027-01-10'),
    timePrecision: 'all-day',
  });

  it('lists an exhibition under Running now on each day through its last', () => {
    const days = feed([exhibition]);
    expect(days.map(({ date, events }) => [date, events])).toEqual(
      datesFrom('2027-01-06', 4).map((date) => [date, []]),
    );
    expect(whens(days[3].runningNow)).toEqual(['Through Jan 9, 2027']);
    expect(nextDateOf(exhibition, at('2027-01-09 23:00'))).toBe('2027-01-09');
    expect(nextDateOf(exhibition, at('2027-01-10 00:00'))).toBeNull();
  });

  it('lists a run only on its performance days', () => {
    const occurrences = ['01', '02', '03', '07', '09'].map((day) => at(`2027-01-${day} 19:30`));
    const run = makeEvent({ title: 'Play', occurrences, endsAt: at('2027-01-09 22:00') });
    expect(titles(feed([run]), 'runningNow')).toEqual({
      '2027-01-07': ['Play'],
      '2027-01-09': ['Play'],
    });
  });

  it('needs more than seven days or seven occurrences, even in the week that gains an hour', () => {
    const lasting = (end) =>
      show('Fair', '2027-11-01', { endsAt: at(end), timePrecision: 'all-day' }).isLongRunning;
    const repeating = (count) =>
      makeEvent({ occurrences: datesFrom('2027-01-01', count).map(at) }).isLongRunning;
    expect([lasting('2027-11-08'), lasting('2027-11-09'), repeating(7), repeating(8)]).toEqual([
      false,
      true,
      false,
      true,
    ]);
  });

  it('keeps a three-day festival in each day’s own list', () => {
    const festival = show('Fest', '2027-01-08', {
      endsAt: at('2027-01-11'),
      timePrecision: 'all-day',
    });
    expect(Object.values(titles(feed([festival])))).toEqual([['Fest'], ['Fest'], ['Fest']]);
  });
});

describe('filters', () => {
  const flat = (days) => Object.values(titles(days)).flat();
  const weekend = [
    show('Friday lunch', '2027-01-08 12:00'),
    show('Friday five', '2027-01-08 17:00'),
    show('Sunday', '2027-01-10 21:00'),
    show('Monday', '2027-01-11 19:00'),
    show('Next Saturday', '2027-01-16 19:00'),
  ];

  it.each([
    ['2027-01-06 12:00', 'weekend', ['Friday five', 'Sunday']],
    ['2027-01-10 12:00', 'weekend', ['Sunday']],
    ['2027-01-11 12:00', 'weekend', ['Next Saturday']],
    ['2027-01-08 09:00', 'today', ['Friday lunch', 'Friday five']],
    ['2027-01-09 09:00', 'week', ['Sunday', 'Monday']],
  ])('at %s, %s means %j', (now, dateRange, expected) => {
    expect(flat(feed(weekend, { now, filter: { dateRange } }))).toEqual(expected);
  });

  const [near, far] = [
    makeEvent({ title: 'Near', isFree: true }),
    makeEvent({ title: 'Far', venueId: 'barn', category: 'film' }),
  ];
  const inShaw = { neighborhoodIds: ['shaw'] };

  it.each([
    [{ filter: { freeOnly: true } }, ['Near']],
    [{ filter: { categories: ['film'] } }, ['Far']],
    [{ places: inShaw }, ['Near']],
    [{ places: { ...inShaw, followedVenueIds: ['barn'] } }, ['Far', 'Near']],
    [{ places: inShaw, filter: { neighborhoodIds: ['vienna'] } }, ['Far']],
  ])('%j leaves %j', (view, expected) => {
    expect(flat(feed([near, far], view)).sort()).toEqual(expected);
  });
});
