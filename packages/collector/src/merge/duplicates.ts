import { DAY_MS, msOf } from '@arts-events/domain/time';
import { groupBy } from '../group-by';
import { byTrust, type Slot } from './entry';
import { sameEvent } from './same-event';

/** Among more than this many at once, only equal titles are compared, which keeps the cost linear. */
export const CROWD = 100;

/** One showing, or one span, as every source lists it. */
export interface Sitting {
  /** The most trusted of `slots`, whose title it goes by. */
  lead: Slot;
  /** The most trusted that gives a time, or else the lead. */
  timed: Slot;
  slots: Slot[];
}

const byTrustOfSlot = (a: Slot, b: Slot) => byTrust(a.entry, b.entry);
const sittingOf = (slot: Slot): Sitting => ({ lead: slot, timed: slot, slots: [slot] });

function join(sitting: Sitting, slot: Slot): void {
  sitting.slots.push(slot);
  if (sitting.timed.time === null && slot.time !== null && !slot.isSpan) sitting.timed = slot;
}

/** A source's two times are two shows, whatever another source says of them. */
const hasRoomFor = ({ slots }: Sitting, slot: Slot) =>
  slot.time === null ||
  slots.every(({ source, time }) => source !== slot.source || time === null || time === slot.time);

function isSameShowing({ lead, timed }: Sitting, slot: Slot): boolean {
  const isVisitAndEvent =
    (lead.isOpenDay && !slot.isOpenDay && slot.time !== null) ||
    (slot.isOpenDay && !lead.isOpenDay && timed.time !== null);
  return !isVisitAndEvent && sameEvent({ ...lead, time: timed.time }, slot);
}

/** Lower is a better fit: the same production first, and then the nearest time. */
function distance({ lead, timed }: Sitting, slot: Slot): number {
  const gapMs = Math.abs(msOf(timed.startsAt) - msOf(slot.startsAt));
  return gapMs + (lead.entry.production === slot.entry.production ? 0 : DAY_MS);
}

function sittingsOfDay(slots: Slot[]): Sitting[] {
  const sittings: Sitting[] = [];
  for (const ofSource of groupBy(slots.toSorted(byTrustOfSlot), (slot) => slot.source).values()) {
    const waiting = new Set(ofSource);
    const fits = ofSource
      .flatMap((slot) =>
        sittings
          .filter((sitting) => isSameShowing(sitting, slot))
          .map((sitting) => ({ sitting, slot })),
      )
      .sort((a, b) => distance(a.sitting, a.slot) - distance(b.sitting, b.slot));
    for (const { sitting, slot } of fits) {
      if (hasRoomFor(sitting, slot) && waiting.delete(slot)) join(sitting, slot);
    }
    const firstOwn = sittings.length;
    for (const slot of waiting) {
      const repeated = sittings.slice(firstOwn).find((sitting) => isSameShowing(sitting, slot));
      if (repeated) join(repeated, slot);
      else sittings.push(sittingOf(slot));
    }
  }
  return sittings;
}

/** Joins the duplicates among one venue's showings. Only those of one day are compared. */
export function mergeShowings(slots: Slot[]): Sitting[] {
  return [...groupBy(slots, (slot) => slot.date).values()]
    .flatMap((day) =>
      day.length > CROWD ? [...groupBy(day, (slot) => slot.entry.production).values()] : [day],
    )
    .flatMap(sittingsOfDay);
}

/** Within one source, titles that are merely alike name different productions. */
export function isSameProduction(a: Slot, b: Slot): boolean {
  if (a.entry.production === b.entry.production) return true;
  return a.source !== b.source && sameEvent({ ...a, time: null }, { ...b, date: a.date });
}

export const overlap = (a: Slot, b: Slot): boolean => a.date <= b.lastDate && b.date <= a.lastDate;

/** Joins the duplicates among one venue's spans. */
export function mergeSpans(slots: Slot[]): Sitting[] {
  const sittings: Sitting[] = [];
  for (const slot of slots.toSorted(byTrustOfSlot)) {
    const same = sittings.find(({ lead }) => overlap(lead, slot) && isSameProduction(lead, slot));
    if (same) join(same, slot);
    else sittings.push(sittingOf(slot));
  }
  return sittings;
}
