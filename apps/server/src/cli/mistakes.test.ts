import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeCatalog } from '@arts-events/collector/catalog/testing/write-catalog';
import { expect, it } from 'vitest';
import { makeFolder } from '../collection/testing/town';
import { runCommand } from '../testing/processes';

const SERVE = 'serve --no-collect --port 0';

it.each([
  ['collect --replay junk', /junk is not a manifest of captures: it must be a list/],
  ['collect nobody', /No source is named "nobody"/],
  ['collect --record junk', /junk cannot be used/],
  ['reset-link ada@example.org', /There is no database at/],
  ['read damaged', /damaged cannot be read/],
  [`${SERVE} --now 2027-02-30T12:00:00Z`, /--now must be/],
  [`${SERVE} --data-dir damaged`, /arts-events.db in the data folder is damaged/],
  [
    `${SERVE} --data-dir catalog`,
    /must be a PEM certificate/,
    { ARTS_TLS_CERT: 'junk', ARTS_TLS_KEY: 'junk' },
  ],
])('refuses "%s" in one line, and leaves no new folder', async (command, message, env = {}) => {
  const cwd = makeFolder();
  writeCatalog(join(cwd, 'catalog'));
  mkdirSync(join(cwd, 'damaged'));
  writeFileSync(join(cwd, 'damaged/arts-events.db'), 'junk'.repeat(500));
  writeFileSync(join(cwd, 'junk'), '{ "file": "one" }');
  const settings = { ARTS_CATALOG: 'catalog', ARTS_DATA_DIR: 'data', ...env };
  const { code, stderr } = await runCommand(command.split(' '), settings, { cwd });
  expect([code, stderr.trimEnd().split('\n')]).toEqual([1, [expect.stringMatching(message)]]);
  expect(readdirSync(cwd).sort()).toEqual(['catalog', 'damaged', 'junk']);
});
