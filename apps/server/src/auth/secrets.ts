import { createHash, randomBytes } from 'node:crypto';

/** Safe in a URL. The default is 256 bits. */
export const randomSecret = (bytes = 32): string => randomBytes(bytes).toString('base64url');

/** Secrets are stored as digests, so that a copy of the database signs nobody in. */
export const digestOf = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');
