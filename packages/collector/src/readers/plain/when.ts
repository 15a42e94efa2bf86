import type { Part } from '../../dates/parts';
import { isFullDay, type Phrase, phraseOf } from '../../dates/phrase';
import type { Entry } from './entries';
import { LABEL_WORDS, type Line } from './line';

const styleOf = ({ box }: Line): string => `${box.path} ${box.look}`;

/** Of a badge and a full date, the fuller is believed; of a date and a sentence, the date. */
function merit(line: Line, isTitle: boolean): number {
  const days = line.parts.filter(isFullDay);
  const plainness = line.words === 0 ? 8 : line.words <= LABEL_WORDS ? 6 : 0;
  const fullness = [
    days.length > 0,
    days.length > 1,
    days.some(({ year }) => year),
    line.parts.some(({ kind }) => kind === 'time'),
  ];
  return (isTitle ? -1 : plainness) + fullness.filter(Boolean).length * 1.1;
}

/** A long line's first stretch of date and time, without what its sentence goes on to mention. */
function leadingParts({ parts, words }: Line): Part[] {
  if (words <= 2 * LABEL_WORDS) return parts;
  const first = parts.findIndex((part) => isFullDay(part) || part.kind === 'time');
  const end = parts.findIndex(({ kind }, at) => at > first && kind === 'word');
  const stretch = parts.slice(Math.max(0, first - 2), end < 0 ? undefined : end);
  const hasTime = stretch.some(({ kind }) => kind === 'time');
  return hasTime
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

export interface When {
  phrase: Phrase;
  /** The title's line gave the day or the time, which is then no part of the title. */
  isInTitle: boolean;
}

/** Reads an entry's days and times from the lines that give them best. */
export function whenOf(lines: Line[], { title, first, last, headingAt }: Entry): When {
  const own = lines.slice(first, last + 1);
  const heading = headingAt === undefined ? undefined : lines[headingAt];
  const dates = heading ? [heading] : own.filter(({ isDate }) => isDate);
  const meritOf = (line: Line) => merit(line, line === title.line);
  const best = dates.reduce((a, b) => (meritOf(b) > meritOf(a) ? b : a));
  const isAlike = (line: Line) =>
    styleOf(line) === styleOf(best) && line.words <= Math.max(best.words, 2) && line !== title.line;
  const chosen = new Set(dates.filter((line) => line === best || isAlike(line)));
  const isTimed = [...chosen].some((line) =>
    leadingParts(line).some(({ kind }) => kind === 'time'),
  );
  const times = own.filter(({ isTime }) => isTime);
  const plainTimes = times.filter((line) => line.words <= LABEL_WORDS && line !== title.line);
  const wanted = plainTimes.length > 0 ? plainTimes : times.slice(0, 1);
  const isDoorsOnly = [...chosen].some(({ text }) => /\bdoors\b/i.test(text));
  for (const line of isTimed && !isDoorsOnly ? [] : wanted) chosen.add(line);
  const read = [...(heading ? [heading] : []), ...own].filter((line) => chosen.has(line));
  return {
    phrase: phraseOf(read.flatMap((line) => [...leadingParts(line), LINE_BREAK])),
    isInTitle: chosen.has(title.line),
  };
}
