import { saysFree } from '../normalize/price';
import type { ListingText } from './listing-text';

/** "Free" as a word about the price, and not in "Free Throw", "free jazz" or "feel free". */
const FREE_IN_TITLE =
  /[([*:|–—-] ?free(?: (?:show|event|admission|entry))?!* ?(?:$|[)\]*|–—-])|^free ?[:!|–—-]|^free (?:[\w&-]+ ){0,4}(?:concerts?|show|night|day|screening|movie|tour|workshop|admission|event|festival)\b/i;
const FREE_IN_PROSE = new RegExp(
  [
    String.raw`(?:^|[\n.|;:!] ?)free(?= ?(?:$|[\n.|;:!,(–—-] ?|with\b|for\b|and\b|&))(?!-\w)`,
    String.raw`\bfree,? (?:and|&) open to`,
    String.raw`\b(?:admission|entry|event|program|concert|screening|show|performance|tour|tickets?|exhibition|festival|lecture)s? (?:is|are) (?:always )?free\b`,
    String.raw`\bfree (?:admission|entry|of charge|to attend|to the public|tickets|with (?:rsvp|registration))`,
    String.raw`\b(?:this|a|our|for) free,? (?:[\w-]+ ){0,2}(?:event|concert|screening|program|show|performance|tour|festival|lecture|workshop|talk)s?\b`,
    String.raw`\bno cover\b`,
  ].join('|'),
  'i',
);
const CLAIM_REACH = 60;

function isFreeByDescription(description: string): boolean {
  const claim = FREE_IN_PROSE.exec(description);
  if (!claim || /\$ ?[1-9]/.test(description)) return false;
  return saysFree(
    description.slice(Math.max(0, claim.index - CLAIM_REACH / 2), claim.index + CLAIM_REACH),
  );
}

/** An unknown price is not free. The source's own field is believed first, then its price, then its prose. */
export function isFree({ isFree: stated, priceText, title, description }: ListingText): boolean {
  if (priceText) return saysFree(priceText) || (stated === true && !/\$|free/i.test(priceText));
  return stated ?? (FREE_IN_TITLE.test(title) || isFreeByDescription(description));
}
