import type { ClockTime } from '@arts-events/domain/records';
import { isCue, isDash, type Part, type TimePart } from './parts';

export interface WrittenTime {
  start: ClockTime;
  end?: ClockTime;
}

const HALF_DAY_MINUTES = 12 * 60;
/** A timed-entry show may start every half hour. */
const MOST_TIMES = 48;

interface Slot {
  from: TimePart;
  to?: TimePart;
  label?: 'doors' | 'show';
}

function labelOf(part: Part | undefined): Slot['label'] {
  return isCue(part, 'doors') ? 'doors' : isCue(part, 'show') ? 'show' : undefined;
}

function slotsOf(parts: Part[]): Slot[] {
  const marks = parts.filter((part) => part.kind === 'time' || labelOf(part));
  const doLabelsTrail = marks[0]?.kind === 'time' && marks.at(-1)?.kind !== 'time';
  const labels = new Map(
    marks.map((mark, at) => [mark, labelOf(marks[at + (doLabelsTrail ? 1 : -1)])]),
  );
  const slots: Slot[] = [];
  for (const [at, part] of parts.entries()) {
    if (part.kind !== 'time') continue;
    const last = slots.at(-1);
    const isEnd =
      isCue(parts[at - 1], 'until') ||
      (last && isDash(parts[at - 1]) && parts[at - 2] === last.from);
    const label = labels.get(part);
    if (!isEnd || (last?.label === 'doors' && label === 'show')) slots.push({ from: part, label });
    else if (last) last.to = part;
  }
  return slots;
}

const isTwentyFourHour = ({ hour, half, isPadded }: TimePart): boolean =>
  hour > 12 || (!half && (isPadded || hour === 0));

function minutesOf(time: TimePart, half: 'am' | 'pm'): number {
  if (isTwentyFourHour(time)) return time.hour * 60 + time.minute;
  return (
    (time.hour % 12) * 60 + time.minute + ((time.half ?? half) === 'pm' ? HALF_DAY_MINUTES : 0)
  );
}

/** With no am or pm, 10 and 11 are morning hours unless doors or a show are meant. */
function startMinutes({ from, to, label }: Slot): number {
  if (!to?.half)
    return minutesOf(from, !label && (from.hour === 10 || from.hour === 11) ? 'am' : 'pm');
  const shared = minutesOf(from, to.half);
  return shared <= minutesOf(to, to.half)
    ? shared
    : minutesOf(from, to.half === 'pm' ? 'am' : 'pm');
}

function endMinutes(to: TimePart, start: number): number {
  const [morning, evening] = [minutesOf(to, 'am'), minutesOf(to, 'pm')];
  return morning > start || evening <= start ? morning : evening;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');
const clockOf = (minutes: number): ClockTime =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

function showSlots(slots: Slot[]): Slot[] {
  const labelled = (wanted: Slot['label']) => slots.filter(({ label }) => label === wanted);
  if (labelled('doors').length === 0) return slots;
  if (labelled('show').length > 0) return labelled('show');
  // Of two times the doors are the earlier, on whichever side the word stands.
  if (slots.length === 2)
    return slots.toSorted((a, b) => startMinutes(b) - startMinutes(a)).slice(0, 1);
  return labelled(undefined).length > 0 ? labelled(undefined) : slots;
}

/** The times at which something starts, each once, with doors only where no show time is given. */
export function timesOf(parts: Part[]): WrittenTime[] {
  const times = new Map<ClockTime, WrittenTime>();
  const slots = slotsOf(parts);
  const ends = new Set<ClockTime>();
  for (const slot of showSlots(slots)) {
    const minutes = startMinutes(slot);
    const [start, end] = [clockOf(minutes), slot.to && clockOf(endMinutes(slot.to, minutes))];
    if (!times.get(start)?.end && !ends.has(start))
      times.set(start, end ? { start, end } : { start });
    if (end) ends.add(end);
  }
  return [...times.values()].slice(0, MOST_TIMES);
}
