import { afterAll, afterEach, beforeAll, describe, test } from 'vitest';
import { startTestServer } from '../../apps/server/src/testing/test-server';
import { CHROMIUM, launchChromium, PHONE, WEB_DIR } from './chromium';

let browser;
const cleanups = [];

/** Runs after the current test, last in, first out. */
export const afterTest = (cleanup) => void cleanups.push(cleanup);

/** A suite that needs Chromium. Without it, the suite says that it skipped; in CI it fails. */
export function describeInBrowser(name, define) {
  if (!CHROMIUM && !process.env.CI) {
    console.warn(`Skipped "${name}": Chromium is not on PATH, and CHROMIUM_PATH is not set.`);
    return test.skip(`${name} (needs Chromium)`, () => {});
  }
  describe(name, () => {
    beforeAll(async () => {
      browser = await launchChromium();
    });
    afterEach(async () => {
      while (cleanups.length > 0) await cleanups.pop()();
    });
    afterAll(() => browser?.close());
    define();
  });
}

/** The real routes and the web build on a loopback port. Takes `startTestServer`'s options. */
export async function startServer(options = {}) {
  const settings = { webDir: WEB_DIR, ...options.settings };
  const server = await startTestServer({ ...options, settings });
  afterTest(() => server.close());
  return { ...server, url: await server.listen() };
}

/**
 * A fresh phone showing the app at `path`. Other options go to Playwright's context. The test fails
 * if the page throws, or asks anything of another server.
 */
export async function openApp({ url }, { path = '/', ...device } = {}) {
  const context = await browser.newContext({ ...PHONE, ...device });
  context.setDefaultTimeout(30_000);
  const faults = [];
  context.on('weberror', (error) => faults.push(error.error().stack));
  await context.route(
    (address) => address.origin !== url,
    (route) => {
      faults.push(`Request to ${route.request().url()}`);
      return route.abort();
    },
  );
  afterTest(async () => {
    await context.close();
    if (faults.length > 0) throw new Error(faults.join('\n'));
  });
  const page = await context.newPage();
  await page.goto(`${url}/app${path}`);
  return page;
}
