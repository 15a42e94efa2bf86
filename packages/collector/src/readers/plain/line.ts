import { isCue, type Part, partsOf } from '../../dates/parts';
import { isFullDay } from '../../dates/phrase';
import { type Repeat, repeatOf } from '../../dates/repeat';
import { tokenize } from '../../dates/tokens';
import type { TextLine } from './flatten';

/** A line with what it says about days and times. */
export interface Line extends TextLine {
  /** Its place in the page's text, before any lines were joined or left out. */
  source: number;
  parts: Part[];
  /** How many of its words are not about a date, a time or a price. */
  words: number;
  /** It gives an entry's day or rule, rather than mentioning one in passing. */
  isDate: boolean;
  /** It gives a time and no day. */
  isTime: boolean;
}

const LONGEST_READ = 600;
/** "Opening reception:" or "Main Stage" may stand beside a date. */
export const LABEL_WORDS = 4;
const MOST_WORDS_BEFORE_DATE = 16;
const MOST_WEEKDAYS_OF_A_SERIES = 3;

/** What introduces a date that is not the event's. */
const OTHER_DATE =
  /\b(?:posted|published|updated|modified|on[ -]?sale(?! now)|pre-?sale|sales? (?:start|end|begin)s?|deadline|due|released|release date|copyright|regist\w+ (?:by|opens|closes|ends)|(?:rsvp|apply|book) by|(?:moved|rescheduled|postponed) from|originally|original date|closed|expires?|no (?:show|performance|class)e?s?)\b(?=[^|]{0,24}\d)/i;
const NOT_A_START_TIME =
  /\b(?:run(?:ning)? ?time|duration|length|hours|box office|on[ -]?sale|ends?)\b/i;

export const hasTime = ({ parts }: Pick<Line, 'parts'>): boolean =>
  parts.some(({ kind }) => kind === 'time');

const countWords = (parts: Part[]): number => parts.filter(({ kind }) => kind === 'word').length;

/** Is the mark all that the line is about, or does it open the line or close a short one? */
function isProminent(parts: Part[], isMark: (part: Part) => boolean): boolean {
  const first = parts.findIndex(isMark);
  if (first < 0) return false;
  const before = countWords(parts.slice(0, first));
  const after = countWords(parts.slice(parts.findLastIndex(isMark)));
  const isAnnounced = before <= 2 && isCue(parts[first - 1], 'doors', 'show');
  const closesLine = after <= 2 && before <= MOST_WORDS_BEFORE_DATE;
  return before === 0 || before + after <= LABEL_WORDS || isAnnounced || closesLine;
}

/** "Midnight" and "Noon" begin many titles, so beside other words only figures count. */
const isFigureTime = (part: Part, text: string): boolean =>
  part.kind === 'time' && /\d/.test(text.charAt(part.start));

export const isFigure = (part: Part, text: string): boolean =>
  isFullDay(part) || isFigureTime(part, text);

export const hasFigures = ({ parts, text }: Line): boolean =>
  parts.some((part) => isFigure(part, text));

/** "Join us on Friday, October 2 at 7pm for…" is exact enough to be believed in mid-sentence. */
function isInvitation(parts: Part[]): boolean {
  const [day, ...others] = parts.filter(isFullDay);
  if (day?.weekday === undefined || others.length > 0) return false;
  const at = parts.indexOf(day);
  return hasTime({ parts: parts.slice(at + 1, at + 3) });
}

function ruleOf({ parts, words }: Pick<Line, 'parts' | 'words'>): Repeat | undefined {
  const repeat = words <= 2 && !parts.some(isFullDay) ? repeatOf(parts) : undefined;
  return repeat?.isStated && repeat.weekdays.length <= MOST_WEEKDAYS_OF_A_SERIES
    ? repeat
    : undefined;
}

/** "Mondays" alone is as often an offer or a closing day, so a series must say more. */
function isSeries(parts: Part[], words: number): boolean {
  const rule = ruleOf({ parts, words });
  return rule !== undefined && (hasTime({ parts }) || rule.weeks.length > 0);
}

/** Next to a day or a range, "Thursdays at 7" only adds to it, as a time would. */
export function withRulesBesideDays(lines: Line[]): Line[] {
  const isDay = (line?: Line) => line?.isDate === true && line.parts.some(isFullDay);
  return lines.map((line, at) =>
    (isDay(lines[at - 1]) || isDay(lines[at + 1])) && ruleOf(line)
      ? { ...line, isDate: false, isTime: true }
      : line,
  );
}

/** "Oct 3, on sale Sep 5" has one day, and "Posted Oct 3" none. */
function withoutOtherDates(parts: Part[], text: string): Part[] {
  const from = parts.some(isFullDay) ? text.slice(0, LONGEST_READ).search(OTHER_DATE) : -1;
  const day = from < 0 ? undefined : parts.find((part) => part.start > from && isFullDay(part));
  if (!day) return parts;
  const end =
    parts.find(({ kind, start }) => kind === 'word' && start > day.start)?.start ?? Infinity;
  return parts.filter(({ kind, start }) => kind === 'word' || start < from || start >= end);
}

export function lineWith(line: TextLine & Pick<Line, 'source'>, parts: Part[]): Line {
  const { text } = line;
  const words = countWords(parts);
  const hasDay = parts.some(isFullDay);
  const isDate = hasDay
    ? isProminent(parts, isFullDay) || isInvitation(parts)
    : isSeries(parts, words);
  const isTimeMark = (part: Part) =>
    words === 0 ? part.kind === 'time' || isCue(part, 'all-day') : isFigureTime(part, text);
  const isTime =
    !hasDay &&
    !isDate &&
    isProminent(parts, isTimeMark) &&
    !NOT_A_START_TIME.test(text.slice(0, 40));
  return { ...line, parts, words, isDate, isTime };
}

export function readLine(line: TextLine & Pick<Line, 'source'>, isDayFirst: boolean): Line {
  const parts = partsOf(tokenize(line.text.slice(0, LONGEST_READ)), isDayFirst);
  return lineWith(line, withoutOtherDates(parts, line.text));
}

/** Do the class names of the line's element or its nearest wrappers hold one of these words? */
export const isHinted = ({ box }: TextLine, words: RegExp, wrappers = 2): boolean =>
  box.hints.slice(0, wrappers).some((hint) => words.test(hint));

/** The shallowest gap between two lines, which says how closely they belong together. */
export function gapBetween(lines: Line[], from: number, to: number): number {
  let gap = Infinity;
  for (let at = from + 1; at <= to; at += 1) gap = Math.min(gap, lines[at]?.gap ?? -1);
  return gap;
}

export function splitAt(lines: Line[], isCut: (line: Line, previous: Line) => boolean): Line[][] {
  const groups: Line[][] = [];
  for (const line of lines) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (group && previous && !isCut(line, previous)) group.push(line);
    else groups.push([line]);
  }
  return groups;
}
