import { screen, waitFor } from '@testing-library/react-native';

import {
  addLine,
  renderItem,
  renderOrder,
  saveAndClose,
} from '@/components/RecordEditor/testing/editorActions';
import { applyChange, flushUpdates } from '@/testing/renderApp';
import { editRecord, goBack, openSyncTab, press, typeInto } from '@/testing/userActions';

/** Saves the open record offline, lets the office write, reconnects and opens Conflicts. */
async function saveIntoConflict({ connector, services }, changeOnDesktop) {
  await applyChange(() => services.network.setConnected(false));
  await saveAndClose();
  await applyChange(() => changeOnDesktop(connector));
  await applyChange(() => services.network.setConnected(true));
  await goBack();
  await openSyncTab();
  await press('Conflict');
}

function waitForRows(connector, table, expectedRows) {
  return waitFor(() => expect(connector.getRows(table)).toMatchObject(expectedRows));
}

it.each(['Keep mine', 'Keep server'])('"%s" totals the lines of both sides', async (choice) => {
  const app = await renderOrder();
  await addLine('Bay leaves', '3');
  await saveIntoConflict(app, (desktop) => {
    const [line] = desktop.getRows('order_lines');
    desktop.insertRow('order_lines', { ...line, id: '900', Qty: '1', Price: '100.00' });
    desktop.updateRows('orders', {}, { total: '1291.60' });
  });

  await press(choice);

  await waitForRows(app.connector, 'orders', [{ total: '1299.10' }]);
});

it('keeps a conflict over a total open while the phone is offline', async () => {
  const app = await renderOrder();
  await addLine('Bay leaves', '3');
  await saveIntoConflict(app, (desktop) => desktop.updateRows('orders', {}, { total: '1291.60' }));
  await applyChange(() => app.services.network.setConnected(false));

  await press('Keep server');

  expect(await screen.findByText('Connect first')).toBeOnTheScreen();
  expect(screen.getByText('Keep server')).toBeOnTheScreen();
});

describe('a formula over the record itself', () => {
  function renderProduct() {
    const controls = [
      { field: 'Qty', dataType: 'int' },
      { field: 'Price', dataType: 'int' },
      { field: 'Note' },
      { field: 'Amount', type: 'formula', dataType: 'int', expression: '[Qty]*[Price]' },
    ];
    return renderItem(controls, { values: { Qty: '1', Price: '5', Note: null, Amount: '5' } });
  }

  it('combines my input with that of the office after "Keep mine"', async () => {
    const app = await renderProduct();
    await typeInto('Qty', '2');
    await saveIntoConflict(app, (desktop) => desktop.updateRows('items', {}, { Price: '7' }));

    await press('Keep mine');

    await waitForRows(app.connector, 'items', [{ Qty: '2', Price: '7', Amount: '14' }]);
  });

  it('combines a correction with the later edit that waited for it', async () => {
    const { connector, services } = await renderProduct();
    await applyChange(() => services.network.setConnected(false));
    await typeInto('Qty', '200');
    await saveAndClose();
    await editRecord('Item 1', 'Price', '7');
    connector.setChangeRefusal({ code: 'value_out_of_range', field: 'Qty' });
    await applyChange(() => services.network.setConnected(true));
    connector.setChangeRefusal(null);

    await editRecord('Failed', 'Qty', '2');

    await waitForRows(connector, 'items', [{ Qty: '2', Price: '7', Amount: '14' }]);
  });

  it('keeps a result that only the office changed', async () => {
    const app = await renderProduct();
    await typeInto('Note', 'Urgent');
    await saveIntoConflict(app, (desktop) => desktop.updateRows('items', {}, { Amount: '4' }));

    await press('Keep mine');
    await screen.findByText('No conflicts left');
    await flushUpdates();

    expect(app.connector.getRows('items')).toMatchObject([{ Note: 'Urgent', Amount: '4' }]);
  });
});
