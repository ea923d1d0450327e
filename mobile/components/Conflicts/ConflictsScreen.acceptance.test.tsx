import { screen } from '@testing-library/react-native';

import { INSPECTION, renderConflict } from '@/testing/scenarios';
import { goBack, press } from '@/testing/userActions';

it('conflict: the record is listed, and "Keep server" discards the local edit', async () => {
  const { connector } = await renderConflict((desktop) =>
    desktop.updateRows('inspections', INSPECTION, { pressure: '3.8' }),
  );
  expect(await screen.findByRole('heading', { name: 'A-1042' })).toBeOnTheScreen();

  await press('Keep server');

  expect(await screen.findByText('No conflicts left')).toBeOnTheScreen();
  expect(connector.getRows('inspections', INSPECTION)[0].pressure).toBe('3.8');
  await goBack();
  await press('Forms', 'tab');
  await press('Inspections');
  await press('A-1042');
  expect(await screen.findByLabelText('Pressure (bar)')).toHaveDisplayValue('3.8');
});
