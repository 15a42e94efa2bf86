import { codeOf } from '../errors';

const SQLITE = /^SQLITE_(BUSY|CANTOPEN|FULL|IOERR|NOMEM|READONLY)/;
/**
 * Connection lost, deadlock, out of resources, not accepting, shutting down, I/O error, now a
 * standby, or a transaction that stood idle too long.
 */
const POSTGRES = /^(08...|40...|5[3578]...|25006|25P03)$/;
const NETWORK = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
/** pg gives these no code. */
const DROPPED = /^Connection terminated|timeout exceeded when trying to connect|is not queryable/;

/** Did storage fail in a way that can pass, so that the same request is worth sending again? */
export function isOutage(error: unknown): boolean {
  const code = codeOf(error);
  if (code === 'ENOSPC' || [SQLITE, POSTGRES, NETWORK].some((kind) => kind.test(code))) return true;
  return error instanceof Error && (DROPPED.test(error.message) || isOutage(error.cause));
}
