import { type Entry, hasDate } from './cards';
import { entriesOf, isPageTitle, SMALLEST_LIST } from './entries';
import { familiesOf, isMarked, weightOfTitles } from './families';
import type { Line } from './line';

/** On one event's page, its main heading outweighs a subheading that stands nearer the date. */
const PAGE_TITLE_WEIGHT = 6;

function weightOf(entries: Entry[]): number {
  const isEventPage = entries.length === 1 && entries.every(isPageTitle);
  return weightOfTitles(entries.map(({ title }) => title)) + (isEventPage ? PAGE_TITLE_WEIGHT : 0);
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
    .map((entries) => ({ entries, weight: weightOf(entries) }))
    .sort((a, b) => b.weight - a.weight);
  const isTaken = new Uint8Array(lines.length);
  const lists: Entry[][] = [];
  for (const candidate of candidates) {
    const entries = candidate.entries.flatMap((entry) => remainderOf(lines, entry, isTaken));
    const titles = entries.map(({ title }) => title);
    const isList = new Set(titles.map(({ text }) => text)).size >= SMALLEST_LIST;
    const isRemnant = entries.length < candidate.entries.length / 2;
    if (!isMarked(titles) && (!isList || isRemnant)) continue;
    for (const { first, last } of entries) isTaken.fill(1, first, last + 1);
    lists.push(entries);
  }
  return lists;
}
