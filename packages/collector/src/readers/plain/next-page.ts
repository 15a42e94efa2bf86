import type { CheerioAPI } from 'cheerio';
import { absoluteUrl } from './details';

const NEXT_WORDS =
  /^\W*(?:next(?: (?:page|events|month|week))?|(?:load |show )?more events|later events)\W*$/i;
const NEXT_CLASS = /(?:^|[\s_-])next(?:$|[\s_-])/i;
const PAGED = /(?:^|[?&/])(?:\w*page\w*|pg|pno|offset|start|month|date)[=/]|\d{4}-\d\d/i;

/** The list's next page: on the same site, and not the next event or the next slide. */
export function nextPageOf($: CheerioAPI, pageUrl: string): string | undefined {
  const here = new URL(pageUrl);
  for (const link of $('a[href], link[rel~=next]')) {
    const { href = '', rel = '', class: className = '', 'aria-label': label = '' } = link.attribs;
    if (!PAGED.test(href)) continue;
    const isNext =
      rel.includes('next') ||
      NEXT_CLASS.test(className) ||
      [label, $(link).text().trim().slice(0, 40)].some((text) => NEXT_WORDS.test(text));
    const url = isNext ? absoluteUrl(href.split('#')[0], pageUrl) : undefined;
    if (url && url !== here.href && new URL(url).host === here.host) return url;
  }
  return undefined;
}
