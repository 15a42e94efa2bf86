import { formatDate } from '@arts-events/domain/display';
import { describe, expect, it } from 'vitest';
import { day, FEED, page, show, startTown, timesOf } from './testing/town';

const BANDS = [
  'Alder',
  'Birch',
  'Cedar',
  'Dogwood',
  'Elm',
  'Fir',
  'Ginkgo',
  'Hazel',
  'Juniper',
  'Larch',
  'Maple',
  'Oak',
];
const SEASON = BANDS.map((band, index) => show(band, 20 + index));
const CHALLENGE = {
  headers: { 'content-type': 'text/html' },
  body: '<html><head><title>Just a moment...</title></head><body>Enable JavaScript and cookies to continue<script src="/cdn-cgi/challenge-platform/h/b/orchestrate/chl_page/v1"></script></body></html>',
};

const edit = (shows, title, change) =>
  shows.map((one) => (one.title === title ? { ...one, ...change } : one));
const without = (shows, title) => shows.filter((one) => one.title !== title);
const statuses = (events) => events.map(({ id, status }) => [id, status]);

async function startSeason(sources) {
  const town = await startTown(sources);
  town.list(SEASON);
  await town.collectOn(0);
  return town;
}

it('loses, doubles and falsely cancels nothing through ten days of trouble', async () => {
  const town = await startSeason();
  const { server, sites } = town;
  const first = await town.events();
  expect(first.map(({ title }) => title)).toEqual(BANDS);
  const { token } = await server.signIn();
  for (const { id } of first)
    await server.request('PUT', `/reactions/${id}`, { token, body: { kind: 'like' } });

  let shows = edit(SEASON, 'Alder', { title: 'Alder with The Saplings', uid: 'changed-too' });
  shows = edit(shows, 'Birch', { at: '21:30' });
  shows = edit(shows, 'Cedar', { title: 'CANCELLED: Cedar' });
  town.list(shows);
  await town.collectOn(1);
  const expected = statuses(edit(first, 'Cedar', { status: 'cancelled' }));
  expect(statuses(await town.events())).toEqual(expected);
  expect((await town.event('Alder')).title).toBe('Alder with The Saplings');
  expect(timesOf(await town.event('Birch'))).toEqual([`${day(21)} 21:30`]);

  const troubles = [
    [() => town.list(shows.slice(0, 2)), ['drop']],
    [() => town.list(shows.slice(0, 2)), ['drop']],
    [() => town.list(shows.slice(0, 10)), []],
    [() => town.list(shows.slice(0, 10)), []],
    [
      () => (sites.club.pages[FEED] = page('<h1>Our new site is on its way</h1>')),
      expect.arrayContaining([expect.stringMatching(/silent|failing/)]),
    ],
    [() => (sites.club.pages[FEED] = { status: 429 }), ['failing']],
    [() => (sites.club.pages[FEED] = CHALLENGE), ['blocked']],
  ];
  for (const [index, [begin, flags]] of troubles.entries()) {
    begin();
    await town.collectOn(2 + index);
    expect((await town.health()).flags, `day ${2 + index}`).toEqual(flags);
    expect(statuses(await town.events()), `day ${2 + index}`).toEqual(expected);
  }

  town.list([...shows, show('Pine', 40)]);
  await town.collectOn(9);
  const recovered = await town.events();
  expect(await town.health()).toMatchObject({ flags: [], error: null, listingCount: 13 });
  expect(statuses(recovered.slice(0, -1))).toEqual(expected);
  expect(recovered.filter(({ announcedAt }) => announcedAt)).toEqual([]);
  const { body: reactions } = await server.request('GET', '/reactions', { token });
  expect(reactions.map(({ event }) => event.id).sort()).toEqual(first.map(({ id }) => id).sort());
});

it('keeps every id, and announces nothing, when a feed is redesigned as a plain page', async () => {
  const town = await startSeason();
  const before = statuses(await town.events());
  const cards = SEASON.map(
    ({ title, on }) =>
      `<article class="card"><h3>${title}</h3><p>${formatDate(day(on), 'EEE, MMM d')} · 8 PM</p></article>`,
  );
  town.sites.club.pages[FEED] = page(`<main><h1>Coming up</h1>${cards.join('')}</main>`);
  for (const number of [1, 2]) await town.collectOn(number);
  const events = await town.events();
  expect(await town.health()).toMatchObject({ flags: [], listingCount: 12 });
  expect(statuses(events)).toEqual(before);
  expect(events.filter(({ announcedAt }) => announcedAt)).toEqual([]);
});

