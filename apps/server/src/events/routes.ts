import type { EventResponse } from '@arts-events/domain/api';
import { idSchema } from '@arts-events/domain/schemas';
import { object, string } from 'yup';
import { findEvents, readImage } from '../collection/store';
import { HttpError } from '../errors';
import { CACHE_FOREVER } from '../http/caching';
import type { Routes } from '../http/routes';
import { noSuchEvent } from './require-event';

const tags = ['Events'];
/** Scrolling a feed asks for a picture with every card. */
const IMAGE_LIMIT_FACTOR = 5;
const imageParams = object({
  name: string()
    .required()
    .matches(/^[\w.-]{1,100}$/, 'That is not an image’s name'),
});

export const eventRoutes: Routes = (app, { db, catalog, settings }) => {
  app.get(
    '/events/:id',
    {
      schema: {
        tags,
        summary: 'One event, of any date or status',
        params: object({ id: idSchema }),
      },
    },
    async ({ params: { id } }): Promise<EventResponse> => {
      const event = (await findEvents(db, [id])).get(id);
      const venue = event && catalog.places.venue(event.venueId);
      if (!event || !venue) throw noSuchEvent();
      return { event, venue };
    },
  );

  app.get(
    '/images/:name',
    {
      schema: { tags, summary: 'An event’s picture', params: imageParams },
      config: { rateLimit: { max: IMAGE_LIMIT_FACTOR * settings.requestsPerMinute } },
    },
    async ({ params: { name } }, reply) => {
      const bytes = await readImage(db, name);
      if (!bytes) throw new HttpError(404, 'There is no such image.');
      return reply.type('image/webp').header('cache-control', CACHE_FOREVER).send(bytes);
    },
  );
};
