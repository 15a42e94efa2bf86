import { load } from 'cheerio';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeTiming, noonOn } from '../../dates/testing/describe-timing';
import { readPlainPage } from './plain-page';

const readPage = (html = '') =>
  readPlainPage(load(html), 'https://venue.example/events/', noonOn('2026-09-20'));
const read = (html = '') =>
  readPage(html).listings.map((one) => `${one.title} @ ${describeTiming(one)}`);

const SHOWS = [
  { title: 'Harbor Lights Trio', weekday: 'Fri', day: 2, time: '7:30 pm' },
  { title: 'Paper Moths', weekday: 'Sat', day: 3, time: '8:00 pm' },
  { title: 'An Evening of Rags', weekday: 'Fri', day: 9, time: '6:00 pm' },
];
const SHOWS_READ = [
  'Harbor Lights Trio @ 2026-10-02 19:30',
  'Paper Moths @ 2026-10-03 20:00',
  'An Evening of Rags @ 2026-10-09 18:00',
];
const BLURB =
  'A long night of old songs and new ones, played by people who have loved them for years.';

/** Fills a pattern's {names} for each show. */
const each = (pattern = '') =>
  SHOWS.map((show) =>
    Object.entries(show).reduce(
      (html, [name, value]) => html.replaceAll(`{${name}}`, `${value}`),
      pattern,
    ),
  ).join('');

const CARDS = each(
  `<div class="card"><h3>{title}</h3><p>Oct {day}, {time}</p><p>${BLURB}</p></div>`,
);

