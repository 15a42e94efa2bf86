#!/usr/bin/env node
import { existsSync } from 'node:fs';

// A package holds only the bundle. A checkout first brings it up to date with the source.
if (existsSync(new URL('../scripts/bundle.js', import.meta.url))) {
  const { bundleIfStale } = await import('../scripts/bundle.js');
  await bundleIfStale();
}
await import(new URL('../dist/main.js', import.meta.url).href);
