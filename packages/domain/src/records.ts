/** An instant, as `Date.prototype.toISOString` writes it, so that text order is time order. */
export type Instant = string;
/** A calendar date, `YYYY-MM-DD`. */
export type CalendarDate = string;
/** A wall-clock time, `HH:mm`. */
export type ClockTime = string;

export const REGIONS = ['DC', 'NOVA', 'MD'] as const;
export type Region = (typeof REGIONS)[number];

export const CATEGORIES = [
  'exhibition',
  'concert',
  'theater',
  'comedy',
  'film',
  'talk',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const VENUE_KINDS = [
  'museum',
  'gallery',
  'music',
  'theater',
  'comedy',
  'cinema',
  'talks',
  'arts-center',
] as const;
export type VenueKind = (typeof VENUE_KINDS)[number];

export const REACTION_KINDS = ['like', 'dislike', 'hide'] as const;
export type ReactionKind = (typeof REACTION_KINDS)[number];

export const DATE_RANGES = ['today', 'weekend', 'week', 'month'] as const;
export type DateRange = (typeof DATE_RANGES)[number];

export const PLATFORMS = ['ios', 'android', 'web'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** With `all-day` and `unknown`, a start is local midnight and only its date means anything. */
export type TimePrecision = 'exact' | 'all-day' | 'unknown';
export type EventStatus = 'active' | 'cancelled' | 'removed';
export type ParseStatus = 'none' | 'pending' | 'ready' | 'failed';

export interface Neighborhood {
  id: string;
  name: string;
  region: Region;
}

export interface Venue {
  id: string;
  name: string;
  kind: VenueKind;
  neighborhoodId: string;
  lat: number;
  lon: number;
  addressText: string;
  sourceUrl: string;
}

/** What a card shows and the ranking reads. */
export interface EventSummary {
  id: string;
  venueId: string;
  title: string;
  category: Category;
  startsAt: Instant;
  /** Exclusive: an all-day event ends at the midnight after its last day. */
  endsAt: Instant | null;
  /** Every start in order, past ones too. An exhibition has one, and an `endsAt` far beyond it. */
  occurrences: Instant[];
  timePrecision: TimePrecision;
  isLongRunning: boolean;
  priceText: string | null;
  isFree: boolean;
  isSoldOut: boolean;
  /** A path on our own server. */
  imageUrl: string | null;
  /** Vocabulary ids, the most specific ones only. */
  tags: string[];
  performers: string[];
  /** Shared by the separate events of a weekly or rarer series. */
  seriesKey: string | null;
  status: EventStatus;
}

export interface EventDetails {
  description: string;
  sourceUrl: string;
  updatedAt: Instant;
}

export type ArtsEvent = EventSummary & EventDetails;

export interface User {
  id: string;
  authSubject: string;
  email: string;
  createdAt: Instant;
  deletionRequestedAt: Instant | null;
}

export interface Reaction {
  id: string;
  userId: string;
  eventId: string;
  kind: ReactionKind;
  createdAt: Instant;
}

/** The part of Preferences that a person sets directly. */
export interface Choices {
  categories: Category[];
  neighborhoodIds: string[];
  followedVenueIds: string[];
  avoidedVenueIds: string[];
}

export interface Preferences extends Choices {
  userId: string;
  tasteText: string;
  /** Terms, as `terms.ts` spells them. */
  parsedBoosts: string[];
  parsedBlocks: string[];
  parseStatus: ParseStatus;
  updatedAt: Instant;
}

export interface Filter {
  categories: Category[];
  neighborhoodIds: string[];
  freeOnly: boolean;
  dateRange: DateRange | null;
}

export interface SavedFilter extends Filter {
  id: string;
  userId: string;
  name: string;
  isDefault: boolean;
}

export interface CalendarLink {
  id: string;
  userId: string;
  eventId: string;
  /** A device's calendar ids mean nothing on another device. */
  installationId: string;
  deviceEventId: string;
  occurrenceAt: Instant;
}

export interface MatchScore {
  userId: string;
  eventId: string;
  score: number;
  computedAt: Instant;
}

export interface NotificationPrefs {
  userId: string;
  enabled: boolean;
  dailyCap: number;
  quietStart: ClockTime;
  quietEnd: ClockTime;
}

export interface PushToken {
  userId: string;
  token: string;
  platform: Platform;
  updatedAt: Instant;
}

export interface Invite {
  id: string;
  inviterId: string;
  token: string;
  createdAt: Instant;
  acceptedByUserId: string | null;
  acceptedAt: Instant | null;
}

export interface SentNotification {
  id: string;
  userId: string;
  eventId: string;
  sentAt: Instant;
}
