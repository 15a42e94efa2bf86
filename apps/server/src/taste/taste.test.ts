import { makeEvent } from '@arts-events/domain/testing/factories';
import { beforeEach, describe, expect, it } from 'vitest';
import { withLease } from '../jobs/lease';
import { serverForEachTest, titlesIn } from '../testing/harness';
import { tasteJob } from './taste';

const server = serverForEachTest({
  events: [
    makeEvent({ title: 'The Tin Crown', tags: ['opera'] }),
    makeEvent({ title: 'Odile Marsh', tags: ['jazz'], performers: ['Odile Marsh'] }),
  ],
});
let token;
beforeEach(async () => void ({ token } = await server.signIn()));

const get = async (url) => (await server.request('GET', url, { token })).body;
const post = (text) => server.request('POST', '/taste', { token, body: { text } });
const describeTaste = (text) => server.describeTaste(token, text);

/** As if another process held the work, and died before doing it. */
async function whileNothingIsParsed(work) {
  await withLease(server.context, `taste:${(await get('/preferences')).userId}`, async () => {
    await work();
    await server.context.tasks.settled();
  });
}

describe('a taste text', () => {
  it('is pending, then ready, and its blocks leave the feed but not search', async () => {
    expect((await post('no opera')).body).toMatchObject({
      parseStatus: 'pending',
      parsedBlocks: [],
    });
    await server.context.tasks.settled();
    expect(await get('/preferences')).toMatchObject({
      parseStatus: 'ready',
      parsedBlocks: ['opera'],
    });
    expect(titlesIn(await get('/feed'))).toEqual(['Odile Marsh']);
    expect((await get('/search?q=tin crown')).events).toHaveLength(1);
  });

  it('can name a performer in the catalog', async () => {
    expect((await describeTaste('I love Odile Marsh')).parsedBoosts).toEqual([
      'performer:odile-marsh',
    ]);
  });

  it('keeps the old tags when nothing is understood, and clears them when empty', async () => {
    await describeTaste('jazz');
    expect(await describeTaste('qwzx vbnm')).toMatchObject({
      parseStatus: 'failed',
      parsedBoosts: ['jazz'],
    });
    expect(await describeTaste('')).toMatchObject({ parseStatus: 'none', parsedBoosts: [] });
  });

  it('keeps the old tags while pending, and the job then reads the latest save', async () => {
    await describeTaste('no opera');
    await whileNothingIsParsed(async () => [await post('blues'), await post('no jazz')]);
    expect(titlesIn(await get('/feed'))).toEqual(['Odile Marsh']);
    await tasteJob.run(server.context);
    expect(await get('/preferences')).toMatchObject({
      parseStatus: 'ready',
      parsedBoosts: [],
      parsedBlocks: ['jazz'],
    });
  });

  it('ends with the tags of whichever racing save came last', async () => {
    await Promise.all(['jazz', 'opera', 'blues', 'ballet'].map(post));
    await server.context.tasks.settled();
    const { tasteText, parsedBoosts, parseStatus } = await get('/preferences');
    expect([parseStatus, parsedBoosts]).toEqual(['ready', [tasteText]]);
  });

  it('leaves a removed chip out until the text changes', async () => {
    await describeTaste('jazz, no opera');
    const removed = await server.request('DELETE', '/taste/blocks/opera', { token });
    expect(removed.body).toMatchObject({ parsedBoosts: ['jazz'], parsedBlocks: [] });
    expect((await describeTaste('jazz, no opera')).parsedBlocks).toEqual([]);
    expect((await describeTaste('blues, no opera')).parsedBlocks).toEqual(['opera']);
  });

  it('may be 500 characters and no more', async () => {
    expect((await post('🎷'.repeat(500))).status).toBe(200);
    const before = await describeTaste('jazz');
    expect(await post('a'.repeat(501))).toMatchObject({
      status: 400,
      body: { message: 'Keep it to 500 characters' },
    });
    expect(await get('/preferences')).toEqual(before);
  });
});
