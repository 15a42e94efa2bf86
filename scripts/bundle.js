/** Bundles the server into dist/, with everything but the package's own (native) dependencies. */
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './steps.js';

const OUTPUT = join(ROOT, 'dist');

/** CommonJS libraries load Node's modules with `require`, which an ES module lacks. */
const DEFINE_REQUIRE =
  "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);";

/** @param {string} folder */
const readManifest = (folder) =>
  JSON.parse(readFileSync(join(ROOT, folder, 'package.json'), 'utf8'));

/** @param {string} folder */
function noticeOf(folder) {
  const { name, version, license = 'see below' } = readManifest(folder);
  const texts = readdirSync(join(ROOT, folder))
    .filter((file) => /^(licen[cs]e|notice)/i.test(file))
    .map((file) => readFileSync(join(ROOT, folder, file), 'utf8'));
  return [`== ${name} ${version} (${license})`, ...texts].join('\n\n');
}

rmSync(OUTPUT, { recursive: true, force: true });
const { metafile } = await build({
  absWorkingDir: ROOT,
  entryPoints: ['apps/server/src/cli/main.ts'],
  outdir: OUTPUT,
  bundle: true,
  // Keeps the lazy imports lazy, so that a serving process does not carry the collector.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(readManifest('.').dependencies),
  banner: { js: DEFINE_REQUIRE },
  // An error's class name reaches the logs.
  keepNames: true,
  metafile: true,
});

const libraries = Object.keys(metafile.inputs).flatMap(
  (path) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [],
);
const notices = [...new Set(libraries)].sort().map(noticeOf);
writeFileSync(join(OUTPUT, 'THIRD-PARTY-NOTICES.txt'), notices.join('\n\n'));
