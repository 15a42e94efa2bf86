import { createHash } from 'node:crypto';

const LENGTH = 10;

/** Ten lowercase letters and digits. Feeds carry thousands of these, so they are kept short. */
export function digestOf(content: string | Buffer): string {
  const number = createHash('sha256').update(content).digest().readBigUInt64BE();
  return number.toString(36).padStart(LENGTH, '0').slice(-LENGTH);
}

/** Adds to `taken` the first digest of `seed` that is not yet in it. */
export function takeId(seed: string, taken: Set<string>): string {
  let id = digestOf(seed);
  while (taken.has(id)) id = digestOf(id);
  taken.add(id);
  return id;
}
