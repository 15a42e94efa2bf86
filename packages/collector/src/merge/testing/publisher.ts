import { makeVenue } from '@arts-events/domain/testing/factories';
import { addDays, clockTimeAt, dateAt, daysBetween, zonedInstant } from '@arts-events/domain/time';
import { checkListing } from '../../source/check-listing';
import { track } from '../../source/track';
import { draftEvents } from '../draft';
import { entryOf } from '../entry';
import { planWrites } from '../plan';
import { createPreparer } from '../prepare';

/** The clocks go back on day 6. */
const DAY_ZERO = '2027-11-01';
const ROLES = { own: 'venue', seller: 'tickets', guide: 'calendar' };

export const at = (day, time) => zonedInstant(addDays(DAY_ZERO, day), time);
export const timed = (title, day, time = '20:00', rest = {}) => ({
  title,
  startsAt: at(day, time),
  timePrecision: 'exact',
  ...rest,
});
export const allDay = (title, day, lastDay = day, rest = {}) => ({
  title,
  startsAt: at(day),
  endsAt: at(lastDay + 1),
  timePrecision: 'all-day',
  ...rest,
});
export const showingsOf = ({ occurrences }) =>
  occurrences.map((start) => `${daysBetween(DAY_ZERO, dateAt(start))} ${clockTimeAt(start)}`);

/** The path from listings to events at one venue, with its storage in memory. */
export function createPublisher(kind = 'music') {
  const venues = [{ aliases: [], externalIds: [], tags: [], ...makeVenue({ kind }) }];
  const prepare = createPreparer({ venues });
  const sourceOf = (id) => ({
    id,
    role: ROLES[id],
    venueIds: [venues[0].id],
    homeVenueId: venues[0].id,
    skipTitles: null,
  });
  const tracked = new Map();
  const stored = new Map();
  const takenIds = new Set();

  /** `feeds` maps "own", "seller" or "guide" to what that source lists on `day`. */
  return function publish(feeds, day = 0) {
    const now = at(day, '09:00');
    const today = dateAt(now);
    for (const [id, read] of Object.entries(feeds)) {
      const listings = read.map((listing) => checkListing(listing, now));
      tracked.set(
        id,
        track(tracked.get(id) ?? [], {
          listings,
          today,
          answeredOn: today,
          isComplete: true,
          newsAt: null,
        }).tracked,
      );
    }
    const entries = [...tracked].flatMap(([id, all]) =>
      all.flatMap((one) => entryOf(one, sourceOf(id), prepare) ?? []),
    );
    const publication = {
      published: [...stored.values()],
      takenIds,
      corrections: [],
      storedImages: new Set(),
      now,
    };
    const writes = planWrites(draftEvents(entries, venues, today), publication);
    for (const write of writes) {
      stored.set(write.event.id, JSON.parse(JSON.stringify(write)));
      for (const id of write.mergedIds) stored.delete(id);
    }
    const events = [...stored.values()]
      .map(({ event }) => event)
      .sort((a, b) => (a.startsAt + a.id).localeCompare(b.startsAt + b.id));
    return { events, writes };
  };
}
