import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { groupBy } from '../group-by';
import { readManifest } from './manifest';
import { FetchError, type Network, siteOf } from './network';

const pageOf = (url: string) => siteOf(url) + new URL(url).pathname.replace(/\/$/, '');

/** A differing value counts for more than a parameter that only one side has. */
function queryDistance(a: string, b: string): number {
  const [one, other] = [new URL(a).searchParams, new URL(b).searchParams];
  let distance = 0;
  for (const name of new Set([...one.keys(), ...other.keys()])) {
    if (one.getAll(name).join() === other.getAll(name).join()) continue;
    distance += one.has(name) && other.has(name) ? 1.5 : 1;
  }
  return distance;
}

/** Makes no request: each address is answered with its latest capture up to `now`. */
export async function createReplayNetwork(manifestFile: string, now: Date): Promise<Network> {
  const captures = (await readManifest(manifestFile))
    .flatMap(({ url, capturedAt, ...rest }) =>
      url && URL.canParse(url) ? [{ ...rest, url, fetchedAt: new Date(capturedAt) }] : [],
    )
    .filter(({ fetchedAt }) => fetchedAt <= now);
  const byPage = groupBy(captures, ({ url }) => pageOf(url));

  return () => async (request) => {
    const distance = ({ url }: { url: string }) => queryDistance(url, request.url);
    const [capture] = (byPage.get(pageOf(request.url)) ?? []).toSorted(
      (a, b) => distance(a) - distance(b) || +b.fetchedAt - +a.fetchedAt,
    );
    if (!capture) throw new FetchError('not-captured', `No capture of ${request.url}`);
    return {
      body: await readFile(resolve(dirname(manifestFile), capture.file)),
      url: capture.finalUrl ?? capture.url,
      contentType: capture.contentType,
      fetchedAt: capture.fetchedAt,
      validators: {},
      isNotModified: false,
    };
  };
}
