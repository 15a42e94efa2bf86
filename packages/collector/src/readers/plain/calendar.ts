import type { CalendarDate } from '@arts-events/domain/records';
import { addDays } from '@arts-events/domain/time';
import type { DayPart, Part } from '../../dates/parts';
import { isFullDay } from '../../dates/phrase';
import { isHinted, type Line, lineWith } from './line';

interface Month {
  month: number;
  year?: number;
}

/** A month's grid has at least this many numbered cells. */
const GRID_CELLS = 20;
const LATE_IN_MONTH = 21;
const DAYS_AHEAD: Record<string, number | undefined> = { today: 0, tonight: 0, tomorrow: 1 };

function dayOn(date: CalendarDate, { start, end }: Pick<Part, 'start' | 'end'>): DayPart {
  const [year, month, day = 0] = date.split('-').map(Number);
  return { kind: 'day', year, month, day, start, end };
}

export function monthHeadingOf({ parts, words }: Line): Month | undefined {
  const [month, ...others] = parts.filter(({ kind }) => kind !== 'word' && kind !== 'comma');
  const year = others[0]?.kind === 'year' ? others[0].year : undefined;
  const isHeading =
    month?.kind === 'month' && others.length === (year ? 1 : 0) && words <= (year ? 2 : 0);
  return isHeading ? { month: month.month, year } : undefined;
}

const bareNumberOf = ({ parts: [first, second] }: Line): number | undefined =>
  first?.kind === 'number' && !second && first.value >= 1 && first.value <= 31
    ? first.value
    : undefined;

/** The days that the markup's attributes, or "Today", spell out. */
function withKnownDay(line: Line, today: CalendarDate): Line {
  const [first] = line.parts;
  if (!first) return line;
  const ahead =
    line.words === 1 && DAYS_AHEAD[line.text.slice(first.start, first.end).toLowerCase()];
  if (typeof ahead === 'number' && !line.isDate && line.href === undefined) {
    return lineWith(line, [dayOn(addDays(today, ahead), first), ...line.parts.slice(1)]);
  }
  if (!line.box.stamp) return line;
  const stamped = dayOn(line.box.stamp, first);
  if (bareNumberOf(line) === stamped.day) return lineWith(line, [stamped]);
  const isStamped = (part: Part): part is DayPart =>
    part.kind === 'day' &&
    part.day === stamped.day &&
    (part.month ?? stamped.month) === stamped.month;
  const { month, year } = stamped;
  return lineWith(
    line,
    line.parts.map((part) =>
      isStamped(part) ? { ...part, month, year: part.year ?? year } : part,
    ),
  );
}

function shifted({ month, year }: Month, by: number): Month {
  const index = month - 1 + by;
  return { month: ((index + 12) % 12) + 1, year: year && year + Math.floor(index / 12) };
}

/** A grid opens with the end of the month before and closes with the start of the next. */
function cellDays(section: Line[], heading: Month): Map<Line, DayPart> {
  const days = new Map<Line, DayPart>();
  const byPath = new Map<number, Line[]>();
  for (const line of section.filter(bareNumberOf)) {
    const cells = byPath.get(line.box.path) ?? [];
    byPath.set(line.box.path, cells).get(line.box.path)?.push(line);
  }
  for (const cells of byPath.values()) {
    const isGrid = cells.length >= GRID_CELLS;
    let [shift, previous] = [
      isGrid && cells.slice(0, 1).some((cell) => Number(cell.text) > LATE_IN_MONTH) ? -1 : 0,
      0,
    ];
    for (const cell of cells.filter((one) => isGrid || isHinted(one, /\b(?:day|date)/))) {
      const day = bareNumberOf(cell) ?? 0;
      if (day < previous) shift += 1;
      previous = day;
      if (shift <= 1)
        days.set(cell, {
          kind: 'day',
          day,
          ...shifted(heading, shift),
          start: 0,
          end: cell.text.length,
        });
    }
  }
  return days;
}

function underMonth(section: Line[], heading: Month | undefined): Line[] {
  if (!heading) return section;
  const cells = cellDays(section, heading);
  return section.map((line) => {
    const cell = cells.get(line);
    if (cell) return lineWith(line, [cell]);
    const isRange = line.parts.filter(isFullDay).length > 1;
    const complete = (part: Part, at: number): Part => {
      if (part.kind !== 'day' || isRange) return part;
      const isOfMonth = part.month === undefined ? at === 0 : part.month === heading.month;
      return isOfMonth ? { ...part, month: heading.month, year: part.year ?? heading.year } : part;
    };
    return lineWith(line, line.parts.map(complete));
  });
}

/** Completes days from what stands around them: month headings, grids and date attributes. */
export function completeDays(lines: Line[], today: CalendarDate): Line[] {
  const sections: { heading?: Month; lines: Line[] }[] = [{ lines: [] }];
  for (const line of lines) {
    const heading = monthHeadingOf(line);
    // A linked month is the way to another page, unless it is set as a heading.
    if (heading && (line.href === undefined || line.box.heading))
      sections.push({ heading, lines: [] });
    sections.at(-1)?.lines.push(withKnownDay(line, today));
  }
  return sections.flatMap((section) => underMonth(section.lines, section.heading));
}
