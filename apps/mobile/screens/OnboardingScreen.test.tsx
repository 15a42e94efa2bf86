import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { launch, press, pressText, startServer } from '../testing/app';

it('goes back a step on Android’s back button, and keeps what was picked', async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  await startServer();
  launch();
  await press('Continue');
  await pressText('Film');
  await press('Next');
  await screen.findByText('Step 2 of 3');
  await act(async () => [...listeners].reverse().some((listener) => listener()));
  await screen.findByText('Step 1 of 3');
  expect(screen.getByRole('checkbox', { name: /Film/ })).toBeChecked();
});
