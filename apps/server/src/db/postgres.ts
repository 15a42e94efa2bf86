import { Socket } from 'node:net';
import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;
/**
 * A network can fail without telling either end. Both give up after this long, or requests would
 * hang and a dead transaction would keep its locks. The pool closes idle connections sooner.
 */
const SILENCE_LIMIT_MS = 30_000;

function impatientSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_LIMIT_MS, () => socket.destroy());
}

/** `isPatient` is for work in which one statement may rightly take minutes, such as a migration. */
export function postgresDialect(connectionString: string, { isPatient = false } = {}): Dialect {
  const types = new pg.TypeOverrides();
  // Counts are 64-bit, which pg hands over as text and SQLite as numbers.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    stream: isPatient ? undefined : impatientSocket,
    idle_in_transaction_session_timeout: SILENCE_LIMIT_MS,
  });
  // A lost connection fails its query, and the pool replaces it. Unheard, the same news as an
  // event would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
