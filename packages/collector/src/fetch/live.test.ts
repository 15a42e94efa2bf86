import { gzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished } from 'vitest';
import { checkTarget } from './guard';
import { createLiveNetwork } from './live';
import { startSite } from './testing/site';

const NOW = new Date('2027-01-06T17:00:00Z');
const redirect = (location) => ({ status: 302, headers: { location } });

async function visit(pages, { apiKey = null, sourceUrl, ...options } = {}) {
  const site = await startSite(pages);
  onTestFinished(site.close);
  const fetch = createLiveNetwork({ clock: () => NOW, ...options })({
    url: sourceUrl ?? site.origin,
    apiKey,
  });
  return { site, fetch, get: (path, rest) => fetch({ url: site.origin + path, ...rest }) };
}

describe('being a good guest', () => {
  it('says who it is and how to reach the operator', async () => {
    const { site, get } = await visit({ '/': 'hello' }, { contactUrl: 'https://events.example' });
    expect(String((await get('/')).body)).toBe('hello');
    for (const { headers } of site.requests)
      expect(headers['user-agent']).toMatch(/^ArtsEventsBot.*events\.example/);
  });

  it('obeys robots.txt, also after a redirect, and asks for it once', async () => {
    const { site, get } = await visit({
      '/robots.txt': 'User-agent: ArtsEventsBot\nDisallow: /private',
      '/moved': redirect('/private/feed'),
      '/open': 'yes',
    });
    await expect(get('/private/feed')).rejects.toMatchObject({ kind: 'blocked' });
    await expect(get('/moved')).rejects.toThrow(/robots.txt disallows/);
    await get('/open');
    expect(site.requests.map(({ url }) => url)).toEqual(['/robots.txt', '/moved', '/open']);
  });

  it('fetches nothing while robots.txt is failing', async () => {
    const { site, get } = await visit({ '/robots.txt': { status: 500 }, '/': 'hello' });
    await expect(get('/')).rejects.toMatchObject({ kind: 'unreachable' });
    expect(site.requestsFor('/')).toEqual([]);
  });

  it('has one request open at a host at a time', async () => {
    const open = { now: 0, most: 0 };
    const { get } = await visit({
      '/': (_, response) => {
        open.most = Math.max(open.most, (open.now += 1));
        setTimeout(() => ((open.now -= 1), response.end('x')), 10);
      },
    });
    await Promise.all([1, 2, 3, 4].map((page) => get(`/?page=${page}`)));
    expect(open.most).toBe(1);
  });

  it('makes conditional requests', async () => {
    const { get } = await visit({
      '/': (request, response) =>
        response
          .writeHead(request.headers['if-none-match'] === '"1"' ? 304 : 200, { etag: '"1"' })
          .end(),
    });
    const { validators, isNotModified } = await get('/');
    expect(isNotModified).toBe(false);
    expect((await get('/', { validators })).isNotModified).toBe(true);
  });

  it.each(['120', 'Wed, 06 Jan 2027 17:02:00 GMT'])(
    'leaves a host alone after Retry-After: %s',
    async (value) => {
      const { site, get } = await visit({
        '/a': { status: 429, headers: { 'retry-after': value } },
        '/b': 'b',
      });
      await expect(get('/a')).rejects.toMatchObject({
        kind: 'busy',
        retryAt: new Date('2027-01-06T17:02:00Z'),
      });
      await expect(get('/b')).rejects.toMatchObject({ kind: 'busy' });
      expect(site.requestsFor('/b')).toEqual([]);
    },
  );

  it('reports a refusal and does not try again', async () => {
    const { site, get } = await visit({ '/': { status: 403 } });
    await expect(get('/')).rejects.toMatchObject({
      kind: 'blocked',
      message: expect.stringContaining('403'),
    });
    expect(site.requestsFor('/')).toHaveLength(1);
  });
});

