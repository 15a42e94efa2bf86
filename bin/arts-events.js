#!/usr/bin/env node
import { existsSync } from 'node:fs';

// A checkout runs its source, so that it is never stale. A package holds only the bundle.
const source = new URL('../apps/server/src/cli/main.ts', import.meta.url);
const bundle = new URL('../dist/main.js', import.meta.url);

if (existsSync(source)) {
  const { register } = await import('tsx/esm/api');
  register();
  await import(source.href);
} else {
  await import(bundle.href);
}
