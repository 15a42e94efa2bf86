import { type Entry, entriesOf, SMALLEST_LIST, weightOfMost } from './entries';
import { familiesOf, weightOfTitles } from './families';
import type { Line } from './line';
import { MARKED_WEIGHT } from './titles';

/**
 * Settles which lines are the titles. Every family is tried as the page's list, and those with the
 * most different, title-like, dated titles take their lines first. Lesser ones may have what is left.
 */
export function chooseLists(lines: Line[]): Entry[][] {
  const candidates = familiesOf(lines)
    .map((family) => entriesOf(lines, family))
    .map((entries) => ({ entries, weight: weightOfTitles(entries.map(({ title }) => title)) }))
    .sort((a, b) => b.weight - a.weight);
  const isTaken = new Uint8Array(lines.length);
  const isFree = ({ title, first, last }: Entry) =>
    !isTaken[title.at] &&
    !lines.slice(first, last + 1).some((line, at) => line.isDate && isTaken[first + at]);
  const lists: Entry[][] = [];
  for (const candidate of candidates) {
    const entries = candidate.entries.filter(isFree);
    const titles = entries.map(({ title }) => title);
    const isList = new Set(titles.map(({ text }) => text)).size >= SMALLEST_LIST;
    const isRemnant = entries.length < candidate.entries.length / 2;
    if (weightOfMost(titles) < MARKED_WEIGHT && (!isList || isRemnant)) continue;
    for (const { first, last } of entries) isTaken.fill(1, first, last + 1);
    lists.push(entries);
  }
  return lists;
}
