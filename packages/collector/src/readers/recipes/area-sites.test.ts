import { describe, expect, it } from 'vitest';
import { firstRequest } from '../read';
import { context, read } from '../testing/read-text';

const START = '2027-03-20T19:00:00';
const WRITTEN = 'Saturday, March 20, 2027, 7:00 – 8:15pm EDT';
const rows = (count, row) => Array.from({ length: count }, (_, id) => ({ ...row, id, ID: id + 1 }));

const libCalRow = { title: 'Quartet', startdt: '2027-03-20 19:00:00', campus: 'Elm Library' };
const busboysRow = { ID: 1, name: 'Quartet', date: 'Mar 20, 2027 7:00 pm', venue: 'Elm' };
const directoryRow = {
  title: { rendered: 'Quartet' },
  start_datetime: { raw: START },
  all_day: '0',
  place: 'Elm Hall',
  latitude: '0',
};
const bookshopPage = (title) => {
  const events = [{ eid: '4', title, start: START, url: '/quartet' }];
  const settings = { fullCalendarView: [{ calendar_options: JSON.stringify({ events }) }] };
  return `<script data-drupal-selector="drupal-settings-json">${JSON.stringify(settings)}</script>`;
};
const parkCard = (line) => `<div class="calendar-box"><div><strong>
  <a href="/events-calendar/event-detail/4">Quartet</a><br><time datetime="00Z">March 20</time>
  </strong></div><p>${line}</p></div>`;

const SAMPLES = [
  [
    'alamo',
    {
      data: {
        market: [
          {
            slug: 'elm-area',
            cinemas: [
              { id: '1', name: 'Oak' },
              { id: '2', name: 'Elm' },
            ],
          },
        ],
        presentations: [{ slug: 'quartet', show: { title: 'Quartet' } }],
        sessions: [
          { cinemaId: '2', presentationSlug: 'quartet', showTimeClt: START, status: 'SOLDOUT' },
        ],
      },
    },
    { place: { name: 'Elm' }, isSoldOut: true, url: 'https://venue.example/elm-area/show/quartet' },
  ],
  ['busboys', { Events: [busboysRow] }, { place: { name: 'Elm' } }],
  ['geodirectory', [directoryRow], { place: { name: 'Elm Hall' } }],
  [
    'holocaust-museum',
    {
      data: ['live', 'draft'].map((c_eventStatus) => ({
        c_eventStatus,
        c_isActive: true,
        c_event_title: 'Quartet',
        c_startDate: '2027-03-20T23:00:00.000Z',
        location: { c_address_city: 'Skokie', state_abbr: 'IL' },
      })),
    },
    { place: { address: 'Skokie, IL' } },
  ],
  [
    'libcal',
    { results: [{ ...libCalRow, location: 'Room 2' }] },
    { place: { name: 'Elm Library' } },
  ],
  [
    'library-of-congress',
    {
      content: {
        results: [
          { title: 'Quartet', item: { event_start_time_local: START, campus: 'Far Campus' } },
        ],
      },
    },
    { place: { name: 'Far Campus' } },
  ],
  ['politics-and-prose', bookshopPage('Quartet — AT THE PIER'), { place: { name: 'THE PIER' } }],
  [
    'women-in-the-arts',
    [
      {
        title: { rendered: 'Quartet' },
        acf: { event_start_date: '20270320', start_time: '190000', free_event: true },
      },
    ],
    { isFree: true },
  ],
  [
    'clarice',
    `<table><tr><td data-calendar-view-year="27" data-calendar-view-month="03" data-calendar-view-day="20">
     <ul><li class="calendar-view-day__row"><div class="event-calendar-item__title"><a href="/q">Quartet</a></div>
     <div class="event-result-card__date-time">7PM</div></li></ul></td></tr></table>`,
    { url: 'https://venue.example/q' },
  ],
  ['glen-echo', parkCard('7:00pm: Lesson | 8:00pm - 11:00pm: Dance'), {}],
  [
    'opendate',
    `<div class="uui-layout88_item-2 w-dyn-item"><a href="/q"><div class="event-month-2">Mar</div>
     <div class="event-day-2">20</div><div class="event-time-new-2">7:00 pm</div>
     <h3 class="w-condition-invisible">Working title</h3><h3>Quartet</h3><h4 class="supports-line">Trio</h4></a>
     <img class="event-tag" src="/Sold%20out.webp"></div>`,
    { performers: ['Trio'], isSoldOut: true },
  ],
  [
    'air-and-space',
    `<article class="c-image-teaser"><h4 class="c-image-teaser__title"><a href="/q">Quartet</a></h4>
     <ul class="c-list"><li>Hangar in Elm, VA</li><li><time datetime="${START}-04:00">7</time> -
     <time datetime="2027-03-20T20:00:00-04:00">8pm</time></li></ul></article>`,
    { place: { name: 'Hangar in Elm, VA' }, endsAt: new Date('2027-03-21T00:00Z') },
  ],
  [
    'american-history',
    `<div class="c-card--teaser"><h3 class="c-card__title"><a href="/q">Quartet</a></h3>
     <div class="c-card__end-date"><span>${WRITTEN}</span></div></div>`,
    { url: 'https://venue.example/q' },
  ],
  [
    'natural-history',
    `<a class="event-teaser" href="/q"><h4 class="event-teaser__title">Quartet</h4>
     <span class="event-teaser__location">Online; Internet connection required</span>
     <div class="event-teaser__date"><p>${WRITTEN}</p></div></a>`,
    { url: 'https://venue.example/q', isOnline: true },
  ],
  [
    'african-american-history',
    `<div class="teaser--event"><h3 class="teaser__title"><a href="/q">Quartet</a></h3>
     <div class="teaser__date">${WRITTEN}</div></div>`,
    {},
  ],
  [
    'asian-art',
    `<ul class="card-set"><li><h3 class="card__title"><a href="/q">Quartet <span>arrow</span></a></h3>
     <p class="event-search__date">Saturday, March 20, 2027<br>7:00 pm–8:00 pm</p>
     <p class="event-search__topic">Performances</p></li></ul>`,
    { genres: ['Performances'] },
  ],
  [
    'phillips',
    `<div class="card"><time class="card__date" datetime="March 20, 2027, 7-8:30 pm"></time>
     <h3 class="card__title"><a class="card__title-link" href="/q">Quartet</a></h3><hr><p>Free</p></div>`,
    { priceText: 'Free' },
  ],
  [
    'spy-museum',
    `<div class="event_item"><span class="event_date_month">Mar</span><span class="event_date_day">20</span>
     <div class="event_time">7:00 PM ET</div><h2 class="event_title">Quartet</h2></div>`,
    {},
  ],
];

