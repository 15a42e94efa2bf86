/**
 * `kill-at.js STATEMENT COUNT ARGS…` is `arts-events ARGS…`, but sends itself SIGKILL just before
 * the COUNT-th statement that starts with STATEMENT. A kill from outside would rarely hit so narrow
 * a gap. It runs the source, since the bundle has a Kysely of its own.
 */
import { DefaultQueryExecutor } from 'kysely';
import { register } from 'tsx/esm/api';

const [statement, count] = process.argv.splice(2, 2);
const { executeQuery } = DefaultQueryExecutor.prototype;
let seenCount = 0;

DefaultQueryExecutor.prototype.executeQuery = function (query) {
  if (query.sql.startsWith(statement)) seenCount += 1;
  if (seenCount === Number(count)) process.kill(process.pid, 'SIGKILL');
  return executeQuery.call(this, query);
};

register();
await import('../../cli/main.ts');
