import { foldText } from '@arts-events/domain/text';
import { isCue, type Part } from '../../dates/parts';

import { monthHeadingOf } from './calendar';
import { hasFigures, isFigure, isHinted, type Line } from './line';

/** A line that could be an entry's title. */
export interface Title {
  at: number;
  line: Line;
  /** Without the date or time that shares its line. */
  text: string;
  /** How much it looks like a title: about 1 for plain text, 4 and more for a heading. */
  weight: number;
}

/** Set as a title, by its tag, its class or bold type. */
export const MARKED_WEIGHT = 2.5;
export const LONGEST_TITLE = 200;
const LONGEST_PLAIN_TITLE = 120;

/** Labels, addresses, introductions, section names and the heads of a grid's columns. */
const NO_TITLE = [
  /:$/,
  /^\S+[@.](?:com|org|net|edu)\b\S*$/i,
  /^(?:about (?:the|this|our)|welcome to|share (?:this|with|on)) /i,
  /^(?:\S+ ){1,2}(?:events|exhibitions|calendar)$/i,
  /^(?:mon|tue|wed|thu|fri|sat|sun|every \w+day)$/i,
];
const LEAD_IN =
  /(?: (?:takes place|returns|will be held|is scheduled for|on|at|from|through|until|opens)){1,2}$/i;
/** What is left of a sentence once its date is cut off. */
const UNFINISHED = / (?:for|is|are|be|of|the|by|and|held)$/;
const TITLE_HINT = /title|headlin|\b(?:name|heading|artist)\b/;
const DETAIL_HINT =
  /venue|location|address|categor|\b(?:cat|tags?|type|genres?|label|badge|status|price|cost|btn|button|age|date|dates|time|meta|sub|pre|eyebrow|kicker|tagline|presents?|presenter|presented|promoter|support|supporting)\b|subtitle|subhead|desc|excerpt/;

/** The words of buttons, labels and section headings. A text made only of these is no title. */
const STOCK_WORDS = new Set(
  `a about add additional admission age ages all and at available back book booking buy by calendar cancelled canceled click
  close coming cost current currently date dates day description detail details doors download event events exhibit exhibition exhibitions
  exhibits export fast featured few film filter find for free from full future get google here hide ical ics in info information
  is join last learn left less limited list listings load location low map month more new next no not now of off on online only open our out outlook
  over page past performance performances play playing please postponed prev previous price prices program programs purchase read register registration
  required reserve results rsvp run runs sale save schedule search season seats see select selling share show showing showings shows showtimes sign sold
  soon tba tbd the this ticket tickets time times to today tomorrow tonight trailer up upcoming us venue view visit
  watch website week weekend whats when where with you your`.split(/\s+/),
);

function isStock(text: string): boolean {
  return foldText(text)
    .split(' ')
    .every((word) => STOCK_WORDS.has(word) || /^[a-z]?\d{1,2}$|^$|^20[2-3]\d$/.test(word));
}

const trimMarks = (text: string): string =>
  text
    .replace(/^[\s\-–—:|•·,;/@*~>)]+/, '')
    .replace(/(?<![\s\-–—:|•·,;/@*~(])[\s\-–—:|•·,;/@*~(]+$/, '');

/** What stands before or after the stretch of the line that gives its day and time. */
function besideDate({ text, parts }: Line): string {
  const isMark = (part: Part) => isFigure(part, text);
  const first = parts.findIndex(isMark);
  if (first < 0) return '';
  const nextWord = parts.findIndex((part, at) => at > first && part.kind === 'word');
  const stretch = parts.slice(first, nextWord < 0 ? undefined : nextWord);
  const before = parts.slice(0, first).some(({ kind }) => kind === 'word')
    ? trimMarks(text.slice(0, parts[first]?.start)).replace(LEAD_IN, '')
    : '';
  const lastWord = parts.findLastIndex(({ kind }) => kind === 'word');
  const closing = parts.slice(lastWord + 1);
  const cut = closing.some(isMark)
    ? closing.find((part) => isMark(part) || isCue(part, 'doors'))
    : undefined;
  const after = trimMarks(
    text.slice(stretch.findLast(isMark)?.end, cut?.start).replace(/ at $/, ''),
  );
  const isMidSentence = before !== '' && /^\p{Ll}.{30}/u.test(after);
  if (isMidSentence || UNFINISHED.test(before)) return '';
  if (before && !isStock(before)) return before;
  return nextWord < 0 ? '' : after;
}

/** Leaves out link labels such as "[Tickets]", a price in brackets, and all but the first sentence. */
const firstClause = (text: string): string =>
  trimMarks(
    text
      .replace(/ ?(?:\[[^\]]{0,20}\]|\([$£€][^)]{0,40}\))/g, '')
      .split(/(?<=\p{L}{4}|\))\. (?=\p{Lu})/u)[0] ?? '',
  );

