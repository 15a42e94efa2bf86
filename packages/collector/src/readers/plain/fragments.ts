import { isDash } from '../../dates/parts';
import { phraseOf } from '../../dates/phrase';
import { isHinted, type Line, readLine, splitAt } from './line';

const MOST_FRAGMENTS = 10;
const END_HINT = /\b(?:end|until)\b/;

/** "First Friday", "Sunday Concert" and "1984" are made of date words, but are names. */
function isName({ parts, box }: Line): boolean {
  return parts.some((part) => {
    if (part.kind === 'year') return parts.length === 1 && (part.year < 2010 || part.year >= 2040);
    if (part.kind === 'cue')
      return part.cue === 'other' || (part.cue === 'show' && box.heading > 0);
    return part.kind === 'nth' || (part.kind === 'weekday' && part.isPlural);
  });
}

const isFragment = (line: Line): boolean =>
  line.words === 0 && !isName(line) && line.parts.every(({ kind }) => kind !== 'price');

/** A style sheet often draws the dash between a start and an end. */
function textOf(line: Line, previous: Line | undefined): string {
  const needsDash = previous && isHinted(line, END_HINT) && !isHinted(previous, END_HINT);
  return needsDash && !isDash(previous.parts.at(-1)) && !isDash(line.parts[0])
    ? `– ${line.text}`
    : line.text;
}

/** The lines as one, if together they say one date, range or time and leave nothing over. */
function joined(run: Line[], isDayFirst: boolean): Line | null {
  const [first] = run;
  if (!first || run.length > MOST_FRAGMENTS) return null;
  const text = run.map((line, at) => textOf(line, run[at - 1])).join(' ');
  const line = readLine({ ...first, text, stressed: [] }, isDayFirst);
  const { periods, times } = phraseOf(line.parts);
  if (line.parts.some(({ kind }) => kind === 'number' || kind === 'month')) return null;
  // A heading's day must stay apart from the time of the first entry under it.
  if (run.some(({ isTime }) => isTime) && run.some((one) => !one.isTime && one.parts.length > 1))
    return null;
  const isOneTime =
    times.length === 1 && line.parts.every(({ kind }) => kind !== 'day' && kind !== 'year');
  if (periods.length === 0) return isOneTime || isWeekdayAndDay(line) ? line : null;
  const isTimeTakenIn = run.some(({ isTime }) => isTime);
  return periods.length === 1 && !isTimeTakenIn ? line : null;
}

const isWeekdayAndDay = ({ parts }: Line): boolean =>
  parts.length === 1 && parts[0]?.kind === 'day';

function joinRun(run: Line[], isDayFirst: boolean): Line[] {
  if (run.length < 2) return run;
  const whole = joined(run, isDayFirst);
  if (whole) return [whole];
  const widest = run.slice(1).reduce((gap, line) => Math.min(gap, line.gap), Infinity);
  const byGap = splitAt(run, ({ gap }) => gap === widest);
  const groups =
    byGap.length < run.length
      ? byGap
      : splitAt(run, (line, previous) => line.isTime !== previous.isTime);
  return groups.length === 1 ? run : groups.flatMap((group) => joinRun(group, isDayFirst));
}

/** Puts together dates that the markup sets in pieces, such as a badge of "Oct", "30" and "Fri". */
export function joinFragments(lines: Line[], isDayFirst: boolean): Line[] {
  const runs = splitAt(lines, (line, previous) => !isFragment(line) || !isFragment(previous));
  return runs.flatMap((run) => joinRun(run, isDayFirst));
}
