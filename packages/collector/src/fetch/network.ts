import type { Source } from '../catalog/catalog';
import type { SourceResponse } from '../readers/reader';

export interface Validators {
  etag?: string;
  lastModified?: string;
}

export interface FetchRequest {
  url: string;
  headers?: Record<string, string>;
  /** From the last response, to make the request conditional. */
  validators?: Validators;
  maxBytes?: number;
}

export interface Fetched extends SourceResponse {
  /** The clock to read it with. */
  fetchedAt: Date;
  validators: Validators;
  /** The answer to a conditional request, which has no body. */
  isNotModified: boolean;
}

export type Fetch = (request: FetchRequest) => Promise<Fetched>;

/** Gives each source its own way out, since what may be reached depends on who is asking. */
export type Network = (source: Pick<Source, 'url' | 'apiKey'>) => Fetch;

type FetchFailure =
  /** The site, or its robots.txt, turns us away. */
  | 'blocked'
  /** The site asks us to come back later. */
  | 'busy'
  | 'gone'
  /** Past one of our own limits. */
  | 'refused'
  | 'unreachable'
  /** A replay holds nothing for the address. */
  | 'not-captured';

export class FetchError extends Error {
  constructor(
    readonly kind: FetchFailure,
    message: string,
    /** The site's Retry-After. */
    readonly retryAt: Date | null = null,
  ) {
    super(message);
  }
}

export const failedAs = (error: unknown, ...kinds: FetchFailure[]): error is FetchError =>
  error instanceof FetchError && kinds.includes(error.kind);

/** Never empty, though some network errors have no message. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error) || 'Unknown error';
  return error.message || ('code' in error ? String(error.code) : error.name);
}

/** Two addresses with the same answer are on one site. */
export const siteOf = (url: string): string => new URL(url).host.replace(/^www\./, '');
