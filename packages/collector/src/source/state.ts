import type { Instant } from '@arts-events/domain/records';
import type { Source } from '../catalog/catalog';
import { digestOf } from '../digest';
import type { Validators } from '../fetch/network';
import type { Health } from '../health/health';

export interface Feed {
  url: string;
  reader: string | null;
}

/** Enough of a listing page to know it again without reading it. */
export interface PageMemory {
  url: string;
  validators: Validators;
  digest: string;
  readAt: Instant;
  reader: string;
  nextUrl?: string;
  hasMore?: boolean;
  listingIds: string[];
  problems: string[];
}

/** What is remembered of a source between checks, beside its listings. */
export interface SourceState {
  /** Of the catalog's entry: when that changes, the source is read afresh. */
  entryDigest: string;
  /** The feed that discovery found. */
  discovered: Feed | null;
  /** The feed and reader of the last answer that was believed: not an empty one, or a sharp drop. */
  lastRead: Feed | null;
  pages: PageMemory[];
  health: Health;
}

export const entryDigestOf = ({ url, reader, evidence, homeVenueId }: Source): string =>
  digestOf(JSON.stringify([url, reader, evidence === 'discovered', homeVenueId]));
