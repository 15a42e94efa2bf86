import { idSchema } from '@arts-events/domain/schemas';
import { object } from 'yup';
import { findEvents } from '../collection/store';
import { HttpError } from '../errors';
import type { Routes } from '../http/routes';
import { isInviteOpen } from '../invites/queries';
import { eventPage } from './event-page';
import { invitePage } from './invite-page';
import { sendFailurePage, sendPage } from './layout';
import { privacyPage } from './privacy-page';

const tags = ['Pages'];

export const pageRoutes: Routes = (app, context) => {
  const { db, clock, region, settings } = context;
  app.setErrorHandler(sendFailurePage);

  app.get(
    '/e/:id',
    { schema: { tags, summary: 'A shared event', params: object({ id: idSchema }) } },
    async ({ params: { id } }, reply) => {
      const event = (await findEvents(db, [id])).get(id);
      if (!event) throw new HttpError(404, 'We can’t find that event. Check the link.');
      const venue = region.venues.find((one) => one.id === event.venueId);
      const { publicUrl } = context.addresses;
      return sendPage(reply, eventPage(event, venue, { publicUrl, now: clock() }));
    },
  );

  app.get(
    '/i/:token',
    { schema: { tags, summary: 'An invite', params: object({ token: idSchema }) } },
    async ({ params: { token } }, reply) =>
      sendPage(reply, invitePage(token, await isInviteOpen(db, token, clock()))),
  );

  app.get('/privacy', { schema: { tags, summary: 'What is stored and who sees it' } }, (_, reply) =>
    sendPage(reply, privacyPage(settings)),
  );
};
