import { tasteInputSchema } from '@arts-events/domain/schemas';
import { object, string } from 'yup';
import { authenticate, userOf } from '../auth/authenticate';
import { type Routes, SIGNED_IN } from '../http/routes';
import { CHIP_LISTS, removeChip, saveTasteText } from './taste';

const common = { tags: ['Preferences'], security: SIGNED_IN };
const chipParams = object({
  list: string().required().oneOf(CHIP_LISTS),
  term: string().required(),
});

export const tasteRoutes: Routes = (app, context) => {
  app.addHook('onRequest', authenticate(context.db, 'required'));

  app.post(
    '/taste',
    { schema: { ...common, summary: 'Describe your taste', body: tasteInputSchema } },
    (request) => saveTasteText(context, userOf(request).id, request.body.text),
  );

  app.delete(
    '/taste/:list/:term',
    { schema: { ...common, summary: 'Remove a boost or a block', params: chipParams } },
    (request) => removeChip(context, userOf(request).id, request.params.list, request.params.term),
  );
};
