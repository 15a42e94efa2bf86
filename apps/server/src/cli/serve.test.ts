import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeCatalog } from '@arts-events/collector/catalog/testing/write-catalog';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { COMMAND_FILE } from '../paths';

const WAIT = { timeout: 100_000, interval: 100 };
const directory = mkdtempSync(join(tmpdir(), 'arts-serve-'));
const emptySite = createServer((_request, response) => response.writeHead(404).end());
const env = {
  PATH: process.env.PATH,
  ARTS_CATALOG: join(directory, 'catalog'),
  ARTS_DATA_DIR: directory,
};

beforeAll(async () => {
  await once(emptySite.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${emptySite.address().port}/events.ics`;
  writeCatalog(env.ARTS_CATALOG, { sources: [{ id: 'club', url }] });
});
afterAll(() => {
  emptySite.close();
  rmSync(directory, { recursive: true, force: true });
});

function run(...args) {
  const child = spawn(process.execPath, [COMMAND_FILE, ...args], { env });
  const running = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (running.output += text));
  onTestFinished(() => void child.kill());
  return running;
}

it('prints its address, says when no source can be read, and stops cleanly', async () => {
  const server = run('serve', '--port', '0');
  await expect.poll(() => server.output, WAIT).toContain('npm run demo');
  const [url] = /http:\/\/127\.0\.0\.1:\d+(?=\/app\/)/.exec(server.output);
  expect(await (await fetch(`${url}/config`)).json()).toMatchObject({
    emptyReason: 'unreachable',
    isSample: false,
  });
  server.child.kill('SIGTERM');
  expect(await server.exitCode).toBe(0);
});

it('says in one line that its port is taken', async () => {
  const { port } = emptySite.address();
  const server = run('serve', '--no-collect', '--port', String(port));
  expect(await server.exitCode).toBe(1);
  expect(server.output).toBe(`arts-events: Port ${port} is in use. Choose another with --port.\n`);
});

it('runs a worker until it is told to stop', async () => {
  const worker = run('worker', '--no-collect');
  await expect.poll(() => worker.output, WAIT).toContain('running');
  worker.child.kill('SIGINT');
  expect(await worker.exitCode).toBe(0);
});
