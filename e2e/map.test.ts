import { makeEvent } from '@arts-events/domain/testing/factories';
import { expect, test } from 'vitest';
import { describeInBrowser, openApp, startServer } from './support/browser';
import { browseAsGuest, button, cards, eventually, text } from './support/steps';

const TONIGHT = '2027-01-07T01:00:00.000Z';
const HOSTILE = '<img src=x onerror="throw 1">Hall';

const venues = [
  { id: 'corner-club', name: 'Corner Club' },
  { id: 'downtown', name: 'Downtown Stage', lat: 38.9007, lon: -77.028 },
  { id: 'east', name: HOSTILE, lat: 38.89, lon: -77.01 },
  { id: 'next-door', name: 'Next Door', lat: 38.89, lon: -77.0085 },
];
const events = [
  ...venues.map(({ id }) => makeEvent({ venueId: id, title: `Set at ${id}`, startsAt: TONIGHT })),
  makeEvent({ venueId: 'east', title: 'Friday Quartet' }),
];

const NEAR_THE_CLUB = {
  permissions: ['geolocation'],
  geolocation: { latitude: 38.9145, longitude: -77.0219 },
};

const mapTab = (page) => page.getByRole('tab', { name: 'Map' });

async function openMap(device, settings) {
  const page = await openApp(await startServer({ events, region: { venues }, settings }), device);
  await browseAsGuest(page);
  await mapTab(page).click();
  return page;
}

async function pixelsFromCenter(page, pin) {
  const middleOf = async (locator) => {
    const { x, y, width, height } = await locator.boundingBox();
    return [x + width / 2, y + height / 2];
  };
  const [pinX, pinY] = await middleOf(button(page, pin));
  const [mapX, mapY] = await middleOf(page.getByRole('region', { name: 'Map of venues' }));
  return Math.hypot(pinX - mapX, pinY - mapY);
}

describeInBrowser('the map', () => {
  test('acceptance check 9: with location denied, the Map centers on DC and shows no walking chip', async () => {
    const page = await openMap({ permissions: [] });
    await eventually(() => pixelsFromCenter(page, 'Downtown Stage, 1 event')).toBeLessThan(3);
    await button(page, 'Corner Club, 1 event').click();
    await cards(page, 'Set at corner-club').waitFor();
    expect(await text(page, /walk|\d km/).count()).toBe(0);
  });

  test('narrows to a walk, and leads from a pin to its event', async () => {
    const page = await openMap(NEAR_THE_CLUB);
    await page.getByRole('checkbox', { name: '10-minute walk' }).click();
    await button(page, '1 event at 1 venue').waitFor();
    await button(page, 'Corner Club, 1 event').click();
    await text(page, '4 min walk').waitFor();
    await cards(page, 'Set at corner-club').getByRole('link').click();
    await eventually(() => page.url()).toContain(`/events/${events[0].id}`);
  });

  test('parts a cluster when it is tapped, and keeps a hostile name as text', async () => {
    const page = await openMap();
    await button(page, 'Group of 2 venues').click();
    await button(page, `${HOSTILE}, 1 event`).click();
    expect(await page.getByRole('dialog').getByRole('heading').textContent()).toBe(HOSTILE);
  });

  test('shows another day from the cache while offline', async () => {
    const page = await openMap();
    await button(page, 'Corner Club, 1 event').waitFor();
    await page.context().setOffline(true);
    await button(page, 'Day: Today').click();
    await page.getByRole('radio', { name: 'Friday, January 8' }).click();
    await button(page, `${HOSTILE}, 1 event`).click();
    await eventually(() => page.getByRole('dialog').getByRole('article').textContent()).toContain(
      'Friday Quartet',
    );
  });

  test('"Show on map" picks the event’s day, lifts the radius and centers on its venue, every time', async () => {
    const page = await openMap(NEAR_THE_CLUB);
    const walk = page.getByRole('checkbox', { name: '10-minute walk' });
    for (let round = 0; round < 2; round += 1) {
      await walk.click();
      await page.getByRole('tab', { name: 'Feed' }).click();
      await cards(page, 'Friday Quartet').getByRole('link').click();
      await button(page, 'Show on map').click();
      await button(page, 'Day: Fri, Jan 8').waitFor();
      await eventually(() => pixelsFromCenter(page, `${HOSTILE}, 1 event`)).toBeLessThan(3);
      expect(await walk.isChecked()).toBe(false);
    }
    expect(await page.locator('[role=tablist]').count()).toBe(1);
  });

  test('credits the tiles, as plain text', async () => {
    const tileCredit = '© <b>Mappers</b> & friends';
    const page = await openMap({}, { tileUrl: '/tiles/{z}/{x}/{y}.png', tileCredit });
    await eventually(() => text(page, tileCredit).count()).toBe(1);
  });

  test('lists the venues when the map’s code cannot be loaded', async () => {
    const page = await openApp(await startServer({ events, region: { venues } }));
    await browseAsGuest(page);
    await page.route('**/LeafletMap-*.js', (route) => route.abort());
    await mapTab(page).click();
    await text(page, 'The button below still lists the day’s venues.').waitFor();
    await button(page, '4 events at 4 venues').click();
    await button(page, /^Next Door/).click();
    await eventually(() => cards(page, 'Set at next-door').count()).toBe(1);
  });
});
