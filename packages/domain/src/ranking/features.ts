import { categoryTerm, performerTerm, seriesTerm, type Term, venueTerm } from '../terms';
import { withAncestors } from '../vocabulary/tags';

/** What the ranking knows of an event. */
export interface Rankable {
  id: string;
  category: string;
  tags: readonly string[];
  performers: readonly string[];
  venueId?: string;
  seriesKey?: string | null;
}

/** Broader tags count too: a bebop night is also jazz. */
export function featuresOf(event: Rankable): Term[] {
  const features = [...withAncestors(event.tags), ...event.performers.map(performerTerm)];
  if (event.seriesKey) features.push(seriesTerm(event.seriesKey));
  if (event.venueId) features.push(venueTerm(event.venueId));
  return [...new Set([...features, categoryTerm(event.category)])];
}