describe('layouts', () => {
  it.each([
    ['cards', CARDS],
    [
      'cards of spans',
      each(
        '<a href="/{day}"><span class="a">Oct {day}</span><span class="b">{title}</span><span class="c">{time}</span></a>',
      ),
    ],
    [
      'cards with unnamed parts',
      each(
        '<div><div>Oct {day}</div><div>{title}</div><div>Main Hall</div><div>{time}</div></div>',
      ),
    ],
    [
      'a date badge',
      each(
        '<li><div><b>{weekday}</b><br><i>{day}</i><br>Oct</div><h4>{title}</h4><p>{time}</p></li>',
      ),
    ],
    [
      'a badge beside its title',
      each('<li><div>Oct</div><div>{day}</div><h4>{title}</h4><p>{time}</p></li>'),
    ],
    [
      'a badge and a full date',
      each(
        '<li><p class="x">Oct {day}</p><h4>{title}</h4><p class="y">October {day}, 2026 {time}</p></li>',
      ),
    ],
    [
      'a table',
      `<table><tr><th>Date<th>Time<th>Act<th>Room${each('<tr><td>10/{day}<td>{time}<td>{title}<td>Main Hall')}</table>`,
    ],
    [
      'a definition list',
      `<dl>${each('<dt>{weekday}, Oct {day}, {time}</dt><dd>{title}</dd>')}</dl>`,
    ],
    [
      'headings with dates below',
      each(`<h2>{title}</h2><p>October {day} at {time}</p><p>${BLURB}</p>`),
    ],
    [
      'headings with dates above',
      each(`<p>October {day} at {time}</p><h2>{title}</h2><p>${BLURB}</p>`),
    ],
    [
      'dates below descriptions',
      each(`<h2>{title}</h2><p>${BLURB}</p><p>October {day} at {time}</p>`),
    ],
    ['unstyled paragraphs', each(`<p>October {day}, {time}</p><p>{title}</p><p>${BLURB}</p>`)],
    [
      'lines in paragraphs',
      each(`<p><strong>{title}</strong><br>October {day}<br>{time}<br>${BLURB}</p>`),
    ],
    [
      'one paragraph with blank lines',
      `<p>${each('{title}<br>October {day}, {time}<br>Main Hall<br><br>')}</p>`,
    ],
    ['one line each, date first', each('<p>Oct {day}, {time} – {title}</p>')],
    [
      'one line each, date last',
      each('<li><a href="/{day}">{title}</a> | {weekday}, Oct {day} at {time}</li>'),
    ],
    ['a date, a title and a time on one line', each('<li>Oct {day}: {title}, {time}</li>')],
    [
      'a title that opens its description',
      each(`<h3>{weekday} Oct {day}</h3><p>{time} <b>{title}</b> ${BLURB}</p>`),
    ],
    [
      'days under a month heading',
      `<h2>October 2026</h2>${each('<div><p>{weekday} {day}</p><h3>{title}</h3><p>{time}</p></div>')}`,
    ],
    ['bare days under a month', `<h2>October</h2>${each('<p>{day} – {title}, {time}</p>')}`],
    [
      'dates in headings',
      each(`<h3>{title} <span>Oct {day}</span></h3><p>{time}</p><p>${BLURB}</p>`),
    ],
    [
      'invitations',
      each(
        `<div><h2>{title}</h2><p>Join us on {weekday}, October {day} at {time} for a long night of old songs.</p></div>`,
      ),
    ],
    [
      'posts with a byline',
      each(
        '<div><h2>{title}</h2><time class="published">September 1, 2026</time><p>Oct {day}, {time}</p></div>',
      ),
    ],
    [
      'labelled fields',
      each(
        '<div><h3>{title}</h3><p>Date: October {day}</p><p>Time: {time}</p><p>Place: Main Hall</p></div>',
      ),
    ],
    [
      'a presenter above the title',
      each(
        '<div><h5>Friends of Room {day} present</h5><h2>{title}</h2><p>Oct {day} {time}</p></div>',
      ),
    ],
    [
      'doors told apart by class',
      each('<div><h3>{title}</h3><p>Oct {day}</p><p class="doors">5 pm</p><p>{time}</p></div>'),
    ],
    [
      'a carousel that repeats the list',
      `<section>${each('<div><h2>{title}</h2><p>Oct {day}</p></div>')}</section>${CARDS}`,
    ],
  ])('reads %s', (_, html) => expect(read(`<h1>Events</h1>${html}`)).toEqual(SHOWS_READ));

  const DAY_READ = [
    'Early Set @ 2026-10-02 18:00',
    'Late Set @ 2026-10-02 21:00',
    'Brunch Set @ 2026-10-03 11:00',
  ];
  it.each([
    [
      'entries under date headings',
      `<h2>Friday, October 2</h2><div><h3>Early Set</h3>6pm</div><div><h3>Late Set</h3>9pm</div>
       <h2>Saturday, October 3</h2><div><h3>Brunch Set</h3>11am</div>`,
    ],
    [
      'times above their titles',
      `<h2>October 2</h2><p>6pm</p><h3>Early Set</h3><p>9pm</p><h3>Late Set</h3>
       <h2>October 3</h2><p>11am</p><h3>Brunch Set</h3>`,
    ],
    [
      'a table that dates only the first row of a day',
      `<table><tr><td rowspan=2>Oct 2<td>6pm<td><b>Early Set</b><tr><td>9pm<td><b>Late Set</b>
       <tr><td>Oct 3<td>11am<td><b>Brunch Set</b></table>`,
    ],
    [
      'panels dated by their ids',
      `<div id="day-20261002"><div><h3>Early Set</h3>6pm</div><div><h3>Late Set</h3>9pm</div></div>
       <div id="day-20261003"><div><h3>Brunch Set</h3>11am</div></div>`,
    ],
  ])('reads %s', (_, html) => expect(read(html)).toEqual(DAY_READ));

  it('reads a month grid, whose first cells belong to the month before', () => {
    const acts = new Map([
      [2, 'Last Call'],
      [5, 'Paper Moths'],
      [33, 'Masked Ball'],
    ]);
    const cells = Array.from({ length: 35 }, (_, at) => {
      const day = new Date(Date.UTC(2026, 8, 27 + at)).getUTCDate();
      return `${at % 7 ? '' : '<tr>'}<td><div>${day}</div>${acts.has(at) ? `<p><a href="/${at}">${acts.get(at)}</a> 8pm</p>` : ''}`;
    });
    expect(read(`<h2>October 2026</h2><table>${cells.join('')}</table>`)).toEqual([
      'Last Call @ 2026-09-29 20:00',
      'Paper Moths @ 2026-10-02 20:00',
      'Masked Ball @ 2026-10-30 20:00',
    ]);
  });

  it("gathers a film's showtimes, and leaves its running time and release date", () => {
    const html =
      each(`<div><h2>{title}</h2><p>Running time: 1:45</p><p>Release date: May 1, 2026</p>
      <div><h4>Oct {day}</h4><a href="/a">2:00</a> <a href="/b">{time}</a></div><div><h4>Oct 20</h4><a href="/c">4:15</a></div></div>`);
    expect(read(html)[0]).toBe(
      'Harbor Lights Trio @ 2026-10-02 14:00, 2026-10-02 19:30, 2026-10-20 16:15',
    );
  });

  it('reads exhibitions in sections, however few', () => {
    expect(
      read(`<section><h2>On View</h2><div><h3>Salt and Iron</h3><p>Through January 10</p></div></section>
        <section><h2>Upcoming</h2><div><h3>Blue Rooms</h3>
        <p><span class="start">Feb 5</span><span class="end">May 2, 2027</span></p><p>Opening reception: Feb 5, 2027, 6pm</p></div></section>`),
    ).toEqual(['Salt and Iron @ ..2027-01-10', 'Blue Rooms @ 2027-02-05..2027-05-02']);
  });

  it('joins a rule to the range beside it', () => {
    expect(
      read('<div><h2>Sketch Club</h2><p>Every Thursday</p><p>Oct 1 - Oct 15</p><p>6pm</p></div>'),
    ).toEqual(['Sketch Club @ 2026-10-01 18:00, 2026-10-08 18:00, 2026-10-15 18:00']);
  });

  it("reads one event's page without its subheadings", () => {
    const parts = ['The Band', 'Parking', 'Dinner Menu'].map(
      (name) => `<h2>${name}</h2><p>${BLURB}</p>`,
    );
    expect(
      read(`<h1>Paper Moths</h1><p>Saturday, October 3</p><p>Doors 7, show 8</p>${parts.join('')}`),
    ).toEqual([SHOWS_READ[1]]);
  });

  it('keeps two headliners on one bill', () => {
    const bill = '<div class="card"><h3>Ash</h3><h3>Elm</h3><p>Oct 10, 9pm</p></div>';
    expect(read(CARDS + bill).at(-1)).toBe('Ash / Elm @ 2026-10-10 21:00');
  });

  it('leaves dates and times that are part of a title', () => {
    const titles = [
      'Midnight Cowboy',
      'Remembering May 4',
      '1984',
      '3:10 to Yuma',
      'First Friday',
      'Sunday Concert',
      'Jazz Fridays',
    ];
    const cards = titles.map((title) => `<div><h3>${title}</h3><p>Oct 2, 7pm</p></div>`);
    expect(readPage(cards.join('')).listings.map(({ title }) => title)).toEqual(titles);
  });

  it.each([
    ['2027–28 Season', '2027-10-02 19:30'],
    ['2024 Concerts', '2024-10-02 19:30'],
    ['October 2027', '2027-10-02 19:30'],
  ])('takes the year from the heading "%s"', (heading, start) => {
    expect(read(`<h2>${heading}</h2>${CARDS}`)[0]).toBe(`Harbor Lights Trio @ ${start}`);
  });
});

