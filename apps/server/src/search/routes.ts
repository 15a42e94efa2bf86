import type { SearchResponse } from '@arts-events/domain/api';
import { eventsFitting } from '@arts-events/domain/feed/fitting';
import type { EventSummary } from '@arts-events/domain/records';
import { nextDateOf } from '@arts-events/domain/schedule';
import { authenticate } from '../auth/authenticate';
import { filterOf, filterQuery } from '../feed/query';
import { searchQuery } from '../http/query';
import type { Routes } from '../http/routes';
import { loadViewer, notHiddenBy } from '../ranking/viewer';
import { createLiveSearch } from './live-search';

export const searchRoutes: Routes = (app, context) => {
  const { db, catalog, region, clock } = context;
  const indexFor = createLiveSearch(region);

  app.get(
    '/search',
    {
      schema: {
        tags: ['Search'],
        summary: 'Coming events and venues that match',
        querystring: searchQuery.concat(filterQuery),
      },
      onRequest: authenticate(db, 'optional'),
    },
    async ({ query, user }): Promise<SearchResponse> => {
      const filter = await filterOf(context, query, user?.id);
      const outlook = await catalog.outlook();
      const { snapshot } = outlook;
      const isShown = notHiddenBy(await loadViewer(db, snapshot, user));
      const isWanted = (event: EventSummary) =>
        snapshot.event(event.id) === event && isShown(event) && nextDateOf(event, clock()) !== null;
      const { events, venues } = (await indexFor(outlook)).search(query.q, (hits) =>
        eventsFitting(hits.filter(isWanted), filter, clock(), catalog.places.neighborhoodOf),
      );
      return { events, venues: venues.flatMap(({ id }) => catalog.places.venue(id) ?? []) };
    },
  );
};
