import { setTimeout as sleep } from 'node:timers/promises';
import type { Clock } from '@arts-events/domain/time';
import PQueue from 'p-queue';
import robotsParser from 'robots-parser';
import { apiKeyOf, type ApiKey, type Environment, NO_KEY } from './api-key';
import { type Answer, type Exchange, exchange } from './exchange';
import { agentsFor, checkTarget, isLoopback } from './guard';
import { failedAs, FetchError, type FetchRequest, type Network, siteOf } from './network';
import { errorOf } from './status';

const ROBOT_NAME = 'ArtsEventsBot';
const MAX_BYTES = 20e6;
const MAX_REDIRECTS = 5;
const TIMEOUT_MS = 30_000;
const LONGEST_CRAWL_DELAY_MS = 30_000;

interface LiveOptions {
  clock: Clock;
  /** Where API keys are read from. */
  env?: Environment;
  /** An address at which a site's owner can reach the operator. */
  contactUrl?: string | null;
  timeoutMs?: number;
}

type Robots = ReturnType<typeof robotsParser>;

interface Host {
  queue: PQueue;
  lastAnsweredMs: number;
  /** Once a host asks us to wait, it is asked nothing more in this run. */
  busy: FetchError | null;
}

interface Caller {
  sourceUrl: string;
  apiKey: ApiKey;
}

class Visitor {
  private readonly hosts = new Map<string, Host>();
  private readonly robots = new Map<string, Promise<Robots>>();
  private readonly userAgent: string;

  constructor(private readonly options: LiveOptions) {
    const contact = options.contactUrl ? `; +${options.contactUrl}` : '';
    this.userAgent = `${ROBOT_NAME}/1.0 (a free arts calendar that links to your listings${contact})`;
  }

  /** Follows redirects, holding each address to the guard and to its own site's robots.txt. */
  async get(request: FetchRequest, caller: Caller, { obeysRobots = true } = {}) {
    let url = checkTarget(request.url, caller.sourceUrl);
    const firstOrigin = url.origin;
    let timeoutMs = this.options.timeoutMs ?? TIMEOUT_MS;
    for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects += 1) {
      const delayMs = obeysRobots ? await this.askPermission(url, caller) : 0;
      const { answer, tookMs } = await this.takeTurn(delayMs, {
        url,
        timeoutMs,
        agents: agentsFor(caller.sourceUrl),
        apiKey: caller.apiKey,
        maxBytes: request.maxBytes ?? MAX_BYTES,
        headers: {
          ...(url.origin === firstOrigin ? request.headers : {}),
          'user-agent': this.userAgent,
          'if-none-match': request.validators?.etag,
          'if-modified-since': request.validators?.lastModified,
        },
      });
      const { location } = answer.headers;
      if (answer.status < 300 || answer.status === 304 || !location) return { url, ...answer };
      const next = URL.canParse(location, url.href) ? new URL(location, url).href : location;
      url = checkTarget(next, caller.sourceUrl);
      timeoutMs -= tookMs;
    }
    throw new FetchError('refused', `${url.host} redirected more than ${MAX_REDIRECTS} times`);
  }

  private takeTurn(
    delayMs: number,
    request: Exchange,
  ): Promise<{ answer: Answer; tookMs: number }> {
    const site = siteOf(request.url.href);
    const host = this.hosts.get(site) ?? {
      queue: new PQueue({ concurrency: 1 }),
      lastAnsweredMs: -Infinity,
      busy: null,
    };
    this.hosts.set(site, host);
    return host.queue.add(async () => {
      if (host.busy) throw host.busy;
      const waitMs = host.lastAnsweredMs + delayMs - performance.now();
      if (waitMs > 0) await sleep(waitMs);
      const startedMs = performance.now();
      const answer = await exchange(request).finally(
        () => (host.lastAnsweredMs = performance.now()),
      );
      const error = errorOf(answer, request.url, this.options.clock());
      if (error?.kind === 'busy') host.busy = error;
      if (error) throw error;
      return { answer, tookMs: host.lastAnsweredMs - startedMs };
    });
  }

  /** Answers the pause that the site wants between requests. */
  private async askPermission(url: URL, caller: Caller): Promise<number> {
    // A public source's refusal at a loopback address must not be remembered for that address's own.
    const key = `${isLoopback(caller.sourceUrl)} ${url.origin}`;
    const pending = this.robots.get(key) ?? this.readRobots(`${url.origin}/robots.txt`, caller);
    this.robots.set(key, pending);
    const robots = await pending;
    if (robots.isDisallowed(url.href, ROBOT_NAME)) {
      throw new FetchError('blocked', `robots.txt disallows ${url.host}${url.pathname}`);
    }
    return Math.min((robots.getCrawlDelay(ROBOT_NAME) ?? 0) * 1000, LONGEST_CRAWL_DELAY_MS);
  }

  /** As in RFC 9309, a 4xx allows everything, while a server's failure allows nothing. */
  private async readRobots(url: string, { sourceUrl }: Caller): Promise<Robots> {
    try {
      const { body } = await this.get(
        { url },
        { sourceUrl, apiKey: NO_KEY },
        { obeysRobots: false },
      );
      return robotsParser(url, body.toString());
    } catch (error) {
      if (failedAs(error, 'gone', 'blocked')) return robotsParser(url, '');
      throw error;
    }
  }
}

/** The real network, for one collection run: robots.txt files are remembered for its life. */
export function createLiveNetwork(options: LiveOptions): Network {
  const visitor = new Visitor(options);
  return (source) => {
    const caller = { sourceUrl: source.url, apiKey: apiKeyOf(source, options.env ?? {}) };
    return async (request) => {
      const { url, status, headers, body } = await visitor.get(request, caller);
      return {
        body,
        url: url.href,
        contentType: headers['content-type'] ?? '',
        fetchedAt: options.clock(),
        validators: { etag: headers.etag, lastModified: headers['last-modified'] },
        isNotModified: status === 304,
      };
    };
  };
}
