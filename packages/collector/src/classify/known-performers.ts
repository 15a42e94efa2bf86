import type { Category, VenueKind } from '@arts-events/domain/records';
import { foldText } from '@arts-events/domain/text';
import { itemsOf } from '@arts-events/domain/vocabulary/field';
import { POP_ACTS } from './roster/pop';
import { ROCK_ACTS } from './roster/rock';
import { ROOTS_AND_RECITAL_ACTS } from './roster/roots';
import { COMEDY_ACTS, SPEAKERS } from './roster/spoken';

export interface KnownAct {
  /** Folded, without a leading "the". */
  name: string;
  tag: string;
  category: Category;
}

const keyOf = (name: string) => foldText(name).replace(/^the /, '');

const actsOf = (category: Category, roster: Record<string, string>): KnownAct[] =>
  Object.entries(roster).flatMap(([tag, names]) =>
    itemsOf(names).map((name) => ({ name: keyOf(name), tag, category })),
  );

/** Big rooms often list a name and nothing else. The roster is model-written, from general knowledge. */
export const KNOWN_ACTS = [
  ...actsOf('comedy', COMEDY_ACTS),
  ...actsOf('talk', SPEAKERS),
  ...[ROCK_ACTS, POP_ACTS, ROOTS_AND_RECITAL_ACTS].flatMap((roster) => actsOf('concert', roster)),
];

const ACT_BY_NAME = new Map(KNOWN_ACTS.map((act) => [act.name, act]));
const BACKING = / (?:band|trio|quartet|quintet|group|podcast)$/;
/** Elsewhere a famous name is as likely the subject of an exhibition or a film. */
const STAGES: readonly VenueKind[] = ['music', 'theater', 'comedy', 'arts-center', 'talks'];

/** One word may be anything: "Chicago" is also a musical, and "Heart" half of "Heart & Soul". */
const isDistinctive = ({ name }: KnownAct) => name.includes(' ');

/** "Jason Isbell and the 400 Unit" is known by its leader, and a double bill by either half. */
function actsNamed(name: string): KnownAct[] {
  const key = keyOf(name);
  const whole = ACT_BY_NAME.get(key);
  if (whole) return [whole];
  return key
    .split(' and ')
    .flatMap((part) => ACT_BY_NAME.get(keyOf(part).replace(BACKING, '')) ?? [])
    .filter(isDistinctive);
}

/** The tags of the known acts on a bill of this kind. */
export function knownTagsOf(names: readonly string[], category: Category): string[] {
  return names
    .flatMap(actsNamed)
    .filter((act) => act.category === category)
    .map(({ tag }) => tag);
}

/** The kind of show that a known headliner gives. */
export function knownCategoryOf(headliner: string, venueKind: VenueKind | null): Category | null {
  if (venueKind && !STAGES.includes(venueKind)) return null;
  return actsNamed(headliner).find(isDistinctive)?.category ?? null;
}
