import type { Cheerio, CheerioAPI } from 'cheerio';
import type { AnyNode } from 'domhandler';
import { isObject, type JsonObject, parseJson, textsAt } from '../json-path';

const EVENT_TYPE = /(?<!Broadcast|Delivery|Publication)Event$|Festival$|EventSeries$/;
const SCOPE = '[itemscope], [typeof]';
const WRAPPER = /(?:\/\/|\/\*)? ?(?:<!\[CDATA\[|\]\]>)(?: ?\*\/)?|<!--|-->/g;
const MAX_DEPTH = 12;

function eventsIn(value: unknown, depth = 0): JsonObject[] {
  if (depth > MAX_DEPTH || typeof value !== 'object' || !value) return [];
  const inner = Object.values(value).flatMap((member) => eventsIn(member, depth + 1));
  if (!isObject(value) || !textsAt(value, '@type').some((type) => EVENT_TYPE.test(type)))
    return inner;
  // A run's performances stand for it, and take from it what they leave out.
  const parts = eventsIn(value.subEvent ?? value.subEvents, depth + 1).filter(
    ({ startDate }) => startDate,
  );
  return parts.length ? parts.map((part) => ({ ...value, endDate: undefined, ...part })) : [value];
}

export function jsonLdEvents($: CheerioAPI): JsonObject[] {
  return $('script[type*="ld+json"]')
    .toArray()
    .flatMap((script) => {
      // Sites leave raw line breaks in strings, and wrap the data in comments.
      const text = $(script)
        .text()
        .replace(/\p{Cc}/gu, ' ');
      return eventsIn(parseJson(text.replace(WRAPPER, '').trim().replace(/;$/, '')));
    });
}

function itemOf($: CheerioAPI, scope: Cheerio<AnyNode>, depth = 0): JsonObject {
  const item = new Map<string, unknown[]>();
  for (const element of scope.find('[itemprop], [property]')) {
    const node = $(element);
    if (node.parent().closest(SCOPE)[0] !== scope[0]) continue;
    const { itemprop, property, content, datetime, href, src } = element.attribs;
    const name = (itemprop ?? property ?? '').replace(/^\w+:/, '');
    const link = name === 'name' ? undefined : (href ?? src);
    const isItem = node.is(SCOPE) && depth < MAX_DEPTH;
    const value = isItem
      ? itemOf($, node, depth + 1)
      : (content ?? datetime ?? link ?? node.html()?.trim());
    if (!item.has(name)) item.set(name, []);
    item.get(name)?.push(value);
  }
  return Object.fromEntries(item);
}

/** Microdata and RDFa events. One without a name takes that of the item around it, such as a film. */
export function microdataEvents($: CheerioAPI): JsonObject[] {
  return $('[itemtype], [typeof]')
    .toArray()
    .filter(({ attribs }) => EVENT_TYPE.test(attribs.itemtype ?? attribs.typeof ?? ''))
    .map((element) => {
      const item = itemOf($, $(element));
      const outer = $(element).parent().closest(SCOPE);
      if (textsAt(item, 'name').length || !outer.length) return item;
      const { name, description, image } = itemOf($, outer);
      return { description, image, ...item, name };
    });
}
