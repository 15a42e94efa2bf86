import { describe, expect, it } from 'vitest';
import { calendar, day, FEED, markup, page, show, startTown, timesOf } from './testing/town';

const TREES = 'Alder Birch Cedar Dogwood Elm Fir Ginkgo Hazel Juniper Larch Maple Oak'.split(' ');
const season = (count, firstDay) =>
  TREES.slice(0, count).map((title, index) => show(title, firstDay + index));

async function startWith(shows, sources) {
  const town = await startTown(sources);
  town.list(shows);
  await town.collectOn(0);
  return {
    ...town,
    async play(days, listed) {
      if (listed) town.list(listed);
      for (const number of days) await town.collectOn(number);
    },
    titles: async (status) =>
      (await town.events()).filter((event) => event.status === status).map(({ title }) => title),
  };
}

describe('a small calendar', () => {
  it('follows a change to most of its shows', async () => {
    const shows = season(4, 20);
    const town = await startWith(shows);
    await town.play([1, 2], [show('Pine', 21), shows[3]]);
    expect(await town.titles('active')).toEqual(['Pine', 'Dogwood']);
  });

  it.each([
    ['last', 3],
    ['only', 1],
  ])('loses its %s show once that has been away a week and draws near', async (_, count) => {
    const shows = season(count, 30);
    const town = await startWith(shows);
    await town.play([1, 2, 9, 10], shows.slice(0, -1));
    expect(await town.titles('removed')).toEqual([]);
    await town.play([19, 20]);
    expect(await town.titles('removed')).toEqual([shows.at(-1).title]);
  });

  it('keeps a show that a sooner one pushed off a list of fixed length', async () => {
    const shows = season(3, 15);
    const town = await startWith(shows);
    await town.play([1, 9, 10], [show('Pine', 14), ...shows.slice(0, -1)]);
    expect(await town.titles('removed')).toEqual([]);
  });

  it('keeps its shows through a redesign that cannot be read', async () => {
    const town = await startWith(season(3, 15));
    town.sites.club.pages[FEED] = page('<div id="app"></div>');
    await town.play([1, 2, 9, 10]);
    expect(await town.titles('removed')).toEqual([]);
  });

  it('is flagged as silent when it lists only the past', async () => {
    const town = await startWith(season(3, -9));
    expect([await town.events(), (await town.health()).flags]).toEqual([[], ['silent']]);
  });
});

describe('a sharp drop that lasts', () => {
  const shows = season(12, 40);

  it('is believed after a week, and the source makes news again', async () => {
    const town = await startWith(shows);
    const left = [shows[0], shows[11]];
    await town.play([1, 4, 7], left);
    expect([(await town.health()).flags, await town.titles('removed')]).toEqual([['drop'], []]);
    await town.play([8, 9]);
    expect([(await town.health()).flags, await town.titles('active')]).toEqual([
      [],
      ['Alder', 'Oak'],
    ]);
    await town.play([10], [...left, show('Pine', 60)]);
    expect((await town.event('Pine')).announcedAt).not.toBeNull();
  });

  it('removes nothing beyond a window that has shrunk', async () => {
    const town = await startWith(shows);
    await town.play([1, 8, 9, 10], shows.slice(0, 3));
    expect([(await town.health()).flags, await town.titles('removed')]).toEqual([[], []]);
  });

  it.each([
    ['nothing', calendar([])],
    [
      'a little, through another reader',
      markup({ name: 'Oak', startDate: `${day(51)}T20:00:00-04:00` }),
    ],
  ])('is never believed of a feed that yields %s', async (_, answer) => {
    const town = await startWith(shows);
    town.sites.club.pages[FEED] = answer;
    await town.play([1, 8, 9, 35, 36]);
    expect((await town.health()).flags).toContain('drop');
    expect(await town.titles('removed')).toEqual([]);
  });
});

describe('an event keeps its id', () => {
  it('when it is postponed and then given a new date', async () => {
    const town = await startWith([show('Alder', 10), show('Oak', 90)]);
    const { id } = await town.event('Alder');
    await town.play([1], [show('POSTPONED: Alder', 10, { uid: 'Alder' }), show('Oak', 90)]);
    expect(await town.event('Alder')).toMatchObject({ id, status: 'cancelled' });
    await town.play([2], [show('Alder', 50), show('Oak', 90)]);
    expect(await town.events()).toMatchObject([{ id, status: 'active' }, { title: 'Oak' }]);
    expect(timesOf(await town.event('Alder'))).toEqual([`${day(50)} 20:00`]);
  });

  it.each([
    { lines: ['LOCATION:North Gallery'] },
    { title: 'Alder (Moved to North Gallery)' },
    { title: 'MOVED TO THE NORTH GALLERY: Alder' },
    { title: '(NOT AT CORNER CLUB) Alder', lines: ['LOCATION:North Gallery'] },
  ])('when it changes rooms with %o', async (change) => {
    const town = await startWith([show('Alder', 10)]);
    const [{ id }] = await town.events();
    await town.play([1], [show('Alder', 10, change)]);
    expect(await town.events()).toMatchObject([
      { id, title: 'Alder', venueId: 'north-gallery', status: 'active' },
    ]);
  });

  it('when it is an exhibition that is extended, even after it closed', async () => {
    const until = (last) => {
      const dates = { startDate: day(-30), endDate: day(last) };
      return markup({ '@type': 'ExhibitionEvent', name: 'Paper Birds', ...dates });
    };
    const town = await startTown();
    const found = [];
    for (const [today, last] of [
      [0, 10],
      [5, 20],
      [22, 40],
    ]) {
      town.sites.club.pages[FEED] = until(last);
      await town.collectOn(today);
      found.push(...(await town.events()));
    }
    expect(found.map(({ endsAt }) => endsAt.slice(0, 10))).toEqual([day(11), day(21), day(41)]);
    expect(new Set(found.map(({ id }) => id)).size).toBe(1);
  });
});

