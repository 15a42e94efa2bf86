import type { CalendarLinkWithEvent } from '@arts-events/domain/api';
import { calendarLinkInputSchema as body, idSchema } from '@arts-events/domain/schemas';
import { instantOf, msOf } from '@arts-events/domain/time';
import { object } from 'yup';
import { authenticate, userOf } from '../auth/authenticate';
import { findEvents } from '../collection/store';
import { HttpError } from '../errors';
import { type Routes, SIGNED_IN } from '../http/routes';
import { deleteCalendarLink, listCalendarLinks, saveCalendarLink } from './store';

const about = { tags: ['Calendar'], security: SIGNED_IN };
const params = object({ id: idSchema });

export const calendarLinkRoutes: Routes = (app, { db }) => {
  app.addHook('onRequest', authenticate(db, 'required'));

  app.get(
    '/calendar-links',
    { schema: { ...about, summary: 'Calendar links, each with its event as it now stands' } },
    async (request): Promise<CalendarLinkWithEvent[]> => {
      const links = await listCalendarLinks(db, userOf(request).id);
      const events = await findEvents(
        db,
        links.map(({ eventId }) => eventId),
      );
      return links.flatMap((link) => {
        const event = events.get(link.eventId);
        return event ? [{ ...link, eventId: event.id, event }] : [];
      });
    },
  );

  app.put(
    '/calendar-links/:id',
    { schema: { ...about, summary: 'Record a device calendar entry', params, body } },
    async (request): Promise<CalendarLinkWithEvent> => {
      const { eventId, installationId, deviceEventId, occurrenceAt } = request.body;
      if (Number.isNaN(msOf(occurrenceAt))) throw new HttpError(400, 'That date does not exist.');
      const event = (await findEvents(db, [eventId])).get(eventId);
      if (!event) throw new HttpError(404, 'We can’t find that event.');
      const link = {
        id: request.params.id,
        userId: userOf(request).id,
        eventId: event.id,
        installationId,
        deviceEventId,
        occurrenceAt: instantOf(occurrenceAt),
      };
      await saveCalendarLink(db, link);
      return { ...link, event };
    },
  );

  app.delete(
    '/calendar-links/:id',
    { schema: { ...about, summary: 'Forget a device calendar entry', params } },
    async (request, reply) => {
      await deleteCalendarLink(db, userOf(request).id, request.params.id);
      return reply.code(204).send();
    },
  );
};
