import { readDateList, type Timing } from '../dates/date-text';
import { type Entry, findingsOf } from './entry';
import { inlineText } from './html-text';
import { isObject, textAt, textsAt, valuesAt } from './json-path';
import { readTiming } from './machine-time';
import type { Page, Reader } from './page';
import type { ReadContext } from './reader';

const TEXTS = [
  'title',
  'uid',
  'url',
  'image',
  'description',
  'price',
  'status',
  'place',
  'placeId',
  'lat',
  'lon',
] as const;
const FLAGS = ['isFree', 'isOnline', 'isCancelled', 'isSoldOut'] as const;
type Field = (typeof TEXTS | typeof FLAGS)[number] | 'genres' | 'performers' | 'isAllDay' | 'end';

/** Each field is a path from an item, as `valuesAt` reads it. Parts of a list are joined. */
export interface JsonRecipe extends Partial<Record<Field, string>> {
  id: string;
  request?: Reader['request'];
  /** Where the data is inside a page: by default, the whole response. */
  embedded?(page: Page): unknown;
  /** Rearranges the data, where an item's facts are spread over several lists. */
  reshape?(data: unknown): unknown;
  items: string;
  /** Where an item holds several showings: each becomes an item, with itself at `showing`. */
  showings?: string;
  /** Builds the address of an item's page, where the item has only an id. */
  link?(item: unknown, data: unknown): string;
  /** A path that only this platform's items have. */
  marker: string;
  /** A path that an answer with no items still has. */
  emptyMarker?: string;
  /** ISO 8601 or epoch milliseconds, whole or as a date and a time. */
  start?: string[];
  /** Dates as people write them, used where there is no `start`. */
  when?: string[];
  /** The timing of all of an item's repeats, given that of the first. */
  repeat?(first: Timing, item: unknown, context: ReadContext): Timing | null;
  address?: string[];
  /** A path from the data that says that the list goes on, where no address leads there. */
  hasMore?: string;
  next?: string | ((data: unknown, url: URL) => string | undefined);
}

const joined = (item: unknown, paths: string[] = [], separator = ' ') =>
  paths.flatMap((path) => textAt(item, path) ?? []).join(separator);

function itemsOf(data: unknown, { items, showings }: JsonRecipe): unknown[] {
  const found = valuesAt(data, items).filter(isObject);
  return showings
    ? found.flatMap((item) => valuesAt(item, showings).map((showing) => ({ ...item, showing })))
    : found;
}

function entryOf(item: unknown, recipe: JsonRecipe, zone: string): Entry {
  const has = (path?: string) => valuesAt(item, path).length > 0;
  const entry: Entry = {
    timing: readTiming(
      joined(item, recipe.start),
      textAt(item, recipe.end),
      zone,
      has(recipe.isAllDay),
    ),
    address: joined(item, recipe.address, ', '),
    genres: textsAt(item, recipe.genres).filter((genre) => genre !== 'Undefined'),
    performers: textsAt(item, recipe.performers),
  };
  for (const field of TEXTS) entry[field] = textAt(item, recipe[field]);
  for (const field of FLAGS) entry[field] = has(recipe[field]);
  entry.image = /src="([^"]+)"/.exec(entry.image ?? '')?.[1] ?? entry.image;
  // Platforms that give a bare number give it in the venue's currency.
  entry.price = entry.price?.replace(/^\d+(\.\d+)?$/, (amount) => `$${amount}`);
  return entry;
}

/** A `next` for platforms that count pages in a query parameter. */
export const numberedPages =
  (parameter: string, lastPagePath: string) => (data: unknown, url: URL) => {
    const page = Number(url.searchParams.get(parameter) ?? 1) + 1;
    url.searchParams.set(parameter, String(page));
    return page <= Number(textAt(data, lastPagePath)) ? url.href : undefined;
  };

export const jsonReader = (recipe: JsonRecipe): Reader => ({
  id: recipe.id,
  request: recipe.request,
  read(page, context) {
    const data = page.json ?? recipe.embedded?.(page);
    const items = itemsOf(recipe.reshape?.(data) ?? data, recipe);
    if (!valuesAt(items, recipe.marker).length && !valuesAt(data, recipe.emptyMarker).length)
      return null;
    const written = recipe.when
      ? readDateList(
          items.map((item) => inlineText(joined(item, recipe.when))),
          context,
        )
      : [];
    const entries = items.map((item, index) => {
      const entry = entryOf(item, recipe, context.timeZone);
      const timing = entry.timing ?? written[index] ?? null;
      return {
        ...entry,
        url: recipe.link?.(item, data) ?? entry.url,
        timing: timing && recipe.repeat ? recipe.repeat(timing, item, context) : timing,
      };
    });
    const { next } = recipe;
    const nextUrl = typeof next === 'function' ? next(data, new URL(page.url)) : textAt(data, next);
    const hasMore = valuesAt(data, recipe.hasMore).length > 0 || undefined;
    return { ...findingsOf(entries, page.url, nextUrl), hasMore };
  },
});
