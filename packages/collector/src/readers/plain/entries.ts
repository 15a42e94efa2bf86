import type { Family } from './families';
import { gapBetween, LABEL_WORDS, type Line } from './line';
import { MARKED_WEIGHT, type Title } from './titles';

/** A title with the lines that belong to it, from `first` to `last`. */
export interface Entry {
  title: Title;
  first: number;
  last: number;
  /** A date above it, which it may share with others. */
  headingAt?: number;
}

const FURTHEST_DATE_LINES = 14;
/** A title without a list to vouch for it needs its date close by. */
const FURTHEST_LONE_DATE_LINES = 4;
export const SMALLEST_LIST = 3;

/** The lines around `at` that hold together more closely than `depth`. */
function reach(lines: Line[], at: number, depth: number, most = Infinity) {
  let [first, last] = [at, at];
  while (at - first < most && first > 0 && (lines[first]?.gap ?? -1) > depth) first -= 1;
  while (last - at < most && (lines[last + 1]?.gap ?? -Infinity) > depth) last += 1;
  return { first, last };
}

function nearestDate(
  lines: Line[],
  { title, first, last }: Entry,
  most: number,
): number | undefined {
  for (let distance = 0; distance <= most; distance += 1) {
    const at = [title.at + distance, title.at - distance].find(
      (one) => one >= first && one <= last && lines[one]?.isDate,
    );
    if (at !== undefined) return at;
  }
  return undefined;
}

/** Each title's card: the largest element that holds no other title of the family. */
function cardsOf(lines: Line[], titles: Title[]): Entry[] {
  const gaps = titles.map(({ at }, index) =>
    index > 0 ? gapBetween(lines, titles[index - 1]?.at ?? 0, at) : -1,
  );
  return titles.map((title, index) => ({
    title,
    ...reach(lines, title.at, Math.max(gaps[index] ?? -1, gaps[index + 1] ?? -1)),
  }));
}

/** With no neighbours to bound it, a card is the smallest element that also holds a date. */
function loneCard(lines: Line[], card: Entry): Entry[] {
  const { title } = card;
  const most = title.line.box.heading === 1 ? FURTHEST_DATE_LINES : FURTHEST_LONE_DATE_LINES;
  const at = nearestDate(lines, card, most);
  if (at === undefined) return [];
  const depth = gapBetween(lines, Math.min(at, title.at), Math.max(at, title.at));
  return [{ title, ...reach(lines, title.at, depth - 0.25, most + 2) }];
}

const isHeadingDate = (line: Line | undefined): boolean =>
  line?.isDate === true && line.words <= 2 * LABEL_WORDS;

function looseDates(lines: Line[], from: number, to: number): number[] {
  const found = [];
  for (let at = Math.max(0, from); at <= to; at += 1) if (isHeadingDate(lines[at])) found.push(at);
  return found;
}

/** Do the dates between the cards stand above their titles or below? The markup's grouping votes first, then nearness. */
function doDatesLead(lines: Line[], cards: Entry[]): boolean {
  let [byGrouping, byNearness] = [0, 0];
  for (let index = 0; index <= cards.length; index += 1) {
    const [above, below] = [cards[index - 1], cards[index]];
    const from = above ? above.last + 1 : (below?.first ?? 0) - FURTHEST_LONE_DATE_LINES;
    const to = below ? below.first - 1 : (above?.last ?? 0) + FURTHEST_LONE_DATE_LINES;
    const dates = looseDates(lines, from, to);
    const [top, bottom] = [dates[0], dates.at(-1)];
    if (top === undefined || bottom === undefined) continue;
    const up = above ? gapBetween(lines, above.last, top) : -1;
    const down = below ? gapBetween(lines, bottom, below.first) : -1;
    const isSetAsHeading = (lines[bottom]?.box.heading || 7) < (below?.title.line.box.heading || 7);
    byGrouping += isSetAsHeading && up <= down ? 1 : Math.sign(down - up);
    if (above && below) byNearness += Math.sign(top - above.last - (below.first - bottom));
  }
  return (byGrouping || byNearness) >= 0;
}

/** Takes in the loose lines after a card, up to the next card or a wider gap than its list has. */
function withTrail(
  lines: Line[],
  card: Entry,
  end: number,
  isStop: (line: Line) => boolean,
): Entry {
  const depth = Math.floor(lines[card.last + 1]?.gap ?? 0);
  let { last } = card;
  for (let next = lines[last + 1]; next && last + 1 < end; next = lines[last + 1]) {
    if (next.gap < depth || isStop(next) || last - card.last >= 4 * FURTHEST_DATE_LINES) break;
    last += 1;
  }
  return { ...card, last };
}

function underHeadings(lines: Line[], cards: Entry[], hasDate: (card: Entry) => boolean): Entry[] {
  const doTimesLead = cards.filter(({ first }) => lines[first - 1]?.isTime).length === cards.length;
  let heading: { at: number; depth: number } | undefined;
  return cards.flatMap((card, index) => {
    const previous = cards[index - 1];
    const at = looseDates(lines, previous ? previous.last + 1 : 0, card.first - 1).at(-1);
    if (at !== undefined) {
      const isNear = card.first - at <= FURTHEST_DATE_LINES;
      heading = isNear ? { at, depth: Math.floor(gapBetween(lines, at, card.first)) } : undefined;
    } else if (heading && previous && gapBetween(lines, previous.last, card.first) < heading.depth)
      heading = undefined;
    if (hasDate(card)) {
      heading = undefined;
      return [card];
    }
    if (!heading) return [];
    const isStop = (line: Line) => line.isDate || (doTimesLead && line.isTime);
    const entry = withTrail(lines, card, cards[index + 1]?.first ?? lines.length, isStop);
    const first = at === undefined ? card.first - (doTimesLead ? 1 : 0) : at + 1;
    return [{ ...entry, first, headingAt: heading.at }];
  });
}

/** The entries that a family's titles would have, were it the page's list. */
export function entriesOf(lines: Line[], { titles, place }: Family): Entry[] {
  const cards = cardsOf(lines, titles);
  const hasDate = (card: Entry) => nearestDate(lines, card, FURTHEST_DATE_LINES) !== undefined;
  if (titles.length === 1) return cards.flatMap((card) => loneCard(lines, card));
  const isMarked = weightOfMost(titles) >= MARKED_WEIGHT;
  const isBoxed = cards.filter(({ first, last }) => last > first).length > cards.length / 2;
  if (!isMarked && !place && !isBoxed) return [];
  if (
    place === 'after-date' ||
    place === 'timed' ||
    (place !== 'before-date' && doDatesLead(lines, cards))
  ) {
    return underHeadings(lines, cards, hasDate);
  }
  return cards
    .map((card, index) =>
      hasDate(card)
        ? card
        : withTrail(lines, card, cards[index + 1]?.first ?? lines.length, () => false),
    )
    .filter(hasDate);
}

export const weightOfMost = (titles: Title[]): number =>
  titles.map(({ weight }) => weight).sort((a, b) => a - b)[Math.floor(titles.length / 2)] ?? 0;
