import { failedAs, type Network, siteOf } from '@arts-events/collector/fetch/network';
import { groupBy } from '@arts-events/collector/group-by';
import {
  imageNameOf,
  imagePathOf,
  MAX_IMAGE_BYTES,
  resizeImage,
} from '@arts-events/collector/images/resize';
import type { ImageSource } from '@arts-events/collector/merge/draft';
import { dateAt, DAY_MS, instantOf, MINUTE_MS } from '@arts-events/domain/time';
import PQueue from 'p-queue';
import { inBatches } from './batches';
import { type CollectionContext, whyOff } from './due';
import { parseImage } from './publish';
import { markInputChanged } from './sources';
import { parseEvent } from './store';

const HOSTS_AT_ONCE = 6;
const RETRY_AFTER_MS = 3 * DAY_MS;
/** What is left over is fetched by the next run. */
const TIME_LIMIT_MS = 10 * MINUTE_MS;
const MAX_FAILURES_AT_HOST = 3;

/** Forgets pictures that no event has or waits for, and failures that are due another try. */
export async function dropUnusedImages({ db, clock }: CollectionContext): Promise<void> {
  const stored = await db
    .selectFrom('images')
    .select(['name', 'fetched_at', (eb) => eb('bytes', 'is', null).as('hasFailed')])
    .execute();
  if (stored.length === 0) return;
  const events = await db
    .selectFrom('events')
    .select(['record', 'image'])
    .where('image', 'is not', null)
    .execute();
  const used = new Set(
    events.flatMap((row) => [
      parseEvent(row).imageUrl,
      row.image && imagePathOf(imageNameOf(parseImage(row.image).url)),
    ]),
  );
  const retryBefore = instantOf(+clock() - RETRY_AFTER_MS);
  const unused = stored.filter(
    (row) => !used.has(imagePathOf(row.name)) || (row.hasFailed && row.fetched_at < retryBefore),
  );
  for (const batch of inBatches(unused.map(({ name }) => name))) {
    await db.deleteFrom('images').where('name', 'in', batch).execute();
  }
}

async function readWanted({ db, clock }: CollectionContext): Promise<ImageSource[]> {
  const tried = new Set(
    (await db.selectFrom('images').select('name').execute()).map(({ name }) => name),
  );
  const rows = await db
    .selectFrom('events')
    .select('image')
    .where('last_date', '>=', dateAt(clock()))
    .where('image', 'is not', null)
    .orderBy('last_date')
    .execute();
  const images = rows.flatMap(({ image }) => (image ? parseImage(image) : []));
  const wanted = images.filter(({ url }) => URL.canParse(url) && !tried.has(imageNameOf(url)));
  return [...new Map(wanted.map((image) => [image.url, image])).values()];
}

function saveImage({ db, clock }: CollectionContext, url: string, bytes: Buffer | null) {
  return db.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('images')
      .values({ name: imageNameOf(url), bytes, fetched_at: instantOf(clock()) })
      .onConflict((conflict) => conflict.column('name').doNothing())
      .execute();
    if (bytes) await markInputChanged(transaction);
  });
}

/** Fetches the pictures that published events wait for, soonest first. Answers how many it stored. */
export async function fetchImages(context: CollectionContext, network: Network): Promise<number> {
  const sources = new Map(
    context.region.sources.filter((source) => !whyOff(source)).map((source) => [source.id, source]),
  );
  const deadlineMs = performance.now() + TIME_LIMIT_MS;
  let storedCount = 0;

  async function fetchFromHost(images: ImageSource[]): Promise<void> {
    let failures = 0;
    for (const { url, sourceId } of images) {
      const source = sources.get(sourceId);
      if (failures === MAX_FAILURES_AT_HOST || performance.now() > deadlineMs) return;
      if (!source) continue;
      let bytes: Buffer | null = null;
      try {
        const { body } = await network({ url: source.url, apiKey: null })({
          url,
          maxBytes: MAX_IMAGE_BYTES,
        });
        bytes = await resizeImage(body);
        storedCount += 1;
        failures = 0;
      } catch (error) {
        if (failedAs(error, 'not-captured')) continue;
        if (failedAs(error, 'busy')) return;
        if (failedAs(error, 'unreachable', 'blocked')) failures += 1;
      }
      await saveImage(context, url, bytes);
    }
  }

  const byHost = groupBy(await readWanted(context), ({ url }) => siteOf(url));
  await new PQueue({ concurrency: HOSTS_AT_ONCE }).addAll(
    [...byHost.values()].map((images) => () => fetchFromHost(images)),
  );
  return storedCount;
}
