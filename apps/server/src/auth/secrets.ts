import { createHash, randomBytes } from 'node:crypto';

/** Hex, because mail and chat apps cut a trailing hyphen or underscore off a link. */
export const randomSecret = (bytes = 32): string => randomBytes(bytes).toString('hex');

/** Secrets are stored as digests, so that a copy of the database signs nobody in. */
export const digestOf = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');
