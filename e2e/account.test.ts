import { makeEvent } from '@arts-events/domain/testing/factories';
import { expect, test } from 'vitest';
import { describeInBrowser, openApp, startServer } from './support/browser';
import { button, EMAIL, eventually, joinAndSkip, reaction, signUp, text } from './support/steps';

async function join(device) {
  const server = await startServer({ events: [makeEvent({ title: 'Night Trio' })] });
  const page = await openApp(server, device);
  return { server, page, api: await joinAndSkip(page, server) };
}

async function openFromYou(page, row) {
  await page.getByRole('tab', { name: 'You' }).click();
  await button(page, new RegExp(`^${row}`)).click();
}

describeInBrowser('the screens under You', () => {
  test('acceptance check 11: a used invite still creates the account, and a notice says that it has expired', async () => {
    const { server, page } = await join({ permissions: ['clipboard-read', 'clipboard-write'] });
    await openFromYou(page, 'Invite a friend');
    await button(page, 'Share an invite link').click();
    await text(page, 'Link copied').waitFor();
    const link = await page.evaluate(() => navigator.clipboard.readText());

    async function joinByLink(email) {
      const friend = await openApp(server);
      await friend.goto(link);
      await friend.locator('a[href*="/app/invite/"]').click();
      await text(friend, /A friend invited you/).waitFor();
      await friend.reload();
      await signUp(friend, { email });
      await text(friend, 'Step 1 of 3').waitFor();
      return friend;
    }

    const first = await joinByLink('first@example.org');
    expect(await text(first, /expired/).count()).toBe(0);
    const second = await joinByLink('second@example.org');
    await text(second, /invite has expired/).waitFor();
    const users = await server.db.selectFrom('users').select('email').execute();
    expect(users).toContainEqual({ email: 'second@example.org' });
    await page.reload();
    await text(page, 'friend has joined').waitFor();
  });

  test('renames, defaults and deletes saved filters', async () => {
    const { server, page, api } = await join();
    await api('POST', '/filters', { name: 'Films', categories: ['film'], isDefault: true });
    await api('POST', '/filters', { name: 'Cheap', freeOnly: true });
    const saved = async () =>
      (await api('GET', '/filters')).map(({ name, isDefault }) => `${name} ${isDefault}`).sort();
    await page.goto(`${server.url}/app/filters`);

    await button(page, 'Rename Cheap').click();
    await page.getByLabel('Filter name').fill(' FILMS ');
    await button(page, 'Save').click();
    await text(page, /already have a filter named “Films”/).waitFor();
    await page.getByLabel('Filter name').fill('Free');
    await button(page, 'Save').click();
    await page
      .getByRole('group', { name: 'Free' })
      .getByRole('switch', { name: 'Default' })
      .click();
    await eventually(saved).toEqual(['Films false', 'Free true']);

    await button(page, 'Delete Films').click();
    await button(page, 'Undo').click();
    await button(page, 'Delete Free').click();
    await eventually(saved).toEqual(['Films false']);
  });

  test('saves the alert cap, quiet hours and master switch', async () => {
    const { page, api } = await join();
    await openFromYou(page, 'Notifications');
    await page.getByRole('radio', { name: '4 a day' }).click();
    await button(page, /^From/).click();
    await page.getByRole('radio', { name: '9:00 PM', exact: true }).click();
    await page.getByRole('switch', { name: /Match alerts/ }).click();
    await eventually(() => api('GET', '/notification-prefs')).toMatchObject({
      enabled: false,
      dailyCap: 4,
      quietStart: '21:00',
      quietEnd: '08:00',
    });
  });

  test('deletes the account only after typed confirmation and with a connection, and clears the phone', async () => {
    const { server, page, api } = await join();
    await reaction(page, 'Like', 'Night Trio').click();
    const { user } = await api('GET', '/me');
    await openFromYou(page, 'Account');
    await button(page, 'Delete my data').click();
    expect(await button(page, 'Delete').isDisabled()).toBe(true);
    await page.getByLabel('Type DELETE to confirm').fill('delete');

    server.setFailure('drop');
    await button(page, 'Delete').click();
    await text(page, /can’t be reached/).waitFor();
    server.setFailure(null);
    await button(page, 'Delete').click();

    await button(page, 'Browse as guest').waitFor();
    expect((await api('GET', '/me')).user).toBeUndefined();
    const stored = await page.evaluate(() => JSON.stringify({ ...localStorage }));
    for (const trace of [EMAIL, user.id, 'session-token', 'like'])
      expect(stored).not.toContain(trace);
  });
});
