import { Command } from 'commander';
import { count } from '../collection/progress';
import { embeddedFileOf } from '../db/database';
import { moveToPostgres } from '../db/move';
import { OperatorError } from '../errors';
import { type Flags, readSettings } from '../settings';
import { dataDirOption } from './options';

export const moveToPostgresCommand = new Command('move-to-postgres')
  .description('copy the embedded database into the empty PostgreSQL database at DATABASE_URL')
  .addOption(dataDirOption())
  .action(async (flags: Flags) => {
    const { dataDir, databaseUrl } = readSettings(flags);
    if (!databaseUrl) throw new OperatorError('Set DATABASE_URL to the database to move into.');
    const file = embeddedFileOf(dataDir);
    const rowCounts = await moveToPostgres(file, databaseUrl);
    for (const [table, rowCount] of rowCounts) console.log(`${table}: ${count(rowCount, 'row')}`);
    console.log(`Moved. Keep DATABASE_URL set from now on, and delete ${file} once all is well.`);
  });
