import type { Source } from '@arts-events/collector/catalog/catalog';
import { nextCheckAt } from '@arts-events/collector/health/health';
import { entryDigestOf } from '@arts-events/collector/source/state';
import { HOUR_MS, instantOf } from '@arts-events/domain/time';
import type { Context } from '../context';
import { readSummaries, type SourceSummary } from './sources';

export type CollectionContext = Pick<Context, 'db' | 'clock' | 'log' | 'region'>;

/** Why a source is not fetched, or null if it is. */
export function whyOff({ enabled, note, apiKey }: Source, env = process.env): string | null {
  if (!enabled) return note ?? 'paused in the catalog';
  return apiKey && !env[apiKey.variable] ? `needs a key in ${apiKey.variable}` : null;
}

export function isDue(source: Source, summary: SourceSummary | undefined, now: Date): boolean {
  if (summary?.entryDigest !== entryDigestOf(source)) return true;
  const wasClockAhead = summary.health.lastCheckedAt > instantOf(+now + HOUR_MS);
  return wasClockAhead || nextCheckAt(summary.health) <= instantOf(now);
}

export async function readDueSources({ db, clock, region }: CollectionContext): Promise<Source[]> {
  const summaries = await readSummaries(db);
  return region.sources.filter(
    (source) => !whyOff(source) && isDue(source, summaries.get(source.id), clock()),
  );
}
