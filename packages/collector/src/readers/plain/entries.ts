import { type Card, cardsOf, type Entry, hasDate, nearestDate, reach, withTrail } from './cards';
import { type Family, isMarked } from './families';
import { doDatesLead, underHeadings } from './headings';
import { gapBetween, LABEL_WORDS, type Line } from './line';

export const SMALLEST_LIST = 3;
/** A title without a list to vouch for it needs its date close by. */
const FURTHEST_LONE_DATE_LINES = 4;
const FURTHEST_PAGE_DATE_LINES = 24;
const LONGEST_PAGE_ENTRY_LINES = 80;

export const isPageTitle = ({ title }: Entry): boolean => title.line.box.heading === 1;

/** With too few neighbours to bound it, a card is the smallest element that also holds a plain date. */
function loneCard(lines: Line[], card: Entry): Entry[] {
  if (card.headingAt !== undefined) return [card];
  const { title } = card;
  const most = isPageTitle(card) ? FURTHEST_PAGE_DATE_LINES : FURTHEST_LONE_DATE_LINES;
  // "2/5" alone may as well count a slide show's pictures.
  const isPlain = (line: Line) =>
    (line.words <= LABEL_WORDS || line === title.line) && !/^\d+\/\d+$/.test(line.text);
  const at = nearestDate(lines, card, most, isPlain);
  if (at === undefined) return [];
  const depth = gapBetween(lines, Math.min(at, title.at), Math.max(at, title.at));
  const { first, last } = reach(
    lines,
    title.at,
    Math.floor(depth) - 0.25,
    isPageTitle(card) ? LONGEST_PAGE_ENTRY_LINES : 2 * most,
  );
  return [
    { title, first: Math.max(first, card.first, title.at - most), last: Math.min(last, card.last) },
  ];
}

function aboveDates(lines: Line[], cards: Card[]): Entry[] {
  return cards
    .map((card, index) => {
      const end = cards[index + 1]?.first ?? lines.length;
      return hasDate(lines, card) ? card : withTrail(lines, card, { end, depth: card.depth });
    })
    .filter((entry) => hasDate(lines, entry));
}

/** The entries that a family's titles would have, were it the page's list. */
export function entriesOf(lines: Line[], { titles, place }: Family): Entry[] {
  const cards = cardsOf(lines, titles);
  const isBoxed = cards.filter(({ first, last }) => last > first).length > cards.length / 2;
  if (!isMarked(titles) && !place && !isBoxed) return [];
  const isBelowDates =
    place === 'after-date' ||
    place === 'timed' ||
    (place !== 'before-date' && doDatesLead(lines, cards));
  const entries = isBelowDates ? underHeadings(lines, cards) : aboveDates(lines, cards);
  return entries.length >= SMALLEST_LIST
    ? entries
    : entries.flatMap((entry) => loneCard(lines, entry));
}
