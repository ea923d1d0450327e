import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { OUTCOME_TIMEOUT_MS } from '@/editor/waitForOutcome';
import { applyChange } from '@/testing/renderApp';
import {
  goBack,
  openConnection,
  openForm,
  openSyncTab,
  press,
  typeInto,
} from '@/testing/userActions';

import { demoForms } from '../../../dev/demo/demoForms';
import {
  addLine,
  chooseMenuAction,
  createItemForm,
  openRecord,
  renderInspection,
  renderItem,
  renderOrder,
  saveAndClose,
  waitUntilClosed,
} from './testing/editorActions';

describe('Save', () => {
  it('makes one change for a double tap', async () => {
    const { connector } = await renderItem([{ field: 'Name' }]);
    await typeInto('Name', 'Valve 7');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await applyChange(() => [1, 2].forEach(() => fireEvent.press(saveButton)));
    await waitUntilClosed();
    expect(connector.receivedChanges).toHaveLength(1);
  });

  it('sends the touched column only', async () => {
    const { connector } = await renderInspection();
    await typeInto('Pressure (bar)', '5.5');
    await saveAndClose();
    expect(connector.receivedChanges.map(({ values }) => values)).toEqual([{ pressure: '5.5' }]);
  });

  it('sends nothing for an untouched record', async () => {
    const { connector } = await renderInspection();
    await saveAndClose();
    expect(connector.receivedChanges).toEqual([]);
  });

  it('confirms with a toast and a haptic signal', async () => {
    const { services } = await renderInspection();
    await typeInto('Pressure (bar)', '5.5');
    await saveAndClose();
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(services.haptics.signals).toContain('success');
  });

  it('closes after a timeout when the connector does not answer', async () => {
    const { connector, services } = await renderInspection();
    await typeInto('Pressure (bar)', '5.5');
    await applyChange(() => connector.setReachability('timeout'));
    await press('Save');
    await applyChange(() => services.clock.advance(OUTCOME_TIMEOUT_MS));
    await waitUntilClosed();
    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
  });

  it('shows a change that was saved offline as queued', async () => {
    const { services } = await renderInspection();
    await applyChange(() => services.network.setConnected(false));
    await typeInto('Pressure (bar)', '5.5');
    await saveAndClose();
    await openRecord('A-1042');
    expect(screen.getByText(/kept on this phone until it is sent/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Pressure (bar)')).toHaveDisplayValue('5.5');
  });

  it('fails visibly on a full disk, with the input on screen', async () => {
    const { connector, services } = await renderInspection();
    services.storage.setFull(true);
    await typeInto('Pressure (bar)', '5.5');
    await press('Save');
    expect(await screen.findByText('This phone could not store the change')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pressure (bar)')).toHaveDisplayValue('5.5');
    expect(connector.receivedChanges).toEqual([]);
  });

  it('stays open with the licence message when the evaluation has ended', async () => {
    const { connector } = await renderInspection();
    connector.setLicenceState('expired');
    await typeInto('Pressure (bar)', '5.5');
    await press('Save');
    expect(await screen.findByText(/kept on this phone until it is sent/)).toBeOnTheScreen();
    expect(screen.getByText('Evaluation ended on the desktop; purchase to continue')).toBeVisible();
  });
});

describe('a refused change', () => {
  async function saveRefusedTag() {
    const app = await renderInspection();
    app.connector.setChangeRefusal({ code: 'duplicate_value', field: 'asset_tag' });
    await typeInto('Asset tag', 'A-1041');
    await press('Save');
    await screen.findByText('This value is already in use');
    app.connector.setChangeRefusal(null);
    return app;
  }

  it('is shown at its field with the input intact', async () => {
    await saveRefusedTag();
    expect(screen.getByLabelText('Asset tag')).toHaveDisplayValue('A-1041');
    expect(screen.getByLabelText('Asset tag')).toHaveProp(
      'accessibilityHint',
      'This value is already in use',
    );
  });

  it('is replaced by saving again', async () => {
    const { connector } = await saveRefusedTag();
    await typeInto('Asset tag', 'A-3000');
    await saveAndClose();
    expect(connector.getRows('inspections', { id: '4' })).toMatchObject([{ asset_tag: 'A-3000' }]);
    await goBack();
    await openSyncTab();
    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('is kept when the deletion of its record is refused too', async () => {
    const { connector, restartApp } = await saveRefusedTag();
    connector.setChangeRefusal({ code: 'still_referenced' });
    await chooseMenuAction('Delete record');
    await press('Delete');
    await screen.findByText('Nothing was deleted');
    await restartApp();
    await openForm('Inspections');
    await press('Failed');
    expect(await screen.findByLabelText('Asset tag')).toHaveDisplayValue('A-1041');
  });

  it('is discarded with its record', async () => {
    const { connector } = await saveRefusedTag();
    await chooseMenuAction('Delete record');
    await press('Delete');
    await waitUntilClosed();
    expect(connector.getRows('inspections', { id: '4' })).toEqual([]);
    await goBack();
    await openSyncTab();
    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  async function saveRefusedLine() {
    const app = await renderOrder();
    await addLine('Bay leaves', '300');
    const limitQuantity = (control) =>
      control.field === 'Qty' ? { ...control, max: 200 } : control;
    const forms = demoForms.map((form) => ({
      ...form,
      controls: form.controls.map(limitQuantity),
    }));
    await applyChange(() => app.connector.setForms(forms));
    await press('Save');
    await screen.findByText('This value is outside the allowed range');
    return app;
  }

  it("no longer counts in the order's stored total once its line is discarded", async () => {
    const { connector, restartApp } = await saveRefusedLine();
    await restartApp();
    await openConnection();
    await openSyncTab();
    await press('Failed');
    await press('Discard');
    await press('Discard');
    await waitFor(() => expect(connector.getRows('orders')).toMatchObject([{ total: '1191.60' }]));
  });

  it('is corrected in its line after the order itself was applied', async () => {
    const { connector } = await saveRefusedLine();
    await typeInto('Qty', '3');
    await press('Done');
    await saveAndClose();
    expect(connector.getRows('order_lines').map(({ Qty }) => Qty)).toEqual(['24', '120', '3']);
    expect(connector.getRows('orders')).toMatchObject([{ total: '1199.10' }]);
  });

  it('can be repaired after one of its columns was dropped', async () => {
    const values = { Name: 'Pump', Colour: 'red' };
    const { connector, services } = await renderItem([{ field: 'Name' }, { field: 'Colour' }], {
      values,
    });
    await applyChange(() => services.network.setConnected(false));
    await typeInto('Name', 'Valve');
    await typeInto('Colour', 'blue');
    await saveAndClose();
    await applyChange(() =>
      connector.setForms([createItemForm([{ field: 'Name' }], { version: 2 })]),
    );
    await applyChange(() => services.network.setConnected(true));
    await screen.findByText('Failed');

    await openRecord('Item 1');
    await screen.findByText(/no field any more for: blue/);
    await saveAndClose();
    expect(connector.getRows('items')).toMatchObject([{ Name: 'Valve', Colour: 'red' }]);
  });
});

describe('Delete', () => {
  it('confirms with the number of lines', async () => {
    await renderOrder();
    await chooseMenuAction('Delete record');
    expect(screen.getByText('Its 2 order lines will be deleted too.')).toBeOnTheScreen();
  });

  it('deletes the record with its lines', async () => {
    const { connector } = await renderOrder();
    await chooseMenuAction('Delete record');
    await press('Delete');
    await waitUntilClosed();
    expect([connector.getRows('orders'), connector.getRows('order_lines')]).toEqual([[], []]);
  });

  it('explains why a record that others refer to stays, and leaves no failed change', async () => {
    const { connector } = await renderOrder();
    connector.setChangeRefusal({ code: 'still_referenced' });
    await chooseMenuAction('Delete record');
    await press('Delete');
    expect(await screen.findByText(/Other records still refer to this one/)).toBeOnTheScreen();
    await press('Close');
    await goBack();
    expect(await screen.findByText('Order 10482')).toBeOnTheScreen();
    expect(screen.queryByText('Failed')).toBeNull();
  });
});
