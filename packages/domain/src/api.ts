/** The bodies that the server answers with. Request bodies are in `schemas.ts`. */
import type { FeedEntry } from './feed/arrange';
import type { FeedEvent } from './feed/response';
import type { Band } from './ranking/score';
import type {
  ArtsEvent,
  CalendarDate,
  CalendarLink,
  EventDetails,
  EventSummary,
  Instant,
  Reaction,
  User,
  Venue,
} from './records';

export const FEED_PAGE_DAYS = 14;
export const APP_SCHEME = 'artsevents';
export const OAUTH_CLIENT_ID = 'arts-events-app';
/** Where the server mounts the web build, clear of the API's paths. */
export const WEB_APP_PATH = '/app';
/** The app's route that the sign-in page returns to. */
export const SIGNED_IN_ROUTE = 'signed-in';

export interface ErrorResponse {
  /** A sentence that can be shown to a person as it is. */
  message: string;
}

export interface ConfigResponse {
  /** The server's clock. */
  now: Instant;
  /** Is that clock set to another time than the real one? The app then follows it. */
  isClockShifted: boolean;
  /** Are the events made up? */
  isSample: boolean;
  /** Venues that have yielded events. */
  venueCount: number;
  /** Why there are no events at all, if there are none. */
  emptyReason: 'collecting' | 'unreachable' | null;
  /** The address that shared links start with. */
  publicUrl: string;
  /** A tile server for the web map, if the operator names one. */
  tileUrl: string | null;
  /** The line that those tiles' license asks for, as plain text. */
  tileCredit: string | null;
}

/** A guest's entries have no score, band or reason. */
export interface FeedResponseEntry {
  /** That day's starts. Left out where they are just the event's `startsAt`. */
  times?: Instant[];
  score?: number;
  band?: Band;
  reason?: string;
}

export interface FeedResponseDay {
  date: CalendarDate;
  events: (FeedResponseEntry & { event: FeedEvent })[];
  /** These recur day after day, so each is given once, in `runs`. */
  runningNow: (FeedResponseEntry & { eventId: string })[];
}

export interface FeedResponse {
  today: CalendarDate;
  /** The `from` of the next page that has events, or null after the last. */
  nextFrom: CalendarDate | null;
  /** The last day with any event. */
  catalogEnds: CalendarDate | null;
  days: FeedResponseDay[];
  runs: FeedEvent[];
}

/** By event id, for the same days as a feed page. */
export type FeedDetailsResponse = Record<string, EventDetails>;

export interface EventResponse {
  event: ArtsEvent;
  venue: Venue;
}

export interface VenueResponse {
  venue: Venue;
  events: EventSummary[];
  lastCheckedAt: Instant | null;
}

export interface SearchResponse {
  events: EventSummary[];
  venues: Venue[];
}

export interface MapResponse {
  date: CalendarDate;
  pins: { venue: Venue; entries: Pick<FeedEntry, 'event' | 'times'>[] }[];
}

export interface MeResponse {
  user: User;
  /** False until onboarding is finished or skipped. */
  hasPreferences: boolean;
}

export interface SessionResponse extends MeResponse {
  token: string;
  /** What became of the invite that came with a sign-up. */
  invite: 'accepted' | 'expired' | null;
}

export type ReactionWithEvent = Reaction & { event: EventSummary };
export type CalendarLinkWithEvent = CalendarLink & { event: EventSummary };

export interface InviteResponse {
  url: string;
  expiresAt: Instant;
}

export interface InvitesResponse {
  joinedCount: number;
}

export interface Alert {
  id: string;
  eventId: string;
  title: string;
  body: string;
}
