import type { Token } from './tokens';

/** A day as written. Only a list or a range can supply a missing month. */
export interface WrittenDay {
  day: number;
  month?: number;
  year?: number;
  weekday?: number;
}

type Of<Kind extends Token['kind']> = Extract<Token, { kind: Kind }>;
export type TimePart = Of<'time'>;
export interface DayPart extends WrittenDay {
  kind: 'day';
  start: number;
  end: number;
}

/** A token, or several that name one day. */
export type Part = Token | DayPart;

/** W is a weekday, M a month, N a number, F figures and Y a year; commas may come between. */
const LETTERS: Partial<Record<Token['kind'], string>> = {
  weekday: 'W',
  month: 'M',
  number: 'N',
  figures: 'F',
  year: 'Y',
};
const DAY_SHAPE = /^(?:W?(?:MN|NM|F)|MWN|NWM|WN(?!M)|NW$)Y?(?:W(?![MNF]))?/;
const LONGEST_SHAPE = 6;

export const isCue = (part: Part | undefined, ...cues: Of<'cue'>['cue'][]): boolean =>
  part?.kind === 'cue' && cues.includes(part.cue);

export const isDash = (part: Part | undefined): boolean =>
  part?.kind === 'dash' || isCue(part, 'until');

function asTime(token: Token): Token {
  const { start, end } = token;
  if (token.kind === 'number' && !token.isOrdinal && token.value >= 1 && token.value <= 12) {
    return { kind: 'time', hour: token.value, minute: 0, isPadded: false, start, end };
  }
  if (token.kind === 'figures' && token.isDotted && token.first < 24 && token.second < 60) {
    const isTime = token.second % 5 === 0;
    if (isTime)
      return { kind: 'time', hour: token.first, minute: token.second, isPadded: false, start, end };
  }
  return token;
}

/** Makes times of the bare numbers in "doors 7", "5–8 p.m." and "7 & 9:30". */
function findBareTimes(tokens: Token[]): Token[] {
  return tokens.map((token, at) => {
    const [before, next, after] = [tokens[at - 1], tokens[at + 1], tokens[at + 2]];
    if (before?.kind === 'month' && tokens[at - 2]?.kind !== 'number') return token;
    const isLabelled =
      isCue(before, 'doors', 'show') && !['month', 'word'].includes(next?.kind ?? '');
    const isJoined = next?.kind === 'dash' || next?.kind === 'and';
    const leadsToTime = isJoined && after?.kind === 'time' && !continuesDays(tokens, at);
    const previous = before?.kind === 'comma' ? tokens[at - 2] : before;
    const followsDay = token.kind === 'figures' && ['month', 'year'].includes(previous?.kind ?? '');
    return isLabelled || leadsToTime || followsDay ? asTime(token) : token;
  });
}

/** In "Oct 3 & 4 - 8pm" the 4 is a day. */
const continuesDays = (tokens: Token[], at: number): boolean =>
  tokens[at - 1]?.kind === 'and' && tokens[at - 2]?.kind === 'number';

function dayOf(tokens: Token[], isDayFirst: boolean): WrittenDay | null {
  const day: WrittenDay = { day: 0 };
  for (const token of tokens) {
    if (token.kind === 'weekday') day.weekday ??= token.weekday;
    else if (token.kind === 'month') day.month = token.month;
    else if (token.kind === 'number') day.day = token.value;
    else if (token.kind === 'year') day.year ??= token.year;
    else if (token.kind === 'figures') {
      if (token.isDotted && day.weekday === undefined) return null;
      const isSwapped =
        !token.isIso &&
        (isDayFirst ? token.second <= 12 : token.first > 12 && token.year !== undefined);
      [day.month, day.day] = isSwapped ? [token.second, token.first] : [token.first, token.second];
      day.year = token.year;
    }
  }
  const isMonth = day.month === undefined || (day.month >= 1 && day.month <= 12);
  return isMonth && day.day >= 1 && day.day <= 31 ? day : null;
}

