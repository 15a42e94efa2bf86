import { categoryTerm, performerTerm, seriesTerm, type Term, venueTerm } from '../terms';
import { withAncestors } from '../vocabulary/tags';

/** What the ranking knows of an event. It is treated as immutable: a change is a new object. */
export interface Rankable {
  id: string;
  category: string;
  tags: readonly string[];
  performers: readonly string[];
  venueId?: string;
  seriesKey?: string | null;
}

const known = new WeakMap<Rankable, readonly Term[]>();

/** Broader tags count too: a bebop night is also jazz. */
export function featuresOf(event: Rankable): readonly Term[] {
  let features = known.get(event);
  if (!features) {
    const terms = new Set([...withAncestors(event.tags), ...event.performers.map(performerTerm)]);
    if (event.seriesKey) terms.add(seriesTerm(event.seriesKey));
    if (event.venueId) terms.add(venueTerm(event.venueId));
    known.set(event, (features = [...terms.add(categoryTerm(event.category))]));
  }
  return features;
}
