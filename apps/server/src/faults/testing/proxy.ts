import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy in front of the test's PostgreSQL. Its `url` reaches the same database. */
export async function startProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let state = 'open';

  function track(socket) {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  const server = createServer((client) => {
    track(client);
    if (state === 'cut') return void client.resetAndDestroy();
    if (state === 'silent') return;
    const database = track(connect(Number(port || 5432), hostname));
    client.pipe(database).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  onTestFinished(() => {
    cut();
    server.close();
  });
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    /** As when the database's process dies: every connection breaks, and new ones are refused. */
    cut,
    /** As when its network does: neither end hears anything more, not even that the other closed. */
    silence() {
      state = 'silent';
      for (const socket of sockets) socket.unpipe();
    },
    /** New connections work again. Those that were cut or silenced stay so. */
    restore: () => void (state = 'open'),
  };
}
