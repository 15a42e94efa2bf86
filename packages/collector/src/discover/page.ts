import { Page as ParsedResponse } from '../readers/page';
import type { SourceResponse } from '../readers/reader';

export interface Link {
  url: URL;
  text: string;
  /** The media type that the link declares. */
  type?: string;
}

/** A page as discovery sees it: where it points, and its markup for the signs of a platform. */
export interface Page {
  url: URL;
  markup: string;
  links: Link[];
}

export function pageOf(response: SourceResponse): Page {
  const { text: markup, $ } = new ParsedResponse(response);
  const base = URL.parse($('base').attr('href') ?? '', response.url)?.href;
  const links = $('a[href], link[href], iframe, script[src]')
    .toArray()
    .flatMap((element) => {
      const { href, src, 'data-src': lazySrc, 'aria-label': label = '', type } = element.attribs;
      const url = URL.parse(
        (href ?? lazySrc ?? src ?? '').trim().replace(/^webcals?:/i, 'https:'),
        base,
      );
      const text = (element.name === 'a' && $(element).text().trim()) || label;
      const isCalendar = /^\s*webcal/i.test(href ?? '');
      const link = url && { url, text, type: isCalendar ? 'text/calendar' : type };
      return link && /^https?:$/.test(link.url.protocol) ? [link] : [];
    });
  return { url: new URL(response.url), markup, links };
}
