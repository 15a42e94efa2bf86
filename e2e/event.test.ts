import { makeEvent } from '@arts-events/domain/testing/factories';
import { expect, test } from 'vitest';
import { describeInBrowser, openApp, startServer } from './support/browser';
import { button, eventually, text } from './support/steps';

const trio = makeEvent({ id: 'trio', description: 'Two sets.\n\n'.repeat(40) });

async function openEvent(device) {
  const server = await startServer({ events: [trio] });
  const page = await openApp(server, { path: '/events/trio', ...device });
  return { page, link: `${server.url}/e/trio` };
}

describeInBrowser('Event Detail', () => {
  test('puts a solid bar behind Back and Share before text scrolls under them', async () => {
    const { page } = await openEvent({ viewport: { width: 320, height: 568 } });
    const opacity = () => page.getByTestId('event-bar').evaluate((bar) => bar.style.opacity);
    expect(await opacity()).toBe('0');
    await button(page, 'Tickets and details').scrollIntoViewIfNeeded();
    await eventually(opacity).toBe('1');
  });

  test('shares through the browser’s sheet, and copies the link where there is none', async () => {
    const { page, link } = await openEvent({ permissions: ['clipboard-read', 'clipboard-write'] });
    await page.evaluate(() => void (navigator.share = async ({ url }) => (window.shared = url)));
    await button(page, 'Share').click();
    await eventually(() => page.evaluate(() => window.shared)).toBe(link);

    await page.evaluate(() => void (navigator.share = undefined));
    await button(page, 'Share').click();
    await text(page, 'Link copied').waitFor();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(link);
  });
});
