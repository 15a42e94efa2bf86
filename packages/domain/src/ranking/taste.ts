import { NO_CHOICES } from '../filters';
import type { Preferences, ReactionKind } from '../records';
import type { Rankable } from './features';

export type StatedTaste = Pick<
  Preferences,
  'categories' | 'followedVenueIds' | 'avoidedVenueIds' | 'parsedBoosts' | 'parsedBlocks'
>;

export const NOTHING_STATED: StatedTaste = { ...NO_CHOICES, parsedBoosts: [], parsedBlocks: [] };

export interface Taste {
  stated: StatedTaste;
  /** Oldest first, one for each event. */
  reactions: readonly { kind: ReactionKind; event: Rankable }[];
}
