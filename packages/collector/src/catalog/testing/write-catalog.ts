import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { stringify } from 'yaml';

const NEIGHBORHOODS = [
  { id: 'shaw', name: 'Shaw', region: 'DC' },
  { id: 'vienna', name: 'Vienna', region: 'NOVA' },
  { id: 'bethesda', name: 'Bethesda', region: 'MD' },
];

/**
 * Writes a catalog folder. Entries have the files' own fields, and need only what the test cares
 * about: by default there is one venue, "corner-club", and a source is the first venue's own feed.
 */
export function writeCatalog(
  directory,
  {
    venues = [{ id: 'corner-club', name: 'Corner Club' }],
    sources = [],
    neighborhoods = NEIGHBORHOODS,
    corrections = [],
  } = {},
) {
  const files = {
    neighborhoods,
    corrections,
    venues: venues.map((venue, index) => ({
      name: venue.id,
      kind: 'music',
      neighborhood: neighborhoods[0].id,
      address: `${index + 1} Example St NW, Washington, DC`,
      lat: 38.9121 + index / 1000,
      lon: -77.0219,
      website: 'https://venue.example/',
      ...venue,
    })),
    sources: sources.map((source) => ({
      evidence: 'documented',
      ...(source.venues ? {} : { venue: venues[0].id }),
      ...source,
    })),
  };
  mkdirSync(directory, { recursive: true });
  for (const [name, entries] of Object.entries(files)) {
    writeFileSync(join(directory, `${name}.yaml`), stringify(entries));
  }
  return directory;
}
