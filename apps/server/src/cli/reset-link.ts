import { Command } from 'commander';
import { createResetLink } from '../auth/reset';
import { emailSchema } from '../auth/schemas';
import { withContext } from '../context';
import { assertExists, locationOf } from '../db/database';
import { OperatorError } from '../errors';
import { type Flags, readSettings } from '../settings';
import { dataDirOption, portOption } from './options';

export const resetLinkCommand = new Command('reset-link')
  .description(
    'print a link with which a person chooses a new password; it works once, for an hour',
  )
  .argument('<email>', 'the email of their account')
  .addOption(dataDirOption())
  .addOption(portOption())
  .action(async (typed: string, flags: Flags) => {
    const email = emailSchema.validateSync(typed);
    const settings = readSettings(flags);
    assertExists(locationOf(settings));
    const link = await withContext(settings, (context) => createResetLink(context, email));
    if (!link) throw new OperatorError(`No account has the email ${email}.`);
    console.log(link);
  });
