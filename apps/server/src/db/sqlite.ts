import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { codeOf } from '../errors';

const LOCK_WAIT_MS = 15_000;
const LOCK_POLL_MS = 2;
/** With `secure_delete`, an erased account leaves no bytes behind in the file. */
const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
];

/** SQLite's own wait for another writer would stop the thread, and every request with it. */
async function whenUnlocked<Result>(attempt: () => Promise<Result>): Promise<Result> {
  const deadline = performance.now() + LOCK_WAIT_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!codeOf(error).startsWith('SQLITE_BUSY') || performance.now() > deadline) throw error;
      await sleep(LOCK_POLL_MS);
    }
  }
}

async function connect(file: string) {
  const database = new Sqlite(file, { timeout: 0 });
  for (const pragma of PRAGMAS) await whenUnlocked(async () => database.pragma(pragma));
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 200,
    memoMethod: (sql) => database.prepare(sql),
  });
  return {
    prepare: (sql: string) => statements.memo(sql),
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

class SharedFileDriver extends SqliteDriver {
  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection();
    return {
      executeQuery: (query) => whenUnlocked(() => connection.executeQuery(query)),
      streamQuery: (query, chunkSize) => connection.streamQuery(query, chunkSize),
    };
  }

  /** A transaction that reads before it takes the write lock fails if another process wrote. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** SQLite can roll back a schema change. Saying so makes migrations atomic and exclusive. */
class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  const config = { database: () => connect(file) };
  const standard = new SqliteDialect(config);
  return {
    createDriver: () => new SharedFileDriver(config),
    createAdapter: () => new AtomicMigrationsAdapter(),
    createQueryCompiler: () => standard.createQueryCompiler(),
    createIntrospector: (db) => standard.createIntrospector(db),
  };
}
