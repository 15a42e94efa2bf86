import { createHash } from 'node:crypto';
import { OAUTH_CLIENT_ID } from '@arts-events/domain/api';

const REDIRECT_URI = 'artsevents://signed-in';
const VERIFIER = 'v'.repeat(50);
export const ADA = { email: 'ada@example.org', password: 'correct horse' };

/** The app's request. A change to undefined leaves that parameter out. */
export function authQuery(changes = {}) {
  const query = {
    response_type: 'code',
    client_id: OAUTH_CLIENT_ID,
    redirect_uri: REDIRECT_URI,
    state: 'some-state',
    code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
    ...changes,
  };
  return new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
}

export const postForm = (server, path, fields, remoteAddress) =>
  server.request('POST', path, {
    remoteAddress,
    body: String(new URLSearchParams(fields)),
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  });

export const submit = (server, step, fields = ADA, changes = {}) =>
  postForm(server, `/auth/${step}?${authQuery(changes)}`, fields);

export const codeIn = ({ headers }) => new URL(headers.location).searchParams.get('code');

export const exchange = (server, code, changes) =>
  server.request('POST', '/auth/session', {
    body: { code, codeVerifier: VERIFIER, redirectUri: REDIRECT_URI, ...changes },
  });

/** The whole flow. Answers the session. */
export const enter = async (server, ...form) =>
  (await exchange(server, codeIn(await submit(server, ...form)))).body;

export const statusesOf = async (requests) =>
  (await Promise.all(requests)).map(({ status }) => status).sort();
