import type { Part } from '../../dates/parts';
import { isFullDay } from '../../dates/phrase';
import type { Line } from './line';

const SEASON = /^(?:season )?(?:20)?(\d\d) ?[-–—/] ?(?:20)?(\d\d)(?: [a-z]+)?(?: season)?$/i;
const [LAST_SPRING_MONTH, FIRST_AUTUMN_MONTH] = [5, 9];

function firstYearOf({ text, box }: Line): number | undefined {
  const [, from, to] = (box.heading > 0 && SEASON.exec(text)) || [];
  const isSeason = Number(to) === Number(from) + 1 && /season|^20/i.test(text);
  return isSeason ? 2000 + Number(from) : undefined;
}

/** A summer day may open a season or close it, and a weekday is better evidence, so both are left alone. */
function inSeason(part: Part, firstYear: number): Part {
  if (!isFullDay(part) || part.year || part.weekday !== undefined) return part;
  if (part.month >= FIRST_AUTUMN_MONTH) return { ...part, year: firstYear };
  return part.month <= LAST_SPRING_MONTH ? { ...part, year: firstYear + 1 } : part;
}

/** Gives their years to the days under a heading such as "2026–27 Season". */
export function withSeasonYears(lines: Line[]): Line[] {
  let season: { firstYear: number; level: number } | undefined;
  return lines.map((line) => {
    const [firstYear, level] = [firstYearOf(line), line.box.heading];
    if (firstYear) season = { firstYear, level };
    else if (season && level > 0 && level <= season.level) season = undefined;
    const year = line.parts.some((part) => isFullDay(part) && part.year)
      ? undefined
      : season?.firstYear;
    return year ? { ...line, parts: line.parts.map((part) => inSeason(part, year)) } : line;
  });
}
