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
  reaction,
  signUp,
  skipOnboarding,
  text,
} from './support/steps';

const at = (day, hour) => instantOf(zonedInstant(`2027-01-${day}`, `${hour}:00`));
const show = (title, day, hour, more) => makeEvent({ title, startsAt: at(day, hour), ...more });

async function openSignedIn(events) {
  const server = await startServer({ events });
  const page = await openApp(server);
  return { server, page, api: await joinAndSkip(page, server) };
}

const kindsOnServer = async (api) => (await api('GET', '/reactions')).map(({ kind }) => kind);

describeInBrowser('reactions and taste', () => {
  test('acceptance check 2: a hidden event is absent on every day after a refresh', async () => {
    const play = makeEvent({
      title: 'The Long Table',
      category: 'theater',
      occurrences: [at('06', 19), at('07', 19), at('08', 19)],
    });
    const { page, api } = await openSignedIn([play, show('Brass Hour', '07', 21)]);
    await eventually(() => cards(page, 'The Long Table').count()).toBe(3);
    await reaction(page, 'Hide', 'The Long Table').click();
    await eventually(() => kindsOnServer(api)).toEqual(['hide']);

    await page.reload();
    await button(page, 'Refresh').click();
    await eventually(() => feedOutline(page)).toEqual([
      'Thursday, January 7',
      'Also good',
      'Brass Hour',
    ]);
  });

  test('acceptance check 3: "no opera" gives a block chip, and opera leaves the bands', async () => {
    const { page } = await openSignedIn([
      show('Tosca', '06', 19, { tags: ['opera'] }),
      show('Brass Hour', '06', 21),
    ]);
    await cards(page, 'Tosca').waitFor();
    await button(page, 'Your taste').click();
    await page.getByLabel('Describe your taste').fill('no opera');
    await button(page, 'Save').click();
    await button(page, 'Remove the opera block').waitFor();
    await button(page, 'Back').click();
    await eventually(() => feedOutline(page)).toEqual([
      'Wednesday, January 6',
      'Also good',
      'Brass Hour',
    ]);

    await button(page, 'Your taste').click();
    await button(page, 'Remove the opera block').click();
    await button(page, 'Back').click();
    await eventually(() => feedOutline(page)).toContain('Tosca');
  });

  test('acceptance check 10: an offline like shows at once and syncs on reconnecting', async () => {
    const { page, api } = await openSignedIn([show('Brass Hour', '06', 21)]);
    await cards(page).waitFor();
    await page.context().setOffline(true);
    await reaction(page, 'Like', 'Brass Hour').click();
    expect(await reaction(page, 'Like', 'Brass Hour').isChecked()).toBe(true);
    await text(page, /You’re offline/).waitFor();
    expect(await kindsOnServer(api)).toEqual([]);

    await page.context().setOffline(false);
    await eventually(() => kindsOnServer(api)).toEqual(['like']);
    await text(page, /You’re offline/).waitFor({ state: 'hidden' });
  });

  test('likes hold the day on screen, lift their genre on other days, and say why', async () => {
    const jazz = (title, day, hour) =>
      show(title, day, hour, { tags: ['jazz'], venueId: 'maple-hall' });
    const talks = (day, count) =>
      Array.from({ length: count }, (_, index) =>
        show(`Talk ${day}-${index}`, day, 22, { category: 'talk' }),
      );
    const { page } = await openSignedIn([
      ...[
        show('Opening Remarks', '06', 17, { category: 'talk' }),
        jazz('Trio One', '06', 18),
        jazz('Trio Two', '06', 19),
        jazz('Trio Three', '06', 20),
      ],
      ...[...talks('06', 6), jazz('Late Trio', '07', 23), ...talks('07', 2), ...talks('08', 30)],
    ]);
    await button(page, 'Dismiss these suggestions').click();
    const today = async () => (await feedOutline(page)).slice(0, 12);
    await eventually(async () => (await today()).length).toBe(12);
    const before = await today();

    for (const title of ['Trio One', 'Trio Two', 'Trio Three'])
      await reaction(page, 'Like', title).click();
    await eventually(async () => (await feedOutline(page)).slice(12, 15)).toEqual([
      'Thursday, January 7',
      'Top picks',
      'Late Trio',
    ]);
    await eventually(() => cards(page, 'Late Trio').innerText()).toMatch(/3 jazz/);
    expect(await today()).toEqual(before);

    await button(page, 'Update my picks').click();
    await eventually(async () => (await today())[1]).toBe('Top picks');

    await reaction(page, 'Dislike', 'Trio One').click();
    await eventually(() => cards(page, 'Trio One').innerText()).toContain('You disliked this');
  });

  test('Undo puts back the reaction that was replaced', async () => {
    const { page, api } = await openSignedIn([show('Brass Hour', '06', 21)]);
    await reaction(page, 'Like', 'Brass Hour').click();
    await eventually(() => kindsOnServer(api)).toEqual(['like']);
    const liked = await api('GET', '/reactions');
    await reaction(page, 'Hide', 'Brass Hour').click();
    await text(page, /^Hid/).waitFor();
    await button(page, 'Undo').click();
    await eventually(() => reaction(page, 'Like', 'Brass Hour').isChecked()).toBe(true);
    await eventually(() => api('GET', '/reactions')).toEqual(liked);
  });

  test('a guest’s like opens sign-in and then completes', async () => {
    const page = await openApp(await startServer({ events: [show('Brass Hour', '06', 21)] }));
    await browseAsGuest(page);
    await signUp(page, { opener: reaction(page, 'Like', 'Brass Hour') });
    await skipOnboarding(page);
    await eventually(() => reaction(page, 'Like', 'Brass Hour').isChecked()).toBe(true);
  });

  test('a session that the server has ended leads to Welcome', async () => {
    const { page, api } = await openSignedIn([show('Brass Hour', '06', 21)]);
    await cards(page).getByRole('link').click();
    await text(page, 'About').waitFor();
    await api('DELETE', '/me');
    await reaction(page, 'Like', 'Brass Hour').click();
    await text(page, /Your session ended/).waitFor();
    expect(await button(page, 'Continue').isVisible()).toBe(true);
  });

  test('onboarding saves its three answers', async () => {
    const server = await startServer({ events: [show('Brass Hour', '06', 21)] });
    const page = await openApp(server);
    await signUp(page, { email: 'grace@example.org' });
    await page.getByRole('checkbox', { name: 'Film' }).click();
    await button(page, 'Next').click();
    await page.getByLabel('Find a venue or area').fill('maple');
    await page.getByRole('checkbox', { name: /^Follow Maple/ }).click();
    await button(page, 'Next').click();
    await page.getByLabel('Describe your taste').fill('jazz');
    await button(page, 'Show my feed').click();

    const { token } = await server.signIn('grace@example.org');
    await eventually(
      async () => (await server.request('GET', '/preferences', { token })).body,
    ).toMatchObject({
      categories: ['film'],
      followedVenueIds: ['maple-hall'],
      parsedBoosts: ['jazz'],
    });
  });

  test('offers starters to a guest who joined by liking, until they have reacted three times', async () => {
    const events = Array.from({ length: 20 }, (_, n) => show(`Band ${n}`, 10 + (n % 7), 20));
    const page = await openApp(
      await startServer({ events: [show('Brass Hour', '06', 21), ...events] }),
    );
    await browseAsGuest(page);
    await signUp(page, { opener: reaction(page, 'Like', 'Brass Hour') });
    await skipOnboarding(page);
    const starters = page.getByRole('region', { name: 'Teach your feed' });
    const likes = starters.getByRole('checkbox', { name: /^Like / });
    await likes.nth(0).click();
    await likes.nth(1).click();
    expect(await starters.innerText()).not.toContain('Brass Hour');
    await page.getByRole('tab', { name: 'You' }).click();
    await page.getByRole('tab', { name: 'Feed' }).click();
    await cards(page, 'Brass Hour').waitFor();
    await eventually(() => starters.count()).toBe(0);
  });
});
