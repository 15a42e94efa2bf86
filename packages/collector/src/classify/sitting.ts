import { DAY_MS, HOUR_MS } from '@arts-events/domain/time';
import type { Listing } from '../listing';

export type Timing = Partial<
  Pick<Listing, 'startsAt' | 'endsAt' | 'occurrences' | 'timePrecision'>
>;

/** A gallery's daily hours are longer than this; a talk or a tour is not. */
const MAX_SITTING_MS = 4 * HOUR_MS;
const MIN_RUN_MS = 7 * DAY_MS;

/** A program's description invites, leads a group, or says when and for how long. */
const INVITATION = new RegExp(
  [
    String.raw`(?<![a-z])join (?:us|an?|the|our)\b`,
    String.raw`\b(?:registration|register|rsvp|take part|participate|participants|drop[ -]in|hosted by|led by|bring your)\b`,
    String.raw`\b(?:we['’]ll|we will|you['’]ll (?:learn|make|create))\b`,
    String.raw`\b(?:this|our|weekly|monthly) (?:[\w-]+ ){0,2}(?:tour|talk|lecture|workshop|program|session|class|event|conversation)s?\b`,
    String.raw`^(?:online|virtual)\b`,
    String.raw`\b\d{1,2}(?::\d\d)? ?[ap]\.?m\b`,
    String.raw`\b(?:\d0|[14]5|75|one|two)-(?:minute|hour)\b(?! (?:film|video|loop))`,
  ].join('|'),
  'i',
);
const ON_DISPLAY =
  /\b(?:this|the) (?:[\w-]+ )?(?:exhibition|exhibit|installation) (?:features|presents|explores|brings|includes|showcases|examines|highlights|traces)\b|\bon view (?:through|until)\b/i;
const ROOM_ALONE =
  /^(?!.*galler(?:y|ies) \d).{0,100}\b(?:floor|room|auditorium|lobby|atrium|courtyard|program)\b[^.]{0,50}$/i;
const SITTING_TITLE =
  /\b(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)days\b|\b(?:First|Second|Third|Last) \w+day\b|\bwith (?:Dr\. )?\p{Lu}\S+ \p{Lu}|\b(?:Nights|Evenings|Afternoons|Mornings|Kids|Club|Circle|Week|Weekend|Lounge|Station|Cocktails|Party|Live|Talk)!?(?:$|:)/u;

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
  if (ON_DISPLAY.test(description)) return 'unknown';
  return INVITATION.test(description) || ROOM_ALONE.test(description) || SITTING_TITLE.test(title)
    ? 'sitting'
    : 'unknown';
}

export type Attendance = ReturnType<typeof attendanceOf>;
