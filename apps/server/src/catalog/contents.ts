import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { ArtsEvent, CalendarDate, EventSummary } from '@arts-events/domain/records';
import { lastDateOf } from '@arts-events/domain/schedule';
import { dateAt } from '@arts-events/domain/time';
import { inBatches } from '../collection/batches';
import { findEvents, readRevision } from '../collection/store';
import type { Database } from '../db/database';

/** An event with its first and last New York dates, which are slow to work out. */
export interface DatedEvent {
  event: EventSummary;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export interface Contents {
  revision: number;
  /** How many rows have been read to get here: a measure of how much has changed between two. */
  readCount: number;
  /** Past, cancelled and removed events too: a reaction to one still teaches. */
  events: ReadonlyMap<string, DatedEvent>;
  /** From the id of a merged event to the id that it lives on under. */
  aliases: ReadonlyMap<string, string>;
}

export const NO_CONTENTS: Contents = {
  revision: 0,
  readCount: 0,
  events: new Map(),
  aliases: new Map(),
};

/**
 * Descriptions stay in the database. Spelling the fields out gives every summary one compact shape,
 * which ranking reads much faster, and puts those that vary least together, to compress better.
 */
function datedSummaryOf(event: ArtsEvent): DatedEvent {
  return {
    event: {
      id: event.id,
      imageUrl: event.imageUrl,
      title: event.title,
      performers: event.performers,
      tags: event.tags,
      venueId: event.venueId,
      category: event.category,
      priceText: event.priceText,
      isFree: event.isFree,
      isSoldOut: event.isSoldOut,
      status: event.status,
      seriesKey: event.seriesKey,
      isLongRunning: event.isLongRunning,
      timePrecision: event.timePrecision,
      endsAt: event.endsAt,
      startsAt: event.startsAt,
      occurrences: event.occurrences,
    },
    firstDate: dateAt(event.startsAt),
    lastDate: lastDateOf(event),
  };
}

async function readChangedIds(db: Database, sinceRevision: number) {
  // Aliases come first, so that none can point to an event that is written too late to be read.
  const merges = await db
    .selectFrom('event_aliases')
    .select(['id', 'event_id'])
    .where('revision', '>', sinceRevision)
    .execute();
  const rows = await db
    .selectFrom('events')
    .select('id')
    .where('revision', '>', sinceRevision)
    .execute();
  return { merges, ids: rows.map(({ id }) => id) };
}

/** A deleted row leaves no revision behind, so it shows only in the count. */
async function dropForgotten(
  db: Database,
  events: Map<string, DatedEvent>,
  aliases: Map<string, string>,
): Promise<void> {
  const { count } = await db
    .selectFrom('events')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  if (count >= events.size) return;
  // A merge may have deleted a row since the aliases were read, and its id must go on working.
  const rows = await db
    .selectFrom('events')
    .select('id')
    .unionAll(db.selectFrom('event_aliases').select('id'))
    .execute();
  const stored = new Set(rows.map(({ id }) => id));
  for (const known of [events, aliases]) {
    for (const id of known.keys()) if (!stored.has(id)) known.delete(id);
  }
}

/**
 * Reads what has changed, in slices so that requests go on between them. Unchanged events stay the
 * same objects, and keep whatever has been worked out about them.
 */
export async function updateContents(db: Database, known: Contents): Promise<Contents> {
  const revision = await readRevision(db);
  if (revision === known.revision) return known;
  // A revision falls only when a backup has been restored.
  const base = revision < known.revision ? NO_CONTENTS : known;
  const { merges, ids } = await readChangedIds(db, base.revision);
  const [events, aliases] = [new Map(base.events), new Map(base.aliases)];
  for (const { id, event_id } of merges) {
    aliases.set(id, event_id);
    events.delete(id);
  }
  for (const batch of inBatches(ids)) {
    for (const event of (await findEvents(db, batch)).values()) {
      events.set(event.id, datedSummaryOf(event));
      aliases.delete(event.id);
    }
    await yieldToRequests();
  }
  await dropForgotten(db, events, aliases);
  return { revision, readCount: known.readCount + merges.length + ids.length, events, aliases };
}
