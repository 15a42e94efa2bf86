/**
 * Loaded before the command, this sends its process SIGKILL just before the KILL_AT_COUNT-th
 * statement that starts with KILL_AT. A kill from outside would rarely hit so narrow a gap.
 */
import { DefaultQueryExecutor } from 'kysely';

const { KILL_AT = '', KILL_AT_COUNT } = process.env;
const { executeQuery } = DefaultQueryExecutor.prototype;
let seenCount = 0;

DefaultQueryExecutor.prototype.executeQuery = function (query) {
  if (query.sql.startsWith(KILL_AT)) seenCount += 1;
  if (seenCount === Number(KILL_AT_COUNT)) process.kill(process.pid, 'SIGKILL');
  return executeQuery.call(this, query);
};
