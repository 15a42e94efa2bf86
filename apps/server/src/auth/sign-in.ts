import { MINUTE_MS } from '@arts-events/domain/time';
import { createUser, findCredentials } from '../account/users';
import type { Context } from '../context';
import { acceptInvite, type InviteOutcome } from '../invites/queries';
import { ATTEMPT_LIMITS, forgetAttempts, takeAttempt } from './attempts';
import { FormRefusal } from './form';
import { hashPassword, verifyPassword } from './passwords';
import type { Credentials } from './schemas';

export interface SignedIn {
  userId: string;
  invite: InviteOutcome | null;
}

async function checkPassword(
  { db, clock }: Context,
  { email, password }: Credentials,
  mismatch: FormRefusal,
): Promise<SignedIn> {
  if (!(await takeAttempt(db, email, 'sign-in', clock()))) {
    const minutes = ATTEMPT_LIMITS['sign-in'].windowMs / MINUTE_MS;
    const advice = `Too many tries. Wait ${minutes} minutes, or reset your password.`;
    throw new FormRefusal(429, 'password', advice);
  }
  const account = await findCredentials(db, email);
  const isRight = await verifyPassword(password, account?.passwordHash);
  if (!account || !isRight) throw mismatch;
  await forgetAttempts(db, email);
  return { userId: account.userId, invite: null };
}

export function signIn(context: Context, credentials: Credentials): Promise<SignedIn> {
  const mismatch = new FormRefusal(400, 'password', 'That email and password don’t match.');
  return checkPassword(context, credentials, mismatch);
}

/** Someone who already has this account and its password is signed in, and uses up no invite. */
export async function signUp(
  context: Context,
  credentials: Credentials,
  inviteToken: string | undefined,
): Promise<SignedIn> {
  const passwordHash = await hashPassword(credentials.password);
  const now = context.clock();
  const created = await context.db.transaction().execute(async (transaction) => {
    const user = await createUser(transaction, { email: credentials.email, passwordHash }, now);
    if (!user) return null;
    const invite = inviteToken ? await acceptInvite(transaction, inviteToken, user.id, now) : null;
    return { userId: user.id, invite };
  });
  if (created) return created;
  const taken = new FormRefusal(
    409,
    'email',
    'That email already has an account. Sign in instead.',
  );
  return checkPassword(context, credentials, taken);
}
