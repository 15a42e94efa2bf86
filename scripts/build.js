/** Builds what a package holds beyond the repository's files: the web app and the server's bundle. */
import { rmSync } from 'node:fs';
import { bundleIfStale, OUTPUT } from './bundle.js';
import { buildWebIfStale, installIfStale } from './steps.js';

installIfStale();
buildWebIfStale();
rmSync(OUTPUT, { recursive: true, force: true });
await bundleIfStale();
