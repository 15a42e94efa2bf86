import type { User } from '@arts-events/domain/records';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../db/database';
import { HttpError } from '../errors';
import { findSession, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `authenticate`, and absent for a guest. */
    user?: User;
    session?: Session;
  }
}

export const bearerOf = (request: FastifyRequest): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/**
 * An `onRequest` hook. With `optional`, a request with no token is a guest's; a token that has
 * been revoked is always refused, so that the app learns that it is signed out.
 */
export function authenticate(db: Database, mode: 'required' | 'optional') {
  return async (request: FastifyRequest): Promise<void> => {
    if (mode === 'optional' && request.headers.authorization === undefined) return;
    const token = bearerOf(request);
    const found = token === undefined ? undefined : await findSession(db, token);
    request.user = found?.user;
    request.session = found?.session;
    userOf(request);
  };
}

export function userOf(request: FastifyRequest): User {
  if (!request.user) throw new HttpError(401, 'Sign in to continue.');
  return request.user;
}
