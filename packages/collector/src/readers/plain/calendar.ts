import type { CalendarDate } from '@arts-events/domain/records';
import { addDays } from '@arts-events/domain/time';
import { type DayPart, isDash, type Part } from '../../dates/parts';
import { isFullDay } from '../../dates/phrase';
import { groupBy } from '../../group-by';
import { isHinted, type Line, lineWith, splitAt } from './line';

interface Month {
  month: number;
  year?: number;
}

/** A month's grid has at least this many numbered cells. */
const GRID_CELLS = 20;
/** A cell's number may be wrapped this deep. What follows the whole grid is further out. */
const CELL_WRAPPERS = 2;
const LATE_IN_MONTH = 21;
const SHOWTIME_LINES = 12;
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

/** A cell with nothing but its number, as in a date picker, dates nothing. */
const isFilled = (cell: Line, next: Line | undefined): boolean =>
  next !== undefined && next.gap >= cell.gap - CELL_WRAPPERS && bareNumberOf(next) === undefined;

/** The days that the markup's attributes, or "Today", spell out. */
function withKnownDay(line: Line, following: Line[], today: CalendarDate): Line {
  const [first] = line.parts;
  if (!first) return line;
  const ahead =
    line.words === 1 && DAYS_AHEAD[line.text.slice(first.start, first.end).toLowerCase()];
  // Opening hours say "Today" too, and give a range or no time at all.
  const isShowtime = (one: Line) => one.isTime && !one.parts.some(isDash);
  const isDay =
    !line.isDate &&
    !following[0]?.isDate &&
    (line.isTime ? isShowtime(line) : following.some(isShowtime));
  if (typeof ahead === 'number' && isDay && first.start === 0 && line.href === undefined) {
    return lineWith(line, [dayOn(addDays(today, ahead), first), ...line.parts.slice(1)]);
  }
  if (!line.box.stamp) return line;
  const stamped = dayOn(line.box.stamp.date, first);
  if (bareNumberOf(line) === stamped.day)
    return isFilled(line, following[0]) ? lineWith(line, [stamped]) : line;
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
  const byPath = groupBy(section.filter(bareNumberOf), ({ box }) => box.path);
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

const fitsWeekday = ({ day, weekday }: DayPart, { month, year }: Month): boolean =>
  !year ||
  weekday === undefined ||
  new Date(Date.UTC(year, month - 1, day)).getUTCDay() === weekday;

/** "Fri 3" and "3 – Title" take the heading's month, and the end of "Fri 30 - Sun 1" the next. */
function inMonth(parts: Part[], heading: Month): Part[] {
  const [first, second] = parts;
  if (
    first?.kind === 'number' &&
    second?.kind === 'dash' &&
    parts[2]?.kind === 'word' &&
    first.value <= 31
  ) {
    return [
      { kind: 'day', day: first.value, ...heading, start: first.start, end: first.end },
      ...parts.slice(1),
    ];
  }
  if (parts.filter(isFullDay).length > 1) return parts;
  return parts.map((part) => {
    if (part.kind !== 'day') return part;
    if (part.month === heading.month) return { ...part, year: part.year ?? heading.year };
    if (part.month || first?.kind !== 'day') return part;
    const shifts = part.day < first.day ? [1] : [0, part.day > LATE_IN_MONTH ? -1 : 1];
    const month = shifts.map((by) => shifted(heading, by)).find((one) => fitsWeekday(part, one));
    return { ...part, ...month };
  });
}

function underMonth(section: Line[], heading: Month | undefined): Line[] {
  if (!heading) return section;
  const cells = cellDays(section, heading);
  return section.map((line, at) => {
    const cell = cells.get(line);
    return lineWith(
      line,
      cell && isFilled(line, section[at + 1]) ? [cell] : inMonth(line.parts, heading),
    );
  });
}

/** A day's panel of showtimes may name its day only in an attribute, its tab being elsewhere. */
function withPanelHeadings(lines: Line[]): Line[] {
  return splitAt(lines, (line, previous) => line.box.stamp !== previous.box.stamp).flatMap(
    (panel) => {
      const [first] = panel;
      const stamp = first?.box.stamp;
      const isUndated = panel.some(({ isTime }) => isTime) && !panel.some(({ isDate }) => isDate);
      if (!first || !stamp || !isUndated || panel.every(({ words }) => words === 0)) return panel;
      const day = dayOn(stamp.date, { start: 0, end: stamp.date.length });
      const heading = lineWith({ ...first, text: stamp.date, stressed: [], href: undefined }, [
        day,
      ]);
      const rest = panel.slice(1);
      const gap = rest.reduce((least, line) => Math.min(least, line.gap), stamp.depth);
      return [heading, { ...first, gap }, ...rest];
    },
  );
}

/** Completes days from what stands around them: month headings, grids and date attributes. */
export function completeDays(lines: Line[], today: CalendarDate): Line[] {
  const sections: { heading?: Month; lines: Line[] }[] = [{ lines: [] }];
  for (const [at, line] of lines.entries()) {
    const heading = monthHeadingOf(line);
    // A linked month is the way to another page, unless it is set as a heading.
    if (heading && (line.href === undefined || line.box.heading))
      sections.push({ heading, lines: [] });
    sections
      .at(-1)
      ?.lines.push(withKnownDay(line, lines.slice(at + 1, at + SHOWTIME_LINES), today));
  }
  return withPanelHeadings(
    sections.flatMap((section) => underMonth(section.lines, section.heading)),
  );
}
