import {
  APP_SCHEME,
  OAUTH_CLIENT_ID,
  SIGNED_IN_ROUTE,
  WEB_APP_PATH,
} from '@arts-events/domain/api';
import { AuthRequest, CodeChallengeMethod } from 'expo-auth-session';
import { Platform } from 'react-native';
import { urlOf } from '../api/client';

interface Grant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** Opens the server's sign-in page. Null if the person closes it. */
export async function authorize(inviteToken: string | null): Promise<Grant | null> {
  const redirectUri =
    Platform.OS === 'web'
      ? urlOf(`${WEB_APP_PATH}/${SIGNED_IN_ROUTE}`)
      : `${APP_SCHEME}://${SIGNED_IN_ROUTE}`;
  const request = new AuthRequest({
    clientId: OAUTH_CLIENT_ID,
    redirectUri,
    codeChallengeMethod: CodeChallengeMethod.S256,
    extraParams: inviteToken ? { invite: inviteToken } : {},
  });
  // Our page sets no cookie worth sharing, and a private session spares iOS users a consent alert.
  const result = await request.promptAsync(
    { authorizationEndpoint: urlOf('/auth/authorize') },
    { preferEphemeralSession: true },
  );
  if (result.type === 'error') throw result.error ?? new Error('Sign-in failed');
  const code = result.type === 'success' && result.params.code;
  return code && request.codeVerifier
    ? { code, codeVerifier: request.codeVerifier, redirectUri }
    : null;
}
