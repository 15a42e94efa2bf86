import { FEED_PAGE_DAYS } from '@arts-events/domain/api';
import { arrangeDays, type FeedView } from '@arts-events/domain/feed/arrange';
import { NO_CHOICES, NO_FILTER } from '@arts-events/domain/filters';
import { createRanker, type Ranker, type Ranking } from '@arts-events/domain/ranking/ranker';
import type { Taste } from '@arts-events/domain/ranking/taste';
import type { CalendarDate } from '@arts-events/domain/records';
import { dateAt } from '@arts-events/domain/time';
import type { CatalogSnapshot } from './snapshot';

/**
 * A snapshot as it looks from one stretch of time: until midnight, or until the next of today's
 * showings ends. Nobody's feed changes by itself within that stretch.
 */
export class Outlook {
  readonly today: CalendarDate;
  readonly guestView: FeedView;
  private ranker: Ranker | undefined;

  constructor(
    readonly snapshot: CatalogSnapshot,
    now: Date,
  ) {
    const { neighborhoodOf } = snapshot.places;
    this.today = dateAt(now);
    this.guestView = { now, filter: NO_FILTER, places: NO_CHOICES, neighborhoodOf, ranking: null };
  }

  /** Measures against the events of the shared first page, as the phone does. */
  rank(taste: Taste): Ranking {
    if (!this.ranker) {
      const days = arrangeDays(this.snapshot.days(this.today, FEED_PAGE_DAYS), this.guestView);
      const entries = days.flatMap(({ events, runningNow }) => [...events, ...runningNow]);
      this.ranker = createRanker(this.snapshot.stats, [
        ...new Set(entries.map(({ event }) => event)),
      ]);
    }
    return this.ranker(taste);
  }
}

const latest = new WeakMap<CatalogSnapshot, { stretch: string; outlook: Outlook }>();

export function outlookOf(snapshot: CatalogSnapshot, now: Date): Outlook {
  const [today, nowMs] = [dateAt(now), +now];
  let endedCount = 0;
  for (const { endsMs } of snapshot.days(today, FEED_PAGE_DAYS)[0]?.showings ?? []) {
    for (const ms of endsMs) if (ms <= nowMs) endedCount += 1;
  }
  const stretch = `${today}:${endedCount}`;
  let kept = latest.get(snapshot);
  if (kept?.stretch !== stretch) {
    kept = { stretch, outlook: new Outlook(snapshot, now) };
    latest.set(snapshot, kept);
  }
  return kept.outlook;
}