it('leaves out a show that is said to be elsewhere, but not a title that only sounds so', async () => {
  const town = await startWith([
    show('(NOT AT CORNER CLUB) Alder', 10),
    show('(Not at All) Blue', 11),
    show('We Moved to North Gallery', 12),
    show('Birch - Moved to 9:30', 13),
  ]);
  expect((await town.events()).map(({ title, venueId }) => [title, venueId])).toEqual([
    ['(Not at All) Blue', 'corner-club'],
    ['We Moved to North Gallery', 'corner-club'],
    ['Birch', 'corner-club'],
  ]);
});

it('extends a weekly series as the clock advances, silently, though its feed never changes', async () => {
  const town = await startTown();
  const feed = calendar([show('Jazz Jam', 2, { lines: ['RRULE:FREQ=WEEKLY'] })]);
  town.sites.club.pages[FEED] = feed;
  await town.collectOn(0);
  const before = await town.events();
  for (const number of [3, 8, 30, 31]) await town.collectOn(number);
  const after = await town.events();
  expect(after.slice(0, before.length)).toEqual(before);
  expect(after.length).toBeGreaterThanOrEqual(before.length + 4);
  expect(new Set(after.map((event) => timesOf(event)[0].slice(-5)))).toEqual(new Set(['20:00']));
  expect(new Set(after.map(({ seriesKey }) => seriesKey)).size).toBe(1);
  expect(after.filter(({ announcedAt }) => announcedAt)).toEqual([]);
});

describe('a missing price', () => {
  async function startWithPages(offers) {
    const town = await startTown();
    const { origin, pages, requests } = town.sites.club;
    const shows = season(6, 10).map((one) => ({
      ...one,
      lines: [`URL:${origin}/shows/${one.title}`],
    }));
    for (const { title, on } of shows) {
      const startDate = `${day(on)}T20:00`;
      pages[`/shows/${title}`] = markup({
        name: title,
        startDate,
        description: 'Our club.',
        offers,
      });
    }
    town.list(shows);
    for (const number of [0, 1]) await town.collectOn(number);
    const askedCount = requests.filter(({ url }) => url.startsWith('/shows/')).length;
    return { events: await town.events(), askedCount };
  }

  it('is read from the listing’s page, which changes nothing else', async () => {
    const { events, askedCount } = await startWithPages({ price: 25, priceCurrency: 'USD' });
    expect(events).toMatchObject(Array(6).fill({ priceText: '$25', description: 'Live music.' }));
    expect(askedCount).toBe(6);
  });

  it('costs three requests at a site that gives none', async () => {
    expect((await startWithPages(undefined)).askedCount).toBe(3);
  });
});

it('reads a source afresh after a run with the clock set ahead', async () => {
  const town = await startTown();
  town.list([show('Alder', 10), show('Oak', 90)]);
  await town.collectOn(60);
  await town.collectOn(0, { isScheduled: true });
  expect((await town.events()).map(({ title }) => title)).toEqual(['Alder', 'Oak']);
});

describe('a list whose second page never answers', () => {
  const firstPage = (shows) => ({
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      next_rest_url: '/page-2',
      events: shows.map(({ title, on }) => ({
        id: title,
        title,
        all_day: false,
        start_date: `${day(on)} 20:00:00`,
      })),
    }),
  });

  async function playChange(before, after) {
    const town = await startTown();
    for (const [number, shows] of [before, after, after].entries()) {
      town.sites.club.pages[FEED] = firstPage(shows);
      await town.collectOn(number);
    }
    expect((await town.health()).flags).toEqual(['partial']);
    return town;
  }

  it('still announces a new show, and removes one withdrawn from the dates that it covers', async () => {
    const shows = season(7, 20);
    const town = await playChange(shows, [show('Pine', 19), shows[0], ...shows.slice(2, -1)]);
    expect((await town.event('Pine')).announcedAt).not.toBeNull();
    expect([(await town.event('Birch')).status, (await town.event('Ginkgo')).status]).toEqual([
      'removed',
      'active',
    ]);
  });

  it('removes nothing if it is not in date order, since the show may be on the next page', async () => {
    const [first, second, third, ...rest] = season(8, 20);
    const town = await playChange([third, first, second, ...rest], [third, first, ...rest]);
    expect((await town.event(second.title)).status).toBe('active');
  });
});
