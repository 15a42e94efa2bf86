import { addDays, datesFrom, weekdayOf } from '@arts-events/domain/time';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { readDateList, readDateText } from './date-text';
import { describeTiming, noonOn } from './testing/describe-timing';

const read = (text = '', today = '2026-09-20', zone = 'America/New_York') =>
  describeTiming(readDateText(text, noonOn(today, zone)), zone);
const readList = (today = '', texts = ['']) =>
  readDateList(texts, noonOn(today)).map((timing) => describeTiming(timing));

describe('days', () => {
  it.each([
    ['Saturday, October 3rd, 2026', '2026-10-03'],
    ['3 Oct 2026', '2026-10-03'],
    ['the 3rd of October', '2026-10-03'],
    ['Sept. 30', '2026-09-30'],
    ["Oct 3 '27", '2027-10-03'],
    ['10/3/26', '2026-10-03'],
    ['Sat 10.03', '2026-10-03'],
    ['2026-10-03T19:30:00', '2026-10-03 19:30'],
    ['OCT SAT 03', '2026-10-03'],
    ['Stage 2 October 17', '2026-10-17'],
    ['Oct 3, 4 & 10', '2026-10-03, 2026-10-04, 2026-10-10'],
    ['Oct 3, 4, Nov 7', '2026-10-03, 2026-10-04, 2026-11-07'],
    ['Oct 3, 10 Years Later', '2026-10-03'],
    ['Opens October 3', '2026-10-03'],
    ['Previews begin Oct 2 in the Lab. Closes Nov 20', '2026-10-02..2026-11-20'],
    ['Now – May 17', '..2027-05-17'],
    ['Through May 17', '..2027-05-17'],
    ['Daily January 6 – March 15, 2027', '2027-01-06..2027-03-15'],
    ['Dec 20 - Jan 5, 2027', '2026-12-20..2027-01-05'],
    ['Oct 3–25, 2027', '2027-10-03..2027-10-25'],
    ['3 – 25 October 2027', '2027-10-03..2027-10-25'],
    ['Sat 3 Oct to Sun 1 Nov', '2026-10-03..2026-11-01'],
    ['Oct 1-25', '2026-10-01..2026-10-25'],
    ['10/1 - 10/25', '2026-10-01..2026-10-25'],
    ['Oct 3 - Nov 1, Tue–Sun 10am–5pm', '2026-10-03..2026-11-01'],
  ])('reads "%s"', (text, expected) => expect(read(text)).toBe(expected));

  it('reads figures day first outside the Americas', () => {
    expect(read('03/10/2026 19:30', '2026-09-20', 'Europe/London')).toBe('2026-10-03 19:30');
  });

  it.each([
    'February 30',
    'October 2026',
    '8pm',
    '$10/12',
    'Open 24/7',
    '1/2 price',
    'Tickets 10.50',
    'Call 202-555-0110',
    'Every other Friday at 7pm',
    'Select Sundays, Oct 4 - Dec 20',
    'Mon–Fri 9am–5pm',
    'Nov 1, 2026 - Oct 1, 2026',
  ])('finds no day in "%s"', (text) => expect(read(text)).toBeNull());
});