describe('DC-area sites', () => {
  it.each(SAMPLES)('reads %s', (reader, body, facts) => {
    expect(read(body)).toMatchObject({
      reader,
      listings: [
        {
          title: 'Quartet',
          startsAt: new Date('2027-03-20T23:00Z'),
          timePrecision: 'exact',
          ...facts,
        },
      ],
    });
  });

  it('reads a production as a run of days at its company, with no curtain time', () => {
    const { reader, listings } = read(`<article class="node--type-production"><a href="/shows/tide">
      <div class="category">Elm Players</div><div class="title">Low Tide</div><div class="subtitle">
      <time datetime="2027-03-18T12:00:00Z">March 18, 2027</time> -
      <time datetime="2027-04-04T12:00:00Z">April 4, 2027</time></div></a></article>`);
    expect(reader).toBe('theatre-washington');
    expect(listings).toMatchObject([
      {
        place: { name: 'Elm Players' },
        startsAt: new Date('2027-03-18T04:00Z'),
        endsAt: new Date('2027-04-05T04:00Z'),
      },
    ]);
    expect(listings[0].timePrecision).not.toBe('exact');
  });

  it('takes no time from a blurb', () => {
    const [listing] = read(parkCard('Doors to the carousel close at 5pm.')).listings;
    expect(listing.timePrecision).toBe('unknown');
  });

  it('keeps a title whose "at" is no place', () => {
    const [listing] = read(bookshopPage('Dinner at Eight')).listings;
    expect([listing.title, listing.place]).toEqual(['Dinner at Eight', undefined]);
  });

  it.each([
    ['https://glenechopark.org/events-calendar', '/events-calendar/202703'],
    ['https://politics-prose.com/events/calendar/', '/events/calendar/2027/03'],
    ['https://politics-prose.com/events/calendar/2027/05', /\/calendar\/2027\/05$/],
    ['https://a.example/wp-json/wp/v2/events/more', 'date=03-01-2027'],
    ['https://a.example/ajax/calendar/list?c=7', 'c=7&date=0000-00-00&perpage=100'],
    ['https://www.loc.gov/events/', 'fo=json&c=100&dates=2027-03-01%2F2027-06-29'],
    ['https://a.example/wp-json/tribe/events/v1/events', 'start_date=2027-03-01'],
  ])('asks %s for what is coming', (address, expected) => {
    expect(firstRequest(address, null, context).url).toMatch(expected);
  });

  it.each([
    [parkCard('7pm'), '/events-calendar/202712', '/events-calendar/202801'],
    [bookshopPage('Quartet'), '/calendar/2027/03', '/calendar/2027/04'],
    [{ Events: rows(50, busboysRow) }, '/more?offset=50', '/more?offset=100'],
    [{ Events: rows(49, busboysRow) }, '/more?offset=50', undefined],
    [{ results: rows(2, libCalRow) }, '/list?perpage=2&page=1', '/list?perpage=2&page=2'],
    [{ results: rows(2, libCalRow) }, '/list?perpage=2&page=20', undefined],
    [rows(2, directoryRow), '/events?per_page=2', '/events?per_page=2&page=2'],
    [rows(1, directoryRow), '/events?per_page=2', undefined],
  ])('pages on only while there is more (%#)', (body, path, next) => {
    const site = 'https://venue.example';
    expect(read(body, site + path).nextUrl).toBe(next && site + next);
  });
});
