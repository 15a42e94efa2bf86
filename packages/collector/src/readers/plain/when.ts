import { isCue, type Part } from '../../dates/parts';
import { isFullDay, type Phrase, phraseOf } from '../../dates/phrase';
import { timesOf } from '../../dates/times';
import { type Entry, FURTHEST_DATE_LINES } from './cards';
import { gapBetween, hasFigures, hasTime, isHinted, LABEL_WORDS, type Line } from './line';

const styleOf = ({ box }: Line): string => `${box.path} ${box.look}`;

/** Of a badge and a full date, the fuller is believed; of a date and a sentence, the date. */
function merit(line: Line, isTitle: boolean): number {
  const days = line.parts.filter(isFullDay);
  const isByline = isHinted(line, /\b(?:published|posted|updated|byline)\b/);
  const plainness = isByline ? -4 : line.words === 0 ? 8 : line.words <= LABEL_WORDS ? 6 : 0;
  const fullness = [days.length > 0, days.length > 1, days.some(({ year }) => year), hasTime(line)];
  return (isTitle ? -1 : plainness) + fullness.filter(Boolean).length * 1.1;
}

/** A long line's first stretch of date and time, without what its sentence goes on to mention. */
function leadingParts({ parts, words }: Line): Part[] {
  if (words <= 2 * LABEL_WORDS) return parts;
  const first = parts.findIndex((part) => isFullDay(part) || part.kind === 'time');
  const end = parts.findIndex(({ kind }, at) => at > first && kind === 'word');
  const stretch = parts.slice(Math.max(0, first - 2), end < 0 ? undefined : end);
  return hasTime({ parts: stretch })
    ? stretch
    : [
        ...stretch,
        ...parts
          .slice(end, end + 24)
          .filter(({ kind }) => kind === 'time')
          .slice(0, 1),
      ];
}

const LINE_BREAK: Part = { kind: 'word', start: 0, end: 0 };

function dateLines(dates: Line[], titleLine: Line): Line[] {
  const meritOf = (line: Line) => merit(line, line === titleLine);
  const best = dates.reduce((a, b) => (meritOf(b) > meritOf(a) ? b : a));
  const isAlike = (line: Line) =>
    styleOf(line) === styleOf(best) && line.words <= Math.max(best.words, 2);
  return dates.filter((line) => line === best || (line !== titleLine && isAlike(line)));
}

const isLabelled = ({ parts }: Line): boolean => parts.some((part) => isCue(part, 'doors', 'show'));

/** Showtimes are set alike. A time that is set otherwise counts only if it says what it is. */
function timeLines(own: Line[], titleLine: Line): Line[] {
  const all = own.filter(({ isTime }) => isTime);
  // In a list of "7pm Band" lines, the next line's time is the next band's.
  const isOwnLine = titleLine.isTime && hasFigures(titleLine) && !titleLine.box.heading;
  if (isOwnLine)
    return all.filter((line) => line === titleLine || (line.words === 0 && isLabelled(line)));
  const plain = all.filter(
    (line) =>
      line !== titleLine &&
      (line.words <= LABEL_WORDS || line.href !== undefined || isLabelled(line)),
  );
  const starts = plain.filter((line) => !isHinted(line, /\b(?:doors?|end)\b/) || isLabelled(line));
  const lines = [starts, plain, all.slice(0, 1)].find(({ length }) => length > 0) ?? [];
  const best = lines.find(({ words }) => words === 0) ?? lines[0];
  return lines.filter((line) => line.box.path === best?.box.path || isLabelled(line));
}

/** "Thursdays, 6–9 pm" as a heading gives its time to the dated lines under it. */
function timeHeadingOf(lines: Line[], { first }: Entry): Part[] {
  const above = lines.slice(Math.max(0, first - FURTHEST_DATE_LINES), first);
  const distance = above.length - above.findLastIndex(({ box }) => box.heading > 0);
  const heading = above.at(-distance);
  if (!heading || heading.words > 0 || heading.parts.some(isFullDay)) return [];
  const isOver =
    gapBetween(lines, first - distance, first) >= (lines[first - distance + 1]?.gap ?? 0);
  return isOver
    ? heading.parts
        .slice(
          Math.max(
            0,
            heading.parts.findIndex(({ kind }) => kind === 'time'),
          ),
        )
        .filter(({ kind }) => kind !== 'weekday')
    : [];
}

/** Reads an entry's days and times from the lines that give them best. */
export function whenOf(lines: Line[], entry: Entry): Phrase {
  const { title, first, last, headingAt } = entry;
  const own = lines.slice(first, last + 1);
  const heading = headingAt === undefined ? [] : lines.slice(headingAt, headingAt + 1);
  const dates = dateLines(
    [...heading, ...own.filter(({ isDate }) => isDate && heading.length === 0)],
    title.line,
  );
  const isTimed = dates.some((line) => hasTime({ parts: leadingParts(line) }));
  const chosen = new Set([
    ...dates,
    ...(isTimed && !dates.some(isLabelled) ? [] : timeLines(own, title.line)),
  ]);
  const parts = [...heading, ...own]
    .filter((line) => chosen.has(line))
    .flatMap((line) => [...leadingParts(line), LINE_BREAK]);
  return phraseOf(
    hasTime({ parts }) || !title.line.isDate ? parts : [...parts, ...timeHeadingOf(lines, entry)],
  );
}

/** A heading loses its date or time only if that is the entry's own: "Remembering May 4" keeps its name. */
export function titleTextOf({ title: { line, text } }: Entry, { periods }: Phrase): string {
  if (!line.box.heading) return text;
  const day = line.parts.find(isFullDay);
  const isOwnDay = periods
    .flatMap(({ from, to }) => [from, to])
    .some((one) => one?.day === day?.day && one?.month === day?.month);
  const start = line.isTime ? timesOf(line.parts)[0]?.start : undefined;
  const isOwnTime = periods.some(({ times }) => times.some((time) => time.start === start));
  return (day && !isOwnDay) || (start && !isOwnTime) ? line.text : text;
}
