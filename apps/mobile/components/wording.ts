export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

// Under Hermes on Android, `localeCompare` builds a collator anew for every comparison.
const collator = new Intl.Collator('en');

export const byName = (a: { name: string }, b: { name: string }): number =>
  collator.compare(a.name, b.name);
