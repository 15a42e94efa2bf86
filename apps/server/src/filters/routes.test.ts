import { beforeEach, expect, it } from 'vitest';
import { statusesOf } from '../auth/testing/browser';
import { serverForEachTest } from '../testing/harness';

const server = serverForEachTest();
let token;
beforeEach(async () => void ({ token } = await server.signIn()));

const save = (body) => server.request('POST', '/filters', { token, body });
const saveMany = (count, more) =>
  Array.from({ length: count }, (_, at) => save({ name: `Filter ${at}`, ...more }));
const list = async (as = token) => (await server.request('GET', '/filters', { token: as })).body;

it('acceptance check 6: an eleventh saved filter is told that the limit is 10', async () => {
  await Promise.all(saveMany(10));
  const { status, body } = await save({ name: 'One more' });
  expect([status, body.message]).toEqual([409, expect.stringContaining('limit is 10')]);
});

it('keeps to ten filters and one default when requests race', async () => {
  expect(await statusesOf(saveMany(12, { isDefault: true }))).toEqual([
    ...Array(10).fill(200),
    409,
    409,
  ]);
  expect((await list()).filter(({ isDefault }) => isDefault)).toHaveLength(1);
});

it('refuses a twin name, whatever its case and spaces', async () => {
  await save({ name: 'Free jazz' });
  expect((await save({ name: ' FREE Jazz ' })).status).toBe(409);
});

it('lets a repeated POST undo no later edit', async () => {
  const body = { id: 'mine', name: 'First', categories: ['film'], freeOnly: true };
  await save(body);
  await server.request('PUT', '/filters/mine', { token, body: { ...body, name: 'Renamed' } });
  expect((await save(body)).status).toBe(200);
  expect(await list()).toMatchObject([{ ...body, name: 'Renamed', dateRange: null }]);
});

it('lets nobody else read, change or delete a filter', async () => {
  await save({ id: 'mine', name: 'Mine' });
  const stranger = (await server.signIn()).token;
  expect(await list(stranger)).toEqual([]);
  await server.request('PUT', '/filters/mine', { token: stranger, body: { name: 'Theirs' } });
  await server.request('DELETE', '/filters/mine', { token: stranger });
  expect(await list()).toMatchObject([{ name: 'Mine' }]);
  expect((await server.request('GET', '/filters')).status).toBe(401);
});

it('refuses an unknown neighborhood, unless the filter already had it', async () => {
  const body = { id: 'mine', name: 'Mine', neighborhoodIds: ['gone'] };
  expect([(await save(body)).status, await list()]).toEqual([400, []]);
  await save({ ...body, neighborhoodIds: ['shaw'] });
  await server.db.updateTable('saved_filters').set({ neighborhood_ids: '["gone"]' }).execute();
  await server.request('PUT', '/filters/mine', { token, body: { ...body, name: 'Renamed' } });
  expect(await list()).toMatchObject([{ name: 'Renamed' }]);
});
