import type { Part } from '../../dates/parts';
import { isFullDay } from '../../dates/phrase';
import type { Line } from './line';

/** The year that a heading gives to a month, if it gives one. */
type YearOf = (month: number) => number | undefined;

const SEASON = /^(?:season )?(?:20)?(\d\d) ?[-–—/] ?(?:20)?(\d\d)(?: [a-z]+)?(?: season)?$/i;
const LIST_NAME =
  '(?:[a-z]+ )?(?:season|schedule|calendar|events|exhibit(?:ion)?s|concerts|shows|series|archive)';
const YEAR = new RegExp(`^(?:${LIST_NAME}:? )?(20[1-3]\\d)(?: ${LIST_NAME})?$`, 'i');
const [LAST_SPRING_MONTH, FIRST_AUTUMN_MONTH] = [5, 9];

function yearsUnder({ text, box }: Line): YearOf | undefined {
  if (box.heading === 0) return undefined;
  const year = YEAR.exec(text)?.[1];
  if (year) return () => Number(year);
  const [, from, to] = SEASON.exec(text) ?? [];
  if (Number(to) !== Number(from) + 1 || !/season|^20/i.test(text)) return undefined;
  // A summer day may open a season or close it, so the list's order is left to decide.
  return (month) =>
    month >= FIRST_AUTUMN_MONTH
      ? 2000 + Number(from)
      : month <= LAST_SPRING_MONTH
        ? 2000 + Number(to)
        : undefined;
}

/** A weekday or a year in the line itself is better evidence. A range's end follows from its start. */
function withYear(parts: Part[], yearOf: YearOf): Part[] {
  const days = parts.filter(isFullDay);
  if (days.some(({ year, weekday }) => year ?? weekday !== undefined)) return parts;
  return parts.map((part) =>
    isFullDay(part) && part === days[0] ? { ...part, year: yearOf(part.month) } : part,
  );
}

/** Gives their years to the days under a heading such as "2026–27 Season" or "2024 Exhibitions". */
export function withSeasonYears(lines: Line[]): Line[] {
  let season: { yearOf: YearOf; level: number } | undefined;
  return lines.map((line) => {
    const [yearOf, level] = [yearsUnder(line), line.box.heading];
    if (yearOf) season = { yearOf, level };
    else if (season && level > 0 && level <= season.level) season = undefined;
    return season ? { ...line, parts: withYear(line.parts, season.yearOf) } : line;
  });
}
