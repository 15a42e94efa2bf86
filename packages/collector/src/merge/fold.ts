import { daysBetween } from '@arts-events/domain/time';
import { groupBy } from '../group-by';
import {
  CROWD,
  isSameProduction,
  mergeShowings,
  mergeSpans,
  overlap,
  type Sitting,
} from './duplicates';
import { compareText, type Entry, type Slot, slotsOf } from './entry';

/** Showings this many days apart or more belong to a series, not to a run. */
export const SERIES_GAP_DAYS = 7;

/** What becomes one Event. */
export interface Fold {
  production: string;
  /** In time order. They give the event its dates. */
  sittings: Sitting[];
  /** Other accounts of the same event, which give it no dates. */
  absorbed: Sitting[];
}

/** A source's own name for a production stands for the name that a more trusted source gives it. */
function productionNamer(sittings: Sitting[]): (sitting: Sitting) => string {
  const links = sittings.flatMap(({ lead, slots }) =>
    slots.map((slot) => ({ slot, trusted: lead.entry.production })).filter(() => slots.length > 1),
  );
  const nameOf = ({ source, entry }: Sitting['lead']) => `${source} ${entry.production}`;
  const byName = groupBy(links, ({ slot }) => nameOf(slot));
  const trustedNames = new Map(
    [...byName].map(([name, group]) => [name, [...new Set(group.map(({ trusted }) => trusted))]]),
  );
  return ({ lead }) => {
    // A vague name, such as "Jazz Night", matches many productions and stands for none.
    const [trusted, rival] = trustedNames.get(nameOf(lead)) ?? [];
    return trusted !== undefined && rival === undefined ? trusted : lead.entry.production;
  };
}

/** An Event has one kind of time, so a date without one is not folded in among timed showings. */
const kindOf = ({ lead, timed }: Sitting) =>
  lead.isOpenDay ? 'open' : timed.time ? 'timed' : 'dated';

function foldRuns(sittings: Sitting[]): Fold[] {
  const nameOf = productionNamer(sittings);
  const inOrder = sittings.toSorted((a, b) => compareText(a.timed.startsAt, b.timed.startsAt));
  const latest = new Map<string, Fold>();
  const folds: Fold[] = [];
  for (const sitting of inOrder) {
    const production = nameOf(sitting);
    const key = `${kindOf(sitting)} ${production}`;
    const run = latest.get(key);
    const last = run?.sittings.at(-1);
    if (run && last && daysBetween(last.lead.date, sitting.lead.date) < SERIES_GAP_DAYS) {
      run.sittings.push(sitting);
    } else {
      const fold = { production, sittings: [sitting], absorbed: [] };
      latest.set(key, fold);
      folds.push(fold);
    }
  }
  return folds;
}

/**
 * One source gives a production as a range of dates, and another day by day. An exhibition's range
 * wins over its open days, and leaves its receptions and tours alone. A play's performances win
 * over its range, unless only one of them is known.
 */
function reconcileSpan(span: Sitting, runs: Set<Fold>): void {
  const { lead } = span;
  const isExhibition = lead.entry.category === 'exhibition';
  const inside = [...runs].filter(({ sittings }) => {
    const first = sittings.find((sitting) => overlap(lead, sitting.lead));
    if (!first || first.lead.isSpan || first.lead.entry.tags.includes('opening')) return false;
    return (!isExhibition || kindOf(first) !== 'timed') && isSameProduction(lead, first.lead);
  });
  const showings = inside.flatMap((run) => run.sittings);
  const [firstRun] = inside;
  if (firstRun && !isExhibition && showings.length > 1) {
    firstRun.absorbed.push(span);
    return;
  }
  for (const run of inside) runs.delete(run);
  const absorbed = inside.flatMap((run) => [...run.sittings, ...run.absorbed]);
  runs.add({ production: lead.entry.production, sittings: [span], absorbed });
}

function withSpans(runs: Fold[], spans: Slot[]): Fold[] {
  const folds = new Set(runs);
  for (const span of mergeSpans(spans)) reconcileSpan(span, folds);
  return [...folds];
}

/** Sorts one venue's entries into events. */
export function foldVenue(entries: Entry[]): Fold[] {
  const slots = entries.flatMap(slotsOf);
  const runs = foldRuns(mergeShowings(slots.filter((slot) => !slot.isSpan)));
  const spans = slots.filter((slot) => slot.isSpan);
  if (spans.length <= CROWD) return withSpans(runs, spans);

  const runsOf = groupBy(runs, (run) => run.production);
  const spansOf = groupBy(spans, (span) => span.entry.production);
  return [...new Set([...runsOf.keys(), ...spansOf.keys()])].flatMap((production) =>
    withSpans(runsOf.get(production) ?? [], spansOf.get(production) ?? []),
  );
}
