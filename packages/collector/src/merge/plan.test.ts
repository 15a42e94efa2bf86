import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { allDay, at, createPublisher, showingsOf, timed } from './testing/publisher';

const SEEDED = { seed: 20271107, numRuns: 150 };
const idsOf = ({ events }) => events.map(({ id }) => id).sort();

describe('an id survives', () => {
  it.each([
    ['a support act', timed('Alder with Birch', 9)],
    ['a moved time', timed('Alder', 9, '18:00')],
    ['a moved date', timed('Alder', 30)],
    ['a support act and a moved time', timed('Alder w/ Birch', 9, '21:00')],
    ['a new uid', timed('Alder', 9, '20:00', { uid: 'new' })],
  ])('%s, with no uid to go by', (_, edited) => {
    const publish = createPublisher();
    const before = publish({ own: [timed('Alder', 9)] });
    const after = publish({ own: [edited] }, 1);
    expect(idsOf(after)).toEqual(idsOf(before));
    expect(after.events[0].occurrences).toEqual([edited.startsAt.toISOString()]);
  });

  it('an exhibition that is only ever listed as "through" its last day', () => {
    const publish = createPublisher('gallery');
    const listed = (day) => ({ own: [allDay('Front Porches', day, 60, { isStartUnknown: true })] });
    publish(listed(0));
    expect(publish(listed(30), 30).writes).toEqual([]);
  });
});

it('takes a standing entry’s next date for a new event, not a move', () => {
  const publish = createPublisher();
  publish({ own: [timed('Open Mic', 1, '20:00', { uid: 'mic' })] });
  const { events } = publish({ own: [timed('Open Mic', 8, '20:00', { uid: 'mic' })] }, 2);
  expect(events.map(showingsOf)).toEqual([['1 20:00'], ['8 20:00']]);
});

it('keeps a folded exhibition’s first day as its daily entries go by', () => {
  const publish = createPublisher('gallery');
  for (let today = 0; today <= 40; today += 1) {
    const own = Array.from({ length: 41 - today }, (_, ahead) =>
      allDay('Exhibition: Front Porches', today + ahead),
    );
    expect(publish({ own }, today).events).toMatchObject([
      { startsAt: at(0).toISOString(), endsAt: at(41).toISOString() },
    ]);
  }
});

describe('for any season', () => {
  const showing = fc.record({
    title: fc.constantFrom('Alder', 'Birch', 'Cedar'),
    day: fc.integer({ min: 0, max: 45 }),
    time: fc.constantFrom('14:00', '19:00', '22:00'),
  });
  const season = fc.uniqueArray(showing, { selector: JSON.stringify, minLength: 1, maxLength: 25 });
  const listingsOf = (showings) => showings.map(({ title, day, time }) => timed(title, day, time));
  const dayOf = (text) => parseInt(text);

  it('each showing is in exactly one event, however many sources list it', () => {
    fc.assert(
      fc.property(season, fc.nat(25), fc.nat(25), (showings, a, b) => {
        const all = listingsOf(showings);
        const { events } = createPublisher()({
          own: all.slice(0, a),
          seller: all,
          guide: all.slice(b),
        });
        const published = events.flatMap((event) =>
          showingsOf(event).map((when) => `${event.title} ${when}`),
        );
        expect(published.sort()).toEqual(
          showings.map(({ title, day, time }) => `${title} ${day} ${time}`).sort(),
        );
      }),
      SEEDED,
    );
  });

  it('gaps are under seven days within a run, and seven or more between runs', () => {
    fc.assert(
      fc.property(season, (showings) => {
        const { events } = createPublisher()({ own: listingsOf(showings) });
        const lastDays = new Map();
        for (const event of events) {
          const days = showingsOf(event).map(dayOf);
          expect(days[0] - (lastDays.get(event.title) ?? -7)).toBeGreaterThanOrEqual(7);
          expect(days.every((day, index) => day - (days[index - 1] ?? day) < 7)).toBe(true);
          lastDays.set(event.title, days.at(-1));
        }
      }),
      SEEDED,
    );
  });

  it('the order of listings and sources changes nothing, and a repeat writes nothing', () => {
    fc.assert(
      fc.property(season, (showings) => {
        const all = listingsOf(showings);
        const publish = createPublisher();
        const { events } = publish({ own: all, seller: all });
        expect(
          createPublisher()({ seller: all.toReversed(), own: all.toReversed() }).events,
        ).toEqual(events);
        expect(publish({ own: all.toReversed(), seller: all }).writes).toEqual([]);
      }),
      SEEDED,
    );
  });

  it.each(['one a showing', 'one a title'])(
    'ids and past showings last as days pass and uids change, with listings %s',
    (shape) => {
      const grouped = (showings) =>
        [...new Set(showings.map(({ title }) => title))].map((title) => {
          const occurrences = showings
            .filter((one) => one.title === title)
            .map(({ day, time }) => at(day, time));
          return { title, startsAt: occurrences[0], occurrences, timePrecision: 'exact' };
        });
      const summary = ({ events }) =>
        events.map(({ id, occurrences, status, isLongRunning }) => ({
          id,
          occurrences,
          status,
          isLongRunning,
        }));
      fc.assert(
        fc.property(season, fc.integer({ min: 1, max: 9 }), (showings, step) => {
          const publish = createPublisher();
          const feedOn = (today) => {
            const coming = showings.filter(({ day }) => day >= today);
            const listings = shape === 'one a title' ? grouped(coming) : listingsOf(coming);
            return { own: listings.map((listing, index) => ({ ...listing, uid: String(index) })) };
          };
          const first = summary(publish(feedOn(0)));
          for (let today = step; today < 65; today += step)
            expect(summary(publish(feedOn(today), today))).toEqual(first);
        }),
        { ...SEEDED, numRuns: 60 },
      );
    },
  );
});
