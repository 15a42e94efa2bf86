import { type AlertSettings, DEFAULT_ALERT_SETTINGS } from '@arts-events/domain/alerts';
import type { Database } from '../db/database';

/** Answers a lookup, which gives the defaults for someone who has saved none. */
export async function readAlertSettings(
  db: Database,
  userIds: string[],
): Promise<(userId: string) => AlertSettings> {
  const rows = await db
    .selectFrom('notification_prefs')
    .selectAll()
    .where('user_id', 'in', userIds)
    .execute();
  const saved = new Map(
    rows.map((row) => [
      row.user_id,
      {
        enabled: row.enabled === 1,
        dailyCap: row.daily_cap,
        quietStart: row.quiet_start,
        quietEnd: row.quiet_end,
      },
    ]),
  );
  return (userId) => saved.get(userId) ?? DEFAULT_ALERT_SETTINGS;
}

export async function saveAlertSettings(
  db: Database,
  userId: string,
  settings: AlertSettings,
): Promise<void> {
  const columns = {
    enabled: Number(settings.enabled),
    daily_cap: settings.dailyCap,
    quiet_start: settings.quietStart,
    quiet_end: settings.quietEnd,
  };
  await db
    .insertInto('notification_prefs')
    .values({ user_id: userId, ...columns })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(columns))
    .execute();
}
