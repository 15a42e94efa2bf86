import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { firstRequest, readDetail } from './read';
import { BlockedError, UnreadableError } from './reader';
import {
  context,
  jsonLd,
  read,
  responseOf,
  showingsIn,
  vcalendar,
  vevent,
} from './testing/read-text';

const START = '2027-03-20T19:00:00';
const concert = { '@type': 'MusicEvent', name: 'Quartet', startDate: `${START}-0400` };
const tribeEvent = {
  title: 'Quartet',
  all_day: false,
  start_date: '2027-03-20 19:00:00',
  venue: [],
  description: '',
};
const unionCard = (
  link,
) => `<a class="show-card-link ${link}" href="/shows/quartet"><div class="date-tag"><div>Sat</div><div>Mar</div><div>20</div></div>
  <h3 class="show-card-header">Quartet</h3><div class="show-info"><div class="text-gap">DOORS</div><div>6:00 pm</div><div>Show</div><div>7:00 pm</div></div></a>`;

/** Each holds one show: Quartet, on 20 March at 7 PM. */
const SAMPLES = [
  [
    'ical',
    vcalendar(vevent('SUMMARY:Quartet', 'DTSTART:20270320T190000', 'RRULE:FREQ=DAILY;COUNT=1')),
  ],
  ['schema-org', jsonLd({ '@graph': [concert, concert] })],
  [
    'schema-org',
    `<div itemscope itemtype="https://schema.org/Movie"><b itemprop="name">Quartet</b><p itemscope itemtype="https://schema.org/ScreeningEvent"><meta itemprop="name" content=""><meta itemprop="startDate" content="${START}"></p></div>`,
  ],
  [
    'rss',
    '<rss><channel><item><title>Quartet</title><pubDate>Mon, 01 Feb 2027 10:00:00 +0000</pubDate><mec:startDate>2027-03-20</mec:startDate><mec:startHour>7:00 pm</mec:startHour></item></channel></rss>',
  ],
  ['events-calendar', { events: [tribeEvent] }],
  ['trumba', [{ title: 'Quartet', startDateTime: START }]],
  [
    'ticketmaster',
    {
      _embedded: {
        events: [
          { name: 'Quartet', dates: { start: { localDate: '2027-03-20', localTime: '19:00:00' } } },
        ],
      },
    },
  ],
  [
    'capitalbop',
    {
      events: [
        {
          name: 'Quartet',
          start_date: '2027-03-20',
          start_date_display: 'March 20',
          start_time: '19:00:00',
        },
      ],
    },
  ],
  [
    'plot',
    [
      {
        title: 'Quartet',
        doorsFormat: 'show',
        dateTime: '<span>Sat, Mar 20</span><p>Doors: 6pm • Show: 7pm</p>',
      },
    ],
  ],
  ['communico', [{ title: 'Quartet', raw_start_time: '2027-03-20 19:00:00' }]],
  [
    'localist',
    {
      events: [
        {
          event: {
            title: 'Quartet',
            event_instances: [{ event_instance: { start: `${START}-04:00` } }],
          },
        },
      ],
    },
  ],
  [
    'ovationtix',
    {
      performancesByDateDisplay: {
        '2027-03-20': [
          {
            performanceId: 1,
            productionName: 'Quartet',
            performanceDate: '03/20/2027',
            performanceTime: '7:00 PM',
          },
        ],
      },
    },
  ],
  [
    'eventbrite',
    { events: [{ name: { text: 'Quartet' }, start: { utc: '2027-03-20T23:00:00Z' } }] },
  ],
  ['agile', { ArrayOfShows: [{ Name: 'Quartet', CurrentShowings: [{ StartDate: START }] }] }],
  [
    'elfsight',
    {
      data: {
        widgets: {
          a: {
            data: {
              settings: {
                events: [{ name: 'Quartet', start: { date: '2027-03-20', time: '19:00' } }],
              },
            },
          },
        },
      },
    },
  ],
  [
    'squarespace',
    { upcoming: [{ title: 'Quartet', startDate: Date.parse('2027-03-20T23:00:00.417Z') }] },
  ],
  [
    'squarespace',
    '<article class="eventlist-event"><h1 class="eventlist-title">Quartet</h1><a class="eventlist-meta-export-google" href="?dates=20270320T230000Z/20270321T010000Z"></a></article>',
  ],
  [
    'union-stage',
    `<div class="show-item">${unionCard('')}${unionCard('w-condition-invisible')}</div>`,
  ],
  [
    'imp',
    '<div class="event"><div class="event__content"><div class="event__date">03/20</div><h3>Quartet</h3><p>Doors: 7:00PM</p></div></div>',
  ],
  [
    'black-cat',
    '<div id="main-calendar"><!-- <div class="show">Gone</div> --><div class="show"><div class="show-details"><h2 class="date">Saturday March 20</h2><h1 class="headline">Quartet</h1><p class="show-text">Doors at 7:00</p></div></div></div>',
  ],
  [
    'carbonhouse',
    JSON.stringify(
      '<div class="eventItem"><h3 class="title">Quartet</h3><p class="date">Mar 20</p><p class="time">Doors: 7:00 PM</p></div>',
    ),
  ],
  [
    'rockhouse',
    '<div class="eventWrapper"><h2>Quartet</h2><p class="singleEventDate">Sat, Mar 20</p><p class="eventDoorStartDate">Doors: 6 pm Show: 7 pm</p></div>',
  ],
  [
    'see-tickets',
    '<div class="seetickets-list-event-container"><p class="title">Quartet</p><p class="date">Sat Mar 20</p><span class="see-showtime">7:00PM</span></div>',
  ],
];

