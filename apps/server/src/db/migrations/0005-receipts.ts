import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('sessions').addColumn('used_at', 'text').execute();
  await schema.alterTable('alert_outbox').addColumn('request_id', 'text').execute();
}
