import { makeEvent } from '@arts-events/domain/testing/factories';
import { expect, test } from 'vitest';
import { describeInBrowser, openApp, startServer } from './support/browser';
import { browseAsGuest, button, cards, eventually, signUp, text } from './support/steps';

const events = [
  makeEvent({ title: 'Harbor Quartet', isFree: true }),
  makeEvent({ title: 'Spring Quartet', startsAt: '2027-04-03T00:00:00.000Z' }),
  makeEvent({ title: 'An Evening of Songs', performers: ['Marisol Vega'], venueId: 'maple-hall' }),
];

async function openSearch() {
  const server = await startServer({ events });
  const page = await openApp(server);
  await browseAsGuest(page);
  await cards(page, 'Harbor Quartet').waitFor();
  await page.getByRole('tab', { name: 'Search' }).click();
  const search = (words) => page.getByLabel('Titles, performers or venues').fill(words);
  const found = () =>
    cards(page).evaluateAll((nodes) =>
      nodes.map((node) =>
        node.querySelector('[aria-label^="Like "]').ariaLabel.slice('Like '.length),
      ),
    );
  return { server, page, search, found };
}

describeInBrowser('search', () => {
  test('finds titles and performers despite typos, and narrows by filter', async () => {
    const { page, search, found } = await openSearch();
    await search('marisal');
    await eventually(found).toEqual(['An Evening of Songs']);
    await search('quartte');
    await eventually(found).toEqual(['Harbor Quartet', 'Spring Quartet']);
    await button(page, 'Dates').click();
    await page.getByRole('radio', { name: 'Next 7 days' }).click();
    await eventually(found).toEqual(['Harbor Quartet']);
    await search('zzzzzz');
    await button(page, 'Clear filters').click();
    await text(page, 'No events found').waitFor();
  });

  test('searches the cached days while offline, and says so', async () => {
    const { server, page, search, found } = await openSearch();
    server.setFailure('drop');
    await search('quartet');
    await text(page, 'Only the next 14 days were searched.').waitFor();
    expect(await found()).toEqual(['Harbor Quartet']);
    server.setFailure(null);
    await eventually(found).toEqual(['Harbor Quartet', 'Spring Quartet']);
  });

  test('leads to a venue’s page, where a guest’s follow completes after sign-up', async () => {
    const { server, page, search, found } = await openSearch();
    await search('mapple hall');
    await button(page, /^Maple Hall/).click();
    await text(page, 'Coming up').waitFor();
    expect(await found()).toEqual(['An Evening of Songs']);
    await signUp(page, {
      email: 'fan@example.org',
      opener: page.getByRole('checkbox', { name: 'Follow Maple Hall' }),
    });
    const { token } = await server.signIn('fan@example.org');
    await eventually(
      async () => (await server.request('GET', '/preferences', { token })).body.followedVenueIds,
    ).toEqual(['maple-hall']);
  });

  test('a chip reaches beyond the first fifty matches', async () => {
    const { server, page, search, found } = await openSearch();
    await server.addEvents([
      ...Array.from({ length: 60 }, () => makeEvent({ title: 'Open Mic' })),
      makeEvent({ title: 'Open Mic Outdoors', isFree: true, startsAt: '2027-04-03T00:00:00.000Z' }),
    ]);
    await search('open mic');
    await page.getByRole('checkbox', { name: 'Free' }).click();
    await eventually(found).toEqual(['Open Mic Outdoors']);
  });
});
