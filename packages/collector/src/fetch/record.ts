import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { slugOf } from '@arts-events/domain/text';
import { instantOf, REGION_ZONE } from '@arts-events/domain/time';
import { digestOf } from '../digest';
import { readManifest } from './manifest';
import { type Fetched, type Network, siteOf } from './network';

const EXTENSIONS = { json: 'json', calendar: 'ics', html: 'html', xml: 'xml' };

function fileFor(url: string, { body, contentType }: Fetched): string {
  const extension = Object.entries(EXTENSIONS).find(([word]) => contentType.includes(word))?.[1];
  const page = slugOf(new URL(url).pathname).slice(0, 60) || 'home';
  return `${slugOf(siteOf(url))}/${page}-${digestOf(body)}.${extension ?? 'txt'}`;
}

interface Recorder {
  network: Network;
  /** Writes `manifest.json`, keeping the captures that the folder already had. */
  save(): Promise<void>;
}

export async function createRecorder(network: Network, directory: string): Promise<Recorder> {
  const manifestFile = join(directory, 'manifest.json');
  await mkdir(directory, { recursive: true });
  const captures = existsSync(manifestFile) ? await readManifest(manifestFile) : [];
  return {
    network: (source) => {
      const fetch = network(source);
      return async ({ url, headers }) => {
        const response = await fetch({ url, headers });
        const file = fileFor(url, response);
        await mkdir(dirname(join(directory, file)), { recursive: true });
        await writeFile(join(directory, file), response.body);
        captures.push({
          file,
          url,
          finalUrl: response.url === url ? undefined : response.url,
          contentType: response.contentType,
          capturedAt: instantOf(response.fetchedAt),
          timeZone: REGION_ZONE,
          copy: 'exact',
        });
        return response;
      };
    },
    async save() {
      await writeFile(`${manifestFile}.new`, `${JSON.stringify(captures, null, 1)}\n`);
      await rename(`${manifestFile}.new`, manifestFile);
    },
  };
}