describe('removal', () => {
  it('takes misses on two days, and is undone if the listing returns', async () => {
    const town = await startSeason();
    const { id } = await town.event('Elm');
    town.list(without(SEASON, 'Elm'));
    await town.collectOn(1);
    await town.collectOn(1, { at: '21:00' });
    expect((await town.event('Elm')).status).toBe('active');
    await town.collectOn(2);
    expect((await town.event('Elm')).status).toBe('removed');
    town.list(SEASON);
    await town.collectOn(3);
    expect(await town.event('Elm')).toMatchObject({ id, status: 'active', announcedAt: null });
  });

  it('forgets a miss once the listing is seen again', async () => {
    const town = await startSeason();
    for (const [index, shows] of [
      without(SEASON, 'Elm'),
      SEASON,
      without(SEASON, 'Elm'),
    ].entries()) {
      town.list(shows);
      await town.collectOn(index + 1);
    }
    expect((await town.event('Elm')).status).toBe('active');
  });

  it('leaves a cancelled show cancelled when it leaves the feed', async () => {
    const town = await startSeason();
    town.list(edit(SEASON, 'Elm', { lines: ['STATUS:CANCELLED'] }));
    await town.collectOn(1);
    town.list(without(SEASON, 'Elm'));
    for (const number of [2, 3]) await town.collectOn(number);
    expect((await town.event('Elm')).status).toBe('cancelled');
  });

  it('leaves past events as they were', async () => {
    const town = await startSeason();
    const before = await town.events();
    town.list([show('Pine', 90)]);
    for (const number of [33, 34, 70]) await town.collectOn(number);
    expect((await town.events()).slice(0, -1)).toEqual(before);
  });
});

describe('news', () => {
  it('announces only what a healthy source adds', async () => {
    const town = await startSeason();
    town.list([
      ...edit(SEASON, 'Elm', { on: 50 }),
      show('Oak', 32, { uid: 'second-night' }),
      show('Pine', 40),
    ]);
    await town.collectOn(1);
    const events = await town.events();
    expect(events).toHaveLength(13);
    expect(events.filter(({ announcedAt }) => announcedAt).map(({ title }) => title)).toEqual([
      'Pine',
    ]);
  });
});

describe('merging', () => {
  const TWO = { club: {}, seller: { role: 'tickets' } };

  it('moves reactions and calendar links to the surviving event, and keeps the old id working', async () => {
    const town = await startTown(TWO);
    const { server } = town;
    town.list([show('Secret Show', 5)]);
    town.list([show('Walnut', 5)], 'seller');
    await town.collectOn(0);
    const { token } = await server.signIn();
    const before = await town.events();
    const people = [{ token }, await server.signIn()];
    for (const [index, { id: eventId, startsAt: occurrenceAt }] of before.entries()) {
      await server.request('PUT', `/reactions/${eventId}`, {
        ...people[index],
        body: { kind: 'like' },
      });
      const link = { eventId, occurrenceAt, installationId: 'phone', deviceEventId: 'entry' };
      await server.request('PUT', `/calendar-links/link-${index}`, {
        ...people[index],
        body: link,
      });
    }

    town.list([show('Walnut (Album Release)', 5, { uid: 'Secret Show' })]);
    await town.collectOn(1);
    const [merged, ...others] = await town.events();
    expect(others).toEqual([]);
    expect(merged).toMatchObject({ title: 'Walnut (Album Release)', announcedAt: null });
    for (const [index, person] of people.entries()) {
      expect((await server.request('GET', `/events/${before[index].id}`)).body.event.id).toBe(
        merged.id,
      );
      expect((await server.request('GET', '/reactions', person)).body).toMatchObject([
        { event: { id: merged.id } },
      ]);
      expect((await server.request('GET', '/calendar-links', person)).body).toMatchObject([
        { eventId: merged.id },
      ]);
    }
  });

  it('keeps every event when a venue changes its ticket seller', async () => {
    const town = await startTown(TWO);
    town.list(SEASON, 'seller');
    town.list([]);
    await town.collectOn(0);
    const before = statuses(await town.events());
    town.catalog.sources.pop();
    town.list(SEASON.map((one) => ({ ...one, uid: `new-${one.uid}` })));
    await town.collectOn(1);
    expect(statuses(await town.events())).toEqual(before);
  });
});

describe('the catalog', () => {
  it('is applied again without fetching', async () => {
    const town = await startSeason();
    const [alder, birch] = await town.events();
    town.catalog.sources[0].skipTitles = '^cedar$';
    town.catalog.corrections.push(
      { id: alder.id, set: { title: 'Alder Quartet', startsAt: `${day(20)}T19:00-04:00` } },
      { id: birch.id, remove: true },
    );
    town.sites.club.requests.length = 0;
    await town.collectOn(0, { sources: [] });
    expect(town.sites.club.requests).toEqual([]);
    expect((await town.events()).slice(0, 3)).toMatchObject([
      { id: alder.id, title: 'Alder Quartet' },
      { id: birch.id, status: 'removed', description: '' },
      { title: 'Cedar', status: 'removed' },
    ]);
    expect(timesOf(await town.event('Alder'))).toEqual([`${day(20)} 19:00`]);
    expect((await town.collectOn(1)).changedEventCount).toBe(0);

    town.catalog.corrections.length = 0;
    await town.collectOn(1);
    expect((await town.events()).slice(0, 2)).toMatchObject([
      { title: 'Alder' },
      { status: 'active' },
    ]);
  });
});
