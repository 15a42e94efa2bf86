import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MapResponse } from '@arts-events/domain/api';
import { arrangeDays } from '@arts-events/domain/feed/arrange';
import type { CalendarDate } from '@arts-events/domain/records';
import { object } from 'yup';
import { authenticate } from '../auth/authenticate';
import type { Outlook } from '../catalog/outlook';
import { PreparedJson } from '../http/prepared-json';
import { dateSchema } from '../http/query';
import type { Routes } from '../http/routes';
import type { Person } from '../ranking/people';
import { loadViewer } from '../ranking/viewer';

const tags = ['Map'];

/** One pin a venue, running shows included, whatever neighborhoods the viewer has chosen. */
function pinsOn(date: CalendarDate, outlook: Outlook, viewer: Person | null): MapResponse['pins'] {
  const { snapshot, guestView } = outlook;
  const ranking = viewer && outlook.rank(viewer.taste);
  const [day] = arrangeDays(snapshot.days(date, 1), { ...guestView, ranking });
  const pins = new Map<string, MapResponse['pins'][number]>();
  for (const { event, times } of day ? [...day.events, ...day.runningNow] : []) {
    const venue = snapshot.places.venue(event.venueId);
    if (venue && !pins.has(venue.id)) pins.set(venue.id, { venue, entries: [] });
    pins.get(event.venueId)?.entries.push({ event, times });
  }
  return [...pins.values()];
}

async function readOutlines(directory: string): Promise<PreparedJson> {
  const file = join(directory, 'outlines.geojson');
  if (existsSync(file)) return new PreparedJson(await readFile(file));
  return PreparedJson.of({ type: 'FeatureCollection', features: [] });
}

export const mapRoutes: Routes = async (app, { db, catalog, region }) => {
  app.get(
    '/map',
    {
      schema: {
        tags,
        summary: 'One day’s events by venue',
        querystring: object({ date: dateSchema }),
      },
      onRequest: authenticate(db, 'optional'),
      compress: false,
    },
    async (request, reply) => {
      const outlook = await catalog.outlook();
      const { date = outlook.today } = request.query;
      const pins = pinsOn(date, outlook, await loadViewer(db, outlook.snapshot, request.user));
      return PreparedJson.of({ date, pins } satisfies MapResponse).send(request, reply);
    },
  );

  const outlines = await readOutlines(region.directory);
  app.get(
    '/outlines',
    { schema: { tags, summary: 'The region’s shapes, as GeoJSON' }, compress: false },
    (request, reply) => outlines.send(request, reply),
  );
};
