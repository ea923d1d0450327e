import { screen, waitFor } from '@testing-library/react-native';

import { renderRecordList } from '@/testing/scenarios';
import { scanCode } from '@/testing/userActions';

it('scanning: the search box fills and the list shows the matching record', async () => {
  const { services } = await renderRecordList();

  await scanCode('Scan a code', services.camera, 'A-1042');

  expect(await screen.findByLabelText('Search records')).toHaveDisplayValue('A-1042');
  await waitFor(() => expect(screen.getByTestId('record-row')).toHaveTextContent(/^A-1042/));
});
