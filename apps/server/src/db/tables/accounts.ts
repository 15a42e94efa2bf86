import type { DateRange, Instant, Platform } from '@arts-events/domain/records';

interface UsersTable {
  id: string;
  auth_subject: string;
  /** Lowercase, and unique among the accounts that are not being deleted. */
  email: string;
  password_hash: string;
  created_at: Instant;
  deletion_requested_at: Instant | null;
}

interface SessionsTable {
  token_hash: string;
  user_id: string;
  created_at: Instant;
  /** To within a week. Null until the session is that old. */
  used_at: Instant | null;
}

interface AuthCodesTable {
  code_hash: string;
  user_id: string;
  redirect_uri: string;
  code_challenge: string;
  invite_outcome: 'accepted' | 'expired' | null;
  expires_at: Instant;
}

interface PasswordResetsTable {
  token_hash: string;
  user_id: string;
  expires_at: Instant;
}

/** Counts tries by email, whether or not it has an account, so that a refusal gives nothing away. */
interface AuthAttemptsTable {
  email_hash: string;
  /** What is counted: `reset`, `sign-in`, or `sign-in` with a digest of the network address. */
  purpose: string;
  attempt_count: number;
  expires_at: Instant;
}

interface InvitesTable {
  id: string;
  inviter_id: string;
  token: string;
  created_at: Instant;
  /** Null again once that friend is erased; `accepted_at` keeps the invite used. */
  accepted_by_user_id: string | null;
  accepted_at: Instant | null;
}

export interface SavedFiltersTable {
  user_id: string;
  id: string;
  position: number;
  name: string;
  categories: string;
  neighborhood_ids: string;
  free_only: number;
  date_range: DateRange | null;
  is_default: number;
}

interface CalendarLinksTable {
  user_id: string;
  id: string;
  event_id: string;
  installation_id: string;
  device_event_id: string;
  occurrence_at: Instant;
}

interface NotificationPrefsTable {
  user_id: string;
  enabled: number;
  daily_cap: number;
  quiet_start: string;
  quiet_end: string;
}

interface PushTokensTable {
  /** A digest of the user and the token, which can be too long for an index. */
  id: string;
  user_id: string;
  token: string;
  platform: Platform;
  updated_at: Instant;
}

/** The announced events that every user has been scored against. */
interface ScoredAnnouncementsTable {
  event_id: string;
}

interface MatchScoresTable {
  user_id: string;
  event_id: string;
  score: number;
  computed_at: Instant;
  /** 1 until the alert is sent or dropped. */
  is_held: number;
}

interface SentNotificationsTable {
  id: string;
  user_id: string;
  event_id: string;
  sent_at: Instant;
  /** When a device last collected it. */
  delivered_at: Instant | null;
}

interface AlertOutboxTable {
  push_token_id: string;
  notification_id: string;
  /** The request that it was handed to, which may be repeated. Null while it waits. */
  request_id: string | null;
}

export interface AccountsTables {
  users: UsersTable;
  sessions: SessionsTable;
  auth_codes: AuthCodesTable;
  password_resets: PasswordResetsTable;
  auth_attempts: AuthAttemptsTable;
  invites: InvitesTable;
  saved_filters: SavedFiltersTable;
  calendar_links: CalendarLinksTable;
  notification_prefs: NotificationPrefsTable;
  push_tokens: PushTokensTable;
  scored_announcements: ScoredAnnouncementsTable;
  match_scores: MatchScoresTable;
  sent_notifications: SentNotificationsTable;
  alert_outbox: AlertOutboxTable;
}
