import { makeEvent } from '@arts-events/domain/testing/factories';
import { instantOf, zonedInstant } from '@arts-events/domain/time';
import { expect, test } from 'vitest';
import { describeInBrowser, openApp, startServer } from './support/browser';
import {
  browseAsGuest,
  button,
  cards,
  eventually,
  feedOutline,
  joinAndSkip,
  text,
} from './support/steps';

const at = (date, time) => instantOf(zonedInstant(date, time));

const quartet = makeEvent({
  title: 'Night Owl Quartet',
  startsAt: at('2027-01-06', '20:00'),
  priceText: '$20',
  description: 'Two sets of standards.',
});
const film = makeEvent({
  title: 'Harbor Lights',
  category: 'film',
  isFree: true,
  startsAt: at('2027-01-07', '19:00'),
});
const exhibition = makeEvent({
  title: 'Paper Cities',
  category: 'exhibition',
  venueId: 'north-gallery',
  timePrecision: 'all-day',
  startsAt: at('2026-12-20'),
  endsAt: at('2027-02-18'),
});

async function openAsGuest(events) {
  const server = await startServer({ events });
  const page = await openApp(server);
  await browseAsGuest(page);
  return { server, page };
}

async function saveFreeFilter(page, name, { isDefault = false } = {}) {
  await page.getByRole('checkbox', { name: 'Free' }).click();
  await button(page, 'Saved filters').click();
  await button(page, 'Save current filter').click();
  await page.getByLabel('Filter name').fill(name);
  if (isDefault) await page.getByRole('switch', { name: /my default/ }).click();
  await button(page, 'Save').click();
}

describeInBrowser('the feed', () => {
  test('acceptance check 1: after skipping onboarding there are days, and no empty Top picks', async () => {
    const server = await startServer({ events: [quartet, film] });
    const page = await openApp(server);
    await joinAndSkip(page, server);
    await eventually(() => feedOutline(page)).toEqual([
      'Wednesday, January 6',
      'Also good',
      'Night Owl Quartet',
      'Thursday, January 7',
      'Also good',
      'Harbor Lights',
    ]);
  });

  test('acceptance check 4: a 60-day exhibition appears only under Running now', async () => {
    const { page } = await openAsGuest([quartet, exhibition]);
    await eventually(async () => (await feedOutline(page)).slice(0, 5)).toEqual([
      'Wednesday, January 6',
      'Running now (1)',
      'Night Owl Quartet',
      'Thursday, January 7',
      'Running now (1)',
    ]);
    expect(await cards(page, 'Paper Cities').count()).toBe(0);

    await button(page, /Running now/)
      .nth(1)
      .click();
    await eventually(async () => (await feedOutline(page)).slice(3, 7)).toEqual([
      'Thursday, January 7',
      'Running now (1)',
      'Paper Cities',
      'Friday, January 8',
    ]);
    expect(await cards(page, 'Paper Cities').innerText()).toContain('Through Feb 17, 2027');
  });

  test('acceptance check 5: the default filter is applied and shown as active after a relaunch', async () => {
    const server = await startServer({ events: [quartet, film] });
    const page = await openApp(server);
    const api = await joinAndSkip(page, server);
    await saveFreeFilter(page, 'Cheap nights', { isDefault: true });
    await eventually(() => api('GET', '/filters')).toMatchObject([
      { name: 'Cheap nights', isDefault: true },
    ]);
    await button(page, 'Clear').click();
    await cards(page, 'Night Owl Quartet').waitFor();

    await page.reload();
    await button(page, 'Saved filters: Cheap nights is active').waitFor();
    await eventually(() => feedOutline(page)).toEqual([
      'Thursday, January 7',
      'Also good',
      'Harbor Lights',
    ]);
    expect(await page.getByRole('checkbox', { name: 'Free' }).isChecked()).toBe(true);
  });

  test('acceptance check 6: an eleventh saved filter is refused, and the error gives the limit', async () => {
    const server = await startServer({ events: [film] });
    const page = await openApp(server);
    const api = await joinAndSkip(page, server);
    for (let count = 1; count <= 10; count++)
      await api('POST', '/filters', { name: `Filter ${count}` });

    // The phone has not heard of those ten, so the first refusal is the server's.
    await saveFreeFilter(page, 'One more');
    await text(page, /Not saved.*limit is 10/).waitFor();

    await page.reload();
    await button(page, 'Saved filters').click();
    await text(page, 'Filter 10').waitFor();
    await button(page, 'Close').click();
    await saveFreeFilter(page, 'One more');
    expect(await page.getByRole('alert').innerText()).toContain('limit is 10');
    expect(await api('GET', '/filters')).toHaveLength(10);
  });

  test('acceptance check 8: a phone in Pacific time shows 20:00 Eastern as 8:00 PM', async () => {
    const { page } = await openAsGuest([quartet]);
    expect(await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone)).toBe(
      'America/Los_Angeles',
    );
    expect(await cards(page, 'Night Owl Quartet').innerText()).toContain('8:00 PM');
  });

  test('pages past empty fortnights and says where the catalog ends', async () => {
    const spring = makeEvent({ title: 'Spring Recital', startsAt: at('2027-03-14', '15:00') });
    const { page } = await openAsGuest([quartet, spring]);
    await text(page, /listed events through March 14, 2027/).waitFor();
    expect(await feedOutline(page)).toEqual([
      'Wednesday, January 6',
      'Night Owl Quartet',
      'Sunday, March 14',
      'Spring Recital',
    ]);
  });

  test('offers to clear filters that nothing fits', async () => {
    const { page } = await openAsGuest([quartet]);
    await page.getByRole('checkbox', { name: 'Free' }).click();
    await text(page, 'Nothing fits these filters').waitFor();
    await button(page, 'Clear filters').click();
    await eventually(() => cards(page).count()).toBe(1);
  });

  test('keeps the cards under a retry banner while the server fails', async () => {
    const { server, page } = await openAsGuest([quartet]);
    await cards(page).waitFor();
    await server.addEvents([film]);
    server.setFailure(503, 'Back in a minute.');
    await button(page, 'Refresh').click();
    await text(page, 'Back in a minute.').waitFor();
    expect(await cards(page).count()).toBe(1);

    server.setFailure(null);
    await button(page, 'Retry').click();
    await eventually(() => cards(page).count()).toBe(2);
  });

  test('opens from the cache, with details, when the server is out of reach', async () => {
    const { server, page } = await openAsGuest([quartet]);
    await eventually(() => page.evaluate(() => localStorage.getItem('feed/0') ?? '')).toContain(
      'Two sets',
    );
    server.setFailure('drop');
    await page.reload();
    await text(page, /You’re offline/).waitFor();
    await cards(page, 'Night Owl Quartet').getByRole('link').click();
    expect(await text(page, 'Two sets of standards.').innerText()).toBe(quartet.description);
  });

  test('keeps a chip that is in force in view on a narrow phone', async () => {
    const { page } = await openAsGuest([quartet, film]);
    await page.setViewportSize({ width: 320, height: 568 });
    const free = page.getByRole('checkbox', { name: 'Free' });
    await free.click();
    await eventually(async () => (await free.boundingBox()).x).toBeLessThan(200);
    expect(await cards(page).count()).toBe(1);
  });
});
