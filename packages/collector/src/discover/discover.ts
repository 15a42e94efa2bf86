import { readResponse } from '../readers/read';
import type { ReadContext, SourceResponse } from '../readers/reader';

/** Finds where a site publishes its events. */
export async function discoverFeed(
  websiteUrl: string,
  get: (url: string) => Promise<SourceResponse>,
  context: ReadContext,
): Promise<{ url: string; reader: string } | null> {
  const home = await get(websiteUrl);
  const { listings, reader } = readResponse(home, context);
  return listings.length > 0 ? { url: home.url, reader } : null;
}
