/**
 * The stand-in in a process of its own, for test runners that cannot load the server's modules.
 *
 *   const child = fork(thisFile, { execArgv: ['--import', 'tsx'] });
 *   child.send({ id: 1, method: 'start', args: [{ events, acceptAnyCode: true }] });
 *
 * `start` takes `startTestServer`'s options, replaces any earlier server and answers the address.
 * Any other `method` is one of the test server's. Each message is answered with `{ id, result }`
 * or `{ id, error }`. The process ends when its parent disconnects.
 */
import { startTestServer } from './test-server';

let server;

async function call(method, args) {
  if (method !== 'start') return server[method](...args);
  await server?.close();
  server = await startTestServer(...args);
  return server.listen();
}

process.on('message', ({ id, method, args = [] }) =>
  call(method, args).then(
    (result) => process.send({ id, result }),
    (error) => process.send({ id, error: String(error) }),
  ),
);
process.on('disconnect', () => void server?.close());
