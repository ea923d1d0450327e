import { screen } from '@testing-library/react-native';

import * as recordDescriptions from '@/components/RecordList/describeRecord';
import { renderApp } from '@/testing/renderApp';
import { openForm, press } from '@/testing/userActions';

function throwError() {
  throw new Error('injected failure');
}

// React reports each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

it('offers a way back from an error in a screen, without its technical text', async () => {
  await renderApp({ isPaired: true });
  jest.spyOn(recordDescriptions, 'describeRecord').mockImplementation(throwError);

  await openForm('Inspections');
  await screen.findByText('Something went wrong');
  expect(screen.queryByText(/injected/)).toBeNull();
  await press('Back to connections');

  expect(await screen.findByText('Head office')).toBeOnTheScreen();
});

it('offers another try when the stored state cannot be read', async () => {
  const { services } = await renderApp({
    isPaired: true,
    prepare: (app) => jest.spyOn(app.services.storage, 'getAllKeys').mockImplementation(throwError),
  });
  await screen.findByText('Something went wrong');

  services.storage.getAllKeys.mockRestore();
  await press('Try again');

  expect(await screen.findByText('Head office')).toBeOnTheScreen();
});
