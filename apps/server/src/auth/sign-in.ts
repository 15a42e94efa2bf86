import { MINUTE_MS } from '@arts-events/domain/time';
import { createUser, findCredentials } from '../account/users';
import type { Context } from '../context';
import { acceptInvite, type InviteOutcome } from '../invites/queries';
import { forgetAttempts, SIGN_IN_WINDOW_MS, takeSignInAttempt } from './attempts';
import { FormRefusal } from './form';
import { hashPassword, verifyPassword } from './passwords';
import type { Credentials } from './schemas';

export interface SignedIn {
  userId: string;
  invite: InviteOutcome | null;
}

interface Attempt extends Credentials {
  /** The network address that it came from. */
  address: string;
}

async function checkPassword(
  { db, clock }: Context,
  { email, password, address }: Attempt,
  mismatch: FormRefusal,
): Promise<SignedIn> {
  if (!(await takeSignInAttempt(db, email, address, clock()))) {
    const minutes = SIGN_IN_WINDOW_MS / MINUTE_MS;
    const advice = `Too many tries. Wait ${minutes} minutes, or reset your password.`;
    throw new FormRefusal(429, 'password', advice);
  }
  const account = await findCredentials(db, email);
  const isRight = await verifyPassword(password, account?.passwordHash);
  if (!account || !isRight) throw mismatch;
  await forgetAttempts(db, email);
  return { userId: account.userId, invite: null };
}

export function signIn(context: Context, attempt: Attempt): Promise<SignedIn> {
  const mismatch = new FormRefusal(400, 'password', 'That email and password don’t match.');
  return checkPassword(context, attempt, mismatch);
}

/** Someone who already has this account and its password is signed in, and uses up no invite. */
export async function signUp(
  context: Context,
  attempt: Attempt,
  inviteToken: string | undefined,
): Promise<SignedIn> {
  const passwordHash = await hashPassword(attempt.password);
  const now = context.clock();
  const created = await context.db.transaction().execute(async (transaction) => {
    const user = await createUser(transaction, { email: attempt.email, passwordHash }, now);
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
  return checkPassword(context, attempt, taken);
}