describe('limits', () => {
  it('refuses a declared size before the body comes', async () => {
    const { get } = await visit({
      '/': (_, response) => response.writeHead(200, { 'content-length': 20_000_001 }).write('x'),
    });
    await expect(get('/')).rejects.toThrow('over 20 MB');
  });

  it('measures a response after decompression', async () => {
    const page = (bytes) => ({
      headers: { 'content-encoding': 'gzip' },
      body: gzipSync(Buffer.alloc(bytes)),
    });
    const { get } = await visit({ '/large': page(20_000_001), '/fits': page(20_000_000) });
    await expect(get('/large')).rejects.toThrow('over 20 MB');
    expect((await get('/fits')).body.length).toBe(20_000_000);
  });

  it.each([
    ['never answers', () => {}],
    ['never finishes', (_, response) => response.write('x')],
  ])('gives up on a server that %s', async (_, page) => {
    const { get } = await visit({ '/': page }, { timeoutMs: 300 });
    await expect(get('/')).rejects.toThrow(/timed out/);
  });

  it('does not take a cut connection for a whole response', async () => {
    const { get } = await visit({
      '/': (_, response) =>
        response.writeHead(200, { 'content-length': 99 }).write('half', () => response.destroy()),
    });
    await expect(get('/')).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('follows five redirects and no more', async () => {
    const hops = Object.fromEntries(
      [1, 2, 3, 4, 5, 6].map((hop) => [`/${hop}`, redirect(`/${hop - 1}`)]),
    );
    const { site, get } = await visit({ ...hops, '/0': 'here' });
    expect((await get('/5')).url).toBe(`${site.origin}/0`);
    await expect(get('/6')).rejects.toThrow('more than 5 times');
  });
});

describe('the private-address guard', () => {
  it('keeps a loopback source to its own address and port, after redirects too', async () => {
    const { site: other } = await visit({ '/': 'secret' });
    const { fetch, get } = await visit({ '/away': redirect(other.origin) });
    await expect(fetch({ url: other.origin })).rejects.toMatchObject({ kind: 'refused' });
    await expect(get('/away')).rejects.toMatchObject({ kind: 'refused' });
    expect(other.requests).toEqual([]);
  });

  it.each(['127.0.0.1', 'localhost', '2130706433'])(
    'keeps a public source from %s',
    async (host) => {
      const { site, fetch } = await visit(
        { '/': 'secret' },
        { sourceUrl: 'https://venue.example/' },
      );
      await expect(fetch({ url: site.origin.replace('127.0.0.1', host) })).rejects.toThrow(
        'private address',
      );
      expect(site.requests).toEqual([]);
    },
  );

  it('refuses a source whose own name resolves to loopback', async () => {
    const { site } = await visit({ '/': 'secret' });
    const url = site.origin.replace('127.0.0.1', 'localhost');
    await expect(
      createLiveNetwork({ clock: () => NOW })({ url, apiKey: null })({ url }),
    ).rejects.toThrow('private address');
  });

  it.each(['file:///notes.txt', 'ftp://venue.example/', 'data:text/plain,x', 'nonsense'])(
    'refuses %s',
    (url) => {
      expect(() => checkTarget(url, 'https://venue.example/')).toThrow('Not an http(s) address');
    },
  );
});

describe('API keys', () => {
  const keyed = {
    apiKey: { variable: 'SELLER_KEY', parameter: 'apikey' },
    env: { SELLER_KEY: 's3cret/+key' },
  };

  it('sends the key, and hides it wherever the site repeats it', async () => {
    const { site, get } = await visit(
      {
        '/old': (request, response) =>
          response.writeHead(302, { location: request.url.replace('old', 'new') }).end(),
        '/new': (request, response) => response.end(`{"next":"${request.url}"}`),
      },
      keyed,
    );
    const { url, body } = await get('/old');
    expect(site.requestsFor('/new')[0].url).toBe('/new?apikey=s3cret%2F%2Bkey');
    expect(site.requestsFor('/robots.txt')[0].url).toBe('/robots.txt');
    expect(`${url} ${body}`).not.toContain('s3cret');
  });

  it('keeps the key out of errors', async () => {
    const { get } = await visit(
      { '/denied': { status: 401 }, '/cut': (request) => request.destroy() },
      keyed,
    );
    for (const path of ['/denied', '/cut']) {
      const error = await get(path).catch((thrown) => thrown);
      expect(error.message).toContain('127.0.0.1');
      expect(`${error.stack} ${JSON.stringify(error)} ${error.cause}`).not.toContain('s3cret');
    }
  });
});
