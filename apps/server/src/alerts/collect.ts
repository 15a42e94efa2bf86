import { randomUUID } from 'node:crypto';
import {
  type AlertSettings,
  alertText,
  capDayStart,
  fitUnderCap,
  isQuietAt,
} from '@arts-events/domain/alerts';
import type { Alert } from '@arts-events/domain/api';
import { instantOf } from '@arts-events/domain/time';
import type { ExpressionBuilder } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { Tables } from '../db/schema';
import { withUserLock } from '../db/user-lock';
import { HttpError } from '../errors';
import { readMatches } from './matcher';
import { pushTokenId } from './push-tokens';
import { readAlertSettings } from './settings';

type Waiting = Pick<Alert, 'id' | 'eventId'>;

interface Collection {
  deviceId: string;
  /** Made by the device, and repeated until it gets an answer. */
  requestId: string;
}

/** What waits, and what this same request has been handed before. */
const isFor =
  ({ deviceId, requestId }: Collection) =>
  (eb: ExpressionBuilder<Tables, 'alert_outbox'>) =>
    eb('push_token_id', '=', deviceId).and(
      eb('request_id', 'is', null).or('request_id', '=', requestId),
    );

async function readOutbox(db: Database, collection: Collection): Promise<Waiting[]> {
  const device = await db
    .selectFrom('push_tokens')
    .select('id')
    .where('id', '=', collection.deviceId)
    .executeTakeFirst();
  if (!device) throw new HttpError(404, 'This device is not registered for alerts.');
  return db
    .selectFrom('alert_outbox')
    .where(isFor(collection))
    .innerJoin('sent_notifications', 'sent_notifications.id', 'alert_outbox.notification_id')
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

/** Of all that the device has taken, only this answer can still be asked for again. */
async function keepOnly(transaction: Database, { deviceId }: Collection, answer: Alert[]) {
  const taken = transaction
    .deleteFrom('alert_outbox')
    .where('push_token_id', '=', deviceId)
    .where('request_id', 'is not', null);
  const ids = answer.map(({ id }) => id);
  await (ids.length > 0 ? taken.where('notification_id', 'not in', ids) : taken).execute();
}

/** A device may collect days late, so every rule is applied again. Quiet hours keep the outbox. */
export async function collectAlerts(
  context: Context,
  userId: string,
  { token, requestId = randomUUID() }: { token: string; requestId?: string },
): Promise<Alert[]> {
  const { db } = context;
  const now = context.clock();
  const collection = { deviceId: pushTokenId(userId, token), requestId };
  const waiting = await readOutbox(db, collection);
  if (waiting.length === 0) return [];
  const settings = (await readAlertSettings(db, [userId]))(userId);
  if (settings.enabled && isQuietAt(settings, now)) return [];
  const alerts = settings.enabled ? await recheck(context, userId, waiting) : [];

  return withUserLock(db, userId, async (transaction) => {
    const taken = await transaction
      .updateTable('alert_outbox')
      .set({ request_id: requestId })
      .where(isFor(collection))
      .where(
        'notification_id',
        'in',
        waiting.map(({ id }) => id),
      )
      .returning('notification_id')
      .execute();
    const ours = alerts.filter(({ id }) => taken.some((row) => row.notification_id === id));
    const delivered = await deliverUnderCap(transaction, userId, ours, settings, now);
    await keepOnly(transaction, collection, delivered);
    return delivered;
  });
}
