import type { NotificationPrefs, PushToken } from '@arts-events/domain/records';
import {
  idSchema,
  notificationPrefsInputSchema,
  pushTokenInputSchema,
} from '@arts-events/domain/schemas';
import { instantOf } from '@arts-events/domain/time';
import { authenticate, userOf } from '../auth/authenticate';
import { type Routes, SIGNED_IN } from '../http/routes';
import { collectAlerts } from './collect';
import { deletePushToken, savePushToken } from './push-tokens';
import { readAlertSettings, saveAlertSettings } from './settings';

const about = { tags: ['Alerts'], security: SIGNED_IN };
const deviceSchema = pushTokenInputSchema.pick(['token']);
const collectionSchema = deviceSchema.shape({ requestId: idSchema.optional() });

export const alertRoutes: Routes = (app, context) => {
  const { db, clock } = context;
  app.addHook('onRequest', authenticate(db, 'required'));

  const prefsOf = async (userId: string): Promise<NotificationPrefs> => ({
    userId,
    ...(await readAlertSettings(db, [userId]))(userId),
  });

  app.get('/notification-prefs', { schema: { ...about, summary: 'Alert settings' } }, (request) =>
    prefsOf(userOf(request).id),
  );

  app.put(
    '/notification-prefs',
    { schema: { ...about, summary: 'Save alert settings', body: notificationPrefsInputSchema } },
    async (request) => {
      await saveAlertSettings(db, userOf(request).id, request.body);
      return prefsOf(userOf(request).id);
    },
  );

  app.put(
    '/push-token',
    { schema: { ...about, summary: 'Register a device for alerts', body: pushTokenInputSchema } },
    async (request): Promise<PushToken> => {
      const { token, platform } = request.body;
      const saved = { userId: userOf(request).id, token, platform, updatedAt: instantOf(clock()) };
      await savePushToken(db, saved);
      return saved;
    },
  );

  app.delete(
    '/push-token/:token',
    { schema: { ...about, summary: 'Stop alerts to a device', params: deviceSchema } },
    async (request, reply) => {
      await deletePushToken(db, userOf(request).id, request.params.token);
      return reply.code(204).send();
    },
  );

  app.post(
    '/alerts/collect',
    {
      schema: { ...about, summary: 'Hand over a device’s waiting alerts', body: collectionSchema },
    },
    (request) => collectAlerts(context, userOf(request).id, request.body),
  );
};
