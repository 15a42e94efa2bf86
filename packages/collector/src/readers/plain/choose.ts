import { isFullDay } from '../../dates/phrase';
import { type Entry, hasDate } from './cards';
import { entriesOf, isPageTitle, SMALLEST_LIST } from './entries';
import { familiesOf, isMarked, weightOfTitles } from './families';
import type { Line } from './line';
import { isSetAsTitle } from './titles';

/** On one event's page, its main heading outweighs a subheading that stands nearer the date. */
const PAGE_TITLE_WEIGHT = 6;

/** A title whose dates all share their lines with other text is more likely the heading over those lines. */
const BORROWED_DATE_SHARE = 0.4;

function hasOwnDay(lines: Line[], { title, first, last, headingAt }: Entry): boolean {
  const isPlain = (line: Line) =>
    line === title.line || (line.words <= 2 && line.parts.some(isFullDay));
  const dating =
    headingAt === undefined ? lines.slice(first, last + 1) : lines.slice(headingAt, headingAt + 1);
  return dating.some((line) => line.isDate && isPlain(line));
}

function weightOf(lines: Line[], entries: Entry[]): number {
  const isEventPage = entries.length === 1 && entries.every(isPageTitle);
  const isOwn = entries.filter((entry) => hasOwnDay(lines, entry)).length >= entries.length / 2;
  const share = isOwn ? 1 : BORROWED_DATE_SHARE;
  return (
    share * weightOfTitles(entries.map(({ title }) => title)) +
    (isEventPage ? PAGE_TITLE_WEIGHT : 0)
  );
}

/** What is left of an entry beside the lines that better lists have taken, if it still has its date. */
function remainderOf(lines: Line[], entry: Entry, isTaken: Uint8Array): Entry[] {
  const { title, headingAt } = entry;
  if (isTaken[title.at] || (headingAt !== undefined && isTaken[headingAt])) return [];
  let [first, last] = [title.at, title.at];
  while (first > entry.first && !isTaken[first - 1]) first -= 1;
  while (last < entry.last && !isTaken[last + 1]) last += 1;
  const remainder = { ...entry, first, last };
  return headingAt !== undefined || hasDate(lines, remainder) ? [remainder] : [];
}

/**
 * Settles which lines are the titles. Every family is tried as the page's list, and those with the
 * most different, title-like, dated titles take their lines first. Lesser ones may have what is left.
 */
export function chooseLists(lines: Line[]): Entry[][] {
  const candidates = familiesOf(lines)
    .map((family) => entriesOf(lines, family))
    .map((entries) => ({ entries, weight: weightOf(lines, entries) }))
    .sort((a, b) => b.weight - a.weight);
  const isTaken = new Uint8Array(lines.length);
  const lists: Entry[][] = [];
  for (const candidate of candidates) {
    const entries = candidate.entries.flatMap((entry) => remainderOf(lines, entry, isTaken));
    const titles = entries.map(({ title }) => title);
    const isList = new Set(titles.map(({ text }) => text)).size >= SMALLEST_LIST;
    const isRemnant = entries.length < candidate.entries.length / 2;
    const isVouched =
      titles.length >= SMALLEST_LIST ? isMarked(titles) : titles.every(isSetAsTitle);
    if (titles.length === 0 || (!isVouched && (!isList || isRemnant))) continue;
    for (const { first, last } of entries) isTaken.fill(1, first, last + 1);
    lists.push(entries);
  }
  return lists;
}
