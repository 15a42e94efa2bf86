import { screen } from '@testing-library/react-native';
import { asUser, open, press, server, signIn, startServer } from '../testing/app';

it('shows nothing from a session that has ended to whoever signs in next', async () => {
  await startServer();
  await signIn();
  await open('/invite');
  await screen.findByText('friends have joined');
  await asUser('DELETE', '/auth/session');
  await press('Share an invite link');
  await press('Continue');
  await screen.findByLabelText('Map');

  await server('setFailure', 503);
  await open('/invite');
  await screen.findByText('That didn’t load');
  expect(screen.queryByText('friends have joined')).toBeNull();
});
