import { isDeepStrictEqual } from 'node:util';
import type { ArtsEvent, Instant } from '@arts-events/domain/records';
import { isLongRunning, isSpan, lastDateOf, type Scheduled } from '@arts-events/domain/schedule';
import { addDays, dateAt, DAY_MS, daysBetween, instantOf, msOf } from '@arts-events/domain/time';
import type { Correction } from '../catalog/catalog';
import { takeId } from '../digest';
import { groupBy } from '../group-by';
import { imageNameOf, imagePathOf } from '../images/resize';
import { PAST_LISTING_DAYS } from '../source/tracked';
import { correct } from './correct';
import type { Draft, ImageSource } from './draft';
import { SERIES_GAP_DAYS } from './fold';
import { matchEvents, type Published } from './match';

/** A listing that only becomes an event later, through a change of the catalog, is not news. */
const NEWS_LIFE_MS = DAY_MS;

interface StoredEvent extends Published {
  /** The picture that it has, or waits for. */
  image: ImageSource | null;
}

export interface EventWrite extends StoredEvent {
  /** Applies only if the event is new. */
  announcedAt: Instant | null;
  /** Published events that become aliases of this one. */
  mergedIds: string[];
}

export interface Publication {
  /** The events that are recent or to come. */
  published: StoredEvent[];
  /** Every id that an event or an alias has. */
  takenIds: Set<string>;
  /** By the id that the event has now. */
  corrections: Correction[];
  storedImages: Set<string>;
  now: Date;
}

/** Sources drop showings as they pass, but the event keeps them, and so stays long-running. */
function withPast(next: Scheduled, before: Scheduled, now: Instant): Scheduled {
  if (before.timePrecision !== next.timePrecision) return next;
  if (isSpan(before)) {
    const hasOpened = before.startsAt < next.startsAt && next.startsAt <= now;
    const isWhole = next.occurrences.length === 1 && next.endsAt !== null;
    return hasOpened && isWhole
      ? { ...next, startsAt: before.startsAt, occurrences: [before.startsAt] }
      : next;
  }
  // One lone date that gave way to another has moved.
  if (before.occurrences.length === 1 || isSpan(next)) return next;
  const past = before.occurrences.filter((start) => start < next.startsAt && start <= now);
  const [first, last] = [past[0], past.at(-1)];
  if (!first || !last || daysBetween(dateAt(last), dateAt(next.startsAt)) >= SERIES_GAP_DAYS)
    return next;
  const isSameEnding = before.occurrences.at(-1) === next.occurrences.at(-1);
  const endsAt = next.endsAt ?? (isSameEnding ? before.endsAt : null);
  return { ...next, startsAt: first, endsAt, occurrences: [...past, ...next.occurrences] };
}

function eventOf(draft: Draft, before: ArtsEvent | undefined, publication: Publication): ArtsEvent {
  const { fields, image } = draft;
  const now = instantOf(publication.now);
  const schedule = before ? withPast(fields, before, now) : fields;
  const imageName = image && imageNameOf(image.url);
  const isStored = imageName !== null && publication.storedImages.has(imageName);
  return {
    id:
      before?.id ??
      takeId(`${fields.venueId} ${draft.production} ${fields.startsAt}`, publication.takenIds),
    ...fields,
    ...schedule,
    isLongRunning: isLongRunning(schedule),
    // The old picture stays until its replacement has been fetched.
    imageUrl: isStored ? imagePathOf(imageName) : image && (before?.imageUrl ?? null),
    seriesKey: fields.seriesKey ?? before?.seriesKey ?? null,
    updatedAt: before?.updatedAt ?? now,
  };
}

/** An event with no listing left: history if it is over, and otherwise withdrawn. */
function retire(stored: StoredEvent, now: Date): StoredEvent {
  const { event } = stored;
  const [lastDate, today] = [lastDateOf(event), dateAt(now)];
  if (lastDate < addDays(today, -PAST_LISTING_DAYS)) {
    return { ...stored, image: null, event: { ...event, imageUrl: null } };
  }
  const isWithdrawn = lastDate >= today && event.status === 'active';
  return isWithdrawn ? { ...stored, event: { ...event, status: 'removed' } } : stored;
}

function propose(drafts: Draft[], publication: Publication): EventWrite[] {
  const { now } = publication;
  const today = dateAt(now);
  const isOver = (event: Scheduled) => lastDateOf(event) < today;
  const unclaimed = new Map(publication.published.map((stored) => [stored.event.id, stored]));
  const claimedListings = new Set(
    publication.published.flatMap(({ anchors }) => anchors.map(listingOf)),
  );
  const writes: EventWrite[] = [];
  for (const [draft, matches] of matchEvents(drafts, publication.published, today)) {
    const [before, ...merged] = matches.map(({ event }) => event);
    if (isOver(draft.fields) && (!before || isOver(before))) continue;
    for (const { event } of matches) unclaimed.delete(event.id);
    const { anchors, image, newsAt } = draft;
    const isNews =
      newsAt !== null &&
      +now - msOf(newsAt) < NEWS_LIFE_MS &&
      draft.fields.status === 'active' &&
      !anchors.some((anchor) => claimedListings.has(listingOf(anchor)));
    writes.push({
      event: eventOf(draft, before, publication),
      anchors,
      image,
      announcedAt: isNews ? instantOf(now) : null,
      mergedIds: merged.map(({ id }) => id),
    });
  }
  const retired = [...unclaimed.values()].map((stored) => ({
    ...retire(stored, now),
    announcedAt: null,
    mergedIds: [],
  }));
  return [...writes, ...retired];
}

const listingOf = (anchor: string) => anchor.replace(/@.*/, '');

/** The writes that make the published events agree with the drafts. With nothing new, there are none. */
export function planWrites(drafts: Draft[], publication: Publication): EventWrite[] {
  const stored = new Map(publication.published.map((one) => [one.event.id, one]));
  const corrections = groupBy(publication.corrections, ({ eventId }) => eventId);
  return propose(drafts, publication).flatMap((write) => {
    const own = [write.event.id, ...write.mergedIds].flatMap((id) => corrections.get(id) ?? []);
    const event = own.reduce(correct, write.event);
    const image = own.some(({ remove }) => remove) ? null : write.image;
    const before = stored.get(event.id);
    if (!isDeepStrictEqual(event, before?.event)) {
      return { ...write, image, event: { ...event, updatedAt: instantOf(publication.now) } };
    }
    const isSame =
      write.mergedIds.length === 0 &&
      isDeepStrictEqual([write.anchors, image], [before?.anchors, before?.image]);
    return isSame ? [] : { ...write, image, event };
  });
}
