import { screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/renderApp';
import { press, submitPairing } from '@/testing/userActions';

it('pairing: the connection appears as online with its forms listed', async () => {
  await renderApp();

  await press('Add connection');
  await submitPairing();

  expect(await screen.findByRole('heading', { name: 'Head office' })).toBeOnTheScreen();
  expect(await screen.findByText('Online · synced just now')).toBeOnTheScreen();
  for (const name of ['Inspections', 'Orders', 'Stock count']) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

it('wrong code: "Pairing code incorrect" appears and nothing is stored', async () => {
  const { services } = await renderApp();

  await press('Add connection');
  await submitPairing({ code: '000000' });

  expect(await screen.findByRole('alert', { name: 'Pairing code incorrect' })).toBeOnTheScreen();
  expect(services.storage.items.size).toBe(0);
  expect(services.secureStorage.items.size).toBe(0);
});
