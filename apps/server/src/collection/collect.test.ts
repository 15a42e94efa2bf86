import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { readRevision } from './store';
import { calendar, day, FEED, markup, page, show, startTown, timesOf } from './testing/town';

const titles = async (town) => (await town.events()).map(({ title }) => title);
const TRIBE = '/wp-json/tribe/events/v1/events';

function tribePage(origin, number, { isLast = false } = {}) {
  const event = {
    id: number,
    title: `Band ${number}`,
    description: 'Rock.',
    all_day: false,
    start_date: `${day(number)} 20:00:00`,
    venue: [],
  };
  const next_rest_url = isLast ? undefined : `${origin}${TRIBE}?page=${number + 1}`;
  return {
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ events: [event], next_rest_url, total: 99, total_pages: 99 }),
  };
}

describe('a failure costs only its own part', () => {
  it('names a source that times out, is blocked or is down, and publishes the rest', async () => {
    const town = await startTown({ club: {}, slow: {}, walled: {}, down: {} });
    town.list([show('Alder', 3)]);
    town.sites.slow.pages[FEED] = () => {};
    town.sites.walled.pages[FEED] = { status: 403 };
    town.sites.down.pages[FEED] = (request) => request.destroy();
    const { output } = await town.collectOn(0, { timeoutMs: 2000 });
    expect(await titles(town)).toEqual(['Alder']);
    expect(output).toMatch(/slow: failing .*timed out/);
    expect(output).toMatch(/walled: blocked .*403/);
    expect(output).toMatch(/down: failing .*reached: \w+/);
  });

  it('names a broken event, and is not stopped by an empty description', async () => {
    const town = await startTown();
    town.list([
      show('Alder', 3, { description: '' }),
      show('Broken Birch', 4, { at: 'soon' }),
      show('Cedar', 5),
    ]);
    const { output } = await town.collectOn(0);
    expect(await titles(town)).toEqual(['Alder', 'Cedar']);
    expect(output).toContain('Broken Birch');
  });

  it('stays away for as long as Retry-After says', async () => {
    const town = await startTown();
    town.sites.club.pages[FEED] = { status: 429, headers: { 'retry-after': '7200' } };
    await town.collectOn(0);
    town.list([show('Alder', 3)]);
    expect((await town.collectOn(0, { at: '10:30' })).output).toContain('asked us to wait');
    expect(town.sites.club.requestsFor(FEED)).toHaveLength(1);
    await town.collectOn(0, { at: '11:30' });
    expect(await titles(town)).toEqual(['Alder']);
  });
});

describe('an unchanged source', () => {
  it.each(['with', 'without'])(
    'is neither parsed nor written again, %s validators',
    async (mode) => {
      const town = await startTown();
      const { headers, body } = calendar([show('Alder', 3), show('Birch', 4)]);
      town.sites.club.pages[FEED] = (request, response) =>
        request.headers['if-none-match']
          ? response.writeHead(304).end()
          : response
              .writeHead(200, mode === 'with' ? { ...headers, etag: '"a"' } : headers)
              .end(body);
      await town.collectOn(0);
      const publication = () => town.db.selectFrom('publication').selectAll().execute();
      const before = await publication();
      const { checks } = await town.collectOn(0, { at: '15:00' });
      expect(checks.get('club')).toMatchObject({ parsedPageCount: 0, health: { listingCount: 2 } });
      expect(await publication()).toEqual(before);
      expect(town.sites.club.requests.at(-1).headers['if-none-match']).toBe(
        mode === 'with' ? '"a"' : undefined,
      );
    },
  );

  it('writes no event when only the order of its feed changes', async () => {
    const town = await startTown();
    const shows = [show('Alder', 3), show('Birch', 4)];
    town.list(shows);
    await town.collectOn(0);
    const revision = await readRevision(town.db);
    town.list(shows.toReversed());
    await town.collectOn(1);
    expect(await readRevision(town.db)).toBe(revision);
  });
});

