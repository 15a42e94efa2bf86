import type { ArtsEvent, CalendarDate } from '@arts-events/domain/records';
import { lastDateOf } from '@arts-events/domain/schedule';
import { addDays, dateAt } from '@arts-events/domain/time';
import { groupBy } from '../group-by';
import type { Draft } from './draft';
import { compareText } from './entry';
import { productionKey } from './same-event';

/** Less than half a week, so that a moved date is never mistaken for the next of a series. */
const MOVED_DAYS = 3;

export interface Published {
  event: ArtsEvent;
  anchors: string[];
}

/** The draft that holds most of the event's showings. When a run splits, that part keeps the id. */
function heirByAnchors({ anchors }: Published, byAnchor: Map<string, Draft>): Draft | undefined {
  const votes = groupBy(
    anchors.flatMap((anchor) => byAnchor.get(anchor) ?? []),
    (draft) => draft,
  );
  return [...votes].sort(([, a], [, b]) => b.length - a.length)[0]?.[0];
}

function areNear(event: ArtsEvent, { fields }: Draft): boolean {
  return (
    dateAt(fields.startsAt) <= addDays(lastDateOf(event), MOVED_DAYS) &&
    dateAt(event.startsAt) <= addDays(lastDateOf(fields), MOVED_DAYS)
  );
}

const bySeniority = (a: Published, b: Published) =>
  Number(a.event.status === 'removed') - Number(b.event.status === 'removed') ||
  b.anchors.length - a.anchors.length ||
  compareText(a.event.id, b.event.id);

/** The published events that each draft continues. The first keeps its id, and the rest merge into it. */
export function matchEvents(
  drafts: Draft[],
  published: Published[],
  today: CalendarDate,
): Map<Draft, Published[]> {
  const byAnchor = new Map(
    drafts.flatMap((draft) => draft.anchors.map((anchor) => [anchor, draft] as const)),
  );
  const heirs = groupBy(published, (one) => heirByAnchors(one, byAnchor));

  // No listing of these is left, but another source or a new listing may have the same show.
  const orphans = (heirs.get(undefined) ?? []).filter(({ event }) => lastDateOf(event) >= today);
  const unmatched = groupBy(
    drafts.filter((draft) => !heirs.has(draft)),
    ({ fields }) => `${fields.venueId} ${productionKey(fields.title)}`,
  );
  for (const orphan of orphans) {
    const { event } = orphan;
    const heir = unmatched
      .get(`${event.venueId} ${productionKey(event.title)}`)
      ?.find((draft) => areNear(event, draft));
    if (heir) heirs.set(heir, [...(heirs.get(heir) ?? []), orphan]);
  }
  return new Map(drafts.map((draft) => [draft, (heirs.get(draft) ?? []).sort(bySeniority)]));
}
