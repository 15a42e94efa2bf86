import { gunzipSync } from 'node:zlib';
import { eventsInFeed } from '@arts-events/domain/feed/response';
import { makeEvent } from '@arts-events/domain/testing/factories';
import { describe, expect, it } from 'vitest';
import { serverForEachTest, titlesIn } from '../testing/harness';

const at = (day, hourUtc = 23) => `2027-01-${String(day).padStart(2, '0')}T${hourUtc}:00:00.000Z`;
const events = [
  makeEvent({ id: 'late', title: 'Late Set', startsAt: at(8), tags: ['jazz'] }),
  makeEvent({ id: 'early', title: 'Éarly “Set” 🎷', startsAt: at(8, 20), isFree: true }),
  makeEvent({
    id: 'film',
    title: 'A Film',
    startsAt: at(12),
    category: 'film',
    venueId: 'maple-hall',
  }),
  makeEvent({ id: 'off', title: 'Called Off', startsAt: at(8), status: 'cancelled' }),
  makeEvent({ id: 'spring', title: 'Spring Gala', startsAt: '2027-04-02T23:00:00.000Z' }),
  makeEvent({
    id: 'show',
    title: 'Paper Birds',
    description: 'Folded things.',
    category: 'exhibition',
    venueId: 'north-gallery',
    timePrecision: 'all-day',
    startsAt: '2026-12-01T05:00:00.000Z',
    endsAt: '2027-01-10T05:00:00.000Z',
  }),
];
const server = serverForEachTest({ events });
const feed = async (query = '', token) =>
  (await server.request('GET', `/feed${query}`, { token })).body;

describe('a guest’s feed', () => {
  it('lists each day in time order, with no scores and nothing cancelled', async () => {
    const { today, days } = await feed();
    expect(today).toBe('2027-01-06');
    const friday = days.find(({ date }) => date === '2027-01-08');
    expect(friday.events.map(({ event }) => event.title)).toEqual(['Éarly “Set” 🎷', 'Late Set']);
    expect(friday.events[0]).toEqual({ event: expect.objectContaining({ startsAt: at(8, 20) }) });
  });

  it('gives whole summaries, and an exhibition once, under Running now on each of its days', async () => {
    const page = await feed();
    const { description, sourceUrl, updatedAt, ...summary } = events.at(-1);
    expect(page.runs).toMatchObject([{ id: 'show' }]);
    expect(eventsInFeed(page)).toContainEqual(summary);
    const running = page.days.filter((day) =>
      day.runningNow.some(({ eventId }) => eventId === 'show'),
    );
    expect(running.map(({ date }) => date.slice(8))).toEqual(['06', '07', '08', '09']);
    expect(titlesIn(page)).not.toContain('Paper Birds');

    const { body: details } = await server.request('GET', '/feed/details');
    expect(Object.keys(details).sort()).toEqual(
      eventsInFeed(page)
        .map(({ id }) => id)
        .sort(),
    );
    expect(details.show).toEqual({ description, sourceUrl, updatedAt });
  });

  it('pages past empty weeks and says where the catalog ends', async () => {
    expect(await feed()).toMatchObject({ nextFrom: '2027-04-02', catalogEnds: '2027-04-02' });
    expect((await feed('?days=1')).nextFrom).toBe('2027-01-07');
    const last = await feed('?from=2027-04-02');
    expect([titlesIn(last), last.nextFrom]).toEqual([['Spring Gala'], null]);
  });

  it('drops a showing once it has ended, and rolls over at New York midnight', async () => {
    server.setNow(at(8, 21));
    expect(titlesIn(await feed('?days=1'))).toHaveLength(2);
    server.setNow(at(8, 22));
    expect(titlesIn(await feed('?days=1'))).toEqual(['Late Set']);
    server.setNow('2027-01-09T04:59:00Z');
    expect((await feed()).today).toBe('2027-01-08');
    server.setNow('2027-01-09T05:00:00Z');
    expect((await feed()).today).toBe('2027-01-09');
  });

  it.each([
    ['?categories=film,comedy', ['A Film']],
    ['?categories=film&categories=comedy', ['A Film']],
    ['?neighborhoods=vienna', ['A Film']],
    ['?freeOnly', ['Éarly “Set” 🎷']],
    ['?dateRange=weekend', ['Late Set']],
  ])('filters by %s', async (query, titles) => {
    expect(titlesIn(await feed(query))).toEqual(titles);
  });

  it.each([
    ['?from=2027-02-30', /from must be a date/],
    ['?from=9999-12-31', /from must be a date/],
    ['?days=0', /days/],
    ['?days=400', /days/],
    ['?days=soon', /days must be a number/],
    ['?categories=polka', /categories/],
    ['?neighborhoods=atlantis', /no neighborhood “atlantis”/],
    ['?freeOnly=perhaps', /freeOnly must be true or false/],
  ])('refuses %s', async (query, message) => {
    const { status, body } = await server.request('GET', `/feed${query}`);
    expect([status, body.message]).toEqual([400, expect.stringMatching(message)]);
  });
});