/** A long line often opens with its title, in bold or before a dash. */
function leadOf(
  whole: string,
  { stressed, box, isDate, isTime }: Line,
): { text: string; isStressed: boolean } {
  const text = whole.slice(0, 2 * LONGEST_TITLE);
  const isWhole = stressed.some((run) => run.includes(text));
  if (box.heading || isWhole) return { text, isStressed: isWhole };
  const run = stressed
    .map(trimMarks)
    .find((one) => one.length > 2 && [0, 1].some((at) => text.startsWith(one, at)));
  if (run) return { text: run, isStressed: true };
  const clause = isDate || isTime ? firstClause(text) : text;
  const isLong = clause.length > LONGEST_PLAIN_TITLE / 2;
  return { text: isLong ? (clause.split(/ [-–—|] /)[0] ?? clause) : clause, isStressed: false };
}

function namesItsLink(text: string, href: string | undefined): boolean {
  const words = foldText(text).split(' ').slice(0, 4);
  const address = href?.toLowerCase() ?? '';
  return words.filter((word) => address.includes(word)).length > words.length / 2;
}

/** A film may be named in stock words, but then its link is marked as a title. */
const isLinkedTitle = (line: Line, text: string): boolean =>
  isHinted(line, /title/, 3) &&
  line.href !== undefined &&
  text.split(' ').length > 2 &&
  !/^(?:view|see|buy|get|back|all) /i.test(text);

const isSentence = (text: string): boolean =>
  text.length > 50 && /[a-z][.…]$|\.\.\.$|[a-z]{3}\. [A-Z]/.test(text);

function weightOf(line: Line, text: string, isStressed: boolean): number {
  const isLinked = line.href !== undefined;
  const isBold = isStressed && (line.box.isBold || !isLinked || line.isDate || line.isTime);
  const marks = [
    line.box.heading ? 3.6 - line.box.heading / 10 : isBold ? 1.5 : 0,
    isHinted(line, TITLE_HINT, 3) ? 2.5 : 0,
    isLinked ? 1 : 0,
    isLinked && namesItsLink(text, line.href) ? 1 : 0,
  ];
  const doubt = (isHinted(line, DETAIL_HINT) ? 0.45 : 1) * (isSentence(text) ? 0.4 : 1);
  return marks.reduce((sum, mark) => sum + mark, 1) * doubt;
}

/** A link alone may be a menu's, so a title outside a list must be set as one. */
export const isSetAsTitle = ({ line, weight }: Title): boolean =>
  weight >= MARKED_WEIGHT &&
  (line.box.heading > 0 || line.box.isBold || line.isDate || isHinted(line, TITLE_HINT, 3));

export function titleOf(line: Line, at: number): Title | null {
  if ((monthHeadingOf(line) && line.words === 0) || line.href === '/') return null;
  const isShared = (line.isDate || line.isTime) && hasFigures(line);
  const isWordless = line.words === 0 && !line.box.heading && !isHinted(line, TITLE_HINT);
  if (isWordless || (isShared && line.words === 0)) return null;
  const beside = isShared ? besideDate(line) : line.text;
  // A heading such as "4th of July at the Pier" is named after its day.
  const { text, isStressed } = leadOf(
    line.box.heading && /^(?:in|at|on) /.test(beside) ? line.text : beside,
    line,
  );
  const weight = text.length <= LONGEST_TITLE ? weightOf(line, text, isStressed) : 0;
  const longest = weight >= MARKED_WEIGHT ? LONGEST_TITLE : LONGEST_PLAIN_TITLE;
  if (text.length > longest || NO_TITLE.some((pattern) => pattern.test(text))) return null;
  return isStock(text) && !isLinkedTitle(line, text) ? null : { at, line, text, weight };
}
