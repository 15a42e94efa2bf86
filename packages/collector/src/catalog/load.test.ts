import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createPlacer } from '../place/place';
import { loadCatalog } from './load';
import { writeCatalog } from './testing/write-catalog';

function catalogWith(contents) {
  const directory = mkdtempSync(join(tmpdir(), 'catalog-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return writeCatalog(directory, contents);
}
const source = { id: 'club', url: 'https://venue.example/events' };

it.each([
  [
    { venues: [{ id: 'a' }, { id: 'a' }] },
    /venues\.yaml, line 9, "a": an earlier entry has the same id/,
  ],
  [
    { venues: [{ id: 'a', neighborhood: 'shwa' }] },
    /venues\.yaml, line 1, "a": neighborhoods\.yaml has no "shwa"/,
  ],
  [{ venues: [{ id: 'a', lat: 'north' }] }, /"a": lat must be a `number`/],
  [{ venues: [{ id: 'a', alias: ['b'] }] }, /"a": has no field named alias/],
  [{ venues: [{ id: 'a', tags: ['jaz'] }] }, /"a": .*jaz.* is not a tag/],
  [
    { sources: [{ ...source, venue: 'nowhere' }] },
    /sources\.yaml, line 1, "club": venues\.yaml has no "nowhere"/,
  ],
  [{ sources: [{ ...source, url: 'file:///etc/hosts' }] }, /url must start with http/],
  [{ sources: [{ ...source, reader: 'magic' }] }, /there is no reader "magic"/],
  [{ sources: [{ ...source, skipTitles: '(' }] }, /skipTitles is not a valid regular expression/],
  [
    { corrections: [{ id: 'abc', set: { startsAt: '2027-03-05 20:00' } }] },
    /must be a time with its offset/,
  ],
  [{ corrections: [{ id: 'abc' }] }, /needs "remove: true" or fields under "set"/],
])('refuses %j, naming the file and entry', async (contents, message) => {
  await expect(loadCatalog(catalogWith(contents))).rejects.toThrow(message);
});

it('reads a file saved on Windows as it reads a clean one', async () => {
  const directory = catalogWith({ sources: [source] });
  const clean = await loadCatalog(directory);
  const path = join(directory, 'venues.yaml');
  writeFileSync(path, `\uFEFF${readFileSync(path, 'utf8').replaceAll('\n', '\r\n')}`);
  expect(await loadCatalog(directory)).toEqual(clean);
});

it('names the line of a syntax error, and a missing folder', async () => {
  const directory = catalogWith({});
  writeFileSync(join(directory, 'sources.yaml'), '- id: a\n\turl: b\n');
  await expect(loadCatalog(directory)).rejects.toThrow(/sources\.yaml: .* at line 2/);
  await expect(loadCatalog(join(directory, 'absent'))).rejects.toThrow(
    /neighborhoods\.yaml cannot be read/,
  );
});

describe('the DC-area catalog', async () => {
  const { venues, sources } = await loadCatalog(
    fileURLToPath(new URL('../../../../catalog', import.meta.url)),
  );

  it('has a source that is on by default for every venue', () => {
    const served = new Set(
      sources
        .filter(({ enabled, apiKey }) => enabled && !apiKey)
        .flatMap(({ venueIds }) => venueIds),
    );
    expect(venues.filter(({ id }) => !served.has(id))).toEqual([]);
  });

  it('names the evidence for every source that claims some', () => {
    expect(sources.filter(({ evidence, basis }) => evidence !== 'discovered' && !basis)).toEqual(
      [],
    );
  });

  it('places a listing that gives any name or alias at that venue', () => {
    const place = createPlacer({ venues });
    const calendar = { homeVenueId: null, venueIds: [], role: 'calendar' };
    const misplaced = venues.flatMap(({ id, name, aliases }) =>
      [name, ...aliases].filter((one) => place({ place: { name: one } }, calendar)?.id !== id),
    );
    expect(misplaced).toEqual([]);
  });

  it('has every venue inside the region', () => {
    expect(
      venues.filter(({ lat, lon }) => lat < 38.5 || lat > 39.4 || lon < -78 || lon > -76.6),
    ).toEqual([]);
  });
});
