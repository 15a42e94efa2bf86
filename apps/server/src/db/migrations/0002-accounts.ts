import { type ColumnDefinitionBuilder, type Kysely, sql } from 'kysely';

type Db = Kysely<unknown>;

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const primary = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const partOf = (target: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(target).onDelete('cascade');

const createUserTable = (db: Db, name: string) =>
  db.schema.createTable(name).addColumn('user_id', 'text', partOf('users.id'));

const createIndex = (db: Db, table: string, ...columns: string[]) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();

export async function up(db: Db): Promise<void> {
  await createUsers(db);
  await createSignIn(db);
  await createInvites(db);
  await createFiltersAndCalendarLinks(db);
  await createAlertSettings(db);
  await createAlerts(db);
}

async function createUsers(db: Db): Promise<void> {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('auth_subject', 'text', (column) => column.notNull().unique())
    .addColumn('email', 'text', required)
    .addColumn('password_hash', 'text', required)
    .addColumn('created_at', 'text', required)
    .addColumn('deletion_requested_at', 'text')
    .execute();
  await db.schema
    .createIndex('users_email')
    .on('users')
    .column('email')
    .unique()
    .where(sql.ref('deletion_requested_at'), 'is', null)
    .execute();
  await createIndex(db, 'users', 'deletion_requested_at');
}

async function createSignIn(db: Db): Promise<void> {
  await createUserTable(db, 'sessions')
    .addColumn('token_hash', 'text', primary)
    .addColumn('created_at', 'text', required)
    .execute();
  await createIndex(db, 'sessions', 'user_id');
  await createUserTable(db, 'auth_codes')
    .addColumn('code_hash', 'text', primary)
    .addColumn('redirect_uri', 'text', required)
    .addColumn('code_challenge', 'text', required)
    .addColumn('invite_outcome', 'text')
    .addColumn('expires_at', 'text', required)
    .execute();
  await createUserTable(db, 'password_resets')
    .addColumn('token_hash', 'text', primary)
    .addColumn('expires_at', 'text', required)
    .execute();
  await db.schema
    .createTable('auth_attempts')
    .addColumn('email_hash', 'text', required)
    .addColumn('purpose', 'text', required)
    .addColumn('attempt_count', 'integer', required)
    .addColumn('expires_at', 'text', required)
    .addPrimaryKeyConstraint('auth_attempts_key', ['email_hash', 'purpose'])
    .execute();
}

async function createInvites(db: Db): Promise<void> {
  await db.schema
    .createTable('invites')
    .addColumn('id', 'text', primary)
    .addColumn('inviter_id', 'text', partOf('users.id'))
    .addColumn('token', 'text', (column) => column.notNull().unique())
    .addColumn('created_at', 'text', required)
    .addColumn('accepted_by_user_id', 'text', (column) =>
      column.references('users.id').onDelete('set null'),
    )
    .addColumn('accepted_at', 'text')
    .execute();
  await createIndex(db, 'invites', 'inviter_id');
  await createIndex(db, 'invites', 'accepted_by_user_id');
}

async function createFiltersAndCalendarLinks(db: Db): Promise<void> {
  await createUserTable(db, 'saved_filters')
    .addColumn('id', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('categories', 'text', required)
    .addColumn('neighborhood_ids', 'text', required)
    .addColumn('free_only', 'integer', required)
    .addColumn('date_range', 'text')
    .addColumn('is_default', 'integer', required)
    .addPrimaryKeyConstraint('saved_filters_key', ['user_id', 'id'])
    .execute();
  await createUserTable(db, 'calendar_links')
    .addColumn('id', 'text', required)
    .addColumn('event_id', 'text', required)
    .addColumn('installation_id', 'text', required)
    .addColumn('device_event_id', 'text', required)
    .addColumn('occurrence_at', 'text', required)
    .addPrimaryKeyConstraint('calendar_links_key', ['user_id', 'id'])
    .addUniqueConstraint('calendar_links_once', [
      'event_id',
      'user_id',
      'installation_id',
      'occurrence_at',
    ])
    .execute();
}

async function createAlertSettings(db: Db): Promise<void> {
  await createUserTable(db, 'notification_prefs')
    .addColumn('enabled', 'integer', required)
    .addColumn('daily_cap', 'integer', required)
    .addColumn('quiet_start', 'text', required)
    .addColumn('quiet_end', 'text', required)
    .addPrimaryKeyConstraint('notification_prefs_key', ['user_id'])
    .execute();
  await createUserTable(db, 'push_tokens')
    .addColumn('id', 'text', primary)
    .addColumn('token', 'text', required)
    .addColumn('platform', 'text', required)
    .addColumn('updated_at', 'text', required)
    .execute();
  await createIndex(db, 'push_tokens', 'user_id');
}

async function createAlerts(db: Db): Promise<void> {
  await db.schema
    .createTable('scored_announcements')
    .addColumn('event_id', 'text', primary)
    .execute();
  await createUserTable(db, 'match_scores')
    .addColumn('event_id', 'text', required)
    .addColumn('score', 'double precision', required)
    .addColumn('computed_at', 'text', required)
    .addColumn('is_held', 'integer', required)
    .addPrimaryKeyConstraint('match_scores_key', ['user_id', 'event_id'])
    .execute();
  await createIndex(db, 'match_scores', 'is_held', 'user_id');
  await createUserTable(db, 'sent_notifications')
    .addColumn('id', 'text', primary)
    .addColumn('event_id', 'text', required)
    .addColumn('sent_at', 'text', required)
    .addColumn('delivered_at', 'text')
    .addUniqueConstraint('sent_notifications_once', ['user_id', 'event_id'])
    .execute();
  await createIndex(db, 'sent_notifications', 'event_id');
  await db.schema
    .createTable('alert_outbox')
    .addColumn('push_token_id', 'text', partOf('push_tokens.id'))
    .addColumn('notification_id', 'text', partOf('sent_notifications.id'))
    .addPrimaryKeyConstraint('alert_outbox_key', ['push_token_id', 'notification_id'])
    .execute();
  await createIndex(db, 'alert_outbox', 'notification_id');
}
