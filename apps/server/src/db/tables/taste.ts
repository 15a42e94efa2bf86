import type { Instant, ParseStatus, ReactionKind } from '@arts-events/domain/records';

export interface PreferencesRow {
  user_id: string;
  categories: string;
  neighborhood_ids: string;
  followed_venue_ids: string;
  avoided_venue_ids: string;
  taste_text: string;
  parsed_boosts: string;
  parsed_blocks: string;
  /** The chips taken away since the text last changed, which parsing it again must not restore. */
  removed_terms: string;
  parse_status: ParseStatus;
  updated_at: Instant;
}

interface ReactionRow {
  user_id: string;
  /** The event's id at the time. It may since have been merged into another. */
  event_id: string;
  id: string;
  kind: ReactionKind;
  created_at: Instant;
  /** Orders one person's reactions that share an instant. */
  position: number;
}

export interface TasteTables {
  preferences: PreferencesRow;
  reactions: ReactionRow;
}
