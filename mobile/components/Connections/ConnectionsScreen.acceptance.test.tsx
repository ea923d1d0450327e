import { screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/renderApp';

it('first launch: the empty Connections screen shows "Add connection"', async () => {
  await renderApp();

  expect(await screen.findByRole('heading', { name: 'Connections' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add connection' })).toBeOnTheScreen();
});
