import { embeddedFileOf } from '../../db/database';
import { withDatabase } from '../../testing/database';
import { parseEvent } from '../store';

/** What a command left in its data folder. */
export const readFolder = (dataDir) =>
  withDatabase({ file: embeddedFileOf(dataDir) }, async (db) => {
    const rows = await db.selectFrom('events').select('record').orderBy('id').execute();
    const publication = await db.selectFrom('publication').selectAll().executeTakeFirst();
    return { events: rows.map(parseEvent), publication };
  });
