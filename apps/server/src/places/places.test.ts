import { makeEvent } from '@arts-events/domain/testing/factories';
import { describe, expect, it } from 'vitest';
import { serverForEachTest } from '../testing/harness';

const server = serverForEachTest({
  events: [
    makeEvent({ id: 'later', title: 'Harbor Lights', startsAt: '2027-02-01T01:00:00.000Z' }),
    makeEvent({ id: 'sooner', title: 'Paper Lanterns', description: 'Two sets.' }),
    makeEvent({ id: 'past', title: 'Old Lanterns', startsAt: '2027-01-02T01:00:00.000Z' }),
    makeEvent({ id: 'off', title: 'Wet Lanterns', status: 'cancelled' }),
    makeEvent({ id: 'far', venueId: 'maple-hall' }),
    makeEvent({
      id: 'run',
      venueId: 'maple-hall',
      startsAt: '2027-01-01T15:00:00.000Z',
      endsAt: '2027-03-01T22:00:00.000Z',
    }),
  ],
});
const get = async (url, token) => (await server.request('GET', url, { token })).body;
const idsOf = (records) => records.map(({ id }) => id);

describe('places', () => {
  it('are listed whole, or found despite a typo', async () => {
    expect(await get('/venues')).toHaveLength(3);
    expect(await get('/venues?q=galery')).toEqual([(await get('/venues/north-gallery')).venue]);
    expect(await get('/neighborhoods?q=beth')).toEqual([
      { id: 'bethesda', name: 'Bethesda', region: 'MD' },
    ]);
  });

  it('show a venue’s coming events, soonest first', async () => {
    expect(idsOf((await get('/venues/corner-club')).events)).toEqual(['sooner', 'later']);
  });
});

describe('an event', () => {
  it('comes with its description and venue, even when past or cancelled', async () => {
    expect(await get('/events/sooner')).toMatchObject({
      event: { description: 'Two sets.' },
      venue: { name: 'Corner Club' },
    });
    expect((await get('/events/past')).event.title).toBe('Old Lanterns');
    expect((await get('/events/off')).event.status).toBe('cancelled');
  });

  it('has its picture served from here, to be kept for good', async () => {
    const bytes = Buffer.from('RIFF picture');
    await server.db
      .insertInto('images')
      .values({ name: 'abc.webp', bytes, fetched_at: '' })
      .execute();
    const headers = {
      'content-type': 'image/webp',
      'cache-control': expect.stringContaining('immutable'),
    };
    expect(await server.request('GET', '/images/abc.webp')).toMatchObject({ bytes, headers });
  });
});

describe('the map', () => {
  const pins = async (token) =>
    Object.fromEntries(
      (await get('/map?date=2027-01-08', token)).pins.map(({ venue, entries }) => [
        venue.id,
        entries.map(({ event }) => event.id),
      ]),
    );

  it('has one pin a venue, running shows included', async () => {
    expect(await pins()).toEqual({ 'corner-club': ['sooner'], 'maple-hall': ['far', 'run'] });
    expect((await get('/map')).date).toBe('2027-01-06');
  });

  it('ignores chosen neighborhoods, and leaves out avoided venues', async () => {
    const { token } = await server.signIn();
    await server.choose(token, { neighborhoodIds: ['bethesda'], avoidedVenueIds: ['maple-hall'] });
    expect(await pins(token)).toEqual({ 'corner-club': ['sooner'] });
  });
});

describe('search', () => {
  it('finds only what is still to come, and follows changes', async () => {
    expect(idsOf((await get('/search?q=lanterns')).events)).toEqual(['sooner']);
    await server.addEvents([
      makeEvent({ id: 'sooner', title: 'Renamed' }),
      makeEvent({ id: 'new', title: 'Lanterns' }),
    ]);
    expect(idsOf((await get('/search?q=lanterns')).events)).toEqual(['new']);
    await server.addEvents([makeEvent({ id: 'new', title: 'Lanterns', status: 'removed' })]);
    expect((await get('/search?q=lanterns')).events).toEqual([]);
  });
});

it.each([
  ['/events/unknown', 404],
  ['/events/a%00b', 400],
  ['/events/%E0%A4%A', 400],
  ['/venues/unknown', 404],
  ['/images/unknown.webp', 404],
  ['/map?date=tomorrow', 400],
  [`/search?q=${'a'.repeat(101)}`, 400],
  ['/nowhere', 404],
])('answers %s with a message and %i', async (url, status) => {
  const answer = await server.request('GET', url);
  expect([answer.status, answer.body]).toEqual([status, { message: expect.any(String) }]);
});
