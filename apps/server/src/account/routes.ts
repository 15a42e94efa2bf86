import type { MeResponse } from '@arts-events/domain/api';
import { authenticate, userOf } from '../auth/authenticate';
import { type Routes, SIGNED_IN } from '../http/routes';
import { hasPreferences } from '../preferences/queries';
import { requestDeletion } from './erase';

const about = { tags: ['Account'], security: SIGNED_IN };

export const accountRoutes: Routes = (app, { db, clock }) => {
  app.addHook('onRequest', authenticate(db, 'required'));

  app.get(
    '/me',
    { schema: { ...about, summary: 'The signed-in user' } },
    async (request): Promise<MeResponse> => {
      const user = userOf(request);
      return { user, hasPreferences: await hasPreferences(db, user.id) };
    },
  );

  app.delete(
    '/me',
    { schema: { ...about, summary: 'Sign out everywhere, and erase the account' } },
    async (request, reply) => {
      await requestDeletion(db, userOf(request), clock());
      return reply.code(204).send();
    },
  );
};
