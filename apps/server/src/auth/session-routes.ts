import type { SessionResponse } from '@arts-events/domain/api';
import { HttpError } from '../errors';
import { type Routes, SIGNED_IN } from '../http/routes';
import { hasPreferences } from '../preferences/queries';
import { STRICT_RATE_LIMIT } from './attempts';
import { bearerOf } from './authenticate';
import { redeemCode } from './oauth';
import { sessionInputSchema } from './schemas';
import { findSessionUser, revokeSession } from './sessions';

const tags = ['Sign-in'];

export const sessionRoutes: Routes = (app, context) => {
  const { db } = context;

  app.post(
    '/auth/session',
    {
      schema: { tags, summary: 'Exchange a code for a session', body: sessionInputSchema },
      config: STRICT_RATE_LIMIT,
    },
    async ({ body }, reply): Promise<SessionResponse> => {
      const { token, invite } = await redeemCode(context, body);
      const user = await findSessionUser(db, token);
      if (!user) throw new HttpError(400, 'This account has been deleted.');
      reply.header('cache-control', 'no-store');
      return { token, invite, user, hasPreferences: await hasPreferences(db, user.id) };
    },
  );

  app.delete(
    '/auth/session',
    { schema: { tags, summary: 'Sign out', security: SIGNED_IN } },
    async (request, reply) => {
      const token = bearerOf(request);
      if (token) await revokeSession(db, token);
      return reply.code(204).send();
    },
  );
};
