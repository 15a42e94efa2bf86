import {
  type Catalog,
  type CatalogVenue,
  EVIDENCE_LEVELS,
} from '@arts-events/collector/catalog/catalog';
import { loadCatalog } from '@arts-events/collector/catalog/load';
import { REGIONS, VENUE_KINDS } from '@arts-events/domain/records';
import { clockTimeAt, dateAt } from '@arts-events/domain/time';
import { Command } from 'commander';
import {
  evidenceByVenue,
  readSourceRows,
  regionsOfVenues,
  type SourceRow,
} from '../collection/coverage';
import { count, describeTrouble } from '../collection/progress';
import { withContext } from '../context';
import { type Flags, readSettings } from '../settings';
import { dataDirOption } from './options';
import { printJson, printLine, printTable } from './terminal';

function healthRow({ id, evidence, health }: SourceRow): string[] {
  const { status, offReason, lastSuccessAt, listingCount, flags = [], error = null } = health;
  return [
    id,
    evidence,
    lastSuccessAt ? `${dateAt(lastSuccessAt)} ${clockTimeAt(lastSuccessAt)}` : 'never',
    String(listingCount ?? ''),
    offReason ? `off (${offReason})` : describeTrouble({ flags, error }) || status,
  ];
}

function printCoverage(catalog: Catalog): void {
  const regions = regionsOfVenues(catalog);
  const evidence = evidenceByVenue(catalog);
  const row = (label: string, isCounted: (venue: CatalogVenue) => boolean) => {
    const venues = catalog.venues.filter(isCounted);
    const byRegion = REGIONS.map(
      (region) => venues.filter(({ id }) => regions.get(id) === region).length,
    );
    return [label, ...byRegion, venues.length].map(String);
  };
  printLine('Venues with a source that is on by default');
  printTable([
    ['', ...REGIONS, 'All'],
    ...VENUE_KINDS.map((kind) =>
      row(kind, (venue) => venue.kind === kind && evidence.has(venue.id)),
    ),
    row('all kinds', ({ id }) => evidence.has(id)),
    [],
    ...EVIDENCE_LEVELS.map((level) => row(level, ({ id }) => evidence.get(id) === level)),
    row('no such source', ({ id }) => !evidence.has(id)),
  ]);
}

function printSources(rows: SourceRow[], catalog: Catalog): void {
  printTable([
    ['Source', 'Evidence', 'Last success', 'Listings', 'Health'],
    ...rows.map(healthRow),
  ]);
  printLine('');
  printCoverage(catalog);
  printLine('');
  const statuses = ['ok', 'flagged', 'unchecked', 'off'].map(
    (status) => `${rows.filter(({ health }) => health.status === status).length} ${status}`,
  );
  printLine(`${count(rows.length, 'source')}: ${statuses.join(', ')}`);
}

export const sourcesCommand = new Command('sources')
  .description('show each source’s health, and the coverage of the region')
  .option('--json', 'print a row for each source')
  .addOption(dataDirOption())
  .action(async (flags: Flags & { json?: boolean }) => {
    const settings = readSettings(flags);
    const region = await loadCatalog(settings.catalogDir);
    const rows = await withContext(settings, readSourceRows, { region });
    if (flags.json) printJson(rows);
    else printSources(rows, region);
  });
