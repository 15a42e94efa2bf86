import { request } from './client';

process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:1';

const untilAborted = (signal) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));

test.each([
  ['never answers', (_, { signal }) => untilAborted(signal)],
  [
    'stalls in its answer',
    async (_, { signal }) => ({ ok: true, json: () => untilAborted(signal) }),
  ],
])('gives up after 15 seconds on a server that %s', async (_, fetch) => {
  jest.useFakeTimers();
  global.fetch = fetch;
  const onFailure = jest.fn();
  request({ path: '/feed' }).catch(onFailure);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});
