import type { SearchResponse } from '@arts-events/domain/api';
import type { EventSummary } from '@arts-events/domain/records';
import { nextDateOf } from '@arts-events/domain/schedule';
import { authenticate } from '../auth/authenticate';
import { searchQuery } from '../http/query';
import type { Routes } from '../http/routes';
import { loadViewer, notHiddenBy } from '../ranking/viewer';
import { createLiveSearch } from './live-search';

export const searchRoutes: Routes = (app, { db, catalog, region, clock }) => {
  const indexFor = createLiveSearch(region);

  app.get(
    '/search',
    {
      schema: {
        tags: ['Search'],
        summary: 'Coming events and venues that match',
        querystring: searchQuery,
      },
      onRequest: authenticate(db, 'optional'),
    },
    async ({ query: { q }, user }): Promise<SearchResponse> => {
      const outlook = await catalog.outlook();
      const { snapshot } = outlook;
      const isShown = notHiddenBy(await loadViewer(db, snapshot, user));
      const isWanted = (event: EventSummary) =>
        snapshot.event(event.id) === event && isShown(event) && nextDateOf(event, clock()) !== null;
      const { events, venues } = (await indexFor(outlook)).search(q, isWanted);
      return { events, venues: venues.flatMap(({ id }) => catalog.places.venue(id) ?? []) };
    },
  );
};
