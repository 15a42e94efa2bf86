import type { Source } from '../catalog/catalog';

export type Environment = Record<string, string | undefined>;

const MASK = 'hidden-key';

/** The key exists only between `add` and `hide`, so that nothing else can log or store it. */
export interface ApiKey {
  add(url: URL): URL;
  hide(text: string): string;
  hideInBody(body: Buffer): Buffer;
}

export const NO_KEY: ApiKey = {
  add: (url) => url,
  hide: (text) => text,
  hideInBody: (body) => body,
};

export function apiKeyOf(source: Pick<Source, 'url' | 'apiKey'>, env: Environment): ApiKey {
  const key = source.apiKey && env[source.apiKey.variable];
  if (!source.apiKey || !key) return NO_KEY;
  const { parameter } = source.apiKey;
  const spellings = [
    key,
    encodeURIComponent(key),
    new URLSearchParams({ '': key }).toString().slice(1),
  ];
  const hide = (text: string) =>
    spellings.reduce((hidden, spelling) => hidden.replaceAll(spelling, MASK), text);
  return {
    add(url) {
      if (url.origin !== new URL(source.url).origin) return url;
      const keyed = new URL(url);
      keyed.searchParams.set(parameter, key);
      return keyed;
    },
    hide,
    // APIs repeat the request in their paging links. Latin-1 leaves every other byte as it is.
    hideInBody: (body) => Buffer.from(hide(body.toString('latin1')), 'latin1'),
  };
}
