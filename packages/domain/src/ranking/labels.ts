import { CATEGORY_LABELS } from '../display';
import { CATEGORIES, type Category } from '../records';
import { performerTerm, splitTerm, type Term } from '../terms';
import { tagLabel } from '../vocabulary/tags';
import type { Rankable } from './features';

export type VenueNameOf = (venueId: string) => string | undefined;

const CATEGORY_NOUNS: Record<Category, [one: string, many: string]> = {
  exhibition: ['exhibition', 'exhibitions'],
  concert: ['concert', 'concerts'],
  theater: ['theater show', 'theater shows'],
  comedy: ['comedy show', 'comedy shows'],
  film: ['film', 'films'],
  talk: ['talk', 'talks'],
  other: ['event in Other', 'events in Other'],
};

const categoryOf = (id: string): Category =>
  CATEGORIES.find((category) => category === id) ?? 'other';
const titleCase = (slug: string) =>
  slug.replaceAll('-', ' ').replace(/(^| )\p{L}/gu, (start) => start.toUpperCase());

/**
 * A term as a chip reads: "jazz", "Film", "Beth Orton", "Black Cat". An event that has the term
 * gives a performer's own spelling.
 */
export function termLabel(term: Term, venueNameOf: VenueNameOf, event?: Rankable): string {
  const { kind, id } = splitTerm(term);
  switch (kind) {
    case 'tag':
      return tagLabel(id);
    case 'category':
      return CATEGORY_LABELS[categoryOf(id)];
    case 'performer':
      return event?.performers.find((name) => performerTerm(name) === term) ?? titleCase(id);
    case 'venue':
      return venueNameOf(id) ?? titleCase(id);
    case 'series':
      return 'this series';
  }
}

export const categoryPlural = (id: string): string => CATEGORY_NOUNS[categoryOf(id)][1];

function counted(count: number, [one, many]: [string, string]): string {
  // "an opera event", but "a ukulele event" and "an R&B event".
  const article = /^(?:[aeio]|u(?!k|ni)|[AEIOU]|[FHLMNRSX](?![a-z]))/.test(one) ? 'an' : 'a';
  return count === 1 ? `${article} ${one}` : `${count} ${many}`;
}

/** The events behind an opinion: "3 jazz events", "an event at Black Cat", "Beth Orton". */
export function eventsPhrase(
  term: Term,
  count: number,
  venueNameOf: VenueNameOf,
  event: Rankable,
): string {
  const { kind, id } = splitTerm(term);
  const label = termLabel(term, venueNameOf, event);
  switch (kind) {
    case 'tag':
      // A plural label cannot go before "events": "documentaries", "family events".
      if (label.endsWith('s'))
        return `${label} ${['before', 'twice'][count - 1] ?? `${count} times`}`;
      return counted(count, [`${label} event`, `${label} events`]);
    case 'category':
      return counted(count, CATEGORY_NOUNS[categoryOf(id)]);
    case 'venue':
      return `${counted(count, ['event', 'events'])} at ${label}`;
    case 'performer':
    case 'series':
      return `${label} before`;
  }
}
