import { screen } from '@testing-library/react-native';

import { applyChange, renderApp } from '@/testing/renderApp';
import { press } from '@/testing/userActions';

import { enterPassword, leaveApp, PASSWORD, setPassword } from './testing/lockActions';

it('blocks input for 60 seconds after 6 minutes in the background and 5 wrong passwords', async () => {
  const { services } = await renderApp();
  await press('Settings');
  await setPassword(PASSWORD);
  await leaveApp(services, 6);

  for (let tryIndex = 0; tryIndex < 5; tryIndex += 1) await enterPassword('wrong');

  expect(screen.getByText('Too many tries · Try again in 1:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveProp('readOnly', true);

  await applyChange(() => services.clock.advance(59_000));
  expect(screen.getByText(/Try again in 0:01/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();

  await applyChange(() => services.clock.advance(1_000));
  await enterPassword();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
