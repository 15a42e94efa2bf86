/**
 * A page that waits to be compressed outlives V8's quick collections, so a fresh megabyte for each
 * request forces a full one every few dozen requests.
 */
const spares: ArrayBufferLike[] = [];
const MAX_SPARES = 8;
/** Room for the next page to be a little longer. */
const HEADROOM = 1.1;

/** Its contents are whatever was there before. */
export function takeBuffer(length: number): Buffer {
  const spare = spares.pop();
  const fits = spare && spare.byteLength >= length;
  return Buffer.from(fits ? spare : new ArrayBuffer(Math.ceil(HEADROOM * length)), 0, length);
}

/** For a buffer from `takeBuffer` that nothing will read again. */
export function recycleBuffer({ buffer }: Buffer): void {
  if (spares.length < MAX_SPARES) spares.push(buffer);
}
