import { NO_STATS } from '@arts-events/domain/ranking/stats';
import { dateAt } from '@arts-events/domain/time';
import type { Context } from '../context';
import { countReactions, type CrowdCounts } from '../ranking/crowd';
import { statsOf } from '../ranking/stats';
import { NO_CONTENTS, updateContents } from './contents';
import { type Outlook, outlookOf } from './outlook';
import { type Places, placesOf } from './places';
import { CatalogSnapshot } from './snapshot';

/** How long another process's write to the events can go unseen. */
const MAX_AGE_MS = 2000;
/** Feature counts hardly move until this share of the events has changed. */
const STATS_DRIFT = 0.05;

/** The events in memory, following the database's revision. */
export class LiveCatalog {
  readonly places: Places;
  private contents = NO_CONTENTS;
  private crowd: CrowdCounts | undefined;
  private stats = { value: NO_STATS, readCount: 0 };
  private snapshot: CatalogSnapshot | undefined;
  private checkedAtMs = -Infinity;
  private lastUpdate: Promise<unknown> = Promise.resolve();

  constructor(private readonly context: Pick<Context, 'db' | 'clock' | 'log' | 'region'>) {
    this.places = placesOf(context.region);
  }

  /** At most a moment old. While the database is away, the last good snapshot. */
  async current(): Promise<CatalogSnapshot> {
    const { snapshot } = this;
    if (!snapshot) return this.refresh();
    if (performance.now() - this.checkedAtMs < MAX_AGE_MS) return snapshot;
    // Only this caller waits for the check.
    this.checkedAtMs = Infinity;
    return this.refresh().catch((err: unknown) => {
      this.context.log.warn({ err }, 'Serving the events as they were last read');
      return snapshot;
    });
  }

  /** The current snapshot as it looks now, for feeds and ranking. */
  async outlook(): Promise<Outlook> {
    return outlookOf(await this.current(), this.context.clock());
  }

  /** Holds every write that was committed before the call. */
  refresh(): Promise<CatalogSnapshot> {
    return this.queueUpdate();
  }

  /** Other people's reactions count from here on, and not one by one, so that feeds hold still. */
  async recountCrowd(): Promise<CatalogSnapshot> {
    return this.queueUpdate(await countReactions(this.context.db));
  }

  private queueUpdate(recounted?: CrowdCounts): Promise<CatalogSnapshot> {
    const update = () =>
      this.update(recounted).finally(() => (this.checkedAtMs = performance.now()));
    const updated = this.lastUpdate.then(update, update);
    this.lastUpdate = updated;
    return updated;
  }

  private async update(recounted: CrowdCounts | undefined): Promise<CatalogSnapshot> {
    const { db, clock } = this.context;
    const contents = await updateContents(db, this.contents);
    const crowd = recounted ?? this.crowd ?? (await countReactions(db));
    if (this.snapshot && contents === this.contents && crowd === this.crowd) return this.snapshot;

    const drift = contents.readCount - this.stats.readCount;
    if (crowd !== this.crowd || drift > STATS_DRIFT * this.stats.value.eventCount) {
      this.stats = {
        value: statsOf(contents, crowd, dateAt(clock())),
        readCount: contents.readCount,
      };
    }
    [this.contents, this.crowd] = [contents, crowd];
    return (this.snapshot = new CatalogSnapshot(contents, this.places, this.stats.value));
  }
}