describe('paging', () => {
  it('stops at fifty pages', async () => {
    const town = await startTown({ club: { path: TRIBE } });
    const { pages, origin } = town.sites.club;
    pages[TRIBE] = tribePage(origin, 1);
    for (let number = 2; number < 60; number += 1)
      pages[`${TRIBE}?page=${number}`] = tribePage(origin, number);
    await town.collectOn(0);
    expect(await town.health()).toMatchObject({ listingCount: 50, flags: ['partial'] });
    expect(town.sites.club.requestsFor(TRIBE)).toHaveLength(50);
  });

  it('keeps the events of a page that fails', async () => {
    const town = await startTown({ club: { path: TRIBE } });
    const { pages, origin } = town.sites.club;
    Object.assign(pages, {
      [TRIBE]: tribePage(origin, 9),
      [`${TRIBE}?page=10`]: tribePage(origin, 5, { isLast: true }),
    });
    await town.collectOn(0);
    pages[`${TRIBE}?page=10`] = { status: 500 };
    for (const number of [1, 2]) await town.collectOn(number);
    expect(await town.events()).toMatchObject([{ status: 'active' }, { status: 'active' }]);
    expect(await town.health()).toMatchObject({
      flags: ['partial'],
      problems: [expect.stringContaining('Page 2')],
    });
  });
});

it('reads a detail page only when its listing is new or changed', async () => {
  const town = await startTown({ club: { path: '/shows' } });
  const site = town.sites.club;
  const listed = (name) => ({ name, startDate: day(3), url: `${site.origin}/shows/alder` });
  site.pages['/shows/alder'] = markup({
    ...listed('Alder'),
    startDate: `${day(3)}T20:00`,
    description: 'A folk duo from Richmond.',
  });
  site.pages['/shows'] = markup(listed('Alder'));
  await town.collectOn(0);
  expect(await town.event('Alder')).toMatchObject({
    description: 'A folk duo from Richmond.',
    timePrecision: 'exact',
  });
  site.pages['/shows'] = markup([
    listed('Alder'),
    { name: 'Birch', startDate: `${day(9)}T20:00`, url: `${site.origin}/shows/missing` },
  ]);
  await town.collectOn(1);
  expect(site.requestsFor('/shows/alder')).toHaveLength(1);
  site.pages['/shows'] = markup(listed('Alder with Cedar'));
  await town.collectOn(2);
  expect(site.requestsFor('/shows/alder')).toHaveLength(2);
  expect(await titles(town)).toEqual(['Alder with Cedar', 'Birch']);
});

describe('discovery', () => {
  const SHOWS = [show('Alder', 5), show('Birch', 6)];
  const homeWith = (path) =>
    page(`<nav><a href="${path}">Subscribe to our events calendar</a></nav>`);

  it('remembers the feed that it found, and looks again when that is gone', async () => {
    const town = await startTown({ club: { path: '/', evidence: 'discovered' } });
    const site = town.sites.club;
    site.pages['/'] = homeWith(FEED);
    town.list(SHOWS);
    await town.collectOn(0);
    const [{ id }] = await town.events();
    site.requests.length = 0;
    await town.collectOn(1);
    expect(site.requests.map(({ url }) => url)).toEqual(['/robots.txt', FEED]);

    Object.assign(site.pages, {
      '/': homeWith('/new.ics'),
      [FEED]: undefined,
      '/new.ics': calendar([...SHOWS, show('Cedar', 7)]),
    });
    await town.collectOn(2);
    expect(await town.events()).toMatchObject([
      { id },
      { title: 'Birch' },
      { title: 'Cedar', announcedAt: null },
    ]);
  });

  it('replaces a known feed that is gone', async () => {
    const town = await startTown();
    Object.assign(town.sites.club.pages, {
      '/': homeWith('/new.ics'),
      '/new.ics': calendar(SHOWS),
    });
    await town.collectOn(0);
    expect(await titles(town)).toEqual(['Alder', 'Birch']);
  });

  it('reports a site as blocked when its events page is closed to us', async () => {
    const town = await startTown({ club: { path: '/', evidence: 'discovered' } });
    Object.assign(town.sites.club.pages, {
      '/': homeWith('/events'),
      '/robots.txt': 'User-agent: *\nDisallow: /events',
    });
    await town.collectOn(0);
    expect(await town.health()).toMatchObject({
      flags: ['blocked'],
      error: expect.stringContaining('robots.txt'),
    });
  });

  it('does not look for a way around a block', async () => {
    const town = await startTown();
    town.sites.club.pages[FEED] = { status: 403 };
    await town.collectOn(0);
    expect(town.sites.club.requests.map(({ url }) => url)).toEqual(['/robots.txt', FEED]);
  });
});

