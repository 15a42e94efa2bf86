import { type ColumnDefinitionBuilder, type Kysely, sql } from 'kysely';

const key = (column: ColumnDefinitionBuilder) => column.primaryKey().notNull();
const required = (column: ColumnDefinitionBuilder) => column.notNull();

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('events')
    .addColumn('id', 'text', key)
    .addColumn('revision', 'integer', required)
    .addColumn('last_date', 'text', required)
    .addColumn('announced_at', 'text')
    .addColumn('record', 'text', required)
    .addColumn('anchors', 'text', required)
    .addColumn('image', 'text')
    .execute();
  for (const column of ['revision', 'last_date', 'announced_at']) {
    await db.schema.createIndex(`events_by_${column}`).on('events').column(column).execute();
  }

  await db.schema
    .createTable('event_aliases')
    .addColumn('id', 'text', key)
    .addColumn('event_id', 'text', required)
    .addColumn('revision', 'integer', required)
    .execute();

  await db.schema
    .createTable('listings')
    .addColumn('source_id', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('record', 'text', required)
    .addPrimaryKeyConstraint('listings_key', ['source_id', 'id'])
    .execute();

  await db.schema
    .createTable('sources')
    .addColumn('id', 'text', key)
    .addColumn('health', 'text', required)
    .addColumn('entry_digest', 'text', required)
    .addColumn('feed', 'text', required)
    .execute();

  // SQLite keeps bytes as they are in a column of any type, so PostgreSQL's name serves both.
  await db.schema
    .createTable('images')
    .addColumn('name', 'text', key)
    .addColumn('fetched_at', 'text', required)
    .addColumn('bytes', 'bytea')
    .execute();

  await db.schema
    .createTable('publication')
    .addColumn('id', 'integer', key)
    .addColumn('revision', 'integer', required)
    .addColumn('input_version', 'integer', required)
    .addColumn('made_from', 'text', required)
    .execute();
  await sql`insert into publication values (1, 0, 0, '')`.execute(db);
}
