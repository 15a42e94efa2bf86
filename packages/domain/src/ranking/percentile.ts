/** Enough to place a percentile within about two points, at a cost that does not grow with the city. */
const SAMPLE_SIZE = 300;

/** The same sample for the same records, whatever order they come in. */
export function evenSample<Item extends { id: string }>(items: readonly Item[]): Item[] {
  const share = Math.min(1, SAMPLE_SIZE / items.length);
  return [...items]
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .filter((_, at) => Math.floor((at + 1) * share) > Math.floor(at * share));
}

/** Where a value stands among these, from 0 to 1. Equal values share the middle of their places. */
export function percentilesAmong(values: number[]): (value: number) => number {
  const sorted = new Float64Array(values).sort();

  return (value) => {
    let low = 0;
    let high = sorted.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((sorted[middle] ?? 0) < value) low = middle + 1;
      else high = middle;
    }
    while (high < sorted.length && sorted[high] === value) high += 1;
    return sorted.length === 0 ? 1 : (low + high) / 2 / sorted.length;
  };
}
