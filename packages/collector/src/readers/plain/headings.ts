import { isFullDay } from '../../dates/phrase';
import {
  type Card,
  type Entry,
  FURTHEST_DATE_LINES,
  hasDate,
  nearestDate,
  reach,
  withTrail,
} from './cards';
import { gapBetween, hasTime, LABEL_WORDS, type Line } from './line';

/** Dates this far outside a list's first or last card still count as its own. */
const EDGE_LINES = 4;
/** A heading's own element may hold a weekday or a label besides the date, but no more. */
const LONGEST_HEADING_LINES = 3;

function looseDates(lines: Line[], from: number, to: number): number[] {
  const found = [];
  for (let at = Math.max(0, from); at <= to; at += 1) {
    const line = lines[at];
    if (line?.isDate && line.words <= (line.box.heading ? 2 : 1) * LABEL_WORDS) found.push(at);
  }
  return found;
}

/** Do the dates between cards stand above their titles or below? Grouping votes first, then nearness. */
export function doDatesLead(lines: Line[], cards: Entry[]): boolean {
  let [byGrouping, byNearness] = [0, 0];
  for (let index = 0; index <= cards.length; index += 1) {
    const [above, below] = [cards[index - 1], cards[index]];
    const from = above ? above.last + 1 : (below?.first ?? 0) - EDGE_LINES;
    const to = below ? below.first - 1 : (above?.last ?? 0) + EDGE_LINES;
    const dates = looseDates(lines, from, to);
    const [top, bottom] = [dates[0], dates.at(-1)];
    if (top === undefined || bottom === undefined) continue;
    const up = above ? gapBetween(lines, above.last, top) : -1;
    const down = below ? gapBetween(lines, bottom, below.first) : -1;
    const outranks = (lines[bottom]?.box.heading || 7) < (below?.title.line.box.heading || 7);
    byGrouping += outranks && up <= down ? 1 : Math.sign(down - up);
    if (above && below) byNearness += Math.sign(top - above.last - (below.first - bottom));
  }
  return (byGrouping || byNearness) >= 0;
}

interface Heading {
  at: number;
  /** It dates what follows until a wider gap than this. */
  depth: number;
  isInRow?: boolean;
}

const isTimed = (lines: Line[], { first, last }: Entry): boolean =>
  lines.slice(first, last + 1).some(({ isTime }) => isTime);

/** A table often gives the date only in a day's first row. */
function rowHeadingOf(lines: Line[], { first, depth }: Card): Heading | undefined {
  const line = lines[first];
  const isBareDay =
    line?.isDate && line.words === 0 && line.parts.filter(isFullDay).length === 1 && !hasTime(line);
  return isBareDay ? { at: first, depth, isInRow: true } : undefined;
}

/** A day's first card may repeat its heading, which then still stands for the others. */
function repeatsDay(lines: Line[], card: Entry, heading: Heading): boolean {
  const [own, above] = [nearestDate(lines, card) ?? -1, heading.at].map((at) =>
    lines[at]?.parts.find(isFullDay),
  );
  return own?.day === above?.day && own?.month === above?.month && !heading.isInRow;
}

/** A date that is boxed with other text belongs to that text, not to the cards after it. */
function headingOver(lines: Line[], at: number, card: Entry): Heading | undefined {
  const depth = Math.floor(gapBetween(lines, at, card.first));
  const { first, last } = reach(lines, at, depth + 0.5, LONGEST_HEADING_LINES);
  const company = lines.slice(first, last + 1).filter((line) => line !== lines[at]);
  const isAlone =
    company.length < LONGEST_HEADING_LINES && company.every(({ words }) => words <= 1);
  return isAlone && card.first - at <= FURTHEST_DATE_LINES ? { at, depth } : undefined;
}

/**
 * One date above several untimed titles is as likely an event's page with its subheadings, so
 * such entries stand only in a list that has other dates too.
 */
function withoutSubheadings(lines: Line[], entries: Entry[]): Entry[] {
  const dates = new Set(entries.map(({ headingAt, title }) => headingAt ?? title.at));

  const isSchedule = entries.filter((entry) => isTimed(lines, entry)).length > entries.length / 2;
  return dates.size >= Math.min(3, entries.length) || isSchedule
    ? entries
    : entries.filter(({ headingAt }) => headingAt === undefined);
}

/** Dates the cards that have no date of their own by the one above them. */
export function underHeadings(lines: Line[], cards: Card[]): Entry[] {
  const isAfterTime = ({ first }: Entry) => lines[first - 1]?.isTime === true;
  const isAfterDate = ({ first }: Entry) => lines[first - 1]?.isDate === true;
  const doTimesLead =
    cards.filter(isAfterTime).length > cards.length / 2 && !cards.some(isAfterDate);
  const isStop = (line: Line) => line.isDate || (doTimesLead && line.isTime);
  let heading: Heading | undefined;
  const entries = cards.flatMap((card, index): Entry[] => {
    const [previous, end] = [cards[index - 1], cards[index + 1]?.first ?? lines.length];
    const at = looseDates(lines, previous ? previous.last + 1 : 0, card.first - 1).at(-1);
    if (at !== undefined) heading = headingOver(lines, at, card);
    else if (heading && gapBetween(lines, previous?.last ?? 0, card.first) < heading.depth)
      heading = undefined;
    if (hasDate(lines, card)) {
      heading = heading && repeatsDay(lines, card, heading) ? heading : rowHeadingOf(lines, card);
      const endsTrail = (line: Line) => isStop(line) || line.box.heading > 0;
      return [
        card.first < card.last
          ? card
          : withTrail(lines, card, { end, depth: card.depth, isStop: endsTrail }),
      ];
    }
    if (heading?.isInRow && !isTimed(lines, card)) heading = undefined;
    if (!heading) return [];
    const depth = Math.max(heading.depth, Math.floor(lines[card.last + 1]?.gap ?? 0));
    const entry = withTrail(lines, card, {
      end,
      depth,
      isStop,
    });
    const first =
      at === undefined ? card.first - (doTimesLead && isAfterTime(card) ? 1 : 0) : at + 1;
    return [{ ...entry, first, headingAt: heading.at }];
  });
  return withoutSubheadings(lines, entries);
}
