/** The part of the web that is the venue's own. */
export interface Site {
  host: string;
  /** Set where the venue is one page of a larger site, as a county's arts center is. */
  section?: string;
}

const NOT_A_SECTION =
  /^(?:|[a-z]{2}(?:-[a-z]{2})?|(?:index|default|home|main|welcome)(?:\.\w+)?|events?|calendar|exhibitions|shows|whats-on)$/;

const hostOf = (url: URL): string => url.host.replace(/^www\./, '');

export function siteOf(homeUrl: string): Site {
  const url = new URL(homeUrl);
  const section = url.pathname
    .toLowerCase()
    .split('/')
    .findLast((part) => !NOT_A_SECTION.test(part));
  return { host: hostOf(url), section: section?.replace(/\.\w+$/, '') };
}

/** On a larger site, the calendar at the top holds other places' events, so it is not the venue's. */
export function isOwn(url: URL, { host, section }: Site): boolean {
  const isOnHost = hostOf(url) === host || hostOf(url).endsWith(`.${host}`);
  return isOnHost && (section === undefined || url.href.toLowerCase().includes(section));
}

const WINDOW_PARAMETER =
  /^(?:(?:tribe-bar-|event|start|end|from|to)?[_-]?date|start|end|from|to|day|week|month|year|paged?|utm_\w+|fbclid|gclid)$/i;
const WINDOW_PATH = /\/20\d\d(?:[-/](?:0[1-9]|1[0-2]))(?:[-/]\d\d)?\/?$/;

/** An address is remembered for months, so it must not be tied to the dates shown today. */
export function withoutWindow(address: URL): URL {
  const url = new URL(address);
  url.hash = '';
  url.pathname = url.pathname.replace(WINDOW_PATH, '/');
  for (const name of [...url.searchParams.keys()]) {
    if (WINDOW_PARAMETER.test(name)) url.searchParams.delete(name);
  }
  return url;
}
