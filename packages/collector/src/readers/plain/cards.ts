import { medianOf } from './families';
import { gapBetween, type Line } from './line';
import { LONGEST_TITLE, type Title } from './titles';

/** A title with the lines that belong to it, from `first` to `last`. */
export interface Entry {
  title: Title;
  first: number;
  last: number;
  /** A date above it, which it may share with others. */
  headingAt?: number;
}

/** An entry as the markup bounds it, which parts from its neighbours at `depth`. */
export type Card = Entry & { depth: number };

export const FURTHEST_DATE_LINES = 14;
/** A film's showtimes come after its synopsis and credits. */
const FURTHEST_SHOWTIME_LINES = 40;
const LONGEST_TRAIL_LINES = 60;

/** The lines around `at` that hold together more closely than `depth`. */
export function reach(lines: Line[], at: number, depth: number, most = Infinity) {
  let [first, last] = [at, at];
  while (at - first < most && first > 0 && (lines[first]?.gap ?? -1) > depth) first -= 1;
  while (last - at < most && (lines[last + 1]?.gap ?? -Infinity) > depth) last += 1;
  return { first, last };
}

export function nearestDate(
  lines: Line[],
  { title, first, last }: Entry,
  most = FURTHEST_DATE_LINES,
  isWanted: (line: Line) => boolean = () => true,
): number | undefined {
  for (let distance = 0; distance <= most; distance += 1) {
    for (const at of [title.at + distance, title.at - distance]) {
      const line = at >= first && at <= last ? lines[at] : undefined;
      if (line?.isDate && isWanted(line)) return at;
    }
  }
  return undefined;
}

export const hasDate = (lines: Line[], entry: Entry): boolean =>
  (nearestDate(lines, entry) ??
    nearestDate(lines, entry, FURTHEST_SHOWTIME_LINES, ({ words }) => words === 0)) !== undefined;

const gapsBefore = (lines: Line[], titles: Title[]): number[] =>
  titles.map(({ at }, index) =>
    index > 0 ? gapBetween(lines, titles[index - 1]?.at ?? 0, at) : -1,
  );

/** Two headliners, or a title broken over two lines, sit closer together than the list's entries do. */
function joinBills(lines: Line[], titles: Title[]): Title[] {
  const gaps = gapsBefore(lines, titles);
  const usualGap = medianOf(gaps);
  const bills: Title[] = [];
  for (const [index, title] of titles.entries()) {
    const previous = titles[index - 1];
    const isUndated = !title.line.isDate && !title.line.isTime;
    const isSameBill = isUndated && previous?.at === title.at - 1 && (gaps[index] ?? -1) > usualGap;
    const bill = isSameBill ? bills.pop() : undefined;
    bills.push(
      bill ? { ...bill, text: `${bill.text} / ${title.text}`.slice(0, LONGEST_TITLE) } : title,
    );
  }
  return bills;
}

/** Each title's card: the largest element that holds no other title of the family. */
export function cardsOf(lines: Line[], family: Title[]): Card[] {
  const titles = joinBills(lines, family);
  const gaps = gapsBefore(lines, titles);
  return titles.map((title, index) => {
    const depth = Math.max(gaps[index] ?? -1, gaps[index + 1] ?? -1);
    return { title, depth: Math.floor(depth), ...reach(lines, title.at, depth) };
  });
}

/** Takes in the loose lines after a card, up to line `end`, a stop, or a gap wider than `depth`. */
export function withTrail(
  lines: Line[],
  card: Entry,
  { end, depth, isStop }: { end: number; depth: number; isStop?: (line: Line) => boolean },
): Entry {
  let { last } = card;
  for (let next = lines[last + 1]; next && last + 1 < end; next = lines[last + 1]) {
    if (next.gap < depth || isStop?.(next) || last - card.last >= LONGEST_TRAIL_LINES) break;
    last += 1;
  }
  return { ...card, last };
}
