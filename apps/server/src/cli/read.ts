import { basename } from 'node:path';
import { createLiveNetwork } from '@arts-events/collector/fetch/live';
import type { Listing } from '@arts-events/collector/listing';
import { firstRequest, readResponse } from '@arts-events/collector/readers/read';
import type { ReadContext, SourceResponse } from '@arts-events/collector/readers/reader';
import { scheduleOf } from '@arts-events/collector/source/tracked';
import { formatTimes } from '@arts-events/domain/display';
import { lastDateOf } from '@arts-events/domain/schedule';
import { dateAt, REGION_ZONE } from '@arts-events/domain/time';
import { Command } from 'commander';
import { count } from '../collection/progress';
import { OperatorError, readNamedFile } from '../errors';
import { clockOf, readSettings } from '../settings';
import { nowOption } from './options';
import { printJson, printLine, printTable } from './terminal';

interface ReadFlags {
  url?: string;
  json?: boolean;
  now?: string;
}

async function load(
  target: string,
  { url }: ReadFlags,
  context: ReadContext,
): Promise<SourceResponse> {
  if (/^(?:https?|webcal):\/\//i.test(target)) {
    if (!URL.canParse(target)) throw new OperatorError(`${target} is not a whole address.`);
    const address = target.replace(/^webcal/i, 'https');
    const fetch = createLiveNetwork({ clock: () => context.now })({ url: address, apiKey: null });
    return fetch(firstRequest(address, null, context));
  }
  if (url !== undefined && !URL.canParse(url))
    throw new OperatorError('--url must be a whole address, such as https://example.org/events');
  const body = readNamedFile(target);
  return {
    body,
    contentType: '',
    url: url ?? `https://saved.invalid/${encodeURIComponent(basename(target))}`,
  };
}

function rowOf(listing: Listing): string[] {
  const schedule = scheduleOf(listing);
  const [date, lastDate] = [dateAt(listing.startsAt), lastDateOf(schedule)];
  const notes = [
    lastDate > date && `through ${lastDate}`,
    schedule.occurrences.length > 1 && count(schedule.occurrences.length, 'showing'),
    listing.place?.name,
    listing.priceText,
    listing.isCancelled && 'cancelled',
    listing.isSoldOut && 'sold out',
  ].filter(Boolean);
  const time = formatTimes([schedule.startsAt], listing.timePrecision);
  return [date, time, notes.length > 0 ? `${listing.title} (${notes.join('; ')})` : listing.title];
}

async function read(target: string, flags: ReadFlags): Promise<void> {
  const clock = clockOf(readSettings({ now: flags.now }));
  const context = { now: clock(), timeZone: REGION_ZONE };
  const reading = readResponse(await load(target, flags, context), context);
  if (flags.json) return printJson(reading);
  printTable(reading.listings.toSorted((a, b) => +a.startsAt - +b.startsAt).map(rowOf));
  printLine(
    `${count(reading.listings.length, 'listing')}, by the "${reading.reader}" reader. Times are New York's.`,
  );
  if (reading.nextUrl) printLine(`The next page is ${reading.nextUrl}`);
  for (const problem of reading.problems) printLine(`Not read: ${problem}`);
}

export const readCommand = new Command('read')
  .description('show what a page yields, and through which reader; stores nothing')
  .argument('<file-or-url>', 'a saved page, or its address')
  .option(
    '--url <url>',
    'the address that a saved page came from, for its links and its site’s recipe',
  )
  .option('--json', 'print the listings in full')
  .addOption(nowOption())
  .action(read);
