import MiniSearch, { type Options, type Query, type SearchResult } from 'minisearch';
import type { SearchResponse } from './api';
import { CATEGORY_LABELS } from './display';
import type { EventSummary, Venue } from './records';
import { foldText } from './text';
import { tagLabel, withAncestors } from './vocabulary/tags';

export const MAX_SEARCH_LENGTH = 100;
const MAX_EVENTS = 50;
const MAX_VENUES = 10;
const FILLER = new Set(['a', 'an', 'and', 'at', 'in', 'of', 'the']);

const wordsOf = (text: string) => foldText(text).split(' ').filter(Boolean);

/** "Black Cat" finds "The Black Cat" and the reverse, but a band called "The The" is still found. */
function queryWords(query: string): string[] {
  const words = wordsOf(query);
  const telling = words.filter((word) => !FILLER.has(word));
  return telling.length > 0 ? telling : words;
}

/** The word with a typo put right, in each way that it might be. */
function nearMisses(word: string): Query {
  // A short word has too many neighbors to guess at, and 2026 is not a typo of 2027.
  if (word.length < 4 || /\d/.test(word)) return word;
  if (word.length >= 6) return { queries: [word], fuzzy: 2 };
  // Swapped letters count as two edits, and allowing any two would match too much here.
  const swaps = Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
  return { combineWith: 'OR', queries: [{ queries: [word], fuzzy: 1 }, ...swaps] };
}

function createIndex<Entry>(boost: Record<string, number>) {
  const options: Options<Entry> = { fields: Object.keys(boost), tokenize: wordsOf };
  const index = new MiniSearch<Entry>(options);
  const findAll = (queries: Query[]) =>
    index.search({ combineWith: 'AND', queries }, { prefix: true, boost });
  /** Near misses are offered only when nothing matches as typed. */
  const search = (query: string): SearchResult[] => {
    const words = queryWords(query);
    const exact = findAll(words);
    return exact.length > 0 ? exact : findAll(words.map(nearMisses));
  };
  return { index, search };
}

interface Named {
  id: string;
  name: string;
  aliases?: string[];
}

/** Finds venues or neighborhoods by any of their names, best first. */
export function createNameSearch<Place extends Named>(
  places: readonly Place[],
): (query: string) => Place[] {
  const byId = new Map(places.map((place) => [place.id, place]));
  const { index, search } = createIndex<Named>({ name: 2, aliases: 1 });
  index.addAll(places);
  return (query) => search(query).flatMap(({ id }) => byId.get(String(id)) ?? []);
}

type Narrow = (hits: EventSummary[]) => EventSummary[];

export interface EventSearch {
  /** Best first, and sooner first among equals. `narrow` sees every hit, before the limit. */
  search(query: string, narrow?: Narrow): SearchResponse;
  /** Adds events, or replaces those with the same ids. */
  update(events: Iterable<EventSummary>): void;
}

/** Searches titles, performers, venues and genres, as one types and forgiving typos. */
export function createEventSearch(
  events: Iterable<EventSummary>,
  venues: readonly (Venue & Named)[],
): EventSearch {
  const eventsById = new Map<string, EventSummary>();
  const venueNames = new Map(venues.map(({ id, name }) => [id, name]));
  const searchVenues = createNameSearch(venues);
  const { index, search } = createIndex({ title: 3, performers: 3, venue: 1, genres: 1 });

  function update(changed: Iterable<EventSummary>): void {
    for (const event of changed) {
      if (eventsById.has(event.id)) index.discard(event.id);
      eventsById.set(event.id, event);
      index.add({
        id: event.id,
        title: event.title,
        performers: event.performers,
        venue: venueNames.get(event.venueId),
        genres: [CATEGORY_LABELS[event.category], ...withAncestors(event.tags).map(tagLabel)],
      });
    }
  }

  function searchEvents(query: string) {
    const hits = search(query).flatMap(({ id, score }) => {
      const event = eventsById.get(String(id));
      return event ? [{ event, score }] : [];
    });
    hits.sort((a, b) => b.score - a.score || (a.event.startsAt < b.event.startsAt ? -1 : 1));
    return hits.map(({ event }) => event);
  }

  update(events);
  return {
    update,
    search: (query, narrow = (hits) => hits) => ({
      events: narrow(searchEvents(query)).slice(0, MAX_EVENTS),
      venues: searchVenues(query).slice(0, MAX_VENUES),
    }),
  };
}
