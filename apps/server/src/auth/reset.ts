import { HOUR_MS, instantOf } from '@arts-events/domain/time';
import { createTransport } from 'nodemailer';
import { findCredentials } from '../account/users';
import type { Context } from '../context';
import { APP_NAME } from '../pages/layout';
import { forgetAttempts, takeResetAttempt } from './attempts';
import { hashPassword } from './passwords';
import { digestOf, randomSecret } from './secrets';
import { revokeAllAccess } from './sessions';

const LINK_LIFETIME_MS = HOUR_MS;

/** Answers null if the email has no account. */
export async function createResetLink(context: Context, email: string): Promise<string | null> {
  const account = await findCredentials(context.db, email);
  if (!account) return null;
  const token = randomSecret();
  await context.db
    .insertInto('password_resets')
    .values({
      token_hash: digestOf(token),
      user_id: account.userId,
      expires_at: instantOf(+context.clock() + LINK_LIFETIME_MS),
    })
    .execute();
  return `${context.addresses.publicUrl}/auth/reset/${token}`;
}

export async function mailResetLink(
  context: Context,
  smtpUrl: string,
  email: string,
): Promise<void> {
  if (!(await takeResetAttempt(context.db, email, context.clock()))) return;
  const link = await createResetLink(context, email);
  if (!link) return;
  const { hostname } = new URL(context.addresses.publicUrl);
  await createTransport(smtpUrl).sendMail({
    from: context.settings.mailFrom ?? { name: APP_NAME, address: `no-reply@${hostname}` },
    to: email,
    subject: `Reset your ${APP_NAME} password`,
    text: [
      'Choose a new password here. The link works once, for an hour.',
      link,
      'If you did not ask for this, ignore it: your password stays as it is.',
    ].join('\n\n'),
  });
}

/** Opening a link does not use it up, since mail scanners open links too. */
export async function isResetLinkOpen({ db, clock }: Context, token: string): Promise<boolean> {
  const row = await db
    .selectFrom('password_resets')
    .select('user_id')
    .where('token_hash', '=', digestOf(token))
    .where('expires_at', '>', instantOf(clock()))
    .executeTakeFirst();
  return row !== undefined;
}

/** Signs the account out everywhere. Answers false if the link is used or expired. */
export async function resetPassword(
  { db, clock }: Context,
  token: string,
  password: string,
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (transaction) => {
    const link = await transaction
      .deleteFrom('password_resets')
      .where('token_hash', '=', digestOf(token))
      .where('expires_at', '>', instantOf(clock()))
      .returning('user_id')
      .executeTakeFirst();
    if (!link) return false;
    const { email } = await transaction
      .updateTable('users')
      .set({ password_hash: passwordHash })
      .where('id', '=', link.user_id)
      .returning('email')
      .executeTakeFirstOrThrow();
    await revokeAllAccess(transaction, link.user_id);
    await forgetAttempts(transaction, email);
    return true;
  });
}
