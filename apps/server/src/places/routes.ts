import type { VenueResponse } from '@arts-events/domain/api';
import type { EventSummary } from '@arts-events/domain/records';
import { nextDateOf } from '@arts-events/domain/schedule';
import { idSchema } from '@arts-events/domain/schemas';
import { createNameSearch } from '@arts-events/domain/search';
import { dateAt } from '@arts-events/domain/time';
import { object } from 'yup';
import { authenticate } from '../auth/authenticate';
import type { CatalogSnapshot } from '../catalog/snapshot';
import { readLastChecked } from '../collection/status';
import { HttpError } from '../errors';
import { searchQuery } from '../http/query';
import type { Routes } from '../http/routes';
import { loadViewer, notHiddenBy } from '../ranking/viewer';

const tags = ['Places'];

/** Soonest first. */
function comingAt(venueId: string, snapshot: CatalogSnapshot, now: Date): EventSummary[] {
  return snapshot
    .eventsAt(venueId, dateAt(now))
    .flatMap((event) => {
      const date = nextDateOf(event, now);
      return date ? [{ event, order: date + event.startsAt }] : [];
    })
    .sort((a, b) => (a.order < b.order ? -1 : 1))
    .map(({ event }) => event);
}

export const placeRoutes: Routes = (app, { db, catalog, region, clock }) => {
  const { places } = catalog;
  const searchVenues = createNameSearch(region.venues);
  const searchNeighborhoods = createNameSearch(region.neighborhoods);

  app.get(
    '/venues',
    { schema: { tags, summary: 'Every venue, or those that match', querystring: searchQuery } },
    ({ query: { q } }) => (q ? searchVenues(q).map(({ id }) => places.venue(id)) : places.venues),
  );

  app.get(
    '/neighborhoods',
    {
      schema: {
        tags,
        summary: 'Every neighborhood, or those that match',
        querystring: searchQuery,
      },
    },
    ({ query: { q } }) =>
      q ? searchNeighborhoods(q).map(({ id }) => places.neighborhood(id)) : places.neighborhoods,
  );

  app.get(
    '/venues/:id',
    {
      schema: { tags, summary: 'A venue and its coming events', params: object({ id: idSchema }) },
      onRequest: authenticate(db, 'optional'),
    },
    async ({ params: { id }, user }): Promise<VenueResponse> => {
      const venue = places.venue(id);
      if (!venue) throw new HttpError(404, 'We can’t find that venue.');
      const snapshot = await catalog.current();
      const isShown = notHiddenBy(await loadViewer(db, snapshot, user));
      const events = comingAt(id, snapshot, clock()).filter(isShown);
      return { venue, events, lastCheckedAt: await readLastChecked(db, region, id) };
    },
  );
};
