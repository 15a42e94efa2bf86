import type { FeedDetailsResponse } from '@arts-events/domain/api';
import { eventsOn } from '@arts-events/domain/feed/days';
import { reasonFor } from '@arts-events/domain/ranking/reasons';
import type { EventSummary, Filter } from '@arts-events/domain/records';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { derivedOnce } from '../catalog/derived';
import type { Outlook } from '../catalog/outlook';
import type { CatalogSnapshot } from '../catalog/snapshot';
import { inBatches } from '../collection/batches';
import { findEvents } from '../collection/store';
import type { Database } from '../db/database';
import { takeBuffer } from '../http/buffer-pool';
import { PreparedJson, SingleUseJson } from '../http/prepared-json';
import type { Person } from '../ranking/people';
import { pageOf, type PageRange } from './page';
import { serializePage } from './serialize';

const SHARED_PAGES_KEPT = 12;
const DETAIL_PAGES_KEPT = 3;

const sharedPages = derivedOnce<Outlook, LRUCache<string, PreparedJson>>(
  () => new LRUCache({ max: SHARED_PAGES_KEPT }),
);

/** Unranked, and so the same for everyone who asks with this filter. */
export function sharedFeed(outlook: Outlook, range: PageRange, filter: Filter): PreparedJson {
  const key = JSON.stringify([range, filter]);
  const pages = sharedPages(outlook);
  let page = pages.get(key);
  if (!page) {
    page = new PreparedJson(
      serializePage(pageOf(outlook, range, { ...outlook.guestView, filter })),
    );
    pages.set(key, page);
  }
  return page;
}

export function personalFeed(
  outlook: Outlook,
  range: PageRange,
  filter: Filter,
  { preferences, taste }: Person,
): PreparedJson {
  const ranking = outlook.rank(taste);
  const page = pageOf(outlook, range, {
    ...outlook.guestView,
    filter,
    places: preferences,
    ranking,
  });
  const { venueNameOf } = outlook.snapshot.places;
  const reasonOf = derivedOnce((event: EventSummary) => reasonFor(ranking, event, venueNameOf));
  return new SingleUseJson(serializePage(page, reasonOf, takeBuffer));
}

async function readDetails(db: Database, ids: string[]): Promise<PreparedJson> {
  const details: FeedDetailsResponse = {};
  for (const batch of inBatches(ids)) {
    for (const [id, { description, sourceUrl, updatedAt }] of await findEvents(db, batch)) {
      details[id] = { description, sourceUrl, updatedAt };
    }
    await yieldToRequests();
  }
  return PreparedJson.of(details);
}

const detailPages = derivedOnce<CatalogSnapshot, LRUCache<string, Promise<PreparedJson>>>(
  () => new LRUCache({ max: DETAIL_PAGES_KEPT }),
);

/** What a feed page leaves out, for the phone to keep for use offline. */
export function feedDetails(
  db: Database,
  snapshot: CatalogSnapshot,
  range: PageRange,
): Promise<PreparedJson> {
  const key = JSON.stringify(range);
  const pages = detailPages(snapshot);
  let page = pages.get(key);
  if (!page) {
    page = readDetails(
      db,
      eventsOn(snapshot.days(range.from, range.dayCount)).map(({ id }) => id),
    );
    pages.set(key, page);
    page.catch(() => pages.delete(key));
  }
  return page;
}
