import {
  arrangeDays,
  type FeedDay,
  type FeedEntry,
  type FeedView,
} from '@arts-events/domain/feed/arrange';
import type { ScheduledDay } from '@arts-events/domain/feed/days';
import type { Ranking } from '@arts-events/domain/ranking/ranker';
import { bandOf } from '@arts-events/domain/ranking/score';
import type { CalendarDate } from '@arts-events/domain/records';

/** The days that a reaction must not reorder, each with the ranking that it is still drawn with. */
export type Hold = ReadonlyMap<CalendarDate, Ranking>;

export const NO_HOLD: Hold = new Map();

/** A day that is already held keeps its older ranking, through any number of reactions. */
export const holdDays = (hold: Hold, dates: CalendarDate[], shown: Ranking): Hold =>
  new Map(dates.map((date) => [date, hold.get(date) ?? shown]));

export function releaseAllBut(hold: Hold, dates: CalendarDate[]): Hold {
  const kept = [...hold].filter(([date]) => dates.includes(date));
  return kept.length === hold.size ? hold : new Map(kept);
}

export interface ShownDay extends FeedDay {
  /** The one that ordered it, which also explains its Top picks. */
  ranking: Ranking | null;
  /** Would the latest ranking order it differently? */
  isBehind: boolean;
}

const orderOf = ({ events }: FeedDay) =>
  events.map(({ event, match }) => `${event.id} ${bandOf(match?.score ?? 0)}`).join();

const idsOf = ({ events, runningNow }: FeedDay) =>
  new Set([...events, ...runningNow].map(({ event }) => event.id));

/** The old order, less what has been hidden since. Null if it has no place for some event. */
function inOldOrder(latest: FeedDay, old: FeedDay | undefined): FeedDay | null {
  const ids = idsOf(latest);
  const isLeft = ({ event }: FeedEntry) => ids.has(event.id);
  const day = old && {
    ...old,
    events: old.events.filter(isLeft),
    runningNow: old.runningNow.filter(isLeft),
  };
  return day && idsOf(day).size === ids.size ? day : null;
}

export function applyHold(
  latestDays: FeedDay[],
  scheduled: readonly ScheduledDay[],
  view: FeedView,
  hold: Hold,
): ShownDay[] {
  return latestDays.map((latest) => {
    const ranking = hold.get(latest.date);
    const sameDay = scheduled.filter(({ date }) => date === latest.date);
    const held = ranking && inOldOrder(latest, arrangeDays(sameDay, { ...view, ranking })[0]);
    return held
      ? { ...held, ranking, isBehind: orderOf(held) !== orderOf(latest) }
      : { ...latest, ranking: view.ranking, isBehind: false };
  });
}
