import type { ArtsEvent, CalendarDate, Instant } from '@arts-events/domain/records';
import { endOfOccurrence, type Scheduled } from '@arts-events/domain/schedule';
import { addDays, instantOf, zonedInstant } from '@arts-events/domain/time';
import { withAncestors } from '@arts-events/domain/vocabulary/tags';
import type { CatalogVenue } from '../catalog/catalog';
import { digestOf } from '../digest';
import { groupBy } from '../group-by';
import type { Sitting } from './duplicates';
import { byTrust, compareText, type Entry, type Slot } from './entry';
import { type Fold, foldVenue } from './fold';

const MAX_TAGS = 8;

export interface ImageSource {
  url: string;
  /** Fetched on this source's behalf. */
  sourceId: string;
}

/** An event as today's listings describe it, before it is matched with a published one. */
export interface Draft {
  fields: Omit<ArtsEvent, 'id' | 'imageUrl' | 'isLongRunning' | 'updatedAt'>;
  production: string;
  /** Name its listings and showings. An event that shares one with it is the same event. */
  anchors: string[];
  image: ImageSource | null;
  /** When its first listing appeared, if every one of them was news. */
  newsAt: Instant | null;
}

/** The most trusted source that still lists the showing decides. */
function says({ slots }: Sitting, state: 'isCancelled' | 'isSoldOut'): boolean {
  const listed = slots.filter(({ entry }) => !entry.isMissed);
  const heard = listed.length > 0 ? listed : slots;
  return heard.some(({ source, entry }) => source === heard[0]?.source && entry.listing[state]);
}

function scheduleOfSittings(first: Sitting, last: Sitting, sittings: Sitting[]): Scheduled {
  if (first.lead.isOpenDay && last.lead.date > first.lead.date) {
    const startsAt = instantOf(zonedInstant(first.lead.date));
    const endsAt = instantOf(zonedInstant(addDays(last.lead.date, 1)));
    return { startsAt, endsAt, occurrences: [startsAt], timePrecision: 'all-day' };
  }
  const { startsAt, entry } = first.timed;
  const occurrences = [...new Set(sittings.map(({ timed }) => timed.startsAt))];
  // A run always has an end, since its length is measured by it.
  const endsAt = last.timed.endsAt ?? (occurrences.length > 1 ? assumedEnd(last.timed) : null);
  return { startsAt, endsAt, occurrences, timePrecision: entry.listing.timePrecision };
}

function assumedEnd({ startsAt, entry }: Slot): Instant {
  const { timePrecision } = entry.listing;
  return instantOf(
    endOfOccurrence({ startsAt, endsAt: null, occurrences: [startsAt], timePrecision }, startsAt),
  );
}

/** Of the most trusted source's entries, one with its usual title, and with a link that still works. */
function chooseLead(slots: Slot[], today: CalendarDate): Entry | undefined {
  const trusted = slots.toSorted((a, b) => byTrust(a.entry, b.entry))[0]?.source;
  const byTitle = groupBy(
    slots.filter(({ source }) => source === trusted),
    ({ title }) => title,
  );
  const [usual] = [...byTitle].sort(
    ([a, aSlots], [b, bSlots]) => bSlots.length - aSlots.length || a.length - b.length,
  );
  return (usual?.[1].find((slot) => slot.lastDate >= today) ?? usual?.[1].at(-1))?.entry;
}

function anchorsOf(slots: Slot[]): string[] {
  const anchors = slots.flatMap(({ entry, date }) => [
    `${entry.id}@${date}`,
    // A listing with one date takes its event along when that date moves.
    ...(entry.listing.occurrences ? [] : [entry.id]),
  ]);
  return [...new Set(anchors)].sort();
}

function describe(lead: Entry, entries: Entry[]) {
  const all = [lead, ...entries];
  const classified = all.find(({ category }) => category !== 'other') ?? lead;
  const agreeing = all.filter(({ category }) => category === classified.category);
  const priced = all.find(({ listing, isFree }) => listing.priceText || isFree);
  const pictured = all.find(({ listing }) => listing.imageUrl);
  return {
    image: pictured?.listing.imageUrl
      ? { url: pictured.listing.imageUrl, sourceId: pictured.source.id }
      : null,
    venueId: lead.venueId,
    title: lead.listing.title,
    description: all.find(({ listing }) => listing.description)?.listing.description ?? '',
    category: classified.category,
    tags: mostSpecific(agreeing.flatMap(({ tags }) => tags)),
    performers: all.find(({ performers }) => performers.length > 0)?.performers ?? [],
    priceText: priced?.listing.priceText ?? null,
    isFree: priced?.isFree ?? false,
    sourceUrl: all.find(({ listing }) => /^https?:\/\//i.test(listing.url ?? ''))?.listing.url,
  };
}

function mostSpecific(tags: string[]): string[] {
  const unique = [...new Set(tags)];
  const implied = new Set(
    unique.flatMap((tag) => [...withAncestors([tag])].filter((other) => other !== tag)),
  );
  return unique.filter((tag) => !implied.has(tag)).slice(0, MAX_TAGS);
}

function draftOf(fold: Fold, isSeries: boolean, venue: CatalogVenue, today: CalendarDate): Draft[] {
  const going = fold.sittings.filter((sitting) => !says(sitting, 'isCancelled'));
  const isToCome = ({ lead }: Sitting) => lead.lastDate >= today;
  const isCancelled = going.length === 0;
  const sittings = isCancelled ? fold.sittings : going;
  const slotsIn = (some: Sitting[]) => [...some, ...fold.absorbed].flatMap(({ slots }) => slots);
  const [first, last, lead] = [sittings[0], sittings.at(-1), chooseLead(slotsIn(sittings), today)];
  if (!first || !last || !lead) return [];

  const slots = slotsIn(fold.sittings);
  const entries = [...new Set(slots.map(({ entry }) => entry))].sort(byTrust);
  const { image, sourceUrl = venue.sourceUrl, ...description } = describe(lead, entries);
  const remaining = sittings.filter((sitting) => sitting === last || isToCome(sitting));
  const newsTimes = entries.map(({ newsAt }) => newsAt ?? '').sort();
  const fields: Draft['fields'] = {
    ...description,
    ...scheduleOfSittings(first, last, sittings),
    sourceUrl,
    isSoldOut: remaining.every((sitting) => says(sitting, 'isSoldOut')),
    seriesKey: isSeries ? digestOf(`${venue.id} ${fold.production}`) : null,
    status: isCancelled ? 'cancelled' : 'active',
  };
  return [
    {
      fields,
      production: fold.production,
      anchors: anchorsOf(slots),
      image,
      newsAt: newsTimes[0] || null,
    },
  ];
}

/** Merges every source's entries into events, in an order that depends only on the entries. */
export function draftEvents(
  entries: Entry[],
  venues: CatalogVenue[],
  today: CalendarDate,
): Draft[] {
  const byVenue = groupBy(entries, (entry) => entry.venueId);
  const drafts = venues.flatMap((venue) => {
    const folds = foldVenue(byVenue.get(venue.id) ?? []);
    const showings = groupBy(
      folds.filter(({ sittings }) => !sittings[0]?.lead.isSpan),
      (fold) => fold.production,
    );
    const isSeries = (fold: Fold) => (showings.get(fold.production)?.length ?? 0) > 1;
    return folds.flatMap((fold) => draftOf(fold, isSeries(fold), venue, today));
  });
  return drafts.sort(
    (a, b) =>
      compareText(a.fields.startsAt, b.fields.startsAt) ||
      compareText(a.anchors[0] ?? '', b.anchors[0] ?? ''),
  );
}
