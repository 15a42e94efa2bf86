import { findPosition } from './location';

it('gives up on a position that never comes', async () => {
  jest.useFakeTimers();
  const finding = findPosition();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await finding).toBeNull();
});
