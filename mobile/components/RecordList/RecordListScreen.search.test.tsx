import { screen, waitFor } from '@testing-library/react-native';

import { applyChange } from '@/testing/renderApp';
import { renderRecordList } from '@/testing/scenarios';
import { press, scanCode, typeInto } from '@/testing/userActions';

import { demoForms } from '../../../dev/demo/demoForms';

function expectOnlyRow(pattern) {
  return waitFor(() => expect(screen.getByTestId('record-row')).toHaveTextContent(pattern));
}

describe('typing', () => {
  it('finds a record beyond the first page, in any letter case', async () => {
    await renderRecordList();

    await typeInto('Search records', ' a-1300 ');

    await expectOnlyRow(/^A-1300/);
  });

  it('offers all records again when nothing matches', async () => {
    await renderRecordList();
    await typeInto('Search records', 'zzz');
    await screen.findByText('No match for “zzz”');

    await press('Show all records');

    expect(await screen.findByText('A-1039')).toBeOnTheScreen();
  });

  it('searches the cache when offline, and says so', async () => {
    const { services } = await renderRecordList();
    await applyChange(() => services.network.setConnected(false));

    await typeInto('Search records', 'A-1042');

    await expectOnlyRow(/^A-1042/);
    expect(screen.getByText(/searching only the records saved on this phone/)).toBeOnTheScreen();
  });
});

describe('scanning', () => {
  it.each([
    ['071234000562', '0071234000562', 'ean13'],
    ['0071234000562', '071234000562', 'upc_a'],
  ])('finds UPC-A stored as %s and scanned as %s', async (barcode, scannedText, symbology) => {
    const { services } = await renderRecordList('Stock count', {
      prepare: ({ connector }) =>
        connector.updateRows('stock_items', { code: 'SK-201' }, { barcode }),
    });

    await scanCode('Scan a code', services.camera, scannedText, symbology);

    await expectOnlyRow(/^SK-201/);
  });

  it('uses a code of another symbology as scanned', async () => {
    const { services } = await renderRecordList('Stock count');

    await scanCode('Scan a code', services.camera, '0071234000562', 'code128');

    expect(await screen.findByText('No match for “0071234000562”')).toBeOnTheScreen();
  });

  it.each([
    ['Inspections', 'Asset tag'],
    ['Stock count', 'Barcode'],
  ])('starts a record of %s with an unknown code in %s', async (formName, label) => {
    const { services } = await renderRecordList(formName);

    await scanCode('Scan a code', services.camera, 'Z-9000');
    await press('New record with this code');

    expect(await screen.findByLabelText(label)).toHaveDisplayValue('Z-9000');
  });

  it('offers no new record on a read-only form', async () => {
    const forms = demoForms.map((form) => ({ ...form, readOnly: true }));
    const { services } = await renderRecordList('Inspections', { forms });

    await scanCode('Scan a code', services.camera, 'Z-9000');

    await screen.findByText('No match for “Z-9000”');
    expect(screen.queryByRole('button', { name: /New record/ })).toBeNull();
  });

  it('rejects a code that is longer than a search may be', async () => {
    const { services } = await renderRecordList();

    await scanCode('Scan a code', services.camera, 'x'.repeat(201), 'qr');

    expect(await screen.findByText('This code is too long to search for')).toBeOnTheScreen();
  });

  it('is disabled, with a link to Settings, while the camera is refused', async () => {
    await renderRecordList('Inspections', {
      prepare: ({ services }) => services.camera.permission.setState('denied'),
    });

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Scan a code' })).toBeDisabled();
  });
});
