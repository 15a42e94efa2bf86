import type { Listing } from '../listing';

export interface SourceResponse {
  body: Buffer;
  /** After redirects. */
  url: string;
  contentType: string;
}

export interface ReadContext {
  now: Date;
  /** The zone of times that name none. */
  timeZone: string;
}

export interface Reading {
  /** The id of the reader that was used. */
  reader: string;
  listings: Listing[];
  /** The next page of the same list, if the response has one. */
  nextUrl?: string;
  /** The list goes on, but only a visitor's browser can load the rest. */
  hasMore?: boolean;
  /** A sentence for each entry that could not be read, naming it. */
  problems: string[];
}

/** The site answered with a challenge or a refusal in place of its listings. */
export class BlockedError extends Error {}

/** No reader can make sense of the response. */
export class UnreadableError extends Error {}
