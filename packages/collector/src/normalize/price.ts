import { tidyLine } from './plain-text';

const MAX_PRICE_TEXT_LENGTH = 300;
const AMOUNT = String.raw`\d{1,3}(?:,\d{3})?(?:\.\d\d?)?`;
const DOLLARS = new RegExp(
  String.raw`(?:\$|USD) ?(${AMOUNT})(?: ?(?:-|–|to) ?(${AMOUNT})(?![\d:]| ?[ap]m))?|(${AMOUNT}) ?(?:USD|dollars)`,
  'gi',
);
const BARE_AMOUNTS = new RegExp(String.raw`^(${AMOUNT})(?: ?[-–] ?(${AMOUNT}))?$`, 'g');
const EXTRA_CHARGE =
  /(?:\+|plus) ?\$[\d.]{1,6}(?: \w{1,12})? (?:fees?|charge|minimum)|\$[\d.]{1,6}(?: \w{1,12})? (?:fees?|minimum)/gi;
const FREE =
  /\b(?:free|no (?:cover|charge|cost)|gratis)\b(?! (?:parking|drinks?|wi-?fi|shipping|gifts?))/i;
const FREE_WITH_ADMISSION =
  /\b(?:free|included) with (?:\w{1,12} ){0,3}(?:admission|ticket|entry|purchase)/i;
const FREE_FOR_SOME =
  /\bfree (?:for|to|with) (?!all\b|everyone|the public|attend|(?:\w{1,12} )?(?:rsvp|regist|reserv|pass))|\b(?:members?|students?|kids|children|under \d+)\W{1,3}(?:are |get in )?free|\bfree (?:before|until)|\bnot free/i;
const BY_DONATION = /pay[ -]what[ -]you|\bpwy[cw]\b|donation/i;

function dollarsIn(text: string): number[] {
  const matches = [
    ...text.replace(EXTRA_CHARGE, '').matchAll(DOLLARS),
    ...text.matchAll(BARE_AMOUNTS),
  ];
  return matches
    .flatMap((match) => match.slice(1).filter(Boolean))
    .map((amount) => Number(amount.replace(',', '')));
}

const formatDollars = (amount: number) =>
  `$${Number.isInteger(amount) ? amount : amount.toFixed(2)}`;

/** Free to anyone: not "free with admission", "free for members" or "free to $20". */
export function saysFree(text: string): boolean {
  const amounts = dollarsIn(text);
  if (FREE_WITH_ADMISSION.test(text) || FREE_FOR_SOME.test(text)) return false;
  if (amounts.some((amount) => amount > 0))
    return FREE.test(text) && /suggested|optional/i.test(text);
  return FREE.test(text) || amounts.length > 0;
}

/** A label that fits on a card, or nothing where the text gives no price. */
export function priceLabel(published: string): string | undefined {
  const text = tidyLine(published, MAX_PRICE_TEXT_LENGTH);
  if (saysFree(text)) return 'Free';
  if (FREE_WITH_ADMISSION.test(text)) return 'Free with admission';
  const amounts = dollarsIn(text);
  if (amounts.length === 0) {
    if (BY_DONATION.test(text)) return 'Pay what you can';
    return FREE.test(text) && /member/i.test(text) ? 'Free for members' : undefined;
  }
  const [low, high] = [Math.min(...amounts), Math.max(...amounts)];
  if (low < high) return `${formatDollars(low)}–${formatDollars(high)}`;
  if (/suggested/i.test(text)) return `${formatDollars(low)} suggested`;
  return /\b(?:from|start(?:s|ing) at|and up)\b|\d\+$/i.test(text)
    ? `From ${formatDollars(low)}`
    : formatDollars(low);
}
