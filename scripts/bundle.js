/** Bundles the server into dist/, with everything but the package's own (native) dependencies. */
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { isStale, ROOT } from './steps.js';

export const OUTPUT = join(ROOT, 'dist');
const INPUTS = ['apps/server', 'packages', 'scripts/bundle.js', 'package-lock.json'];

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

/** @param {string[]} inputs */
function noticesOf(inputs) {
  const libraries = inputs.flatMap(
    (path) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [],
  );
  return [...new Set(libraries)].sort().map(noticeOf).join('\n\n');
}

/**
 * Other commands may be running from the folder, or building it. So each file appears whole, the
 * entry last, and earlier chunks stay.
 * @param {import('esbuild').OutputFile[]} files
 * @param {Date} startedAt An edit after this makes the bundle stale.
 */
function publish(files, startedAt) {
  const isEntry = (/** @type {{ path: string }} */ { path }) => path === join(OUTPUT, 'main.js');
  for (const { path, contents } of files.toSorted((a, b) => +isEntry(a) - +isEntry(b))) {
    const draft = `${path}.${process.pid}`;
    writeFileSync(draft, contents);
    utimesSync(draft, startedAt, startedAt);
    renameSync(draft, path);
  }
}

export async function bundleIfStale() {
  if (!isStale('dist/main.js', INPUTS)) return;
  const startedAt = new Date();
  const { build, stop } = await import('esbuild');
  const { outputFiles, metafile } = await build({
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
    write: false,
  });
  await stop();
  mkdirSync(OUTPUT, { recursive: true });
  writeFileSync(join(OUTPUT, 'THIRD-PARTY-NOTICES.txt'), noticesOf(Object.keys(metafile.inputs)));
  publish(outputFiles, startedAt);
}
