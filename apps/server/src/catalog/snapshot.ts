import { groupBy } from '@arts-events/collector/group-by';
import { type ScheduledDay, scheduleDays } from '@arts-events/domain/feed/days';
import type { RankingStats } from '@arts-events/domain/ranking/stats';
import type { CalendarDate, EventSummary } from '@arts-events/domain/records';
import { nextDateOf } from '@arts-events/domain/schedule';
import { addDays, zonedInstant } from '@arts-events/domain/time';
import { LRUCache } from 'lru-cache';
import type { Contents, DatedEvent } from './contents';
import type { Places } from './places';

const lastingTo = (date: CalendarDate, events: DatedEvent[]) =>
  events.filter(({ lastDate }) => lastDate >= date).map(({ event }) => event);

/** The events at one revision of the database. It never changes, so what it works out is kept. */
export class CatalogSnapshot {
  /** The last day with any event. */
  readonly lastDate: CalendarDate | null = null;
  private readonly listed: DatedEvent[] = [];
  private readonly listedByVenue: Map<string, DatedEvent[]>;
  private readonly schedules = new LRUCache<string, ScheduledDay[]>({ max: 40 });

  constructor(
    private readonly contents: Contents,
    readonly places: Places,
    readonly stats: RankingStats,
  ) {
    for (const dated of contents.events.values()) {
      if (dated.event.status !== 'active' || !places.venue(dated.event.venueId)) continue;
      this.listed.push(dated);
      if (dated.lastDate > (this.lastDate ?? '')) this.lastDate = dated.lastDate;
    }
    this.listedByVenue = groupBy(this.listed, ({ event }) => event.venueId);
  }

  /** Follows merges, so the answer's id may not be the one asked for. */
  event(id: string): EventSummary | undefined {
    return this.contents.events.get(this.contents.aliases.get(id) ?? id)?.event;
  }

  /** The active events that are listed on this date or after it. */
  eventsFrom(date: CalendarDate): EventSummary[] {
    return lastingTo(date, this.listed);
  }

  /** The same, at one venue. */
  eventsAt(venueId: string, date: CalendarDate): EventSummary[] {
    return lastingTo(date, this.listedByVenue.get(venueId) ?? []);
  }

  /** How many venues have yielded events. */
  venueCount(): number {
    return this.listedByVenue.size;
  }

  days(from: CalendarDate, count: number): ScheduledDay[] {
    const key = `${from}+${count}`;
    let days = this.schedules.get(key);
    if (!days) {
      const end = addDays(from, count);
      const near = this.listed.filter((one) => one.firstDate < end && one.lastDate >= from);
      days = scheduleDays(
        near.map(({ event }) => event),
        from,
        count,
      );
      this.schedules.set(key, days);
    }
    return days;
  }

  /** The first day, this one or later, that has an event. */
  firstDateFrom(date: CalendarDate): CalendarDate | null {
    const dayStart = zonedInstant(date);
    let first: CalendarDate | null = null;
    for (const { event, firstDate, lastDate } of this.listed) {
      if (lastDate < date || (first && firstDate >= first)) continue;
      const next = firstDate >= date ? firstDate : nextDateOf(event, dayStart);
      if (next === date) return date;
      if (next && (!first || next < first)) first = next;
    }
    return first;
  }
}
