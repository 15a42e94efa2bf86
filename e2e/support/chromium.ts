/** What the browser tests and the app's benchmark both need to start. */
import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export const CHROMIUM =
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find(existsSync);

export const WEB_DIR = resolve(
  process.env.ARTS_WEB_DIR ?? join(import.meta.dirname, '../../apps/mobile/dist'),
);

/** A phone three hours behind the region, so that any use of the device's own zone shows. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/Los_Angeles',
};

export function launchChromium() {
  if (!CHROMIUM) throw new Error('This needs Chromium on PATH or in CHROMIUM_PATH.');
  if (!existsSync(join(WEB_DIR, 'index.html'))) {
    throw new Error(`No web build in ${WEB_DIR}: run "npm run export:web -w apps/mobile".`);
  }
  return chromium.launch({ executablePath: CHROMIUM });
}
