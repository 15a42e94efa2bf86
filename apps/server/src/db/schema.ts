import type { AccountsTables } from './tables/accounts';
import type { EventTables } from './tables/events';
import type { LeaseTables } from './tables/leases';
import type { TasteTables } from './tables/taste';

/**
 * The same on SQLite and PostgreSQL: ids are text, instants are ISO text, lists are JSON text and
 * booleans are 0 or 1.
 */
export type Tables = EventTables & AccountsTables & TasteTables & LeaseTables;