describe('a signed-in feed', () => {
  it('keeps to the chosen neighborhoods and followed venues, unless a chip overrides them', async () => {
    const { token } = await server.signIn();
    await server.choose(token, { neighborhoodIds: ['bethesda'], followedVenueIds: ['maple-hall'] });
    expect(titlesIn(await feed('', token))).toEqual(['A Film']);
    expect(titlesIn(await feed('?neighborhoods=shaw', token))).toHaveLength(2);
    expect(await feed('?ranked=false', token)).toEqual(await feed());
  });

  it('applies a saved filter for its owner only', async () => {
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const body = { id: 'films', name: 'Films', categories: ['film'] };
    await server.request('POST', '/filters', { token: owner.token, body });
    expect(titlesIn(await feed('?filter=films', owner.token))).toEqual(['A Film']);
    expect((await server.request('GET', '/feed?filter=films', other)).status).toBe(404);
    expect((await server.request('GET', '/feed?filter=films')).status).toBe(401);
  });

  it('gives each of many readers at once their own compressed page', async () => {
    const readers = [];
    for (const { id } of events) {
      readers.push(await server.signIn());
      await server.react(readers.at(-1).token, id, 'hide');
    }
    const expected = await Promise.all(readers.map(({ token }) => feed('', token)));
    async function unzipped({ token }) {
      const headers = { 'accept-encoding': 'gzip' };
      const { bytes } = await server.request('GET', '/feed', { token, headers });
      return JSON.parse(gunzipSync(bytes).toString());
    }
    for (let round = 0; round < 3; round += 1) {
      expect(await Promise.all(readers.map(unzipped))).toEqual(expected);
    }
  });

  it('refuses a token that it does not know', async () => {
    expect((await server.request('GET', '/feed', { token: 'stale' })).status).toBe(401);
  });
});

describe.each(['guest', 'signed-in reader'])('caching for a %s', (reader) => {
  it('compresses on request, and answers 304 until something changes', async () => {
    const { token } = reader === 'guest' ? {} : await server.signIn();
    const get = (headers) => server.request('GET', '/feed', { token, headers });
    const first = await get({ 'accept-encoding': 'br, gzip' });
    expect(JSON.parse(gunzipSync(first.bytes).toString())).toEqual(await feed('', token));
    expect(
      (await get({ 'accept-encoding': 'gzip;q=0' })).headers['content-encoding'],
    ).toBeUndefined();

    const unchanged = { 'if-none-match': first.headers.etag };
    server.setNow(at(6, 18));
    expect(await get(unchanged)).toMatchObject({ status: 304, body: '' });
    await server.addEvents([makeEvent()]);
    expect((await get(unchanged)).status).toBe(200);
  });
});
