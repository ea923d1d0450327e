import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { applyChange } from '@/testing/renderApp';
import { goBack, press, typeInto } from '@/testing/userActions';

import {
  chooseMenuAction,
  openRecord,
  renderDemoRecord,
  renderInspection,
  renderItem,
  renderOrder,
  saveAndClose,
  waitUntilClosed,
} from './testing/editorActions';

/** Android's back button, or the native stack's report of an iOS back swipe that it held back. */
function goBackBySystem() {
  return applyChange(() => {
    if (Platform.OS === 'android') return DeviceEventEmitter.emit('hardwareBackPress');
    const nativeEvent = { dismissCount: 1 };
    return screen
      .UNSAFE_getAllByType('RNSScreen')
      .at(-1)
      .props.onNativeDismissCancelled({ nativeEvent });
  });
}

describe('pages', () => {
  it('moves to the next page on a swipe', async () => {
    await renderInspection();
    const swipe = { translationX: -160, velocityX: 0 };
    const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...swipe, state }));
    await applyChange(() => fireGestureHandler(getByGestureTestId('page-swipe'), events));
    expect(await screen.findByRole('tab', { name: 'Evidence', selected: true })).toBeOnTheScreen();
  });

  it('keeps input while another page is shown', async () => {
    await renderInspection();
    await typeInto('Pressure (bar)', '5.5');
    await press('Sign-off', 'tab');
    await press('Details', 'tab');
    expect(screen.getByLabelText('Pressure (bar)')).toHaveDisplayValue('5.5');
  });

  it('numbers pages that have no page control, across gaps in pageIndex', async () => {
    await renderItem([{ field: 'First' }, { field: 'Last', pageIndex: 7 }]);
    await press('Page 2', 'tab');
    expect(screen.getByLabelText('Last')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('does not ask when nothing was changed', async () => {
    await renderDemoRecord('Inspections');
    await goBack();
    expect(await waitUntilClosed()).toBeOnTheScreen();
  });

  it('asks first, and keeps the input if the user stays', async () => {
    await renderInspection();
    await typeInto('Pressure (bar)', '5.5');
    await goBack();
    await press('Keep editing');
    expect(screen.getByLabelText('Pressure (bar)')).toHaveDisplayValue('5.5');
  });

  it("asks on the system's back action too", async () => {
    await renderInspection();
    await typeInto('Pressure (bar)', '5.5');
    await goBackBySystem();
    expect(await screen.findByText('Save your changes?')).toBeOnTheScreen();
  });

  it("closes only the child editor on the system's back action", async () => {
    await renderOrder();
    await press('Sea salt, 1 kg');
    await goBackBySystem();
    expect(await screen.findByRole('button', { name: 'Add line' })).toBeOnTheScreen();
  });

  it('saves on the way out', async () => {
    const { connector } = await renderInspection();
    await typeInto('Pressure (bar)', '5.5');
    await goBack();
    await press('Save changes');
    await waitUntilClosed();
    expect(connector.getRows('inspections', { id: '4' })).toMatchObject([{ pressure: '5.5' }]);
  });

  it("holds the form's orientation until the editor closes", async () => {
    const { services } = await renderDemoRecord('Stock count', 'SK-201');
    expect(services.orientation.lockedOrientation).toBe('landscape');
    await goBack();
    expect(services.orientation.lockedOrientation).toBeNull();
  });
});

describe('previous and next', () => {
  it.each([
    ['Previous record', 'A-1041'],
    ['Next record', 'A-1043'],
  ])('%s opens %s', async (buttonName, expectedTag) => {
    await renderInspection();
    await press(buttonName);
    expect(await screen.findByDisplayValue(expectedTag)).toBeOnTheScreen();
  });

  it("follows the list's order when it is reversed", async () => {
    await renderInspection();
    await goBack();
    await press('Show newest first');
    await openRecord('A-1042');
    await press('Next record');
    expect(await screen.findByDisplayValue('A-1041')).toBeOnTheScreen();
  });

  it('says so at the end of the list', async () => {
    await renderOrder();
    await press('Next record');
    expect(await screen.findByText('This is the last record')).toBeOnTheScreen();
  });

  it("saves and goes on from the form's own button", async () => {
    const { connector } = await renderDemoRecord('Stock count', 'SK-201');
    await typeInto('Counted', '99');
    await press('Next item');
    await press('Save changes');
    expect(await screen.findByDisplayValue('SK-202')).toBeOnTheScreen();
    expect(connector.getRows('stock_items', { code: 'SK-201' })).toMatchObject([{ counted: '99' }]);
  });
});

describe('the action sheet', () => {
  it('duplicates an order with its lines under a new key', async () => {
    const { connector } = await renderOrder();
    await chooseMenuAction('Duplicate record');
    await saveAndClose();
    expect(connector.getRows('orders', { id: '10483' })).toMatchObject([{ total: '1191.60' }]);
    expect(connector.getRows('order_lines', { order_id: '10483' })).toHaveLength(2);
  });

  it('duplicates a record without its location', async () => {
    const controls = [{ field: 'Name' }, { field: 'Position', type: 'location' }];
    const values = { Name: 'Pump', Position: '51.5,-0.12' };
    const { connector } = await renderItem(controls, { values });
    await chooseMenuAction('Duplicate record');
    await saveAndClose();
    expect(connector.receivedChanges.map((change) => change.values)).toEqual([{ Name: 'Pump' }]);
  });

  it('shares the record as it is on screen', async () => {
    const { services } = await renderInspection();
    await typeInto('Asset tag', 'A-7777');
    await chooseMenuAction('Share as PDF');
    expect(services.documents.sharedPdfs).toMatchObject([
      { html: expect.stringContaining('A-7777') },
    ]);
  });
});

describe('a read-only form', () => {
  const options = { values: { Name: 'Pump' }, form: { readOnly: true } };

  it('shows its values without Save', async () => {
    await renderItem([{ field: 'Name' }], options);
    expect(screen.getByLabelText('Name')).toHaveAccessibilityValue({ text: 'Pump' });
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('offers no Delete', async () => {
    await renderItem([{ field: 'Name' }], options);
    await press('More actions');
    expect(screen.queryByRole('button', { name: 'Delete record' })).toBeNull();
  });
});
