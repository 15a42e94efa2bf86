import { expect, it } from 'vitest';
import { serverForEachTest } from '../testing/harness';

const server = serverForEachTest();

it.each([
  ['GET', '/search?q=a&q=b', undefined, /address has a field that is unknown, repeated/],
  ['GET', '/feed?constructor=1', undefined, /address has a field that is unknown, repeated/],
  ['POST', '/filters', { name: {} }, /body has a field that is unknown, repeated/],
  ['POST', '/filters', [], /body must be a JSON object/],
  ['POST', '/taste', undefined, /body must be a JSON object/],
  ['POST', '/filters', { name: ' ' }, /Give the filter a name/],
])('says what is wrong with %s %s and %j', async (method, url, body, message) => {
  const { token } = await server.signIn();
  const answer = await server.request(method, url, { token, body });
  expect([answer.status, answer.body.message]).toEqual([400, expect.stringMatching(message)]);
});
