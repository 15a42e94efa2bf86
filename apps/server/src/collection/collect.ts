import { setTimeout as sleep } from 'node:timers/promises';
import type { Source } from '@arts-events/collector/catalog/catalog';
import { type Network, siteOf } from '@arts-events/collector/fetch/network';
import { groupBy } from '@arts-events/collector/group-by';
import { createPreparer } from '@arts-events/collector/merge/prepare';
import {
  type Checked,
  checkSource,
  type Collector,
} from '@arts-events/collector/source/check-source';
import { instantOf } from '@arts-events/domain/time';
import PQueue from 'p-queue';
import { withLease } from '../jobs/lease';
import { type CollectionContext, isDue } from './due';
import { dropUnusedImages, fetchImages } from './images';
import { describeCheck } from './progress';
import { Publisher } from './publish';
import { readSummaries, type SourceSummary, updateSource } from './sources';

const SITES_AT_ONCE = 32;
/** Their requests still take turns. */
const SOURCES_AT_A_SITE = 8;
/** Short, since a run that follows a crash waits this long for the dead process's sources. */
const LEASE_MS = 20_000;
const LEASE_POLL_MS = 250;
/** A slow source does not hold back the others' events for longer than this. */
const PUBLISH_EVERY_MS = 15_000;

export interface CollectOptions {
  sources: Source[];
  network: Network;
  /** Where pictures come from, if not from `network`. */
  imageNetwork?: Network;
  /** Leave alone the sources whose time has not come. */
  isScheduled?: boolean;
  isRefresh?: boolean;
  /** Takes a line of progress, which may hold outside text. */
  report(line: string): void;
}

export interface CollectResult {
  /** By source. Those that were skipped are absent. */
  checks: Map<string, Pick<Checked, 'parsedPageCount'> & SourceSummary>;
  changedEventCount: number;
  imageCount: number;
}

interface Run extends CollectOptions {
  context: CollectionContext;
  collector: Collector;
  /** As they stood when the run began. */
  summaries: Map<string, SourceSummary>;
}

async function checkIfStillWanted(source: Source, run: Run): Promise<Checked | null> {
  const { db, clock } = run.context;
  const summary = (await readSummaries(db, [source.id])).get(source.id);
  const wasCheckedMeanwhile =
    summary?.health.lastCheckedAt !== run.summaries.get(source.id)?.health.lastCheckedAt;
  if (wasCheckedMeanwhile || (run.isScheduled && !isDue(source, summary, clock()))) return null;
  const retryAt = summary?.health.retryAt;
  if (retryAt && retryAt > instantOf(clock())) {
    run.report(`${source.id}: not fetched, since the site asked us to wait until ${retryAt}`);
    return null;
  }
  return updateSource(db, source.id, (stored) => checkSource(source, stored, run.collector));
}

/**
 * One worker at a time visits a site. This waits out another's lease, and its work then finds the
 * sources checked, unless that worker died.
 */
async function visitSite(context: CollectionContext, site: string, work: () => Promise<unknown[]>) {
  while (!(await withLease(context, `site:${site}`, work, LEASE_MS))) await sleep(LEASE_POLL_MS);
}

/** Publishes now and then until `work` ends, and once more after it. */
async function publishDuring<Result>(
  work: Promise<Result>,
  publisher: Publisher,
  isForced?: boolean,
): Promise<Result> {
  const ended = work.then(() => true);
  const waited = () => sleep(PUBLISH_EVERY_MS, false, { ref: false });
  while (!(await Promise.race([ended, waited()]))) await publisher.publish();
  await publisher.publish({ isForced });
  return work;
}

/** One collection run: checks the sources, publishes their events, and only then fetches pictures. */
export async function collect(
  context: CollectionContext,
  options: CollectOptions,
): Promise<CollectResult> {
  const { db, clock, region } = context;
  const { sources, network, imageNetwork = network, report, isRefresh = false } = options;
  const prepare = createPreparer(region);
  const collector = { network, clock, venues: region.venues, prepare, isRefresh };
  const run = { ...options, context, collector, summaries: await readSummaries(db) };
  const publisher = new Publisher({ db, clock, region, prepare, report });

  const checks: CollectResult['checks'] = new Map();
  let doneCount = 0;
  async function check(source: Source): Promise<void> {
    const checked = await checkIfStillWanted(source, run);
    doneCount += 1;
    if (!checked) return;
    const {
      parsedPageCount,
      state: { entryDigest, health },
    } = checked;
    checks.set(source.id, { parsedPageCount, entryDigest, health });
    for (const line of describeCheck(`[${doneCount}/${sources.length}] ${source.id}`, checked))
      report(line);
  }
  const tasks = [...groupBy(sources, ({ url }) => siteOf(url))].map(
    ([site, ofSite]) =>
      () =>
        visitSite(context, site, () =>
          new PQueue({ concurrency: SOURCES_AT_A_SITE }).addAll(
            ofSite.map((source) => () => check(source)),
          ),
        ),
  );
  const queue = new PQueue({ concurrency: SITES_AT_ONCE });
  try {
    await publishDuring(queue.addAll(tasks), publisher, isRefresh);
  } finally {
    queue.clear();
  }

  const picturing = withLease(
    context,
    'images',
    async () => {
      await dropUnusedImages(context);
      return fetchImages(context, imageNetwork);
    },
    LEASE_MS,
  );
  const imageCount = (await publishDuring(picturing, publisher)) ?? 0;
  return { checks, changedEventCount: publisher.writtenIds.size, imageCount };
}
