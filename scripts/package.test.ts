/** Packs the project, installs the package outside the checkout, and runs the installed command. */
import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { writeCatalog } from '@arts-events/collector/catalog/testing/write-catalog';
import { startSite } from '@arts-events/collector/fetch/testing/site';
import { calendar, day, FEED, makeFolder, show } from '@arts-events/server/collection/testing/town';
import { titlesIn } from '@arts-events/server/testing/harness';
import { PATIENTLY, runCommand, startServing } from '@arts-events/server/testing/processes';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { ROOT } from './steps.js';

const NOW = ['--now', `${day(0)}T09:00:00-05:00`];
const project = mkdtempSync(join(tmpdir(), 'arts-package-'));
const installed = { command: [join(project, 'node_modules/.bin/arts-events')], cwd: project };

// Vitest's NODE_ENV of "test" would make Expo build the web app without its routes.
const npm = (args, cwd) =>
  promisify(execFile)('npm', args, { cwd, env: { ...process.env, NODE_ENV: undefined } });

beforeAll(async () => {
  await npm(['pack', '--pack-destination', project], ROOT);
  const [archive] = readdirSync(project);
  await npm(['install', '--prefix', project, '--no-audit', `./${archive}`], project);
});
afterAll(() => rmSync(project, { recursive: true, force: true }));

async function startClub() {
  const site = await startSite({ [FEED]: calendar([show('Alder Trio', 3)]) });
  onTestFinished(site.close);
  const sources = [{ id: 'club', url: site.origin + FEED }];
  return { ARTS_CATALOG: writeCatalog(makeFolder(), { sources }), ARTS_DATA_DIR: makeFolder() };
}

it('holds every file of the web app, and no source', () => {
  const packaged = join(project, 'node_modules/arts-events');
  const webFilesIn = (root) =>
    readdirSync(join(root, 'apps/mobile/dist'), { recursive: true }).sort();
  expect(webFilesIn(packaged)).toEqual(webFilesIn(ROOT));
  expect(existsSync(join(packaged, 'apps/server'))).toBe(false);
});

it('serves its own catalog, the web app and the API’s description, with data in the home folder', async () => {
  const HOME = makeFolder();
  const server = await startServing(['serve', '--no-collect'], { HOME }, installed);
  const { body: page } = await server.request('GET', '/app/');
  const [, script] = /<script[^>]* src="([^"]+)"/.exec(page);
  const paths = [
    script,
    '/health',
    '/openapi.json',
    '/outlines',
    '/privacy',
    '/venues/union-stage',
  ];
  for (const path of paths) expect((await server.request('GET', path)).status, path).toBe(200);
  expect((await server.stop('SIGTERM')).code).toBe(0);
  expect(readdirSync(join(HOME, '.arts-events'))).toEqual(['arts-events.db']);
});

it('collects when asked', async () => {
  const result = await runCommand(['collect', ...NOW], await startClub(), installed);
  expect(result).toMatchObject({ code: 0, stdout: expect.stringContaining('1 event changed') });
});

it('collects in a child process while serving', async () => {
  const server = await startServing(['serve', ...NOW], await startClub(), installed);
  const titles = async () => titlesIn((await server.request('GET', '/feed')).body);
  await expect.poll(titles, PATIENTLY).toEqual(['Alder Trio']);
});

it('runs the demo, pictures included', async () => {
  const server = await startServing(['demo'], { ARTS_DATA_DIR: makeFolder() }, installed);
  expect((await server.request('GET', '/config')).body.isSample).toBe(true);
  const { days } = (await server.request('GET', '/feed')).body;
  const { event } = days.flatMap(({ events }) => events).find((one) => one.event.imageUrl);
  const picture = await server.request('GET', event.imageUrl);
  expect(picture.headers['content-type']).toBe('image/webp');
});

it('loads every command, and says which version it is', async () => {
  const { version } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  expect(await runCommand(['--version'], {}, installed)).toMatchObject({ stdout: `${version}\n` });
});
