import { idSchema, savedFilterInputSchema as body } from '@arts-events/domain/schemas';
import { object } from 'yup';
import { authenticate, userOf } from '../auth/authenticate';
import { type Routes, SIGNED_IN } from '../http/routes';
import { deleteSavedFilter, listSavedFilters, saveFilter } from './store';

const about = { tags: ['Saved filters'], security: SIGNED_IN };
const params = object({ id: idSchema });

export const filterRoutes: Routes = (app, context) => {
  const { db } = context;
  app.addHook('onRequest', authenticate(db, 'required'));

  app.get('/filters', { schema: { ...about, summary: 'Saved filters, oldest first' } }, (request) =>
    listSavedFilters(db, userOf(request).id),
  );

  app.post(
    '/filters',
    { schema: { ...about, summary: 'Save a filter; a repeat of its id changes nothing', body } },
    (request) => saveFilter(context, userOf(request).id, request.body, 'keep'),
  );

  app.put(
    '/filters/:id',
    { schema: { ...about, summary: 'Save or replace a filter', params, body } },
    (request) =>
      saveFilter(
        context,
        userOf(request).id,
        { ...request.body, id: request.params.id },
        'replace',
      ),
  );

  app.delete(
    '/filters/:id',
    { schema: { ...about, summary: 'Delete a filter', params } },
    async (request, reply) => {
      await deleteSavedFilter(db, userOf(request).id, request.params.id);
      return reply.code(204).send();
    },
  );
};
