import type { ArtsEvent, Neighborhood, Venue } from '@arts-events/domain/records';

export const EVIDENCE_LEVELS = ['replayed', 'documented', 'discovered'] as const;
export type Evidence = (typeof EVIDENCE_LEVELS)[number];

export interface CatalogNeighborhood extends Neighborhood {
  aliases: string[];
}

export interface CatalogVenue extends Venue {
  /** Other names and rooms, matched as whole strings. */
  aliases: string[];
  /** Its ids on ticketing platforms. */
  externalIds: string[];
  /** For a venue that programs one genre: the tags that it lends to its events. */
  tags: string[];
}

export interface Source {
  id: string;
  /** The feed or listing page. For a `discovered` source, the website to look on. */
  url: string;
  /** A reader's id. Without one, the reader is chosen from the response. */
  reader: string | null;
  /** The venues that it is known to serve. */
  venueIds: string[];
  /** Where a listing that names no place is. Null for a calendar of many places. */
  homeVenueId: string | null;
  /** A venue's own listing wins over a ticket seller's, and that over a shared calendar's. */
  role: 'venue' | 'tickets' | 'calendar';
  evidence: Evidence;
  /** Where the evidence can be seen. */
  basis: string | null;
  enabled: boolean;
  /** Why it is off, or anything else that an operator should know. */
  note: string | null;
  /** A key that the operator must give: the environment variable, and the query parameter it fills. */
  apiKey: { variable: string; parameter: string } | null;
  /** Is an empty answer normal, as for a seasonal venue? */
  mayBeEmpty: boolean;
  /** A general calendar, such as a library's: only what is recognizably arts is kept. */
  isMixed: boolean;
  /** What all its listings are, such as film or jazz, where they do not say so themselves. */
  genres?: string[];
  /** Listings whose titles match are left out. */
  skipTitles: RegExp | null;
}

/** An operator's correction or takedown of one event. */
export interface Correction {
  eventId: string;
  remove: boolean;
  set: Partial<Pick<ArtsEvent, CorrectableField>>;
}

export type CorrectableField =
  | 'title'
  | 'description'
  | 'category'
  | 'tags'
  | 'venueId'
  | 'priceText'
  | 'isFree'
  | 'startsAt'
  | 'endsAt'
  | 'status';

export interface Catalog {
  /** The folder that it was loaded from. Map outlines, if any, are in its `outlines.geojson`. */
  directory: string;
  neighborhoods: CatalogNeighborhood[];
  venues: CatalogVenue[];
  sources: Source[];
  corrections: Correction[];
}
