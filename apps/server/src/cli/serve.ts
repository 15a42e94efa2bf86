import { Command } from 'commander';
import { serve } from '../serve';
import { type Flags, readSettings } from '../settings';
import { dataDirOption, lanOption, noCollectOption, nowOption, portOption } from './options';

export const serveCommand = new Command('serve')
  .description('serve the API and the web app, and collect on a schedule')
  .addOption(portOption())
  .addOption(dataDirOption())
  .addOption(noCollectOption())
  .addOption(lanOption())
  .addOption(nowOption())
  .action((flags: Flags) => serve(readSettings(flags)));
