import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadCatalog } from '@arts-events/collector/catalog/load';
import { writeCatalog } from '@arts-events/collector/catalog/testing/write-catalog';
import { createLiveNetwork } from '@arts-events/collector/fetch/live';
import { startSite } from '@arts-events/collector/fetch/testing/site';
import { addDays, clockTimeAt, dateAt, zonedInstant } from '@arts-events/domain/time';
import { onTestFinished } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { collect } from '../collect';
import { readSummaries } from '../sources';
import { parseEvent } from '../store';

export const FEED = '/events.ics';
export const VENUES = [
  { id: 'corner-club', name: 'Corner Club' },
  { id: 'north-gallery', name: 'North Gallery', kind: 'gallery' },
];

/** Day 0 is 1 March 2027, so that the clocks change on day 13. */
export const day = (number) => addDays('2027-03-01', number);

export function makeFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'arts-collect-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const show = (title, on, rest = {}) => ({ uid: title, title, on, at: '20:00', ...rest });

/** A feed of `show`s. `lines` adds properties to one. */
export function calendar(shows) {
  const events = shows.flatMap(
    ({ uid, title, on, at, description = 'Live music.', lines = [] }) => [
      'BEGIN:VEVENT',
      `UID:${uid}`,
      `SUMMARY:${title}`,
      `DESCRIPTION:${description}`,
      `DTSTART;TZID=America/New_York:${day(on).replaceAll('-', '')}T${at.replace(':', '')}00`,
      ...lines,
      'END:VEVENT',
    ],
  );
  const body = ['BEGIN:VCALENDAR', 'VERSION:2.0', ...events, 'END:VCALENDAR', ''].join('\r\n');
  return { headers: { 'content-type': 'text/calendar' }, body };
}

export const page = (html) => ({
  headers: { 'content-type': 'text/html; charset=utf-8' },
  body: `<!doctype html><html><head><title>Corner Club</title></head><body>${html}</body></html>`,
});

export const markup = (data) =>
  page(
    `<script type="application/ld+json">${JSON.stringify([data].flat().map((one) => ({ '@context': 'https://schema.org', '@type': 'MusicEvent', ...one })))}</script>`,
  );

export const timesOf = ({ occurrences }) =>
  occurrences.map((start) => `${dateAt(start)} ${clockTimeAt(start)}`);

/**
 * A server, and a loopback site for each source. `sources` maps an id to its catalog fields, with
 * `path` for its address on the site.
 */
export async function startTown(sources = { club: {} }) {
  const sites = {};
  for (const id of Object.keys(sources)) {
    sites[id] = await startSite();
    onTestFinished(sites[id].close);
  }
  const server = await startTestServer({ region: { venues: VENUES } });
  onTestFinished(server.close);
  const { db, context } = server;
  const folder = makeFolder();
  const catalog = {
    venues: VENUES,
    corrections: [],
    sources: Object.entries(sources).map(([id, { path = FEED, ...fields }]) => ({
      id,
      url: sites[id].origin + path,
      ...fields,
    })),
  };

  /** Collects on that day, and answers the result with its lines of progress. */
  async function collectOn(number, { at = '09:00', timeoutMs, ...options } = {}) {
    server.setNow(zonedInstant(day(number), at));
    const region = await loadCatalog(writeCatalog(folder, catalog));
    const lines = [];
    const network = createLiveNetwork({ clock: context.clock, timeoutMs });
    const report = (line) => lines.push(line);
    const result = await collect(
      { ...context, region },
      { sources: region.sources, network, report, ...options },
    );
    await context.catalog.refresh();
    return { ...result, output: lines.join('\n') };
  }

  async function events() {
    const rows = await db.selectFrom('events').selectAll().execute();
    return rows
      .map((row) => ({ ...parseEvent(row), announcedAt: row.announced_at }))
      .sort((a, b) => a.startsAt.localeCompare(b.startsAt) || a.title.localeCompare(b.title));
  }

  return {
    server,
    db,
    sites,
    catalog,
    collectOn,
    events,
    event: async (title) => (await events()).find((event) => event.title.startsWith(title)),
    list: (shows, id = 'club') => void (sites[id].pages[FEED] = calendar(shows)),
    health: async (id = 'club') => (await readSummaries(db)).get(id).health,
  };
}
