import { FEED_PAGE_DAYS, type FeedDetailsResponse } from '@arts-events/domain/api';
import { scheduleDays } from '@arts-events/domain/feed/days';
import type { EventSummary } from '@arts-events/domain/records';
import type { FeedPage } from './feed';

// Android's AsyncStorage allows about 2 MB an entry and 6 MB in all, and a browser about 5 MB.
// The rest is left for the queue, which matters more.
const MAX_DAY_BYTES = 1_500_000;
const MAX_FEED_BYTES = 3_500_000;

export interface StoredDay {
  /** Those that are not on an earlier day. */
  events: EventSummary[];
  details: FeedDetailsResponse;
}

const encoder = new TextEncoder();
const bytesOf = (value: unknown) => encoder.encode(JSON.stringify(value)).length;

/** Splits a page into days that fit. Cards are placed before any details, and near days first. */
export function splitIntoDays(page: FeedPage, details: FeedDetailsResponse): StoredDay[] {
  const seen = new Set<string>();
  let totalBytes = 0;

  function take(day: { bytes: number }, value: unknown): boolean {
    const bytes = bytesOf(value);
    if (day.bytes + bytes > MAX_DAY_BYTES || totalBytes + bytes > MAX_FEED_BYTES) return false;
    day.bytes += bytes;
    totalBytes += bytes;
    return true;
  }

  const days = scheduleDays(page.events, page.from, FEED_PAGE_DAYS).map(({ showings }) => {
    const size = { bytes: 0 };
    const events = showings
      .map(({ event }) => event)
      .filter((event) => !seen.has(event.id) && take(size, event));
    events.forEach(({ id }) => seen.add(id));
    return { size, events };
  });

  return days.map(({ size, events }) => {
    const kept: FeedDetailsResponse = {};
    for (const { id } of events) {
      const one = details[id];
      if (one && take(size, [id, one])) kept[id] = one;
    }
    return { events, details: kept };
  });
}

export function joinDays(days: StoredDay[]): StoredDay {
  return {
    events: days.flatMap(({ events }) => events),
    details: Object.fromEntries(days.flatMap(({ details }) => Object.entries(details))),
  };
}