/** The tokens from `at` that could belong to one day, with their places. */
function dayTokensAt(tokens: Token[], at: number): { token: Token; at: number }[] {
  const found = [];
  for (const [offset, token] of tokens.slice(at, at + 2 * LONGEST_SHAPE).entries()) {
    const followsWeekday = found.at(-1)?.token.kind === 'weekday';
    const isGap = token.kind === 'comma' || (token.kind === 'dash' && followsWeekday);
    const isRule = token.kind === 'weekday' && (token.isPlural || isOfRule(tokens, at + offset));
    if (LETTERS[token.kind] && !isRule) {
      found.push({ token, at: at + offset });
    } else if (!isGap || offset === 0) break;
  }
  return found;
}

function matchDay(tokens: Token[], at: number, isDayFirst: boolean) {
  const near = dayTokensAt(tokens, at);
  const letters = near.map(({ token }) => LETTERS[token.kind]).join('');
  // In "Stage 2 May 17", and in "Oct 3, 4, Nov 7", the month belongs to the number after it.
  if (/^NMN(?!M)/.test(letters) && !isDayFirst) return null;
  if (letters.startsWith('NM') && tokens[at + 1]?.kind === 'comma') return null;
  // "1st Friday" is a rule, not the first of the month.
  if (letters === 'NW' && near.some(({ token }) => token.kind === 'number' && token.isOrdinal))
    return null;
  const taken = near.slice(0, DAY_SHAPE.exec(letters)?.[0].length ?? 0);
  const [first, last] = [taken[0], taken.at(-1)];
  const day = dayOf(
    taken.map(({ token }) => token),
    isDayFirst,
  );
  if (!first || !last || !day) return null;
  const part: DayPart = { kind: 'day', ...day, start: first.token.start, end: last.token.end };
  return { part, next: last.at + 1 };
}

const isJoint = (part: Part | undefined): boolean =>
  isDash(part) || part?.kind === 'and' || part?.kind === 'comma';

/** "Oct 3, 4 & 10" lends its month forwards (`step` 1), and "3–5 October" backwards (-1). */
function lendMonths(parts: Part[], step: 1 | -1): void {
  for (let at = step > 0 ? 0 : parts.length - 1; at >= 0 && at < parts.length; at += step) {
    const lender = parts[at];
    if (lender?.kind !== 'day' || !lender.month || !isJoint(parts[at + step])) continue;
    const to = at + step * (isJoint(parts[at + 2 * step]) ? 3 : 2);
    const other = parts[to];
    const isBare = other?.kind === 'number' && parts[to + step]?.kind !== 'word';
    const isMonthless = other?.kind === 'day' && !other.month;
    if (!other || !(isBare || isMonthless || (other.kind === 'number' && step < 0))) continue;
    const day = other.kind === 'number' ? other.value : other.kind === 'day' ? other.day : 0;
    if (day < 1 || day > 31 || (day - lender.day) * step <= 0) continue;
    const own = other.kind === 'day' ? other : { start: other.start, end: other.end };
    parts[to] = { year: lender.year, ...own, kind: 'day', day, month: lender.month };
  }
}

/** The year of "Oct 3–5, 2026" follows a day that had no month of its own. */
function attachYears(parts: Part[]): Part[] {
  const kept: Part[] = [];
  for (const part of parts) {
    const gap = kept.at(-1)?.kind === 'comma' ? 1 : 0;
    const day = kept.at(-1 - gap);
    if (part.kind === 'year' && day?.kind === 'day' && day.year === undefined) {
      kept.splice(-1 - gap, 2, { ...day, year: part.year, end: part.end });
    } else kept.push(part);
  }
  return kept;
}

/** The weekdays of "Every Thursday, April 2 - May 28" and "Nov 1, Tue–Sun" belong to no one day. */
function isOfRule(tokens: Token[], at: number): boolean {
  const opensWeekdays = isJoint(tokens[at + 1]) && tokens[at + 2]?.kind === 'weekday';
  return isCue(tokens[at - 1], 'every', 'other') || opensWeekdays;
}

export function partsOf(written: Token[], isDayFirst: boolean): Part[] {
  const tokens = findBareTimes(written.filter(({ kind }) => kind !== 'filler'));
  const parts: Part[] = [];
  let next = 0;
  for (const [at, token] of tokens.entries()) {
    if (at < next) continue;
    const match = LETTERS[token.kind] ? matchDay(tokens, at, isDayFirst) : null;
    if (match) next = match.next;
    parts.push(match?.part ?? token);
  }
  lendMonths(parts, 1);
  lendMonths(parts, -1);
  return attachYears(parts);
}
