import { writeCatalog } from '@arts-events/collector/catalog/testing/write-catalog';
import { startSite } from '@arts-events/collector/fetch/testing/site';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { FEED, makeFolder } from '../collection/testing/town';
import { runCommand, startCommand, startServing } from '../testing/processes';

let emptySite;
let env;

beforeEach(async () => {
  emptySite = await startSite();
  onTestFinished(emptySite.close);
  const sources = [{ id: 'club', url: emptySite.origin + FEED }];
  env = { ARTS_CATALOG: writeCatalog(makeFolder(), { sources }), ARTS_DATA_DIR: makeFolder() };
});

it('prints its address, says when no source can be read, and stops cleanly', async () => {
  const server = await startServing(['serve'], env);
  await server.printed(/npm run demo/);
  expect((await server.request('GET', '/config')).body).toMatchObject({
    emptyReason: 'unreachable',
    isSample: false,
  });
  expect((await server.stop('SIGTERM')).code).toBe(0);
});

it('says in one line that its port is taken', async () => {
  const { port } = new URL(emptySite.origin);
  expect(await runCommand(['serve', '--no-collect', '--port', port], env)).toEqual({
    code: 1,
    stdout: '',
    stderr: `arts-events: Port ${port} is in use. Choose another with --port.\n`,
  });
});

it('runs a worker until it is told to stop', async () => {
  const worker = startCommand(['worker', '--no-collect'], env);
  await worker.printed(/running/);
  expect((await worker.stop('SIGINT')).code).toBe(0);
});
