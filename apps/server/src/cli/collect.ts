import type { Source } from '@arts-events/collector/catalog/catalog';
import { loadCatalog } from '@arts-events/collector/catalog/load';
import { createLiveNetwork } from '@arts-events/collector/fetch/live';
import { createRecorder } from '@arts-events/collector/fetch/record';
import { createReplayNetwork } from '@arts-events/collector/fetch/replay';
import { dateAt } from '@arts-events/domain/time';
import { Command, Option } from 'commander';
import { collect, type CollectOptions, type CollectResult } from '../collection/collect';
import { readDueSources, whyOff } from '../collection/due';
import { count } from '../collection/progress';
import { type Context, withContext } from '../context';
import { OperatorError } from '../errors';
import { clockOf, type Flags, readSettings } from '../settings';
import { dataDirOption, nowOption } from './options';
import { printLine } from './terminal';

interface CollectFlags extends Flags {
  record?: string;
  replay?: string;
  due?: boolean;
  refresh?: boolean;
}

type Ways = Pick<CollectOptions, 'network' | 'imageNetwork'>;

async function chooseSources(
  context: Context,
  ids: string[],
  flags: CollectFlags,
): Promise<Source[]> {
  const candidates = flags.due ? await readDueSources(context) : context.region.sources;
  return candidates.filter((source) => {
    const isNamed = ids.includes(source.id);
    if (ids.length > 0 && !isNamed) return false;
    // A replay asks no one, so a source that is off can be tried on one by name.
    const reason = flags.replay && isNamed ? null : whyOff(source);
    if (reason && (isNamed || source.enabled)) printLine(`${source.id}: off, ${reason}`);
    return reason === null;
  });
}

async function summarize(
  { db, clock }: Context,
  result: CollectResult,
  skippedCount: number,
): Promise<void> {
  const { checks, changedEventCount, imageCount } = result;
  const failedCount = [...checks.values()].filter(({ health }) => health.error).length;
  const { eventCount } = await db
    .selectFrom('events')
    .select((eb) => eb.fn.countAll<number>().as('eventCount'))
    .where('last_date', '>=', dateAt(clock()))
    .executeTakeFirstOrThrow();
  printLine(
    `Read ${count(checks.size - failedCount, 'source')}; ${failedCount} failed and ${skippedCount} skipped. ` +
      `${count(changedEventCount, 'event')} changed, of ${eventCount} to come; ${count(imageCount, 'new picture')}.`,
  );
  if (failedCount > 0 && failedCount === checks.size) {
    process.exitCode = 1;
    if (eventCount === 0)
      printLine('No source could be read. To try the app without a network, run "npm run demo".');
  }
}

async function run(context: Context, sources: Source[], ways: Ways, flags: CollectFlags) {
  if (sources.length > 0) printLine(`Collecting from ${count(sources.length, 'source')}…`);
  const result = await collect(context, {
    ...ways,
    sources,
    isScheduled: flags.due,
    isRefresh: flags.refresh,
    report: printLine,
  });
  if (sources.length > 0 || result.changedEventCount > 0 || !flags.due) {
    await summarize(context, result, sources.length - result.checks.size);
  }
}

/** The database is opened last, so that a mistake in the command leaves nothing behind. */
async function start(ids: string[], flags: CollectFlags): Promise<void> {
  const settings = readSettings(flags);
  const clock = clockOf(settings);
  const region = await loadCatalog(settings.catalogDir);
  const unknown = ids.find((id) => !region.sources.some((source) => source.id === id));
  if (unknown)
    throw new OperatorError(`No source is named "${unknown}". "arts-events sources" lists them.`);
  const direct = flags.replay
    ? await createReplayNetwork(flags.replay, clock())
    : createLiveNetwork({ clock, env: process.env, contactUrl: settings.publicUrl });
  const recorder = flags.record ? await createRecorder(direct, flags.record) : null;
  const ways = { network: recorder?.network ?? direct, imageNetwork: direct };
  try {
    await withContext(
      settings,
      async (context) => run(context, await chooseSources(context, ids, flags), ways, flags),
      { region },
    );
  } finally {
    await recorder?.save();
  }
}

export const collectCommand = new Command('collect')
  .description('fetch the sources once and publish their events')
  .argument('[source...]', 'the ids of the sources to fetch (default: all that are on)')
  .addOption(dataDirOption())
  .addOption(
    new Option('--record <dir>', 'save every page, with a manifest to replay').conflicts('replay'),
  )
  .option('--replay <manifest>', 'answer from saved pages, and make no request')
  .option('--due', 'fetch only the sources whose time has come')
  .option('--refresh', 'read every page again, even one that has not changed')
  .addOption(nowOption())
  .action(start);