describe('readResponse', () => {
  it.each(SAMPLES)('recognizes and reads %s', (reader, body) => {
    expect(read(body)).toMatchObject({
      reader,
      listings: [
        { title: 'Quartet', startsAt: new Date('2027-03-20T23:00Z'), timePrecision: 'exact' },
      ],
    });
  });

  it('reads state, price and links from markup', () => {
    const marked = {
      ...concert,
      name: 'Q &amp; A',
      url: '/q',
      image: 'javascript:alert(1)',
      eventStatus: 'EventCancelled',
      offers: { price: '15 – 20', availability: 'SoldOut' },
    };
    const [listing] = read(jsonLd(marked)).listings;
    expect(listing).toMatchObject({
      title: 'Q & A',
      url: 'https://venue.example/q',
      priceText: '$15–$20',
      isCancelled: true,
      isSoldOut: true,
    });
    expect(listing.imageUrl).toBeUndefined();
  });

  it('invents no time for a bare date', () => {
    expect(read(jsonLd({ ...concert, startDate: '2027-03-20' })).listings[0].timePrecision).toBe(
      'unknown',
    );
  });

  it('never takes a posting date for the date of an event', () => {
    const item =
      '<item><title>News</title><pubDate>Mon, 01 Feb 2027 10:00:00 +0000</pubDate></item>';
    expect(showingsIn(`<rss><channel>${item}</channel></rss>`)).toEqual([]);
  });

  it('gives the next page, and names an entry that it cannot read', () => {
    const reading = read({ events: [tribeEvent, { title: 'Broken' }], next_rest_url: '?page=2' });
    expect(reading).toMatchObject({
      nextUrl: 'https://venue.example/events?page=2',
      problems: [expect.stringContaining('"Broken"')],
    });
  });

  it('reads what the page shows when its markup is stale', () => {
    const cards = ['Ada', 'Bix', 'Cleo', 'Dinah', 'Etta'].map(
      (name, day) =>
        `<li><h3><a href="/${name}">${name} Trio</a></h3><p>April ${day + 1}, 2027 at 8 pm</p></li>`,
    );
    const page = `${jsonLd({ ...concert, startDate: '2026-01-05' })}<ul>${cards.join('')}</ul>`;
    expect(showingsIn(page)).toContain('2027-04-05 20:00');
  });

  it('tells a block page from a page that only loads a captcha', () => {
    expect(() => read('<title>Just a moment...</title>')).toThrow(BlockedError);
    expect(read('<title>Shows</title><script src="/recaptcha/api.js"></script>').listings).toEqual(
      [],
    );
  });

  it('yields nothing from a not-found page', () => {
    expect(
      showingsIn('<title>Not Found</title><h1>Quartet</h1><p>March 20, 2027, 7 pm</p>'),
    ).toEqual([]);
  });

  it('reads or refuses mangled responses, and gives only valid dates', () => {
    const texts = SAMPLES.map(([, body]) => responseOf(body).body.toString());
    const check = (text, at, length, insert) => {
      const cut = at % text.length;
      try {
        const { listings } = read(text.slice(0, cut) + insert + text.slice(cut + length));
        return listings.every(({ title, startsAt }) => title !== '' && !Number.isNaN(+startsAt));
      } catch (error) {
        return error instanceof UnreadableError;
      }
    };
    const mangling = fc.property(
      fc.constantFrom(...texts),
      fc.nat(),
      fc.nat(12),
      fc.string({ maxLength: 4 }),
      check,
    );
    expect(fc.check(mangling, { seed: 1, numRuns: 500 }).counterexample).toBeNull();
  });
});

describe('firstRequest', () => {
  it('fills in a window, and keeps what the address already sets', () => {
    const { url } = firstRequest('https://www.trumba.com/calendars/a.json?days=7', null, context);
    expect(url).toBe('https://www.trumba.com/calendars/a.json?days=7&startdate=20270301');
  });
});

describe('readDetail', () => {
  const listing = {
    title: 'Quartet',
    startsAt: new Date('2027-03-20T04:00Z'),
    timePrecision: 'unknown',
  };
  const tags =
    '<meta property="og:description" content="Four players"><meta property="og:image" content="/q.jpg">';

  it('takes the time from markup and the rest from meta tags', () => {
    expect(readDetail(responseOf(tags + jsonLd(concert)), listing, context)).toEqual({
      description: 'Four players',
      imageUrl: 'https://venue.example/q.jpg',
      startsAt: new Date('2027-03-20T23:00Z'),
      timePrecision: 'exact',
    });
  });

  it('leaves the time alone when the page is about another day', () => {
    const page = jsonLd({ ...concert, startDate: '2027-04-01T19:00' });
    expect(readDetail(responseOf(page), listing, context)).toEqual({});
  });
});
