import { foldText } from '@arts-events/domain/text';
import type { Link, Page } from './page';
import { isOwn, type Site, withoutWindow } from './site';

/** What sites call their list, likeliest first. */
const LIST_NAMES = [
  /^(?:events?|calendar|events? calendar|calendar of events|whats ?on|whats happening|happenings)$/,
  /^(?:shows|concerts|performances|exhibit(?:ion)?s|on view|on stage|now (?:playing|showing)|showtimes|schedule|listings|upcoming)$/,
  /\b(?:events|calendar|season|exhibit(?:ion)?s|shows|concerts|performances)\b/,
  /^(?:films|movies|productions|plays|programs|programming|lineup|live music|music|tickets|coming soon|current)$/,
];
const FILLER =
  /\b(?:all|our|the|view|see|browse|full|current|upcoming|public|and tickets|html|php|aspx)\b(?! ?$)|\b(?:html|php|aspx)$/g;
const OTHER_BUSINESS =
  /\b(?:past|previous|archives?|private|rent(?:als?)?|host|weddings?|corporate|plan|submit|news(?! (?:and )?events)|blog|feed|ical|press|shop|donate|subscri\w+|login|account|cart|traveling|online|virtual)\b/;
const FILE = /\.(?:pdf|jpe?g|png|gif|svg|webp|css|js|ics|xml|rss|json|zip)$/i;
const EXPORT = /\b(?:ical|feed|rss)\b/i;
const LONGEST_LIST_NAME_WORDS = 5;
/** Tried where a menu is drawn by a script and so shows no links. */
const USUAL_PATHS = ['/events', '/calendar'];

function rankOfName(text: string): number {
  const name = foldText(text.slice(0, 200)).replace(FILLER, '').trim().replace(/ +/g, ' ');
  const rank =
    name.split(' ').length > LONGEST_LIST_NAME_WORDS
      ? -1
      : LIST_NAMES.findIndex((names) => names.test(name));
  return rank < 0 ? 0 : LIST_NAMES.length - rank;
}

function promiseOf({ url, text }: Link): number {
  const path = url.pathname.split('/').filter(Boolean);
  const words = foldText(`${text.slice(0, 80)} ${path.at(-1) ?? ''}`);
  if (OTHER_BUSINESS.test(words) || FILE.test(url.pathname) || EXPORT.test(url.search)) return 0;
  const named = rankOfName(text) + rankOfName(path.at(-1) ?? url.hostname.split('.')[0] ?? '');
  return named && named + 1 / (2 + path.length + url.searchParams.size);
}

export const addressKey = (url: URL): string =>
  `${url.host.replace(/^www\./, '')}${url.pathname.replace(/\/$/, '')}${url.search}`;

/** The site's own pages that may list its events, likeliest first. */
export function eventPagesOf(page: Page, site: Site): URL[] {
  const pages = page.links
    .filter(({ url }) => isOwn(url, site))
    .map((link) => ({ ...link, url: withoutWindow(link.url) }))
    .filter(({ url }) => addressKey(url) !== addressKey(page.url))
    .map((link) => ({ url: link.url, promise: promiseOf(link) }))
    .filter(({ promise }) => promise > 0)
    .sort((a, b) => b.promise - a.promise);
  return pages.map(({ url }) => url);
}

export const usualPagesOf = (home: Page, site: Site): URL[] =>
  USUAL_PATHS.map((path) => new URL(path, home.url)).filter((url) => isOwn(url, site));
