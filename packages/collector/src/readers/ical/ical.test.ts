import { describe, expect, it } from 'vitest';
import { UnreadableError } from '../reader';
import { read, showingsIn, startsOf, vcalendar, vevent } from '../testing/read-text';

const show = (...lines) => vevent('UID:1', 'SUMMARY:Quartet', ...lines);
const WEEKLY = ['DTSTART;TZID=America/New_York:20270307T190000', 'RRULE:FREQ=WEEKLY;COUNT=3'];

describe('iCalendar', () => {
  it.each([
    'DTSTART:20270320T230000Z',
    'DTSTART:20270320T190000',
    'DTSTART;TZID=America/Chicago:20270320T180000',
    'DTSTART;TZID=Eastern Standard Time:20270320T190000',
    'DTSTART;TZID="(UTC-08:00) Pacific Time (US & Canada)":20270320T160000',
  ])('reads %s as 7 PM in New York', (start) => {
    expect(showingsIn(vcalendar(show(start)))).toEqual(['2027-03-20 19:00']);
  });

  it('reads a zone that only the feed describes', () => {
    const part = (name, offset, rule) => [
      `BEGIN:${name}`,
      'DTSTART:16010101T020000',
      `TZOFFSETTO:${offset}`,
      `RRULE:FREQ=YEARLY;${rule}`,
      `END:${name}`,
    ];
    const zone = [
      'BEGIN:VTIMEZONE',
      'TZID:Customized Time Zone',
      ...part('STANDARD', '-0600', 'BYDAY=1SU;BYMONTH=11'),
      ...part('DAYLIGHT', '-0500', 'BYDAY=2SU;BYMONTH=3'),
      'END:VTIMEZONE',
    ];
    const event = show(
      'DTSTART;TZID=Customized Time Zone:20270310T180000',
      'RRULE:FREQ=WEEKLY;COUNT=2',
    );
    expect(showingsIn(vcalendar(...zone, event))).toEqual(['2027-03-10 19:00', '2027-03-17 19:00']);
  });

  it.each(['', ';BYDAY=MO'])(
    'keeps the local time of a UTC series when clocks change%s',
    (days) => {
      const event = show('DTSTART:20270308T010000Z', `RRULE:FREQ=WEEKLY;COUNT=2${days}`);
      expect(showingsIn(vcalendar(event))).toEqual(['2027-03-07 20:00', '2027-03-14 20:00']);
    },
  );

  it('applies EXDATE and RDATE', () => {
    const event = show(...WEEKLY, 'EXDATE;VALUE=DATE:20270314', 'RDATE:20270402T230000Z');
    expect(showingsIn(vcalendar(event))).toEqual([
      '2027-03-07 19:00',
      '2027-03-21 19:00',
      '2027-04-02 19:00',
    ]);
  });

  it('cancels one occurrence without also listing it as going ahead', () => {
    const override = show(
      'RECURRENCE-ID:20270314T230000Z',
      'DTSTART:20270314T230000Z',
      'STATUS:CANCELLED',
    );
    const { listings } = read(vcalendar(show(...WEEKLY), override));
    expect(listings.map((one) => [one.isCancelled, startsOf(one)])).toEqual([
      [true, ['2027-03-14 19:00']],
      [undefined, ['2027-03-07 19:00', '2027-03-21 19:00']],
    ]);
  });

  it.each([
    ['20270313', '2027-03-14T05:00Z'],
    ['20270316', '2027-03-16T04:00Z'],
  ])('ends an all-day event with DTEND %s at midnight', (end, endsAt) => {
    const [listing] = read(vcalendar(show('DTSTART:20270313', `DTEND:${end}`, 'RRULE:'))).listings;
    expect(listing).toMatchObject({ timePrecision: 'all-day', endsAt: new Date(endsAt) });
  });

  it('keeps the latest 2,000 occurrences up to a year ahead', () => {
    const showings = showingsIn(vcalendar(show('DTSTART:20200101T190000', 'RRULE:FREQ=DAILY')));
    expect([showings.length, showings.at(-1)]).toEqual([2000, '2028-02-29 19:00']);
  });

  it('ends a rule that can never match', () => {
    const event = show('DTSTART:20270310T190000', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30');
    expect(showingsIn(vcalendar(event))).toEqual(['2027-03-10 19:00']);
  });

  it.each([
    ['DTSTART:soon'],
    ['DTSTART:20000310T190000', 'RRULE:FREQ=YEARLY;BYDAY=MO,TU;BYHOUR=1,2,3;BYSETPOS=1'],
    ['DTSTART:20270310T190000', 'RRULE:FREQ=SECONDLY'],
  ])('loses only a broken event, and names it (%s)', (...lines) => {
    const { listings, problems } = read(
      vcalendar(vevent('SUMMARY:Broken', ...lines), show(...WEEKLY)),
    );
    expect(listings.map(({ title }) => title)).toEqual(['Quartet']);
    expect(problems).toEqual([expect.stringContaining('"Broken"')]);
  });

  it('reads only the latest revision of an event', () => {
    const revisions = [
      show('SEQUENCE:2', 'DTSTART:20270310T200000'),
      show('DTSTART:20270310T190000'),
    ];
    expect(showingsIn(vcalendar(...revisions))).toEqual(['2027-03-10 20:00']);
  });

  it('refuses a feed that is cut off', () => {
    expect(() => read(vcalendar(show(...WEEKLY)).slice(0, -14))).toThrow(UnreadableError);
  });

  it('unfolds inside a character, and reads line breaks that are written as text', () => {
    const folded = vcalendar(vevent('SUMMARY:Caf\xc3\r\n \xa9', 'DTSTART:20270310'));
    const bytes = Buffer.from(folded.replaceAll('\r\n', '\\r\\n'), 'latin1');
    expect(read(bytes).listings[0].title).toBe('Café');
  });
});
