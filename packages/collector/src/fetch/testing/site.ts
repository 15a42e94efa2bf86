import { once } from 'node:events';
import { createServer } from 'node:http';

/**
 * A venue's site on a free loopback port. `pages` maps a path to a body, to
 * `{ status, headers, body }`, or to a handler `(request, response) => void`, and may be changed.
 */
export async function startSite(pages = {}, host = '127.0.0.1') {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ url: request.url, headers: request.headers });
    const page = pages[request.url] ?? pages[request.url.split('?')[0]] ?? { status: 404 };
    if (typeof page === 'function') return page(request, response);
    const {
      status = 200,
      headers,
      body,
    } = typeof page === 'string' || Buffer.isBuffer(page) ? { body: page } : page;
    response.writeHead(status, headers).end(body);
  });
  await once(server.listen(0, host), 'listening');
  return {
    pages,
    requests,
    origin: `http://${host}:${server.address().port}`,
    requestsFor: (path) => requests.filter(({ url }) => url.split('?')[0] === path),
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
