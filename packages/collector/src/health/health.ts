import type { Instant } from '@arts-events/domain/records';
import { clockTimeAt, DAY_MS, HOUR_MS, instantOf, MINUTE_MS } from '@arts-events/domain/time';
import type { Source } from '../catalog/catalog';
import { describeError, failedAs, FetchError } from '../fetch/network';
import type { Listing } from '../listing';
import { BlockedError } from '../readers/reader';

const CHECK_INTERVAL_MS = 6 * HOUR_MS;
const FIRST_RETRY_MS = 15 * MINUTE_MS;
/** Fewer listings than this make no pattern. */
export const PATTERN_SIZE = 5;
const MAX_PROBLEMS = 20;

export const FLAG_MEANINGS = {
  blocked: 'the site refuses us',
  failing: 'the last check failed',
  silent: 'it answers, but lists nothing to come',
  drop: 'most of its listings vanished at once',
  partial: 'some of its pages were not read',
  'small-hours': 'its times bunch before 5 AM, which suggests a wrong time zone',
};
type HealthFlag = keyof typeof FLAG_MEANINGS;

export interface Health {
  flags: HealthFlag[];
  lastCheckedAt: Instant;
  lastSuccessAt: Instant | null;
  /** Coming listings at the last success. */
  listingCount: number;
  error: string | null;
  /** Entries and pages that could not be read, each named. */
  problems: string[];
  failuresInARow: number;
  /** The site asked us not to come back before this. */
  retryAt: Instant | null;
}

export const isSharpDrop = (missingCount: number, expectedCount: number): boolean =>
  missingCount >= PATTERN_SIZE && missingCount >= expectedCount / 2;

function bunchesInSmallHours(listings: Listing[]): boolean {
  const timed = listings.filter((listing) => listing.timePrecision === 'exact');
  const early = timed.filter((listing) => clockTimeAt(listing.startsAt) < '05:00');
  return early.length >= PATTERN_SIZE && early.length >= timed.length / 3;
}

export function flagsOf(
  listings: Listing[],
  { mayBeEmpty }: Pick<Source, 'mayBeEmpty'>,
  { hasDropped, isPartial }: { hasDropped: boolean; isPartial: boolean },
): HealthFlag[] {
  const flags: HealthFlag[] = [];
  if (listings.length === 0 && !mayBeEmpty) flags.push('silent');
  if (hasDropped) flags.push('drop');
  if (isPartial) flags.push('partial');
  if (bunchesInSmallHours(listings)) flags.push('small-hours');
  return flags;
}

/**
 * Did the check see all that the next one does? If not, what the next adds may be old news. A list
 * that is always cut at the same page is as sound as it will ever be.
 */
export const wasSound = ({ flags }: Health, isCutAlike: boolean): boolean =>
  flags.every((flag) => flag === 'small-hours' || (flag === 'partial' && isCutAlike));

type Success = Pick<Health, 'flags' | 'listingCount' | 'problems'> & { retryAt: Date | null };

export function afterSuccess(now: Date, { problems, retryAt, ...found }: Success): Health {
  return {
    ...found,
    lastCheckedAt: instantOf(now),
    lastSuccessAt: instantOf(now),
    error: null,
    problems: problems.slice(0, MAX_PROBLEMS),
    failuresInARow: 0,
    retryAt: retryAt && instantOf(retryAt),
  };
}

export function afterFailure(now: Date, error: unknown, before: Health | undefined): Health {
  const retryAt = error instanceof FetchError ? error.retryAt : null;
  return {
    flags: [error instanceof BlockedError || failedAs(error, 'blocked') ? 'blocked' : 'failing'],
    listingCount: before?.listingCount ?? 0,
    lastCheckedAt: instantOf(now),
    lastSuccessAt: before?.lastSuccessAt ?? null,
    error: describeError(error),
    problems: [],
    failuresInARow: (before?.failuresInARow ?? 0) + 1,
    retryAt: retryAt && instantOf(retryAt),
  };
}

function waitMs({ flags, failuresInARow }: Health): number {
  if (flags.includes('blocked') || flags.includes('silent')) return DAY_MS;
  if (failuresInARow === 0) return CHECK_INTERVAL_MS;
  return Math.min(FIRST_RETRY_MS * 2 ** (failuresInARow - 1), DAY_MS);
}

export function nextCheckAt(health: Health): Instant {
  const usual = instantOf(Date.parse(health.lastCheckedAt) + waitMs(health));
  return health.retryAt && health.retryAt > usual ? health.retryAt : usual;
}
