/** Shows that the iOS and Android bundles build and that both native projects can be generated. */
import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expo, installIfStale, ROOT } from './steps.js';

const inApp = (/** @type {string} */ name) => join(ROOT, 'apps/mobile', name);
// A developer's own native projects are left in place.
const generated = ['.expo/phone-export', 'android', 'ios']
  .map(inApp)
  .filter((path) => !existsSync(path));

installIfStale();
// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
expo(`export --platform ios --platform android --output-dir .expo/phone-export ${bytecode}`);
expo('prebuild --no-install');
for (const path of generated) rmSync(path, { recursive: true, force: true });
