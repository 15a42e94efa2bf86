import { describe, expect, it } from 'vitest';
import { noonOn } from '../dates/testing/describe-timing';
import { BlockedError } from '../readers/reader';
import { discoverFeed } from './discover';

const HOME = 'https://venue.example/';
const ACTS = ['Harbor Lights Trio', 'Paper Moths', 'An Evening of Rags', 'Salt and Iron'];

const page = (body = '') => `<!doctype html><html><body>${body}</body></html>`;
const link = (href = '', text = 'Here') => `<a href="${href}">${text}</a>`;
const cards = (count = 4, year = 2026) =>
  ACTS.slice(0, count)
    .map((act, at) => `<div><h3>${act}</h3><p>October ${at + 2}, ${year} 8pm</p></div>`)
    .join('');
const calendar = (count = 4, year = 2026) =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...ACTS.slice(0, count).flatMap((act, at) => [
      'BEGIN:VEVENT',
      `UID:${at}`,
      `SUMMARY:${act}`,
      `DTSTART:${year}100${at + 2}T230000Z`,
      'END:VEVENT',
    ]),
    'END:VCALENDAR',
  ].join('\r\n');

/** Serves bodies by address, less the query unless the key has one, and throws those that are errors. */
async function discover(site = {}, website = HOME) {
  const bodies = new Map(
    Object.entries(site).map(([address, body]) => [new URL(address, HOME).href, body]),
  );
  const asked = new Array<string>();
  const get = async (url = '') => {
    asked.push(url);
    const body = bodies.get(url) ?? bodies.get(url.replace(/\?.*/, '')) ?? new Error('404');
    if (typeof body !== 'string') throw body;
    const contentType = body.startsWith('BEGIN')
      ? 'text/calendar'
      : body.startsWith('{')
        ? 'application/json'
        : 'text/html';
    return { body: Buffer.from(body), url, contentType };
  };
  const found = await discoverFeed(website, get, noonOn('2026-09-20'));
  return { found, url: found?.url, asked };
}

describe('finding the events page', () => {
  it.each([
    ['/events/', 'Events'],
    ['/visit/page-7', "What's On"],
    ['/exhibitions', 'Art'],
    ['/plan-your-visit/news-events', 'News & Events'],
    ['/classical-concerts', 'Classical'],
    ['/2026-27-season', '2026–27 Season'],
    ['https://tickets.venue.example/shows', 'Shows'],
  ])('follows %s, called "%s"', async (href, text) => {
    const { found } = await discover({
      '/': page(link('/about', 'About') + link(href, text)),
      [href]: page(cards()),
    });
    expect(found).toEqual({ url: new URL(href, HOME).href, reader: 'plain' });
  });

  it('takes the page with most events over the selection on the home page', async () => {
    const menu = link('/events', 'Events') + link('/shows', 'Shows');
    const { url } = await discover({
      '/': page(menu + cards(3)),
      '/events': page(cards(1)),
      '/shows': page(cards(4)),
    });
    expect(url).toBe(`${HOME}shows`);
  });

  it('keeps a home page that is itself the list', async () => {
    expect((await discover({ '/': page(cards()) })).url).toBe(HOME);
  });

  it('goes on from a page that only points to the list', async () => {
    const site = {
      '/': page(link('/programs', 'Programs')),
      '/programs': page(link('/programs/calendar', 'Full calendar')),
    };
    expect((await discover({ ...site, '/programs/calendar': page(cards()) })).url).toBe(
      `${HOME}programs/calendar`,
    );
  });

  it('tries the usual addresses when a script draws the menu', async () => {
    expect((await discover({ '/': page(), '/calendar': page(cards()) })).url).toBe(
      `${HOME}calendar`,
    );
  });

  it.each([
    ['/calendar?month=9&year=2026&view=list', 'calendar?view=list'],
    ['/calendar/2026/09', 'calendar/'],
  ])('remembers %s without its dates', async (href, remembered) => {
    const { url } = await discover({
      '/': page(link(href, 'Calendar')),
      [remembered]: page(cards()),
    });
    expect(url).toBe(HOME + remembered);
  });

  it("does not take a larger site's calendar for that of a venue within it", async () => {
    const menu = link('/calendar', 'Calendar') + link('/parks/barn/events', 'Events');
    const site = {
      '/parks/barn': page(menu),
      '/calendar': page(cards(4)),
      '/parks/barn/events': page(cards(1)),
    };
    expect((await discover(site, `${HOME}parks/barn`)).url).toBe(`${HOME}parks/barn/events`);
  });

  it('finds nothing where every event is over', async () => {
    expect((await discover({ '/': page(cards(4, 2025)) })).found).toBeNull();
  });
});

