import { slugOf } from './text';

/**
 * A term names something that a person can have a taste for. Boosts, blocks and the ranking's
 * features share this spelling: a tag is its bare id ("jazz"), and the rest have a prefix
 * ("category:film", "performer:beth-orton", "venue:black-cat", "series:…").
 */
export type Term = string;
export type TermKind = 'tag' | 'category' | 'performer' | 'venue' | 'series';

export const categoryTerm = (category: string): Term => `category:${category}`;
export const performerTerm = (name: string): Term => `performer:${slugOf(name)}`;
export const venueTerm = (venueId: string): Term => `venue:${venueId}`;
export const seriesTerm = (seriesKey: string): Term => `series:${seriesKey}`;

const KINDS_BY_PREFIX = new Map(
  (['category', 'performer', 'venue', 'series'] as const).map((kind) => [`${kind}:`, kind]),
);

export function splitTerm(term: Term): { kind: TermKind; id: string } {
  const prefix = term.slice(0, term.indexOf(':') + 1);
  const kind = KINDS_BY_PREFIX.get(prefix);
  return kind ? { kind, id: term.slice(prefix.length) } : { kind: 'tag', id: term };
}
