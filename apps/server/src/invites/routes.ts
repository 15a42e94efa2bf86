import type { InviteResponse, InvitesResponse } from '@arts-events/domain/api';
import { authenticate, userOf } from '../auth/authenticate';
import { STRICT_RATE_LIMIT } from '../auth/attempts';
import { type Routes, SIGNED_IN } from '../http/routes';
import { countJoined, createInvite } from './queries';

const about = { tags: ['Invites'], security: SIGNED_IN };

export const inviteRoutes: Routes = (app, context) => {
  const { db, clock } = context;
  app.addHook('onRequest', authenticate(db, 'required'));

  app.post(
    '/invites',
    { schema: { ...about, summary: 'Make a single-use invite' }, config: STRICT_RATE_LIMIT },
    async (request): Promise<InviteResponse> => {
      const { token, expiresAt } = await createInvite(db, userOf(request).id, clock());
      return { url: `${context.addresses.publicUrl}/i/${token}`, expiresAt };
    },
  );

  app.get(
    '/invites/mine',
    { schema: { ...about, summary: 'How many friends have joined' } },
    async (request): Promise<InvitesResponse> => ({
      joinedCount: await countJoined(db, userOf(request).id),
    }),
  );
};
