import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const owner = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('users.id').onDelete('cascade');

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('preferences')
    .addColumn('user_id', 'text', (column) => owner(column).primaryKey())
    .addColumn('categories', 'text', required)
    .addColumn('neighborhood_ids', 'text', required)
    .addColumn('followed_venue_ids', 'text', required)
    .addColumn('avoided_venue_ids', 'text', required)
    .addColumn('taste_text', 'text', required)
    .addColumn('parsed_boosts', 'text', required)
    .addColumn('parsed_blocks', 'text', required)
    .addColumn('removed_terms', 'text', required)
    .addColumn('parse_status', 'text', required)
    .addColumn('updated_at', 'text', required)
    .execute();
  await schema
    .createIndex('preferences_by_status')
    .on('preferences')
    .column('parse_status')
    .execute();

  await schema
    .createTable('reactions')
    .addColumn('user_id', 'text', owner)
    .addColumn('event_id', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('created_at', 'text', required)
    .addColumn('position', 'integer', required)
    .addPrimaryKeyConstraint('reactions_key', ['user_id', 'event_id'])
    .execute();
  await schema
    .createIndex('reactions_by_event')
    .on('reactions')
    .columns(['event_id', 'kind'])
    .execute();
}
