import { DAY_MS } from '@arts-events/domain/time';
import { firstRequest, readResponse } from '../readers/read';
import {
  BlockedError,
  type ReadContext,
  type Reading,
  type SourceResponse,
} from '../readers/reader';
import { addressKey, eventPagesOf, usualPagesOf } from './event-pages';
import { feedsOf } from './feeds';
import { type Page, pageOf } from './page';
import { siteOf, withoutWindow } from './site';

type Get = (url: string, headers?: Record<string, string>) => Promise<SourceResponse>;

interface Candidate {
  url: string;
  reading: Reading;
  /** A home page shows a selection, and is redesigned most often. */
  isHome?: boolean;
}

const MOST_EVENT_PAGES = 3;
const MOST_FEEDS = 4;
/** Marked-up events have surer dates and more detail, so fewer of them beat a plain page. */
const PLAIN_WORTH = 0.5;
const HOME_WORTH = 0.8;
const PAGED_WORTH = 2;

function worthOf({ reading, isHome }: Candidate, now: Date): number {
  const upcoming = reading.listings.filter(({ startsAt, endsAt, occurrences }) => {
    return +(endsAt ?? occurrences?.at(-1) ?? startsAt) > +now - DAY_MS;
  });
  // A feed with an entry for each day of one exhibition is no richer for it.
  const titles = new Set(upcoming.map(({ title }) => title)).size;
  return (
    titles *
    (reading.reader === 'plain' ? PLAIN_WORTH : 1) *
    (isHome ? HOME_WORTH : 1) *
    (reading.nextUrl ? PAGED_WORTH : 1)
  );
}

/** One discovery's requests: each address once, and a failure costs only that address. */
class Search {
  readonly candidates: Candidate[] = [];
  private readonly asked = new Set<string>();

  constructor(
    private readonly get: Get,
    private readonly context: ReadContext,
  ) {}

  async readHome(websiteUrl: string): Promise<Page> {
    const response = await this.get(websiteUrl);
    this.asked.add(addressKey(new URL(response.url)));
    try {
      const reading = readResponse(response, this.context);
      this.candidates.push({
        url: withoutWindow(new URL(response.url)).href,
        reading,
        isHome: true,
      });
    } catch (error) {
      if (error instanceof BlockedError) throw error;
    }
    return pageOf(response);
  }

  firstUnasked(urls: URL[]): URL | undefined {
    return urls.find((url) => !this.asked.has(addressKey(url)));
  }

  /** A page that yields nothing may still point to a feed, so its response is handed back. */
  async readCandidate(url: URL, fewestListings = 1): Promise<SourceResponse | undefined> {
    this.asked.add(addressKey(url));
    let response: SourceResponse | undefined;
    try {
      const request = firstRequest(url.href, null, this.context);
      response = await this.get(request.url, request.headers);
      const reading = readResponse(response, this.context);
      if (reading.listings.length >= fewestListings)
        this.candidates.push({ url: url.href, reading });
      return response;
    } catch (error) {
      return error instanceof BlockedError ? undefined : response;
    }
  }
}

/**
 * Finds where a site publishes its events, by reading its likeliest pages and the feeds behind them
 * and keeping the one that yields most. Null where none has an upcoming event. Makes at most eight
 * requests, and throws only when the home page cannot be had.
 */
export async function discoverFeed(
  websiteUrl: string,
  get: Get,
  context: ReadContext,
): Promise<{ url: string; reader: string } | null> {
  const search = new Search(get, context);
  const home = await search.readHome(websiteUrl);
  const site = siteOf(home.url.href);
  const pages = [home];
  const linked = eventPagesOf(home, site);
  const wanted = linked.length > 0 ? linked : usualPagesOf(home, site);
  for (let count = 0; count < MOST_EVENT_PAGES; count += 1) {
    const url = search.firstUnasked(wanted);
    const response = url && (await search.readCandidate(url));
    if (!response) continue;
    const page = pageOf(response);
    pages.unshift(page);
    wanted.push(...eventPagesOf(page, site));
  }
  const feeds = feedsOf(pages, site);
  for (let count = 0; count < MOST_FEEDS; count += 1) {
    const url = search.firstUnasked(feeds);
    // A calendar file with a single entry is one event's "add to calendar", not a feed.
    if (url)
      await search.readCandidate(url, /\.ics\b|\bical/i.test(url.pathname + url.search) ? 2 : 1);
  }
  const worth = (candidate: Candidate) => worthOf(candidate, context.now);
  const best = search.candidates.toReversed().toSorted((a, b) => worth(b) - worth(a))[0];
  return best && worth(best) > 0 ? { url: best.url, reader: best.reading.reader } : null;
}
