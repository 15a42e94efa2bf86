import type { Line } from './line';
import { MARKED_WEIGHT, type Title, titleOf } from './titles';

/** Lines that are set alike, and so may be the titles of one list. */
export interface Family {
  titles: Title[];
  /** Unstyled text has no look to go by, so its place beside a date or time has to serve. */
  place?: 'after-date' | 'before-date' | 'dated' | 'timed';
}

/** Each family costs a pass over the page, so only the likeliest are tried. */
const MOST_FAMILIES = 120;
const VARIETY_POWER = 0.3;

function placesOf({ at, line }: Title, lines: Line[]): Family['place'][] {
  if (line.isDate) return ['dated'];
  if (line.isTime) return ['timed'];
  const isBare = (other?: Line) => other !== undefined && (other.isDate || other.isTime);
  return [
    ...(isBare(lines[at - 1]) ? ['after-date' as const] : []),
    ...(isBare(lines[at + 1]) ? ['before-date' as const] : []),
  ];
}

/** Repeats count against a family, since venues and categories repeat more than titles do. */
export function weightOfTitles(titles: Title[]): number {
  const distinct = new Map(titles.map(({ text, weight }) => [text, weight]));
  const total = [...distinct.values()].reduce((sum, weight) => sum + weight, 0);
  return total * (distinct.size / Math.max(1, titles.length)) ** VARIETY_POWER;
}

export const medianOf = (values: number[]): number =>
  values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;

export const isMarked = (titles: Title[]): boolean =>
  medianOf(titles.map(({ weight }) => weight)) >= MARKED_WEIGHT;

export function familiesOf(lines: Line[]): Family[] {
  const families = new Map<string, Family>();
  for (const [at, line] of lines.entries()) {
    const title = titleOf(line, at);
    if (!title) continue;
    const { path, look, heading, isBold } = line.box;
    for (const place of [undefined, ...placesOf(title, lines)]) {
      const key = [path, heading || `${look} ${isBold && place !== 'dated'}`, place].join(' ');
      const family = families.get(key) ?? { titles: [], place };
      families.set(key, family);
      family.titles.push(title);
    }
  }
  return [...families.values()]
    .map((family) => ({ family, weight: weightOfTitles(family.titles) }))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST_FAMILIES)
    .map(({ family }) => family);
}