describe('times', () => {
  it.each([
    ['Fri 10/30 doors 7 show 8', '20:00'],
    ['Oct 30 7pm doors, 8pm show', '20:00'],
    ['Oct 30 8:00 PM (Doors 7:00 PM)', '20:00'],
    ['Doors: 7:00 PM - Show: 8:00 PM Oct 30', '20:00'],
    ['Oct 30 Doors open at 10:00', '22:00'],
    ['Oct 30 - 7pm', '19:00'],
    ['Oct 30 at 7:30', '19:30'],
    ['Oct 30, 5–8 p.m.', '17:00'],
    ['Oct 30, 11–1 p.m.', '11:00'],
    ['Oct 30 10a-5p', '10:00'],
    ['Oct 30 at noon', '12:00'],
    ['30 October 7.30pm', '19:30'],
    ['30 October 2026, 19.30', '19:30'],
    ['30 Oct 09:15', '09:15'],
    ['Oct 30 $8 8PM', '20:00'],
    ['Oct 30 $10 - 8pm 21+', '20:00'],
    ['Oct 30 @ 9:00 pm - Oct 31 @ 2:00 am', '21:00'],
    ['Fri, Oct 30 9:00 PM Sat, Oct 31 2:00 AM', '21:00'],
  ])('starts "%s" at %s', (text, time) => expect(read(text)).toBe(`2026-10-30 ${time}`));

  it('takes no time from a price or a rating', () => {
    expect(read('Oct 30 $8 (12A)')).toBe('2026-10-30');
  });

  it('ends after midnight on the next day', () => {
    const { endsAt } = readDateText('Oct 30, 10pm–2am', noonOn('2026-09-20')) ?? {};
    expect(endsAt).toEqual(new Date('2026-10-31T06:00:00Z'));
  });

  it.each([
    ['Oct 3 1:30, 4:00 & 7:15pm', '2026-10-03 13:30, 2026-10-03 16:00, 2026-10-03 19:15'],
    ['Oct 3 at 7 & 9:30pm', '2026-10-03 19:00, 2026-10-03 21:30'],
    ['Oct 3 8pm; Oct 4 2pm', '2026-10-03 20:00, 2026-10-04 14:00'],
    ['Oct 3 & 4, 8pm', '2026-10-03 20:00, 2026-10-04 20:00'],
    ['Oct 3–4 at 8pm', '2026-10-03 20:00, 2026-10-04 20:00'],
    ['Oct 3 Doors 6 Show 7 / Doors 9 Show 10', '2026-10-03 19:00, 2026-10-03 22:00'],
  ])('gives each showing of "%s"', (text, expected) => expect(read(text)).toBe(expected));
});

describe('rules', () => {
  it('repeats within a range, at the same hour across a clock change', () => {
    expect(read('Every Thursday, October 29 - November 12, 6pm')).toBe(
      '2026-10-29 18:00, 2026-11-05 18:00, 2026-11-12 18:00',
    );
  });

  it('follows a rule without an end for three months', () => {
    expect(read('First and third Wednesday of every month')).toBe(
      '2026-10-07, 2026-10-21, 2026-11-04, 2026-11-18, 2026-12-02, 2026-12-16',
    );
    expect(read('Last Fridays')).toBe('2026-09-25, 2026-10-30, 2026-11-27');
    expect(read('2nd Sunday')).toBe('2026-10-11, 2026-11-08, 2026-12-13');
  });
});

describe('missing years', () => {
  it('does not bring a past event back a year ahead', () => {
    expect(readList('2026-09-20', ['Aug 28', 'Sep 12', 'Sep 26'])).toEqual([
      '2026-08-28',
      '2026-09-12',
      '2026-09-26',
    ]);
    expect(read('Dec 28', '2027-01-06')).toBe('2026-12-28');
    expect(read('Through Sep 6')).toBe('..2026-09-06');
  });

  it('keeps a finished season in the past', () => {
    const season = ['Feb 7', 'Apr 4', 'Jun 6', 'Aug 1', 'Sep 12'];
    expect(readList('2026-09-20', season).map((day) => day?.slice(0, 4))).toEqual(
      Array(5).fill('2026'),
    );
  });

  it('believes the weekdays of a page that was never updated', () => {
    expect(readList('2026-09-20', ['Fri Oct 3', 'Sat Oct 11'])).toEqual([
      '2025-10-03',
      '2025-10-11',
    ]);
  });

  it('crosses New Year', () => {
    expect(readList('2026-11-20', ['Dec 30', 'Jan 2', 'Apr 9'])).toEqual([
      '2026-12-30',
      '2027-01-02',
      '2027-04-09',
    ]);
  });

  it('follows a list through two New Years', () => {
    const list = ['Nov 25', 'Dec 5', 'Jan 9', 'Mar 2', 'Jun 5', 'Sep 9', 'Dec 12', 'Jan 20'];
    expect(readList('2026-11-20', list).slice(-2)).toEqual(['2027-12-12', '2028-01-20']);
  });

  it('starts again from today where a second list begins', () => {
    const list = ['Sep 25', 'Jan 9', 'Apr 3', 'Jun 20', 'Sep 22', 'Oct 1'];
    expect(readList('2026-09-20', list).slice(-3)).toEqual([
      '2027-06-20',
      '2026-09-22',
      '2026-10-01',
    ]);
  });

  it('passes over one wrong weekday', () => {
    const list = ['Fri Oct 2', 'Fri Oct 3', 'Sun Oct 4'];
    expect(readList('2026-09-20', list)).toEqual(['2026-10-02', '2026-10-03', '2026-10-04']);
  });

  it('takes a range that includes today as the current one', () => {
    expect(read('Sep 5 – Feb 10', '2027-01-06')).toBe('2026-09-05..2027-02-10');
  });
});

