import { makeEvent } from '@arts-events/domain/testing/factories';
import { expect, it } from 'vitest';
import { serverForEachTest } from '../testing/harness';

const server = serverForEachTest();

async function pageOf(fields) {
  const event = makeEvent(fields);
  await server.addEvents([event]);
  return (await server.request('GET', `/e/${event.id}`)).body;
}

it('gives a shared event a link preview', async () => {
  const page = await pageOf({ title: 'Trio', isFree: true, imageUrl: '/images/trio' });
  expect(page).toContain('property="og:title" content="Trio"');
  expect(page).toContain('content="Fri, Jan 8 · 8:00 PM · Corner Club · Free"');
  expect(page).toContain(`content="${server.context.addresses.publicUrl}/images/trio"`);
});

it('keeps hostile titles and links as text', async () => {
  const hostile = '"></title><script>alert(1)</script>';
  const page = await pageOf({
    title: hostile,
    description: hostile,
    priceText: hostile,
    sourceUrl: 'javascript:alert(1)',
  });
  expect(page).not.toMatch(/<script|javascript:/);
  expect(page).toContain('content="&quot;&gt;&lt;/title&gt;&lt;script&gt;');
});

it('says when an event is cancelled, over or unknown', async () => {
  expect(await pageOf({ status: 'cancelled' })).toContain('has been cancelled');
  expect(await pageOf({ startsAt: '2027-01-02T01:00:00.000Z' })).toContain('is over');
  expect(await server.request('GET', '/e/unknown')).toMatchObject({
    status: 404,
    body: expect.stringContaining('<h1>'),
  });
});