describe('what is not an event', () => {
  it.each([
    ['news posts', '<article><h2>We Have a New Roof</h2><p>Posted October 1</p></article>'],
    [
      'undated news',
      '<section><h2>Latest News</h2><div><h3>We Have a New Roof</h3><p>October 1</p></div></section>',
    ],
    [
      'past shows',
      '<section><h2>Past Events</h2><div><h3>Winter Songs</h3><p>February 1</p></div></section>',
    ],
    [
      'opening hours',
      '<div><h2>Gallery</h2><p>Tuesdays–Sundays 10am–5pm</p><p>Closed December 25</p></div>',
    ],
    ['menus', '<nav><h2>Gala</h2><p>October 30</p></nav>'],
    ['sale dates', '<div><h2>Spring Tour</h2><p>Tickets on sale October 9 at 10am</p></div>'],
    ['comments', '<div id="comments"><h4>Maria Lopez</h4><p>October 1 at 9:14 pm</p></div>'],
    [
      'markup that is commented out',
      '<!-- <div class="card"><h3>Old Act</h3><p>Oct 11</p></div> -->',
    ],
    [
      'a card without a date',
      '<div class="card"><h3>Gift Cards</h3><p>Give the gift of music.</p></div>',
    ],
    [
      'a date in a sentence',
      '<div><h2>Our Story</h2><p>We first opened our doors on October 4 to a crowd of six people and a dog.</p></div>',
    ],
  ])('leaves out %s', (_, html) => expect(read(CARDS + html)).toEqual(SHOWS_READ));
});

