import type { FeedEntry } from '@arts-events/domain/feed/arrange';
import type { Ranking } from '@arts-events/domain/ranking/ranker';
import { type Band, bandOf } from '@arts-events/domain/ranking/score';
import type { CalendarDate, EventSummary } from '@arts-events/domain/records';
import { isClosingSoon } from '@arts-events/domain/schedule';
import type { ShownDay } from './hold';

const LARGE_CARDS_A_DAY = 2;

export interface EventRow {
  kind: 'event';
  entry: FeedEntry;
  /** Set on a Top pick, to say why it is one. */
  topRanking: Ranking | null;
  isLarge: boolean;
  isClosingSoon: boolean;
}

export interface RunningRow {
  kind: 'running';
  entries: FeedEntry[];
  isExpanded: boolean;
}

export type FeedRow = { key: string; date: CalendarDate } & (
  | EventRow
  | RunningRow
  | { kind: 'day' }
  | { kind: 'band'; band: Band | null }
  | { kind: 'starters'; events: EventSummary[] }
);

const bandIn = ({ match }: FeedEntry) => match && bandOf(match.score);

function rowsOfDay(
  { date, events, runningNow, ranking }: ShownDay,
  isExpanded: boolean,
): FeedRow[] {
  const card = (entry: FeedEntry, isLarge = false): FeedRow => ({
    kind: 'event',
    key: `${date}/${entry.event.id}`,
    date,
    entry,
    isLarge,
    topRanking: bandIn(entry) === 'top' ? ranking : null,
    isClosingSoon: entry.event.isLongRunning && isClosingSoon(entry.event, date),
  });

  function section(band: Band | null, hasHeading = true): FeedRow[] {
    const cards = events
      .filter((entry) => bandIn(entry) === band)
      .map((entry, at) => card(entry, band === 'top' && at < LARGE_CARDS_A_DAY));
    return cards.length > 0 && hasHeading
      ? [{ kind: 'band', key: `${date}:${band}`, date, band }, ...cards]
      : cards;
  }

  const running: FeedRow[] =
    runningNow.length === 0
      ? []
      : [
          { kind: 'running', key: `${date}:running`, date, entries: runningNow, isExpanded },
          ...(isExpanded ? runningNow.map((entry) => card(entry)) : []),
        ];

  // A busy day has a hundred cards, and Running now would never be found under them all. A guest's
  // events have no band, and need a heading only to set them apart from the open list of runs.
  return [
    { kind: 'day', key: date, date },
    ...section('top'),
    ...running,
    ...section('good'),
    ...section('others'),
    ...section(null, running.length > 1),
  ];
}

export function buildRows(
  days: ShownDay[],
  expandedDates: CalendarDate[],
  starters: EventSummary[],
): FeedRow[] {
  const rows = days.flatMap((day) => rowsOfDay(day, expandedDates.includes(day.date)));
  const [first] = days;
  return first && starters.length > 0
    ? [{ kind: 'starters', key: 'starters', date: first.date, events: starters }, ...rows]
    : rows;
}
