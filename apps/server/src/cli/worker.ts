import { Command } from 'commander';
import { withContext } from '../context';
import { runUntilStopped } from '../jobs/run-until-stopped';
import { type Flags, readSettings } from '../settings';
import { dataDirOption, noCollectOption, nowOption } from './options';

export const workerCommand = new Command('worker')
  .description('collect and do the background work, without serving')
  .addOption(dataDirOption())
  .addOption(noCollectOption())
  .addOption(nowOption())
  .action((flags: Flags) =>
    withContext(readSettings(flags), (context) =>
      runUntilStopped(context, () => console.log('The worker is running.')),
    ),
  );