describe('finding the feed', () => {
  const withEventsPage = (markup = '') => ({
    '/': page(link('/events/', 'Events')),
    '/events/': page(cards() + markup),
  });

  it('prefers a feed to the plain page with the same events', async () => {
    const { url } = await discover({
      ...withEventsPage(link('webcal://venue.example/all.ics')),
      '/all.ics': calendar(),
    });
    expect(url).toBe(`${HOME}all.ics`);
  });

  it('prefers the page to a feed that is stale', async () => {
    const { url } = await discover({
      ...withEventsPage(link('/all.ics')),
      '/all.ics': calendar(4, 2025),
    });
    expect(url).toBe(`${HOME}events/`);
  });

  it("remembers The Events Calendar's API without the window that it was asked for", async () => {
    const events = ACTS.map((title, id) => ({
      id,
      title,
      url: `${HOME}event/${id}`,
      all_day: false,
      start_date: '2026-10-02 20:00:00',
      end_date: '2026-10-02 22:00:00',
    }));
    const api = `${HOME}wp-json/tribe/events/v1/events`;
    const { url } = await discover({
      ...withEventsPage('<i class="tribe-events"></i>'),
      [api]: JSON.stringify({ events, rest_url: api, total: 4 }),
    });
    expect(url).toBe(api);
  });

  const GOOGLE_FEED =
    'https://calendar.google.com/calendar/ical/abc%40group.calendar.google.com/public/basic.ics';
  it.each([
    [
      '<script>$Trumba.addSpud({ webName: "hall-events" })</script>',
      'https://www.trumba.com/calendars/hall-events.json',
    ],
    [
      '<iframe src="https://calendar.google.com/calendar/embed?src=abc%40group.calendar.google.com"></iframe>',
      GOOGLE_FEED,
    ],
    [
      `<iframe src="https://calendar.google.com/calendar/embed?src=${btoa('abc@group.calendar.google.com')}"></iframe>`,
      GOOGLE_FEED,
    ],
    [
      link('https://town.libcal.com/calendar?cid=42&t=d'),
      'https://town.libcal.com/ical_subscribe.php?src=p&cid=42',
    ],
    [link('https://town.libnet.info/events'), 'https://town.libnet.info/eeventcaldata'],
    [
      link('/Calendar.aspx?CID=14'),
      `${HOME}common/modules/iCalendar/iCalendar.aspx?catID=14&feed=calendar`,
    ],
    [link('/events/?ical=1&tribe-bar-date=2026-09-20'), `${HOME}events/?ical=1`],
    [
      link('https://www.eventbrite.com/o/the-hall-123?aff=x'),
      'https://www.eventbrite.com/o/the-hall-123',
    ],
    [link('https://dice.fm/venue/the-hall-x1'), 'https://dice.fm/venue/the-hall-x1'],
    [
      link('https://ticketing.useast.veezi.com/purchase/9?siteToken=k3'),
      'https://ticketing.useast.veezi.com/sessions/?siteToken=k3',
    ],
    [
      link('https://ci.ovationtix.com/345/production/6'),
      'https://api.ovationtix.com/public/calendar/client(345)',
    ],
  ])('asks for the feed behind %s', async (markup, feed) => {
    expect((await discover(withEventsPage(markup))).asked).toContainEqual(
      expect.stringContaining(feed),
    );
  });

  it("asks for a Localist group's calendar file", async () => {
    const group = 'https://calendar.venue.example/group/museum';
    const { url } = await discover({
      '/': page(link(group, 'Events')),
      [group]: page('Powered by Localist'),
      [`${group}/calendar.ics`]: calendar(),
    });
    expect(url).toBe(`${group}/calendar.ics`);
  });

  it.each([
    [
      "one event's calendar file",
      link('/event/paper-moths/?ical=1') + link('/events/paper-moths?format=ical'),
    ],
    ["a blog's feed", '<link rel="alternate" type="application/rss+xml" href="/events/feed/">'],
    [
      "another listing site's pages",
      link('https://rival.example/events', 'Events') + link('https://rival.example/hall.ics'),
    ],
    [
      'past and private events',
      link('/past-events', 'Past Events') + link('/rentals', 'Private Events'),
    ],
  ])('does not ask for %s', async (_, markup) => {
    expect((await discover(withEventsPage(markup))).asked).toEqual([HOME, `${HOME}events/`]);
  });

  it('does not keep a calendar file that holds a single event', async () => {
    expect(
      (await discover({ '/': page(link('/gala.ics')), '/gala.ics': calendar(1) })).found,
    ).toBeNull();
  });
});

describe('failures and limits', () => {
  it('passes on the refusal of a home page', async () => {
    await expect(discover({ '/': new BlockedError('refused') })).rejects.toThrow(BlockedError);
  });

  it('loses only the candidate that fails', async () => {
    const menu = link('/events', 'Events') + link('/shows', 'Shows') + link('/all.ics');
    const { url } = await discover({
      '/': page(menu),
      '/events': new BlockedError('refused'),
      '/shows': page(cards()),
      '/all.ics': '{',
    });
    expect(url).toBe(`${HOME}shows`);
  });

  it('makes at most eight requests, each once', async () => {
    const links = Array.from({ length: 40 }, (_, at) =>
      [
        `/room-${at}/events`,
        `/${at}.ics`,
        `https://dice.fm/venue/v${at}`,
        `https://www.eventbrite.com/o/${at}`,
      ]
        .map((href) => link(href))
        .join(''),
    );
    const { asked } = await discover({ '/': page(links.join('').repeat(2)) });
    expect([asked.length, new Set(asked).size]).toEqual([8, 8]);
  });
});
