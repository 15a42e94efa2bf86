import { FLAG_MEANINGS, type Health } from '@arts-events/collector/health/health';
import type { Checked } from '@arts-events/collector/source/check-source';

const PROBLEMS_SHOWN = 3;

export const count = (amount: number, noun: string): string =>
  `${amount.toLocaleString('en-US')} ${noun}${amount === 1 ? '' : 's'}`;

/** What is wrong with a source, in a line, or nothing if all is well. */
export function describeTrouble({ flags, error }: Pick<Health, 'flags' | 'error'>): string {
  return flags.map((flag) => `${flag} (${error ?? FLAG_MEANINGS[flag]})`).join(', ');
}

export function describeCheck(
  label: string,
  { state: { health }, parsedPageCount }: Checked,
): string[] {
  const found = health.error
    ? []
    : [count(health.listingCount, 'listing'), parsedPageCount === 0 && 'unchanged'];
  const hiddenCount = health.problems.length - PROBLEMS_SHOWN;
  return [
    `${label}: ${[...found, describeTrouble(health)].filter(Boolean).join(', ')}`,
    ...health.problems.slice(0, PROBLEMS_SHOWN).map((problem) => `    ${problem}`),
    ...(hiddenCount > 0
      ? [`    and ${hiddenCount} more, which "arts-events sources --json" lists`]
      : []),
  ];
}
