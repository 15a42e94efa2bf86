import type { CalendarDate, Instant } from '@arts-events/domain/records';

interface EventsTable {
  id: string;
  /** The revision that last wrote this row. */
  revision: number;
  last_date: CalendarDate;
  /** Set only for an event that is news: never by a first import, a recovery or a merge. */
  announced_at: Instant | null;
  /** An ArtsEvent, as JSON. */
  record: string;
  /** A JSON list of the showings that it was made from, by which its id survives edits. */
  anchors: string;
  /** An ImageSource, as JSON: the picture that it has or waits for. */
  image: string | null;
}

/** An event that was merged into another. `event_id` is never itself an alias. */
interface EventAliasesTable {
  id: string;
  event_id: string;
  revision: number;
}

interface ListingsTable {
  source_id: string;
  id: string;
  /** A TrackedListing, as JSON. */
  record: string;
}

/** A source that has been checked. Its SourceState is split, so that health is cheap to read. */
interface SourcesTable {
  id: string;
  entry_digest: string;
  /** A Health, as JSON. */
  health: string;
  /** What is remembered of its feed and pages, as JSON. */
  feed: string;
}

interface ImagesTable {
  name: string;
  /** Null if the picture could not be had. */
  bytes: Buffer | null;
  fetched_at: Instant;
}

/** A single row. */
interface PublicationTable {
  id: number;
  /** Rises with every transaction that writes events. */
  revision: number;
  /** Rises with every transaction that writes listings or images. */
  input_version: number;
  /** Names the input version and the catalog that the events were last made from. */
  made_from: string;
}

export interface EventTables {
  events: EventsTable;
  event_aliases: EventAliasesTable;
  listings: ListingsTable;
  sources: SourcesTable;
  images: ImagesTable;
  publication: PublicationTable;
}
