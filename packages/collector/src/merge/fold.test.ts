import { describe, expect, it } from 'vitest';
import { allDay, at, createPublisher, showingsOf, timed } from './testing/publisher';

const eventsOf = (feeds, kind) => createPublisher(kind)(feeds).events;
const days = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

describe('one source', () => {
  it('folds showings under seven days apart into a run that ends with the last', () => {
    const [run, ...others] = eventsOf(
      { own: [1, 2, 8].map((day) => timed('Quorum', day)) },
      'theater',
    );
    expect(others).toEqual([]);
    expect(showingsOf(run)).toEqual(['1 20:00', '2 20:00', '8 20:00']);
    expect(run).toMatchObject({
      endsAt: at(8, '22:00').toISOString(),
      isLongRunning: true,
      seriesKey: null,
    });
  });

  it('makes a weekly series separate events that share a key', () => {
    const events = eventsOf({
      own: [
        timed('Jazz Jam', 1, '20:00', { occurrences: [1, 8, 15].map((day) => at(day, '20:00')) }),
      ],
    });
    expect(events.map(showingsOf)).toEqual([['1 20:00'], ['8 20:00'], ['15 20:00']]);
    expect([...new Set(events.map(({ seriesKey }) => seriesKey))]).toEqual([expect.any(String)]);
  });

  it.each([
    ['all-day', (day) => allDay('Exhibition: Front Porches', day)],
    [
      'opening-hours',
      (day) => timed('Exhibition: Front Porches', day, '10:00', { endsAt: at(day, '17:00') }),
    ],
  ])('folds %s entries into one exhibition, apart from its reception', (_, entry) => {
    const reception = timed('Opening Reception: Front Porches', 1, '18:00');
    const events = eventsOf({ own: [...days(1, 20).map(entry), reception] }, 'gallery');
    expect(events).toMatchObject([
      {
        occurrences: [at(1).toISOString()],
        endsAt: at(21).toISOString(),
        timePrecision: 'all-day',
        isLongRunning: true,
      },
      { title: reception.title, timePrecision: 'exact', isLongRunning: false },
    ]);
  });

  it('joins a listing repeated under a new id or with other punctuation', () => {
    const own = [
      timed('Salt & Pine’s Revue', 1, '20:00', { uid: 'a' }),
      timed("Salt and Pine's Revue", 1, '20:00', { uid: 'b' }),
    ];
    expect(eventsOf({ own }).map(showingsOf)).toEqual([['1 20:00']]);
  });

  it('still joins duplicates at a venue with hundreds of entries on one day', () => {
    const own = days(1, 150).flatMap((n) => [
      allDay(`Exhibition ${n}`, 1, 9),
      timed(`Band ${n}`, 1),
    ]);
    expect(eventsOf({ own, guide: own }, 'gallery')).toHaveLength(300);
  });

  it('keeps different shows that share an id', () => {
    expect(
      eventsOf({
        own: [timed('Alder', 1, '20:00', { uid: '1' }), timed('Birch', 2, '20:00', { uid: '1' })],
      }),
    ).toHaveLength(2);
  });

  it('drops a cancelled showing and keeps its run', () => {
    const own = [timed('Quorum', 1), timed('CANCELLED: Quorum', 5), timed('Quorum', 9)];
    const events = eventsOf({ own }, 'theater');
    expect(events).toMatchObject([{ title: 'Quorum', status: 'active' }]);
    expect(showingsOf(events[0])).toEqual(['1 20:00', '9 20:00']);
  });

  it('is sold out only when every showing to come is', () => {
    const soldOut = (day) => timed('Alder', day, '20:00', { isSoldOut: true });
    expect(eventsOf({ own: [soldOut(1), timed('Alder', 2)] })[0].isSoldOut).toBe(false);
    expect(eventsOf({ own: [soldOut(1), soldOut(2)] })[0].isSoldOut).toBe(true);
  });

  it('never gives a midnight to a showing whose time is not listed', () => {
    const events = eventsOf({
      own: [timed('Alder', 1), { title: 'Alder', startsAt: at(2), timePrecision: 'unknown' }],
    });
    expect(events.map(({ timePrecision }) => timePrecision)).toEqual(['exact', 'unknown']);
  });
});

describe('several sources', () => {
  it('lets the venue’s own listing win, and the others fill its gaps', () => {
    const events = eventsOf({
      guide: [
        timed('Alder Grove Live', 1, '19:00', { description: 'From the guide.', priceText: '$9' }),
      ],
      own: [
        timed('Alder Grove', 1, '20:00', { url: 'https://venue.example/alder', priceText: '$20' }),
      ],
    });
    expect(events).toMatchObject([
      {
        title: 'Alder Grove',
        sourceUrl: 'https://venue.example/alder',
        priceText: '$20',
        description: 'From the guide.',
      },
    ]);
    expect(showingsOf(events[0])).toEqual(['1 20:00']);
  });

  it.each([
    [
      ['19:00', '21:30'],
      ['19:00', '21:30'],
    ],
    [['19:00'], ['19:00', '21:30']],
    [['21:30'], ['19:00', '21:30']],
    [
      ['19:00', '21:30'],
      ['18:00', '21:00'],
    ],
  ])('keeps both the early and the late show, from %j and %j', (own, seller) => {
    const listed = (times) => times.map((time) => timed('Alder', 1, time));
    expect(eventsOf({ own: listed(own), seller: listed(seller) }).map(showingsOf)).toEqual([
      ['1 19:00', '1 21:30'],
    ]);
  });

  it('takes a time that only another source gives', () => {
    const events = eventsOf({
      own: [{ title: 'Alder', startsAt: at(1), timePrecision: 'unknown' }],
      seller: [timed('Alder', 1)],
    });
    expect(events.map(showingsOf)).toEqual([['1 20:00']]);
  });

  it('never shows an event as both cancelled and going ahead', () => {
    expect(
      eventsOf({ own: [timed('Alder - Cancelled', 1)], guide: [timed('Alder', 1)] }),
    ).toMatchObject([{ status: 'cancelled' }]);
  });

  it('makes one run of a range of dates and its performances', () => {
    const events = eventsOf(
      { own: [allDay('Quorum', 1, 20)], seller: days(1, 20).map((day) => timed('Quorum', day)) },
      'theater',
    );
    expect(events.map(({ occurrences }) => occurrences.length)).toEqual([20]);
  });

  it('makes one exhibition of two ranges and of daily entries', () => {
    const title = 'Exhibition: Front Porches';
    const feeds = {
      own: [allDay(title, -30, 40)],
      seller: [allDay(title, 0, 39)],
      guide: days(0, 9).map((day) => allDay(title, day)),
    };
    expect(eventsOf(feeds, 'gallery')).toMatchObject([
      { startsAt: at(-30).toISOString(), endsAt: at(41).toISOString() },
    ]);
  });

  it('continues a run with the dates that only another source has, under its other name', () => {
    const feeds = {
      own: days(1, 2).map((day) => timed('Glass Orchard', day)),
      guide: days(1, 5).map((day) => timed('Glass Orchard, a new play', day)),
    };
    const events = eventsOf(feeds, 'theater');
    expect(events.map(({ title, occurrences }) => [title, occurrences.length])).toEqual([
      ['Glass Orchard', 5],
    ]);
  });
});
