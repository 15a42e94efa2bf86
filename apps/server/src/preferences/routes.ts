import { choicesSchema } from '@arts-events/domain/schemas';
import { authenticate, userOf } from '../auth/authenticate';
import { type Routes, SIGNED_IN } from '../http/routes';
import { checkChoices } from './choices';
import { changePreferences, readPreferences } from './queries';

const common = { tags: ['Preferences'], security: SIGNED_IN };

export const preferenceRoutes: Routes = (app, context) => {
  const { db, catalog } = context;
  app.addHook('onRequest', authenticate(db, 'required'));

  app.get('/preferences', { schema: { ...common, summary: 'Your preferences' } }, (request) =>
    readPreferences(db, userOf(request).id),
  );

  app.put(
    '/preferences',
    { schema: { ...common, summary: 'Save your categories and places', body: choicesSchema } },
    (request) =>
      changePreferences(context, userOf(request).id, (saved) =>
        checkChoices(request.body, saved, catalog.places),
      ),
  );
};
