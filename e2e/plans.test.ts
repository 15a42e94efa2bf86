import { makeEvent } from '@arts-events/domain/testing/factories';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { describeInBrowser, openApp, startServer } from './support/browser';
import { button, cards, eventually, joinAndSkip, reaction, text } from './support/steps';

const trio = makeEvent({ title: 'Night Trio; live, at last' });
const film = makeEvent({
  title: 'Silent Film',
  category: 'film',
  startsAt: '2027-01-08T00:00:00.000Z',
});

async function join() {
  const server = await startServer({ events: [trio, film] });
  const page = await openApp(server);
  return { server, page, api: await joinAndSkip(page, server) };
}

async function addTrio(page, api) {
  await cards(page, trio.title).getByRole('link').click();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to calendar').click(),
  ]);
  await button(page, 'Added').waitFor();
  await eventually(() => api('GET', '/calendar-links')).toHaveLength(1);
  return readFile(await file.path(), 'utf8');
}

describeInBrowser('the calendar and My plans', () => {
  test('acceptance check 7: "Add to calendar" hands over the entry, and the button reads "Added"', async () => {
    const { page, api } = await join();
    const ics = await addTrio(page, api);
    expect(ics).toContain('SUMMARY:Night Trio\\; live\\, at last');
    expect(ics).toContain('DTSTART:20270109T010000Z');
    await page.reload();
    await button(page, 'Added').waitFor();
  });

  test('lists likes and calendar entries by day, and flags a cancellation', async () => {
    const { server, page, api } = await join();
    await reaction(page, 'Like', film.title).click();
    await addTrio(page, api);
    await server.addEvents([{ ...trio, status: 'cancelled' }]);
    await page.goto(`${server.url}/app/plans`);
    await text(page, /^Cancelled\. It’s still in your calendar/).waitFor();
    expect(await page.getByRole('heading').allTextContents()).toEqual([
      'My plans',
      'Thursday, January 7',
      'Friday, January 8',
    ]);
    await button(page, 'Remove').click();
    await eventually(() => api('GET', '/calendar-links')).toEqual([]);
    expect(await cards(page).allTextContents()).toEqual([expect.stringContaining(film.title)]);
  });

  test('keeps plans and unsent changes across a restart with the server out of reach', async () => {
    const { server, page, api } = await join();
    await eventually(() => page.evaluate(() => localStorage.getItem('feed'))).not.toBeNull();
    server.setFailure('drop');
    await reaction(page, 'Like', film.title).click();
    await page.goto(`${server.url}/app/plans`);
    await text(page, /You’re offline/).waitFor();
    await cards(page, film.title).waitFor();
    await page.goto(`${server.url}/app/map`);
    await button(page, 'Nothing on. Try the next day').click();
    await button(page, '1 event at 1 venue').waitFor();
    server.setFailure(null);
    await eventually(() => api('GET', '/reactions')).toMatchObject([
      { eventId: film.id, kind: 'like' },
    ]);
  });
});
