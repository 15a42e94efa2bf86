import type { Source } from '@arts-events/collector/catalog/catalog';
import { createRecorder } from '@arts-events/collector/fetch/record';
import { createReplayNetwork } from '@arts-events/collector/fetch/replay';
import { dateAt } from '@arts-events/domain/time';
import { Command, Option } from 'commander';
import type { CollectResult } from '../collection/collect';
import { readDueSources, whyOff } from '../collection/due';
import { count } from '../collection/progress';
import { type Context, withContext } from '../context';
import { OperatorError } from '../errors';
import { type Flags, readSettings } from '../settings';
import { dataDirOption, nowOption } from './options';
import { printLine } from './terminal';

interface CollectFlags extends Flags {
  record?: string;
  replay?: string;
  due?: boolean;
  refresh?: boolean;
}

async function chooseSources(
  context: Context,
  ids: string[],
  flags: CollectFlags,
): Promise<Source[]> {
  const { sources } = context.region;
  const unknown = ids.find((id) => !sources.some((source) => source.id === id));
  if (unknown)
    throw new OperatorError(`No source is named "${unknown}". "arts-events sources" lists them.`);
  const candidates = flags.due ? await readDueSources(context) : sources;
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

async function run(context: Context, ids: string[], flags: CollectFlags): Promise<void> {
  // Loaded on demand, so that a serving process holds no HTTP client or image library.
  const { createLiveNetwork } = await import('@arts-events/collector/fetch/live');
  const { collect } = await import('../collection/collect');
  const { clock, settings } = context;
  const sources = await chooseSources(context, ids, flags);
  const direct = flags.replay
    ? await createReplayNetwork(flags.replay, clock())
    : createLiveNetwork({ clock, env: process.env, contactUrl: settings.publicUrl });
  const recorder = flags.record ? await createRecorder(direct, flags.record) : null;
  if (sources.length > 0) printLine(`Collecting from ${count(sources.length, 'source')}…`);
  try {
    const result = await collect(context, {
      sources,
      network: recorder?.network ?? direct,
      imageNetwork: direct,
      isScheduled: flags.due,
      isRefresh: flags.refresh,
      report: printLine,
    });
    if (sources.length > 0 || result.changedEventCount > 0 || !flags.due) {
      await summarize(context, result, sources.length - result.checks.size);
    }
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
  .action((ids: string[], flags: CollectFlags) =>
    withContext(readSettings(flags), (context) => run(context, ids, flags)),
  );
