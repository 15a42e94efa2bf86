import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { FetchError } from './network';

/** Only a literal address counts: a name could be pointed anywhere. */
export const isLoopback = (url: string | URL): boolean =>
  /^(?:127(?:\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);

/**
 * Refuses what the address alone shows to be out of bounds. What a name resolves to is checked by
 * the agents, as they connect.
 */
export function checkTarget(address: string, sourceUrl: string): URL {
  const url = URL.canParse(address) ? new URL(address) : null;
  if (url?.protocol !== 'http:' && url?.protocol !== 'https:') {
    throw new FetchError('refused', `Not an http(s) address: ${address.slice(0, 100)}`);
  }
  if (isLoopback(sourceUrl) && url.origin !== new URL(sourceUrl).origin) {
    throw new FetchError('refused', `A loopback source may not reach ${url.host}`);
  }
  return url;
}

const agentsAllowing = (allowIPAddressList: string[]) => ({
  http: new RequestFilteringHttpAgent({ allowIPAddressList }),
  https: new RequestFilteringHttpsAgent({ allowIPAddressList }),
});
const PUBLIC_AGENTS = agentsAllowing([]);
const LOOPBACK_AGENTS = agentsAllowing(['127.0.0.0/8', '::1']);

export type Agents = typeof PUBLIC_AGENTS;

export const agentsFor = (sourceUrl: string): Agents =>
  isLoopback(sourceUrl) ? LOOPBACK_AGENTS : PUBLIC_AGENTS;
