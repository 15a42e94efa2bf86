import type { Cheerio, CheerioAPI } from 'cheerio';
import type { AnyNode } from 'domhandler';
import { readDateList } from '../dates/date-text';
import { type Entry, findingsOf } from './entry';
import { inlineText } from './html-text';
import { readTiming } from './machine-time';
import type { Reader } from './page';

/** A selector inside the card, for its content, or a fuller account of where a value is. */
export type Spot =
  | string
  | {
      /** Without one, the card itself. */
      select?: string;
      /** Look in the nearest such element around the card. */
      within?: string;
      attribute?: string;
      /** Keeps only the first group. */
      pattern?: RegExp;
    };

const TEXTS = ['title', 'price', 'place', 'address'] as const;

export interface HtmlRecipe extends Partial<
  Record<(typeof TEXTS)[number] | 'description' | 'genres' | 'performers', Spot>
> {
  id: string;
  request?: Reader['request'];
  /** A selector that only this site or platform's pages match. */
  marker: string;
  cards: string;
  /** Parts of a card that visitors do not see. */
  hidden?: string;
  /** Machine-readable times, which win over `when`. */
  start?: Spot;
  end?: Spot;
  /** The date and time as people write them; every match of every spot is joined. */
  when: (Spot | { parts: Spot[]; separator: string })[];
  link?: string;
  image?: string;
  status?: Spot;
  /** A selector that matches only in a sold-out card. */
  soldOut?: string;
  next?: Spot;
  /** For lists that load more by script: the next address, given how many cards this page has. */
  more?(url: URL, cardCount: number): string | undefined;
  /** The page is one event's own. */
  isDetail?: boolean;
}

type Card = Cheerio<AnyNode>;

function valuesIn(card: Card, spot: Spot | undefined, hidden?: string): string[] {
  if (!spot) return [];
  const { select, within, attribute, pattern } =
    typeof spot === 'string' ? ({ select: spot } as Exclude<Spot, string>) : spot;
  const scope = within ? card.closest(within) : card;
  const nodes: Card = select ? scope.find(select) : scope;
  return nodes.toArray().flatMap((_, index) => {
    const node = nodes.eq(index);
    if (hidden && node.closest(hidden).length) return [];
    const value = (attribute ? node.attr(attribute) : node.html()?.replace(/\s+/g, ' ')) ?? '';
    return (pattern ? pattern.exec(value)?.[1] : value.trim()) || [];
  });
}

function entryOf(card: Card, recipe: HtmlRecipe, zone: string): Entry {
  const all = (spot?: Spot) => valuesIn(card, spot, recipe.hidden);
  const pictures = ['data-src', 'src'].flatMap((attribute) =>
    all({ select: recipe.image ?? 'img', attribute }),
  );
  const entry: Entry = {
    timing: readTiming(all(recipe.start)[0], all(recipe.end)[0], zone),
    url: recipe.isDetail
      ? undefined
      : (all({ select: recipe.link ?? 'a', attribute: 'href' })[0] ?? card.attr('href')),
    image: pictures.find((link) => !link.startsWith('data:')),
    description: all(recipe.description).join('<br>'),
    genres: all(recipe.genres),
    performers: all(recipe.performers).flatMap((names) => inlineText(names).split(', ')),
    status: all(recipe.status).map(inlineText).join(' '),
    isSoldOut: recipe.soldOut !== undefined && card.find(recipe.soldOut).length > 0,
  };
  for (const field of TEXTS) entry[field] = all(recipe[field])[0];
  return entry;
}

const whenOf = (card: Card, { when, hidden }: HtmlRecipe) =>
  inlineText(
    when
      .flatMap((spot) =>
        typeof spot === 'object' && 'parts' in spot
          ? spot.parts.flatMap((part) => valuesIn(card, part)).join(spot.separator)
          : valuesIn(card, spot, hidden),
      )
      .join(' ')
      .replaceAll('><', '> <'),
  );

const cardsOf = ($: CheerioAPI, recipe: HtmlRecipe): Card[] =>
  $(recipe.cards)
    .toArray()
    .map((node) => $(node));

export const htmlReader = (recipe: HtmlRecipe): Reader => ({
  id: recipe.id,
  request: recipe.request,
  read(page, context) {
    if (!page.isHtml || !page.$(recipe.marker).length) return null;
    const cards = cardsOf(page.$, recipe);
    const written = readDateList(
      cards.map((card) => whenOf(card, recipe)),
      context,
    );
    const entries = cards.map((card, index) => {
      const entry = entryOf(card, recipe, context.timeZone);
      return { ...entry, timing: entry.timing ?? written[index] ?? null };
    });
    const nextUrl =
      valuesIn(page.$.root(), recipe.next)[0] ?? recipe.more?.(new URL(page.url), cards.length);
    return findingsOf(entries, page.url, nextUrl);
  },
});
