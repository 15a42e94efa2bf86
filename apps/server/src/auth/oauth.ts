import {
  APP_SCHEME,
  OAUTH_CLIENT_ID,
  SIGNED_IN_ROUTE,
  WEB_APP_PATH,
} from '@arts-events/domain/api';
import { instantOf, MINUTE_MS, msOf } from '@arts-events/domain/time';
import OAuth2Server from '@node-oauth/oauth2-server';
import type { Context } from '../context';
import { HttpError } from '../errors';
import type { Authorization, SessionInput } from './schemas';
import { digestOf } from './secrets';
import { saveSession } from './sessions';
import type { SignedIn } from './sign-in';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;

export const redirectUrisOf = ({ addresses }: Context): string[] => [
  `${APP_SCHEME}://${SIGNED_IN_ROUTE}`,
  ...addresses.origins.map((origin) => `${origin}${WEB_APP_PATH}/${SIGNED_IN_ROUTE}`),
];

function modelOf(context: Context): OAuth2Server.AuthorizationCodeModel {
  const { db, clock } = context;
  const client = {
    id: OAUTH_CLIENT_ID,
    grants: ['authorization_code'],
    redirectUris: redirectUrisOf(context),
  };
  return {
    getClient: async (id) => id === client.id && client,
    // The library's types ask for this, but bearer tokens are checked by `authenticate`.
    getAccessToken: async () => false,

    async saveAuthorizationCode(code, _client, user: SignedIn) {
      await db
        .insertInto('auth_codes')
        .values({
          code_hash: digestOf(code.authorizationCode),
          user_id: user.userId,
          redirect_uri: code.redirectUri,
          code_challenge: code.codeChallenge ?? '',
          invite_outcome: user.invite,
          expires_at: instantOf(+clock() + CODE_LIFETIME_MS),
        })
        .execute();
      return { ...code, client, user };
    },

    async getAuthorizationCode(authorizationCode) {
      const row = await db
        .selectFrom('auth_codes')
        .selectAll()
        .where('code_hash', '=', digestOf(authorizationCode))
        .executeTakeFirst();
      if (!row) return false;
      return {
        authorizationCode,
        client,
        user: { userId: row.user_id, invite: row.invite_outcome } satisfies SignedIn,
        redirectUri: row.redirect_uri,
        codeChallenge: row.code_challenge,
        codeChallengeMethod: 'S256',
        // The library compares this with the real time, and our clock may be set to another.
        expiresAt: new Date(Date.now() + msOf(row.expires_at) - +clock()),
      };
    },

    // Of two requests that race with one code, only the one that deletes it goes on.
    async revokeAuthorizationCode({ authorizationCode }) {
      const { numDeletedRows } = await db
        .deleteFrom('auth_codes')
        .where('code_hash', '=', digestOf(authorizationCode))
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0;
    },

    async saveToken({ accessToken }: { accessToken: string }, _client, user: SignedIn) {
      await saveSession(db, user.userId, accessToken, clock());
      return { accessToken, client, user };
    },
  };
}

const serverOf = (context: Context) =>
  new OAuth2Server({ model: modelOf(context), requirePKCE: true });

/** The library wraps our own failures, which are unwrapped so that an outage is seen as one. */
function rethrow(error: unknown): never {
  if (!(error instanceof OAuth2Server.OAuthError)) throw error;
  if (error instanceof OAuth2Server.ServerError) throw error.inner ?? error;
  throw new HttpError(400, 'That sign-in has expired or was already used. Sign in again.');
}

/** Answers the address that returns the person to the app with a code. */
export async function issueCode(
  context: Context,
  authorization: Authorization,
  signedIn: SignedIn,
): Promise<string> {
  const request = new OAuth2Server.Request({ method: 'POST', headers: {}, query: authorization });
  const response = new OAuth2Server.Response();
  const authenticateHandler = { handle: () => signedIn };
  await serverOf(context).authorize(request, response, { authenticateHandler }).catch(rethrow);
  return String(response.get('location'));
}

export async function redeemCode(
  context: Context,
  { code, codeVerifier, redirectUri }: SessionInput,
) {
  const request = new OAuth2Server.Request({
    method: 'POST',
    // The app sends JSON, and the library reads only what is labelled as a form with a body.
    headers: {
      'content-type': 'application/x-www-form-urlencoded',
      'transfer-encoding': 'chunked',
    },
    query: {},
    body: {
      grant_type: 'authorization_code',
      client_id: OAUTH_CLIENT_ID,
      code,
      code_verifier: codeVerifier,
      redirect_uri: redirectUri,
    },
  });
  const granted = await serverOf(context)
    .token(request, new OAuth2Server.Response())
    .catch(rethrow);
  return { token: granted.accessToken, invite: (granted.user as SignedIn).invite };
}
