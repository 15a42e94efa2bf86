import type { Link, Page } from './page';
import { isOwn, type Site, withoutWindow } from './site';

type Finder = (page: Page, site: Site) => string[];

/** Applies to each link whose address matches, with the pattern's first group. */
const fromLinks =
  (pattern: RegExp, feedOf: (found: string, url: URL) => string | string[]): Finder =>
  ({ links }) =>
    links.flatMap(({ url }) => {
      const match = pattern.exec(url.href.replace(/^https?:\/\/(?:www\.)?/, ''));
      return match ? feedOf(match[1] ?? '', url) : [];
    });

const theEventsCalendar: Finder = ({ url, markup, links }, site) => {
  if (!/tribe-events|the-events-calendar|tribe\\?\/events/.test(markup)) return [];
  const root =
    links.find((link) => link.url.pathname.endsWith('/wp-json/'))?.url ?? new URL('/wp-json/', url);
  return isOwn(root, site) ? [new URL('tribe/events/v1/events', root).href] : [];
};

const trumbaFeed = (name: string): string => `https://www.trumba.com/calendars/${name}.json`;
const trumbaWidget: Finder = ({ markup }) =>
  markup.includes('Trumba')
    ? Array.from(
        markup.matchAll(/webName["']?\s{0,9}:\s{0,9}["']([\w-]{1,99})/g),
        ([, name = '']) => trumbaFeed(name),
      )
    : [];

/** An embed names its calendars either plainly or in base 64. Public holidays are often among them. */
function googleFeeds({ searchParams }: URL): string[] {
  return [...searchParams.getAll('src'), ...searchParams.getAll('cid')]
    .map((id) => (id.includes('@') ? id : Buffer.from(id, 'base64').toString()))
    .filter((id) => /^[\w.+-]+@[\w.-]+$/.test(id))
    .map(
      (id) =>
        `https://calendar.google.com/calendar/ical/${encodeURIComponent(id)}/public/basic.ics`,
    );
}

const libCalFeed = (id: string, { origin }: URL): string =>
  `${origin}/ical_subscribe.php?src=p&cid=${id}`;
const libCalPage: Finder = ({ url, markup }) => {
  const id = /springshare|libcal/i.test(markup)
    ? /\b(?:cal_id|calId|baseCalendarId)\W{1,9}(\d+)/.exec(markup)?.[1]
    : undefined;
  return id ? [libCalFeed(id, url)] : [];
};

const localistPage: Finder = ({ url, markup }) =>
  /localist/i.test(markup) && /^\/(?:group|department)\/[\w-]+/.test(url.pathname)
    ? [`${url.origin}${url.pathname.split('/', 3).join('/')}/calendar.ics`]
    : [];

/** Calendar services that publish what the venue itself entered. Other sites' feeds are not the venue's. */
const CALENDAR_HOST =
  /(?:^|\.)(?:google\.com|office365\.com|live\.com|icloud\.com|tockify\.com|teamup\.com|libcal\.com|timely\.fun|localist\.com)$/;
const CALENDAR_ADDRESS =
  /\.ics$|[?&]ical=1|\/ical(?:\/|$)|\/feeds\/ics\/|feed=calendar|ical_subscribe/i;
const ONE_EVENT =
  /\/event\/|\/events?\/(?!list\/|month\/|category\/|feed\/|ical\b|calendar\.ics)[^/]+\/|[?&](?:e(?:vent)?_?id|id)=|format=ical|feed=event/i;

function isCalendarFeed({ url, type, text }: Link, site: Site): boolean {
  const address = `${url.pathname}${url.search}`;
  const isCalendar =
    type === 'text/calendar' ||
    CALENDAR_ADDRESS.test(address) ||
    CALENDAR_ADDRESS.test(url.pathname);
  const isForOneEvent = ONE_EVENT.test(address) || /^\W*add (?:this |event )?to/i.test(text);
  return isCalendar && !isForOneEvent && (isOwn(url, site) || CALENDAR_HOST.test(url.hostname));
}

/** In order of preference: whole calendars before ticket sellers, which leave out free events. */
const FINDERS: Finder[] = [
  theEventsCalendar,
  trumbaWidget,
  fromLinks(/^trumba\.com\/calendars\/([\w-]+)/, trumbaFeed),
  fromLinks(/^([\w-]+\.libnet\.info)\/event/, (host) => `https://${host}/eeventcaldata`),
  fromLinks(/^[\w-]+\.libcal\.com\/.*?[?&](?:cid|cal_id|cal)=(\d+)/, libCalFeed),
  libCalPage,
  localistPage,
  fromLinks(
    /^[^/]+\/calendar\.aspx\?(?:.*?&)?cid=(\d+)/i,
    (id, { origin }) =>
      `${origin}/common/modules/iCalendar/iCalendar.aspx?catID=${id}&feed=calendar`,
  ),
  fromLinks(/^(?:calendar\.)?google\.com\/calendar\b/, (_, url) => googleFeeds(url)),
  ({ links }, site) =>
    links.filter((link) => isCalendarFeed(link, site)).map(({ url }) => withoutWindow(url).href),
  fromLinks(
    /^ticketing\.[\w.]*veezi\.com\/.*?[?&]siteToken=(\w+)/i,
    (token, { origin }) => `${origin}/sessions/?siteToken=${token}`,
  ),
  fromLinks(
    /^(?:ci\.ovationtix\.com|web\.ovationtix\.com\/trs\/cal)\/(\d+)/,
    (client) => `https://api.ovationtix.com/public/calendar/client(${client})`,
  ),
  fromLinks(/^dice\.fm\/venue\/([\w-]+)/, (venue) => `https://dice.fm/venue/${venue}`),
  fromLinks(
    /^eventbrite\.com\/o\/([\w-]+)/,
    (organizer) => `https://www.eventbrite.com/o/${organizer}`,
  ),
];

/** So that one platform's many links leave requests for the next. */
const MOST_OF_A_KIND = 2;

/** The feeds and platform pages that a site's pages point to, likeliest first. */
export function feedsOf(pages: Page[], site: Site): URL[] {
  return FINDERS.flatMap((find) =>
    [...new Set(pages.flatMap((page) => find(page, site)))].slice(0, MOST_OF_A_KIND),
  ).map((address) => new URL(address));
}
