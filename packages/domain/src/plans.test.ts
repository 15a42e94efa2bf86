import { describe, expect, it } from 'vitest';
import { arrangePlans, calendarChangeOf, calendarChoices, entryTimeOf } from './plans';
import { makeEvent } from './testing/factories';

const NOW = '2027-03-12T17:00:00.000Z';
const [THURSDAY, FRIDAY, SATURDAY] = ['12', '13', '14'].map((d) => `2027-03-${d}T01:00:00.000Z`);

const play = makeEvent({ occurrences: [THURSDAY, FRIDAY, SATURDAY] });
const exhibition = makeEvent({
  startsAt: '2027-01-01T05:00:00.000Z',
  endsAt: '2027-03-16T04:00:00.000Z',
  timePrecision: 'all-day',
});

describe('what can go in a calendar', () => {
  it('offers the showings that are not over', () => {
    expect(calendarChoices(play, NOW)).toEqual([FRIDAY, SATURDAY]);
  });

  it("offers an exhibition's remaining days, across the change of clocks", () => {
    expect(calendarChoices(exhibition, NOW)).toEqual([
      '2027-03-12T05:00:00.000Z',
      '2027-03-13T05:00:00.000Z',
      '2027-03-14T05:00:00.000Z',
      '2027-03-15T04:00:00.000Z',
    ]);
  });

  it('offers nothing for a cancelled or finished event', () => {
    expect(calendarChoices({ ...play, status: 'cancelled' }, NOW)).toEqual([]);
    expect(calendarChoices(exhibition, '2027-04-01T00:00:00.000Z')).toEqual([]);
  });

  it('gives a show two hours and a visit the whole day', () => {
    expect(entryTimeOf(play, FRIDAY)).toMatchObject({ endsAt: '2027-03-13T03:00:00.000Z' });
    expect(entryTimeOf(exhibition, '2027-03-14T05:00:00.000Z')).toEqual({
      isAllDay: true,
      startDate: '2027-03-14',
      endDate: '2027-03-15',
    });
  });
});

describe('a calendar entry', () => {
  it.each([
    ['still agrees', play, FRIDAY, null],
    ['is cancelled', { ...play, status: 'cancelled' }, FRIDAY, 'cancelled'],
    ['is no longer listed', { ...play, status: 'removed' }, FRIDAY, 'removed'],
    ['lost its showing', { ...play, occurrences: [SATURDAY] }, FRIDAY, 'moved'],
    ['is past, so nothing matters', { ...play, status: 'cancelled' }, THURSDAY, null],
    ['falls within the exhibition', exhibition, '2027-03-15T04:00:00.000Z', null],
    ['falls after an early closing', exhibition, '2027-03-16T04:00:00.000Z', 'moved'],
  ])('%s', (_, event, occurrenceAt, change) => {
    expect(calendarChangeOf(event, occurrenceAt, NOW)).toBe(change);
  });
});

describe('plans', () => {
  it('lists a like on its next day, unless the calendar says which day', () => {
    const plans = arrangePlans([play, exhibition], [{ event: play, occurrenceAt: SATURDAY }], NOW);
    expect(plans).toEqual([
      { event: exhibition, date: '2027-03-12', times: [], isInCalendar: false },
      { event: play, date: '2027-03-13', times: [SATURDAY], isInCalendar: true },
    ]);
  });

  it('leaves out what is past', () => {
    const past = makeEvent({ startsAt: THURSDAY });
    expect(arrangePlans([past], [{ event: past, occurrenceAt: THURSDAY }], NOW)).toEqual([]);
  });
});
