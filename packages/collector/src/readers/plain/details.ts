import type { Listing } from '../../listing';
import type { Entry } from './cards';
import type { Ornament } from './flatten';
import { isHinted, type Line } from './line';

const SHORTEST_DESCRIPTION = 60;
const MOST_DESCRIPTION_LINES = 4;
const LONGEST_LABEL = 80;
const NOT_THE_EVENT =
  /^#|calendar\.google|google\.com\/(?:calendar|maps)|maps\.|\.ics\b|ical=|\/(?:tag|category|share|sharer)\b|\.(?:jpe?g|png)$/i;
const PLACE_HINT = /\b(?:venue|location)\b(?! (?:events?|shows?|list\w*|card|item|page)\b)/;
const FREE =
  /^(?:(?:admission|cost|price|tickets):? )?free(?: (?:admission|entry|event|with .{1,30}))?[.!]?$/i;

export function absoluteUrl(href: string | undefined, base: string): string | undefined {
  const url = href ? URL.parse(href, base) : null;
  return url && /^https?:$/.test(url.protocol) ? url.href : undefined;
}

/** A picture at an entry's edge is its own unless it holds more closely to the neighbour. */
function ornamentsOf(own: Line[], byLine: Map<number, Ornament[]>): Ornament[] {
  const after = byLine.get((own.at(-1)?.source ?? -2) + 1) ?? [];
  return [
    ...own.flatMap(({ source }, at) =>
      (byLine.get(source) ?? []).filter(({ gaps }) => at > 0 || gaps[1] >= gaps[0]),
    ),
    ...after.filter(({ gaps }) => gaps[0] > gaps[1]),
  ];
}

/** All that an entry says besides its title and its time. */
export function detailsOf(
  lines: Line[],
  { title, first, last }: Entry,
  page: { url: string; ornaments: Map<number, Ornament[]> },
): Partial<Listing> {
  const own = lines.slice(first, last + 1);
  const others = own.filter((line) => line !== title.line);
  const labels = others.filter(({ text }) => text.length <= LONGEST_LABEL);
  const ornaments = ornamentsOf(own, page.ornaments);
  const links = [title.line, ...ornaments, ...others].flatMap(({ href }) =>
    href && !NOT_THE_EVENT.test(href) ? (absoluteUrl(href, page.url) ?? []) : [],
  );
  const paragraphs = own.filter(
    (line) =>
      line.text.length >= SHORTEST_DESCRIPTION + (line === title.line ? title.text.length : 0) &&
      line.words > 6,
  );
  const placeName = labels.find(
    (line) =>
      line.words > 0 && !line.isDate && !line.text.endsWith(':') && isHinted(line, PLACE_HINT),
  )?.text;
  const says = (pattern: RegExp) => labels.some(({ text }) => pattern.test(text)) || undefined;
  return {
    url: links[0],
    imageUrl: absoluteUrl(ornaments.find(({ imageUrl }) => imageUrl)?.imageUrl, page.url),
    description:
      paragraphs
        .slice(0, MOST_DESCRIPTION_LINES)
        .map(({ text }) => text)
        .join('\n\n') || undefined,
    priceText: labels.map(priceIn).find(Boolean),
    place: placeName === undefined ? undefined : { name: placeName },
    isCancelled: says(/^\W*(?:(?:event|show) )?(?:cancell?ed|postponed)\W*$/i),
    isSoldOut: says(/^\W*sold[ -]out\W*$/i),
  };
}

function priceIn({ text, parts, isDate, isTime }: Line): string | undefined {
  const prices = parts.filter(({ kind }) => kind === 'price');
  if (prices.length === 0) return FREE.test(text) ? text : undefined;
  return isDate || isTime ? text.slice(prices[0]?.start, prices.at(-1)?.end) : text;
}

/** A badge that every card has is one that a style sheet hides until it applies. */
export function withoutHiddenBadges(list: Listing[]): Listing[] {
  const hidden = (['isCancelled', 'isSoldOut'] as const).filter(
    (badge) => list.length > 1 && list.every((listing) => listing[badge]),
  );
  const cleared = Object.fromEntries(hidden.map((badge) => [badge, undefined]));
  return list.map((listing) => ({ ...listing, ...cleared }));
}
