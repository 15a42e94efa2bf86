import { DAY_MS, HOUR_MS } from '@arts-events/domain/time';
import type { Listing } from '../listing';

export type Timing = Partial<
  Pick<Listing, 'startsAt' | 'endsAt' | 'occurrences' | 'timePrecision'>
>;

/** A gallery's daily hours are longer than this; a talk or a tour is not. */
const MAX_SITTING_MS = 4 * HOUR_MS;
const MIN_RUN_MS = 7 * DAY_MS;

const INVITATION =
  /(?<![a-z])join (?:us|an?|the|our)\b|\b(?:registration|register|rsvp)\b|\bthis (?:\w+ )?(?:tour|talk|lecture|workshop|program)\b|^(?:online|virtual)\b|\b\d{1,2}:\d\d ?[ap]\.?m/i;
const ROOM_ALONE =
  /^(?!.*galler(?:y|ies) \d).{0,100}\b(?:floor|room|auditorium|lobby|atrium|courtyard|program)\b[^.]{0,50}$/i;
const SITTING_TITLE =
  /\b(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)days\b|\bwith (?:Dr\. )?\p{Lu}\S+ \p{Lu}/u;

/** Is it attended at a set time, or visited on any day of a run? Its dates tell, or else its wording. */
export function attendanceOf(
  timing: Timing,
  title: string,
  description: string,
): 'sitting' | 'run' | 'unknown' {
  const { startsAt, endsAt, occurrences, timePrecision } = timing;
  const lengthMs = startsAt && endsAt ? endsAt.getTime() - startsAt.getTime() : 0;
  if (lengthMs > MIN_RUN_MS && !occurrences?.length) return 'run';
  if (timePrecision === 'exact' && endsAt && lengthMs <= MAX_SITTING_MS) return 'sitting';
  return INVITATION.test(description) || ROOM_ALONE.test(description) || SITTING_TITLE.test(title)
    ? 'sitting'
    : 'unknown';
}

export type Attendance = ReturnType<typeof attendanceOf>;
