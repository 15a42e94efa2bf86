import { Command } from 'commander';
import { backUp } from '../db/backup';
import { locationOf } from '../db/database';
import { type Flags, readSettings } from '../settings';
import { dataDirOption } from './options';

export const backupCommand = new Command('backup')
  .description('make a consistent copy of the embedded database, even while serving')
  .argument('<file>', 'the copy to write')
  .addOption(dataDirOption())
  .action(async (file: string, flags: Flags) => {
    await backUp(locationOf(readSettings(flags)), file);
    console.log(`Saved ${file}`);
  });