it('leaves out what is past, private, online or elsewhere, and places what is off-site', async () => {
  const town = await startTown();
  town.list([
    show('Last Week', -7),
    show('Private Event', 2),
    show('Streamed Set', 3, { lines: ['LOCATION:Online'] }),
    show('Road Trip', 4, {
      lines: ['LOCATION:The Fillmore\\, 1805 Geary Blvd\\, San Francisco\\, CA'],
    }),
    show('Next Door', 5, { lines: ['LOCATION:North Gallery'] }),
  ]);
  await town.collectOn(0);
  expect(await town.events()).toMatchObject([{ title: 'Next Door', venueId: 'north-gallery' }]);
});

it('keeps a weekly show at its hour when the clocks change', async () => {
  const town = await startTown();
  town.list([show('Jazz Jam', 9, { lines: ['RRULE:FREQ=WEEKLY;COUNT=2'] })]);
  await town.collectOn(0);
  expect((await town.events()).map(timesOf)).toEqual([[`${day(9)} 20:00`], [`${day(16)} 20:00`]]);
});

describe('health', () => {
  it('flags silence unless it is expected', async () => {
    const town = await startTown({ club: {}, seasonal: { mayBeEmpty: true } });
    for (const id of ['club', 'seasonal']) town.list([], id);
    await town.collectOn(0);
    expect([(await town.health()).flags, (await town.health('seasonal')).flags]).toEqual([
      ['silent'],
      [],
    ]);
  });

  it('flags times that bunch in the small hours', async () => {
    const town = await startTown();
    town.list([1, 2, 3, 4, 5].map((on) => show(`Band ${on}`, on, { at: '01:00' })));
    await town.collectOn(0);
    expect((await town.health()).flags).toEqual(['small-hours']);
  });
});

describe('scheduling', () => {
  it('checks a healthy source every six hours, and a failing one sooner, then less often', async () => {
    const town = await startTown({ club: {}, down: {} });
    town.list([show('Alder', 3)]);
    town.sites.down.pages[FEED] = { status: 500 };
    const checkedAt = async (at) =>
      [...(await town.collectOn(0, { at, isScheduled: true })).checks.keys()].sort();
    expect(await checkedAt('09:00')).toEqual(['club', 'down']);
    expect(await checkedAt('09:15')).toEqual(['down']);
    expect(await checkedAt('09:30')).toEqual([]);
    expect(await checkedAt('15:00')).toEqual(['club', 'down']);
  });

  it('lets two workers fetch each source once', async () => {
    const ids = ['club', 'second', 'third'];
    const town = await startTown(Object.fromEntries(ids.map((id) => [id, {}])));
    for (const [index, id] of ids.entries()) town.list([show(id, index + 1)], id);
    await Promise.all([1, 2].map(() => town.collectOn(0, { isScheduled: true })));
    for (const id of ids) expect(town.sites[id].requestsFor(FEED)).toHaveLength(1);
    expect(await titles(town)).toEqual(ids);
  });
});

describe('pictures', () => {
  it('are served by us, cost no event when they fail, and go when unused', async () => {
    const town = await startTown({ club: { path: '/shows' } });
    const site = town.sites.club;
    const listed = (name, on, image) => ({
      name,
      description: 'Folk.',
      startDate: `${day(on)}T20:00`,
      image: site.origin + image,
    });
    const poster = await sharp({
      create: { width: 1800, height: 900, channels: 3, background: 'teal' },
    })
      .png()
      .toBuffer();
    Object.assign(site.pages, {
      '/a.png': poster,
      '/b.png': poster,
      '/huge.png': Buffer.alloc(10_000_001),
    });
    const others = [listed('Birch', 4, '/missing.png'), listed('Cedar', 5, '/huge.png')];
    site.pages['/shows'] = markup([listed('Alder', 3, '/a.png'), ...others]);
    await town.collectOn(0);
    const [{ imageUrl }, ...rest] = await town.events();
    expect(rest).toMatchObject([{ imageUrl: null }, { imageUrl: null }]);
    const { bytes } = await town.server.request('GET', imageUrl);
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'webp', width: 900 });

    site.pages['/shows'] = markup([listed('Alder', 3, '/b.png'), ...others]);
    for (const number of [1, 2]) await town.collectOn(number);
    expect((await town.server.request('GET', (await town.event('Alder')).imageUrl)).status).toBe(
      200,
    );
    expect((await town.server.request('GET', imageUrl)).status).toBe(404);
    expect(site.requests.filter(({ url }) => url.endsWith('.png'))).toHaveLength(4);
  });
});
