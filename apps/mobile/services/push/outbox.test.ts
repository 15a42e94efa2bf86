import { request } from '../../api/client';
import { keepDeviceToken, takeAlerts } from './outbox';

jest.mock('../../api/client', () => ({ request: jest.fn() }));
jest.mock('../token-storage', () => ({ readToken: async () => 'session' }));

it('repeats a request’s id until it is answered, and never after', async () => {
  await keepDeviceToken();
  request.mockRejectedValueOnce(new Error('The answer was lost')).mockResolvedValue([]);
  await Promise.allSettled([takeAlerts(), takeAlerts(), takeAlerts()]);
  const [lost, repeated, next] = request.mock.calls.map(([{ body }]) => body.requestId);
  expect(repeated).toBe(lost);
  expect(next).not.toBe(lost);
});
