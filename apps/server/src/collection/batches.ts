/** Few enough rows that one statement holds the write lock for only milliseconds. */
const BATCH_SIZE = 200;

export function* inBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let at = 0; at < items.length; at += BATCH_SIZE) yield items.slice(at, at + BATCH_SIZE);
}
