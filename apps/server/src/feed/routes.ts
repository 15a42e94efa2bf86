import type { RankingStats } from '@arts-events/domain/ranking/stats';
import { authenticate } from '../auth/authenticate';
import { derivedOnce } from '../catalog/derived';
import { PreparedJson } from '../http/prepared-json';
import type { Routes } from '../http/routes';
import { loadViewer } from '../ranking/viewer';
import { feedDetails, personalFeed, sharedFeed } from './feed';
import { feedQuery, filterOf, pageQuery } from './query';

const tags = ['Feed'];
const statsJson = derivedOnce<RankingStats, PreparedJson>(PreparedJson.of);

export const feedRoutes: Routes = (app, context) => {
  const { db, catalog } = context;

  app.get(
    '/feed',
    {
      schema: {
        tags,
        summary: 'Events by day, ranked for a signed-in reader',
        querystring: feedQuery,
      },
      onRequest: authenticate(db, 'optional'),
      compress: false,
    },
    async (request, reply) => {
      const { query, user } = request;
      const filter = await filterOf(context, query, user?.id);
      const outlook = await catalog.outlook();
      const range = { from: query.from ?? outlook.today, dayCount: query.days };
      const viewer = query.ranked ? await loadViewer(db, outlook.snapshot, user) : null;
      const page = viewer
        ? personalFeed(outlook, range, filter, viewer)
        : sharedFeed(outlook, range, filter);
      return page.send(request, reply);
    },
  );

  app.get(
    '/feed/details',
    {
      schema: { tags, summary: 'Descriptions and links for a feed page', querystring: pageQuery },
      compress: false,
    },
    async (request, reply) => {
      const { snapshot, today } = await catalog.outlook();
      const { from = today, days: dayCount } = request.query;
      return (await feedDetails(db, snapshot, { from, dayCount })).send(request, reply);
    },
  );

  app.get(
    '/ranking-stats',
    { schema: { tags, summary: 'The totals that the ranking runs on' }, compress: false },
    async (request, reply) => statsJson((await catalog.current()).stats).send(request, reply),
  );
};
