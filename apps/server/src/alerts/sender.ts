import type { Database } from '../db/database';

export interface AlertSender {
  /** Called in the transaction that records these SentNotifications, so both happen or neither. */
  send(transaction: Database, notificationIds: string[]): Promise<void>;
}

/** Leaves each alert in the outbox of each of its user's devices, for the app to collect. */
export const outboxSender: AlertSender = {
  async send(transaction, notificationIds) {
    await transaction
      .insertInto('alert_outbox')
      .columns(['push_token_id', 'notification_id'])
      .expression(
        transaction
          .selectFrom('sent_notifications')
          .innerJoin('push_tokens', 'push_tokens.user_id', 'sent_notifications.user_id')
          .where('sent_notifications.id', 'in', notificationIds)
          .select(['push_tokens.id as push_token_id', 'sent_notifications.id as notification_id']),
      )
      .execute();
  },
};
