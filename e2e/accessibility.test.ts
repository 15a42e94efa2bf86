import { makeEvent } from '@arts-events/domain/testing/factories';
import axe from 'axe-core';
import { expect, test } from 'vitest';
import { describeInBrowser, openApp, startServer } from './support/browser';
import { button, eventually, signUp, text } from './support/steps';

const TONIGHT = '2027-01-07T01:00:00.000Z';
const events = [
  makeEvent({
    id: 'trio',
    title: 'Night Trio',
    tags: ['jazz'],
    isFree: true,
    occurrences: [TONIGHT, '2027-01-08T01:00:00.000Z'],
  }),
  makeEvent({
    title: 'Prints',
    category: 'exhibition',
    startsAt: '2026-12-01T05:00:00.000Z',
    endsAt: '2027-03-01T05:00:00.000Z',
    timePrecision: 'all-day',
  }),
];

const tap = (name) => (page) => button(page, name).click();

/** Each screen's path, words that show it is ready, and the steps to its sheets and dialogs. */
const SCREENS = [
  ['/', 'Night Trio', tap('Category')],
  [
    '/search',
    'Find something to go to',
    (page) =>
      page
        .getByRole('textbox')
        .fill('corner')
        .then(() => text(page, 'Venues').waitFor()),
  ],
  ['/map', /Census Bureau/, tap('Corner Club, 2 events'), tap('Close'), tap('Day: Today')],
  ['/you', 'My plans'],
  ['/events/trio', 'Add to calendar', tap('Add to calendar')],
  ['/venues/corner-club', 'Coming up'],
  ['/plans', 'Night Trio'],
  ['/taste', 'Night Trio'],
  ['/places', /of \d+ chosen/],
  ['/filters', 'Films', tap('Rename Films')],
  ['/notifications', 'Quiet hours', tap(/^From/)],
  ['/invite', 'friends have joined'],
  ['/account', 'Privacy', tap('Delete my data')],
  ['/nowhere', 'Not found'],
];

async function seriousFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

describeInBrowser('accessibility', () => {
  test.each(['light', 'dark'])(
    'axe finds nothing serious on any screen in %s',
    async (colorScheme) => {
      const server = await startServer({ events });
      const page = await openApp(server, { colorScheme, reducedMotion: 'reduce' });
      const faults = {};
      async function check(name) {
        // Text that is still fading in would fail on contrast.
        await eventually(() =>
          page.evaluate(
            () =>
              document.getAnimations().filter(({ playState }) => playState === 'running').length,
          ),
        ).toBe(0);
        const found = await seriousFaults(page);
        if (found.length > 0) faults[name] = found;
      }

      await button(page, 'Continue').waitFor();
      await check('welcome');
      await signUp(page, { email: 'axe@example.org' });
      for (const step of [1, 2, 3]) {
        await text(page, `Step ${step} of 3`).waitFor();
        await check(`onboarding, step ${step}`);
        await button(page, 'Skip').click();
      }
      await text(page, 'What’s on').waitFor();
      const { token } = await server.signIn('axe@example.org');
      await server.request('PUT', '/reactions/trio', { token, body: { kind: 'like' } });
      await server.request('POST', '/filters', {
        token,
        body: { name: 'Films', categories: ['film'] },
      });

      for (const [path, ready, ...steps] of SCREENS) {
        await page.goto(`${server.url}/app${path}`);
        await text(page, ready).first().waitFor();
        await check(path);
        for (const [index, step] of steps.entries()) {
          await step(page);
          await check(`${path}, step ${index + 1}`);
        }
      }
      expect(faults).toEqual({});
    },
    300_000,
  );
});
