import { dateAt } from '@arts-events/domain/time';
import type { ReadContext } from '../readers/reader';
import { parsePhrase, type Phrase } from './phrase';

import { type Timing, timingOf } from './timing';
import { settleYears } from './years';

export type { Timing };

/** The timings of a list's phrases, whose order settles the years that they leave out. */
export function settlePhrases(phrases: Phrase[], context: ReadContext): (Timing | null)[] {
  const today = dateAt(context.now, context.timeZone);
  const settled = settleYears(
    phrases.flatMap(({ periods }) => periods),
    today,
  );
  return phrases.map((phrase) => {
    const periods = phrase.periods.flatMap((period) => {
      const days = settled.get(period);
      return days ? [{ ...period, from: days.from, to: days.to }] : [];
    });
    return timingOf(phrase, periods, context);
  });
}

/** Reads the date and time text of each entry of one list, in the page's order. */
export function readDateList(texts: string[], context: ReadContext): (Timing | null)[] {
  return settlePhrases(
    texts.map((text) => parsePhrase(text, context.timeZone)),
    context,
  );
}

/** Reads one entry's date and time text. Null where it names no day. */
export function readDateText(text: string, context: ReadContext): Timing | null {
  return readDateList([text], context)[0] ?? null;
}
