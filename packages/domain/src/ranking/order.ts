import type { Rankable } from './features';
import type { Match } from './ranker';
import { type Band, BANDS, bandOf } from './score';

interface Ranked {
  event: Rankable;
  match: Match | null;
}

const FIRST_PLACES = 5;
const FIRST_PLACES_PER_VENUE = 2;

/** Shares out a band's first places. Whatever had to give way comes straight after them. */
function vary<Entry extends Ranked>(entries: Entry[]): Entry[] {
  const [first, passedOver]: [Entry[], Entry[]] = [[], []];
  for (const entry of entries) {
    if (first.length === FIRST_PLACES) break;
    const { venueId, seriesKey } = entry.event;
    const isRepeat =
      (venueId &&
        first.filter(({ event }) => event.venueId === venueId).length >= FIRST_PLACES_PER_VENUE) ||
      (seriesKey && first.some(({ event }) => event.seriesKey === seriesKey));
    (isRepeat ? passedOver : first).push(entry);
  }
  return first.concat(passedOver, entries.slice(first.length + passedOver.length));
}

const byAffinity = (a: Ranked, b: Ranked) => (b.match?.affinity ?? 0) - (a.match?.affinity ?? 0);

/** Band by band, then by affinity. Ties keep the order that they came in. */
export function orderByMatch<Entry extends Ranked>(entries: readonly Entry[]): Entry[] {
  const bands: Record<Band, Entry[]> = { top: [], good: [], others: [] };
  for (const entry of entries) bands[bandOf(entry.match?.score ?? 0)].push(entry);
  return BANDS.reduce<Entry[]>(
    (ordered, band) => ordered.concat(vary(bands[band].sort(byAffinity))),
    [],
  );
}
