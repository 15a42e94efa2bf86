import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Catalog } from '@arts-events/collector/catalog/catalog';
import type { CalendarDate, EventSummary } from '@arts-events/domain/records';
import { createEventSearch, type EventSearch } from '@arts-events/domain/search';
import type { Outlook } from '../catalog/outlook';
import type { CatalogSnapshot } from '../catalog/snapshot';
import { inBatches } from '../collection/batches';

interface Index {
  search: EventSearch;
  indexed: WeakSet<EventSummary>;
  startedOn: CalendarDate;
}

/**
 * Keeps a search index up with the catalog, adding only what has changed, in slices. It may hold
 * events that are over or gone, so it is begun again each day and its hits must be checked.
 */
export function createLiveSearch({ venues }: Catalog): (outlook: Outlook) => Promise<EventSearch> {
  let index: Index | undefined;
  let last:
    { snapshot: CatalogSnapshot; today: CalendarDate; ready: Promise<EventSearch> } | undefined;

  async function catchUp({ snapshot, today }: Outlook): Promise<EventSearch> {
    if (index?.startedOn !== today) {
      index = { search: createEventSearch([], venues), indexed: new WeakSet(), startedOn: today };
    }
    const { search, indexed } = index;
    for (const batch of inBatches(snapshot.eventsFrom(today).filter((one) => !indexed.has(one)))) {
      search.update(batch);
      for (const event of batch) indexed.add(event);
      await yieldToRequests();
    }
    return search;
  }

  return (outlook) => {
    const { snapshot, today } = outlook;
    if (last?.snapshot !== snapshot || last.today !== today) {
      const next = () => catchUp(outlook);
      last = { snapshot, today, ready: last ? last.ready.then(next, next) : next() };
    }
    return last.ready;
  };
}
