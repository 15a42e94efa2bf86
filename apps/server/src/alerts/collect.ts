import {
  type AlertSettings,
  alertText,
  capDayStart,
  fitUnderCap,
  isQuietAt,
} from '@arts-events/domain/alerts';
import type { Alert } from '@arts-events/domain/api';
import { instantOf } from '@arts-events/domain/time';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { withUserLock } from '../db/user-lock';
import { HttpError } from '../errors';
import { readMatches } from './matcher';
import { pushTokenId } from './push-tokens';
import { readAlertSettings } from './settings';

type Waiting = Pick<Alert, 'id' | 'eventId'>;

async function readOutbox(db: Database, deviceId: string): Promise<Waiting[]> {
  const device = await db
    .selectFrom('push_tokens')
    .select('id')
    .where('id', '=', deviceId)
    .executeTakeFirst();
  if (!device) throw new HttpError(404, 'This device is not registered for alerts.');
  return db
    .selectFrom('alert_outbox')
    .innerJoin('sent_notifications', 'sent_notifications.id', 'alert_outbox.notification_id')
    .where('push_token_id', '=', deviceId)
    .select(['id', 'event_id as eventId'])
    .execute();
}

/** Those that still match, best first, worded from the event as it stands now. */
async function recheck(context: Context, userId: string, waiting: Waiting[]): Promise<Alert[]> {
  await context.catalog.refresh();
  const eventIds = waiting.map(({ eventId }) => eventId);
  const matchesOf = await readMatches(context, [userId]);
  return matchesOf(userId, eventIds).flatMap(({ event }) => {
    const text = alertText(
      event,
      context.catalog.places.venueNameOf(event.venueId),
      context.clock(),
    );
    return waiting
      .filter(({ eventId }) => eventId === event.id)
      .map((one) => ({ ...one, ...text }));
  });
}

/** An alert that another of the person's devices collected today is not counted again. */
async function deliverUnderCap(
  transaction: Database,
  userId: string,
  alerts: Alert[],
  settings: AlertSettings,
  now: Date,
): Promise<Alert[]> {
  const today = await transaction
    .selectFrom('sent_notifications')
    .select('id')
    .where('user_id', '=', userId)
    .where('delivered_at', '>=', instantOf(capDayStart(now)))
    .execute();
  const counted = new Set(today.map(({ id }) => id));
  const added = fitUnderCap(
    alerts.filter(({ id }) => !counted.has(id)),
    settings,
    counted.size,
  );
  for (const { id } of added) {
    await transaction
      .updateTable('sent_notifications')
      .set({ delivered_at: instantOf(now) })
      .where('id', '=', id)
      .execute();
  }
  return alerts.filter((alert) => counted.has(alert.id) || added.includes(alert));
}

/** A device may collect days late, so every rule is applied again. Quiet hours keep the outbox. */
export async function collectAlerts(
  context: Context,
  userId: string,
  token: string,
): Promise<Alert[]> {
  const { db } = context;
  const [deviceId, now] = [pushTokenId(userId, token), context.clock()];
  const waiting = await readOutbox(db, deviceId);
  if (waiting.length === 0) return [];
  const settings = (await readAlertSettings(db, [userId]))(userId);
  if (settings.enabled && isQuietAt(settings, now)) return [];
  const alerts = settings.enabled ? await recheck(context, userId, waiting) : [];

  return withUserLock(db, userId, async (transaction) => {
    const taken = await transaction
      .deleteFrom('alert_outbox')
      .where('push_token_id', '=', deviceId)
      .where(
        'notification_id',
        'in',
        waiting.map(({ id }) => id),
      )
      .returning('notification_id')
      .execute();
    const ours = alerts.filter(({ id }) => taken.some((row) => row.notification_id === id));
    return deliverUnderCap(transaction, userId, ours, settings, now);
  });
}