describe('details', () => {
  it('reads links, pictures, prices, places and descriptions', () => {
    const html =
      each(`<div><a href="/e/{day}"><img data-src="../i/{day}.jpg" src="data:,"></a><h3>{title}</h3>
      <p>Oct {day}</p><p class="venue">Main Hall</p><p>$1{day}</p><p>${BLURB}</p></div>`);
    expect(readPage(html).listings[1]).toMatchObject({
      url: 'https://venue.example/e/3',
      imageUrl: 'https://venue.example/i/3.jpg',
      priceText: '$13',
      place: { name: 'Main Hall' },
      description: BLURB,
    });
  });

  it('keeps only web links', () => {
    const html = each(
      '<div><h3><a href="javascript:buy({day})">{title}</a></h3><p>Oct {day}</p></div>',
    );
    expect(readPage(html).listings.map(({ url }) => url)).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  it('believes a badge unless every card has it', () => {
    const html = each('<div><h3>{title}</h3><p>Oct {day}</p><p>Cancelled</p></div>').replace(
      '</div>',
      '<p>Sold out</p></div>',
    );
    expect(
      readPage(html).listings.map(({ isCancelled, isSoldOut }) => [isCancelled, isSoldOut]),
    ).toEqual([
      [undefined, true],
      [undefined, undefined],
      [undefined, undefined],
    ]);
  });

  it.each([
    ['<a href="?page=2">Next ›</a>', 'https://venue.example/events/?page=2'],
    ['<a rel="next" href="page/2/">2</a>', 'https://venue.example/events/page/2/'],
    ['<a rel="next" href="/e/paper-moths">Next</a>', undefined],
    ['<a href="https://other.example/?page=2">Next</a>', undefined],
  ])('finds the next page in %s', (link, nextUrl) =>
    expect(readPage(CARDS + link).nextUrl).toBe(nextUrl),
  );
});

describe('any page', () => {
  it('finds only titles that the page has, however it is cut about', () => {
    const place = fc.nat(CARDS.length);
    const scrap = fc.constantFrom(
      '',
      '<',
      '</div>',
      '<table>',
      '<br>',
      '<h3>',
      ' Oct 31 ',
      '<a href="http://[">',
    );
    fc.assert(
      fc.property(place, place, scrap, (from, to, insert) => {
        const html = CARDS.slice(0, from) + insert + CARDS.slice(to);
        const text = load(html).text().replace(/\s+/g, ' ');
        for (const { title, startsAt } of readPage(html).listings) {
          expect(text).toContain(title.split(' / ')[0]);
          expect(+startsAt).not.toBeNaN();
        }
      }),
      { seed: 20_270_106, numRuns: 300 },
    );
  });

  it('reads a list of 1,000', () => {
    const cards = Array.from(
      { length: 1000 },
      (_, at) => `<div><h3>Act ${at}x</h3><p>Oct 2, 7pm</p></div>`,
    );
    expect(readPage(cards.join('')).listings).toHaveLength(1000);
  });

  it('reads a list below 5,000 wrappers', () => {
    expect(read('<span>'.repeat(5000) + CARDS)).toEqual(SHOWS_READ);
  });
});
