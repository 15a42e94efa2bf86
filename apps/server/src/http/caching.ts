/** The default: a client may keep an answer, but asks each time whether it has changed. */
export const CACHE_REVALIDATE = 'private, no-cache';
/** For what is named by a hash. */
export const CACHE_FOREVER = 'public, max-age=31536000, immutable';
