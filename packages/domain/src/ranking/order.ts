import type { Rankable } from './features';
import type { Match } from './ranker';
import { BANDS, bandOf } from './score';

interface Ranked {
  event: Rankable;
  match: Match | null;
}

const FIRST_PLACES = 5;
const FIRST_PLACES_PER_VENUE = 2;

/** Shares out a band's first places. Whatever had to give way comes straight after them. */
function vary<Entry extends Ranked>(entries: Entry[]): Entry[] {
  const first: Entry[] = [];
  const rest = entries.filter((entry) => {
    if (first.length === FIRST_PLACES) return true;
    const { venueId, seriesKey } = entry.event;
    const isRepeat =
      (venueId &&
        first.filter(({ event }) => event.venueId === venueId).length >= FIRST_PLACES_PER_VENUE) ||
      (seriesKey && first.some(({ event }) => event.seriesKey === seriesKey));
    if (!isRepeat) first.push(entry);
    return isRepeat;
  });
  return first.concat(rest);
}

/** Band by band, then by affinity. Ties keep the order that they came in. */
export function orderByMatch<Entry extends Ranked>(entries: readonly Entry[]): Entry[] {
  const sorted = [...entries].sort((a, b) => (b.match?.affinity ?? 0) - (a.match?.affinity ?? 0));
  return BANDS.flatMap((band) =>
    vary(sorted.filter(({ match }) => bandOf(match?.score ?? 0) === band)),
  );
}