describe('any text', () => {
  const seed = 20_270_106;
  const format = (date = '', options = {}, locale = 'en-US') =>
    new Date(date).toLocaleDateString(locale, { timeZone: 'UTC', ...options });
  afterEach(() => vi.unstubAllEnvs());

  it('reads back a written day and time under any host zone', () => {
    const styles = fc.constantFrom(
      { dateStyle: 'full' },
      { dateStyle: 'medium' },
      { weekday: 'short', month: 'short', day: 'numeric' },
    );
    const zones = fc.constantFrom('UTC', 'Asia/Tokyo', 'America/Los_Angeles', 'Europe/London');
    const day = fc.constantFrom(...datesFrom('2026-09-01', 330));
    const hours = fc.integer({ min: 1, max: 11 });
    fc.assert(
      fc.property(
        day,
        hours,
        styles,
        fc.constantFrom('en-US', 'en-GB'),
        zones,
        (date, hour, style, locale, zone) => {
          vi.stubEnv('TZ', zone);
          expect(read(`${format(date, style, locale)} ${hour}:30 pm`)).toBe(
            `${date} ${hour + 12}:30`,
          );
        },
      ),
      { seed, numRuns: 300 },
    );
  });

  it('reads back any ordered list that starts near today', () => {
    const steps = fc.array(fc.integer({ min: 0, max: 30 }), { minLength: 1, maxLength: 12 });
    fc.assert(
      fc.property(fc.nat(364), steps, (offset, gaps) => {
        const today = addDays('2026-01-01', offset);
        let date = addDays(today, -10);
        const dates = gaps.map((gap) => (date = addDays(date, gap)));
        const texts = dates.map((one) => format(one, { month: 'short', day: 'numeric' }));
        expect(readList(today, texts)).toEqual(dates);
      }),
      { seed, numRuns: 300 },
    );
  });

  it('gives a rule only its own weekday', () => {
    const { occurrences = [] } = readDateText('Tuesdays at 1pm', noonOn('2026-09-20')) ?? {};
    expect(new Set(occurrences.map((start) => weekdayOf(start.toISOString())))).toEqual(
      new Set([2]),
    );
  });

  it('answers a jumble of date words with nothing or with starts in order', () => {
    const word = fc.constantFrom(
      ...'Oct Feb Fri Fridays 3 29 31 0 99 2026 1900 - , & through doors show every first 7pm 0:00 25:61 10/30 13/13/13 noon $8 x'.split(
        ' ',
      ),
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 14 }), (words) => {
        const timing = readDateText(words.join(' '), noonOn('2026-09-20'));
        const moments = timing
          ? [...(timing.occurrences ?? [timing.startsAt]), timing.endsAt ?? 8e15].map(Number)
          : [];
        expect(moments.every((moment, at) => moment > (moments[at - 1] ?? -8e15))).toBe(true);
      }),
      { seed, numRuns: 1000 },
    );
  });

  it.each(['1', '1-', 'Oct 3, ', 'Oct 3 - ', '7pm ', 'first, ', 'Fri ', ' ', '$1', 'Oct 3 & 7pm '])(
    'gets through "%s" repeated 10,000 times',
    (piece) => {
      const timing = readDateText(piece.repeat(10_000), noonOn('2026-09-20'));
      expect(timing !== null).toBe(piece.includes('Oct'));
    },
  );
});
