import type { ReactionWithEvent } from '@arts-events/domain/api';
import { idSchema, reactionInputSchema } from '@arts-events/domain/schemas';
import { object } from 'yup';
import { authenticate, userOf } from '../auth/authenticate';
import { type Routes, SIGNED_IN } from '../http/routes';
import { readReactions } from './queries';
import { react, undoReaction } from './reactions';
import { withEvents } from './with-events';

const common = { tags: ['Reactions'], security: SIGNED_IN };
const params = object({ eventId: idSchema });

export const reactionRoutes: Routes = (app, context) => {
  const { db, catalog } = context;
  app.addHook('onRequest', authenticate(db, 'required'));

  app.get(
    '/reactions',
    { schema: { ...common, summary: 'Your reactions with their events, oldest first' } },
    async (request): Promise<ReactionWithEvent[]> => {
      const reactions = await readReactions(db, userOf(request).id);
      return withEvents(reactions, await catalog.current());
    },
  );

  app.put(
    '/reactions/:eventId',
    {
      schema: {
        ...common,
        summary: 'Like, dislike or hide an event',
        params,
        body: reactionInputSchema,
      },
    },
    (request) => react(context, userOf(request).id, request.params.eventId, request.body),
  );

  app.delete(
    '/reactions/:eventId',
    { schema: { ...common, summary: 'Undo a reaction', params } },
    async (request, reply) => {
      await undoReaction(context, userOf(request).id, request.params.eventId);
      return reply.code(204).send();
    },
  );
};
