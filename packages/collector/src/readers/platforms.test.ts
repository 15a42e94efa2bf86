import { describe, expect, it } from 'vitest';
import { UnreadableError } from './reader';
import { jsonLd, read, showingsIn, vcalendar, vevent } from './testing/read-text';

const embedded = (id, data) => `<script id="${id}">${JSON.stringify(data)}</script>`;
const SEVEN = '2027-03-20 19:00';

describe('platforms', () => {
  it('does not spread an Eventbrite series over every day, and notes further pages', () => {
    const series = {
      '@type': 'Event',
      name: 'Open mic',
      url: 'https://www.eventbrite.com/e/1',
      startDate: '2027-03-20T19:00:00-0400',
      endDate: '2028-02-12T21:00:00-0500',
    };
    const { listings, hasMore } = read(
      jsonLd(series) + embedded('data', { has_next_future_page: true }),
    );
    expect([listings.length, listings[0].endsAt, hasMore]).toEqual([1, undefined, true]);
  });

  it('reads the public events of an Eventbrite organizer page without markup', () => {
    const event = { name: 'Quartet', start_date: '2027-03-20', start_time: '19:00:00' };
    const upcomingEvents = [event, { ...event, is_protected_event: true }];
    expect(
      showingsIn(embedded('__NEXT_DATA__', { props: { pageProps: { upcomingEvents } } })),
    ).toEqual([SEVEN]);
  });

  it('believes that a Wix event is sold out only if it had tickets', () => {
    const events = [{}, { lowestPrice: '$9' }].map((price) => ({
      title: 'Quartet',
      scheduling: { config: { startDate: '2027-03-20T23:00:00Z' } },
      registration: { ticketing: { soldOut: true, ...price } },
    }));
    const data = { appsWarmupData: { app: { widget: { events: { events, hasMore: true } } } } };
    const { listings, hasMore } = read(embedded('wix-warmup-data', data));
    expect([...listings.map(({ isSoldOut }) => isSoldOut), hasMore]).toEqual([
      undefined,
      true,
      true,
    ]);
  });

  it('reads each SeatEngine day and time', () => {
    const act = (name, times) =>
      `<div class="event-list-item"><h3 class="el-header"><a href="/events/1">${name}</a></h3>${times}</div>`;
    const group =
      '<div class="event-times-group"><h6>Sat, Mar 20, 2027</h6><a class="event-btn-inline">7:00 PM</a><span class="event-btn-inline inactive">9:30 PM</span></div>';
    expect(showingsIn(act('Ada', group) + act('Bix', '<h6>Sun Mar 21 2027, 6:00 PM</h6>'))).toEqual(
      [SEVEN, '2027-03-20 21:30', '2027-03-21 18:00'],
    );
  });

  it.each([
    [
      'Filmbot showtimes',
      {
        movies: [{ movie_id: 4, movie_name: 'Dawn' }],
        showtimes: [{ movie_id: 4, datetime: '20270320190000' }],
      },
    ],
    [
      'a month of Squarespace items',
      [{ recordType: 12, title: 'Dawn', startDate: Date.parse('2027-03-20T23:00Z') }],
    ],
    [
      'only the settled Agile showing',
      {
        ArrayOfShows: [
          {
            Name: 'Dawn',
            CurrentShowings: [false, true].map((DateTBD) => ({
              DateTBD,
              StartDate: '2027-03-20T19:00:00',
            })),
          },
        ],
      },
    ],
    [
      'a zone whose quote is never closed',
      vcalendar(vevent('SUMMARY:Dawn', 'DTSTART;TZID="(UTC-05:00) Eastern Time:20270320T190000')),
    ],
  ])('reads %s', (_, body) => {
    expect(showingsIn(body)).toEqual([SEVEN]);
  });

  it('repeats an Elfsight event until its last date, but for its exceptions', () => {
    const once = {
      name: 'Jam',
      start: { date: '2027-03-06', time: '19:00' },
      repeatFrequency: 'daily',
      repeatPeriod: 'noRepeat',
    };
    const weekly = {
      ...once,
      repeatPeriod: 'weeklyOn',
      repeatEnds: 'onDate',
      repeatEndsDate: { date: '2027-03-20' },
      exceptions: [{ originalDate: Date.parse('2027-03-14T00:00Z') }],
    };
    const answer = { data: { widgets: { a: { data: { settings: { events: [once, weekly] } } } } } };
    expect(showingsIn(answer)).toEqual(['2027-03-06 19:00', '2027-03-06 19:00', SEVEN]);
  });

  it('reads a feed in the encoding that it declares', () => {
    const feed =
      '<?xml version="1.0" encoding="ISO-8859-1"?><rss><item><title>Café</title><ev:startdate>2027-03-20</ev:startdate></item></rss>';
    expect(read(Buffer.from(feed, 'latin1')).listings[0].title).toBe('Café');
  });

  it.each([
    ['a cut-off feed', '<rss><channel><item><title>Quartet, March 2'],
    ['cut-off JSON', '{"events":[{"description":"<h3>Quartet</h3><p>March 20, 2027</p>'],
    ['unknown XML', '<?xml version="1.0"?><list><id>a1</id><made>March 20, 2027</made></list>'],
    ['deep HTML', '<div>'.repeat(100_000)],
    ['deep XML', `<rss><item><title>${'<x>'.repeat(15_000)}</rss>`],
    ['deep JSON', '['.repeat(100_000) + ']'.repeat(100_000)],
  ])('refuses %s', (_, body) => {
    expect(() => read(body)).toThrow(UnreadableError);
  });
});
