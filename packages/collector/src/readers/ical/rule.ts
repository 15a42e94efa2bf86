import { DAY_MS, instantOf } from '@arts-events/domain/time';
import { RRuleTemporal } from 'rrule-temporal';
import { UnreadableError } from '../reader';

const PERIOD_DAYS: Record<string, number> = { DAILY: 1, WEEKLY: 7, MONTHLY: 28, YEARLY: 365 };
const MAX_TIMES_A_DAY = 24;
const MAX_RULE_STEPS = 15_000;
const MAX_CALENDAR_STEPS = 150_000;

export const MAX_OCCURRENCES = 2000;
const PLAIN_RULE = /^FREQ=(?:DAILY|WEEKLY)(?:;INTERVAL=([1-9]\d{0,3}))?$/;
const PLAIN_DATES_A_STEP = 5;

/** The latest dates of a rule that only steps, which needs no library and no walk through its past. */
function plainStarts(stepMs: number, fromMs: number, toMs: number): number[] {
  const count = Math.floor((toMs - fromMs) / stepMs) + 1;
  // The caller asks for a day more than it keeps.
  const length = Math.min(count, MAX_OCCURRENCES + 2);
  return Array.from({ length }, (_, index) => fromMs + (count - length + index) * stepMs);
}

const compact = (ms: number) => instantOf(ms).replace(/[-:]|\.\d+/g, '');

/** Expands a rule between two wall-clock times, given as if they were UTC. */
export type Expand = (rule: string, fromMs: number, toMs: number) => number[];

/** The rules of one calendar share an allowance of work, so that no feed can stall a collection. */
export function createExpander(): Expand {
  let stepsLeft = MAX_CALENDAR_STEPS;
  return (rule, fromMs, toMs) => {
    const periodDays = PERIOD_DAYS[/FREQ=(\w+)/.exec(rule)?.[1] ?? ''];
    const count = (part: string) =>
      new RegExp(`${part}=([^;]*)`).exec(rule)?.[1]?.split(',').length ?? 1;
    const timesADay = count('BYHOUR') * count('BYMINUTE') * count('BYSECOND');
    if (!periodDays || timesADay > MAX_TIMES_A_DAY) {
      throw new UnreadableError('its rule repeats too often or names no frequency');
    }
    if (toMs < fromMs) return [];
    const plain = PLAIN_RULE.exec(rule.replace(/;(?:UNTIL|WKST)=[^;]*/g, ''));
    if (plain && stepsLeft > 0) {
      const starts = plainStarts(periodDays * Number(plain[1] ?? 1) * DAY_MS, fromMs, toMs);
      stepsLeft -= starts.length / PLAIN_DATES_A_STEP;
      return starts;
    }
    const periods = Math.ceil((toMs - fromMs) / DAY_MS / periodDays) + 2;
    const allowance = Math.min(MAX_RULE_STEPS, stepsLeft);
    // BYSETPOS works out every candidate in a period to keep only a few.
    const steps = rule.includes('BYSETPOS') ? periods * periodDays * timesADay : periods;
    if (steps > allowance) throw new UnreadableError('its rule takes too much work to expand');
    const parts = rule
      .split(';')
      .filter((part) => /^(FREQ|INTERVAL|COUNT|WKST|BY\w+)=./.test(part));
    const recurrence = new RRuleTemporal({
      rruleString: `DTSTART:${compact(fromMs)}\nRRULE:${parts.join(';')}`,
      maxIterations: periods,
    });
    const starts: number[] = [];
    try {
      recurrence.all(
        ({ epochMilliseconds }) =>
          epochMilliseconds <= toMs && starts.push(epochMilliseconds) < allowance,
      );
    } catch (error) {
      // Running out of periods is how a rule with no further dates ends.
      if (!String(error).includes('Maximum iterations')) throw error;
    }
    stepsLeft -= Math.max(steps, starts.length);
    return starts;
  };
}
