import Sqlite from 'better-sqlite3';
import { Kysely, sql } from 'kysely';
import { inBatches } from '../collection/batches';
import { codeOf, OperatorError } from '../errors';
import { assertExists, type Database, openDatabase } from './database';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import type { Tables } from './schema';

/** Its one row comes with the tables, so it does not make a database non-empty. */
const SEEDED_TABLE = 'publication';

/** Holds the file alone, since a write made during or after the move would be left behind. */
function openAlone(file: string): Sqlite.Database {
  const source = new Sqlite(file, { timeout: 0 });
  try {
    source.pragma('locking_mode = EXCLUSIVE');
    return source.exec('begin exclusive');
  } catch (error) {
    source.close();
    if (codeOf(error) !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(`${file} is in use. Stop every arts-events process first.`);
  }
}

/** Every table, each after those that it refers to. */
function tablesInOrder(source: Sqlite.Database): string[] {
  const names = (query: string, ...values: string[]) =>
    source
      .prepare<string[], string>(query)
      .pluck()
      .all(...values);
  const [seen, ordered] = [new Set<string>(), new Set<string>()];
  function add(table: string): void {
    if (seen.has(table)) return;
    seen.add(table);
    names('select "table" from pragma_foreign_key_list(?)', table).forEach(add);
    ordered.add(table);
  }
  names(
    `select name from sqlite_schema
     where type = 'table' and name not like 'sqlite%' and name not like 'kysely%'`,
  ).forEach(add);
  return [...ordered];
}

async function assertEmpty(target: Database): Promise<void> {
  const { rows: tables } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = current_schema() and tablename not like 'kysely%'
      and tablename <> ${SEEDED_TABLE}`.execute(target);
  for (const { name } of tables) {
    const { rows } = await sql`select 1 from ${sql.id(name)} limit 1`.execute(target);
    if (rows.length === 0) continue;
    throw new OperatorError(`The PostgreSQL database is not empty: "${name}" has rows.`);
  }
}

async function copyTable(source: Sqlite.Database, target: Database, table: string) {
  const rowIds = source.prepare(`select rowid from "${table}" order by rowid`).pluck().all();
  const select = source.prepare<unknown[], unknown[]>(
    `select * from "${table}" where rowid between ? and ?`,
  );
  const columns = sql.join(select.columns().map(({ name }) => sql.id(name)));
  for (const batch of inBatches(rowIds)) {
    const rows = select.raw().all(batch[0], batch.at(-1));
    const values = sql.join(rows.map((row) => sql`(${sql.join(row)})`));
    await sql`insert into ${sql.id(table)} (${columns}) values ${values}`.execute(target);
  }
  return rowIds.length;
}

async function copyAll(source: Sqlite.Database, transaction: Database) {
  const tables = tablesInOrder(source);
  const tableList = sql.join(tables.map((name) => sql.id(name)));
  await sql`lock table ${tableList}`.execute(transaction);
  await assertEmpty(transaction);
  await transaction.deleteFrom(SEEDED_TABLE).execute();
  const rowCounts = new Map<string, number>();
  for (const table of tables) rowCounts.set(table, await copyTable(source, transaction, table));
  // Until it has statistics, the planner takes every table to be small.
  await sql`analyze ${tableList}`.execute(transaction);
  return rowCounts;
}

/**
 * Copies an embedded database into an empty PostgreSQL one, all or nothing, and answers how many
 * rows each table had. The file is kept.
 */
export async function moveToPostgres(file: string, url: string): Promise<Map<string, number>> {
  assertExists({ file });
  // Both sides must be at the same migration.
  await (await openDatabase({ file })).destroy();
  const source = openAlone(file);
  const target = new Kysely<Tables>({ dialect: postgresDialect(url, { isPatient: true }) });
  try {
    // Asked first too, so that someone else's database does not gain our tables.
    await assertEmpty(target);
    await migrate(target);
    return await target.transaction().execute((transaction) => copyAll(source, transaction));
  } finally {
    source.close();
    await target.destroy();
  }
}
