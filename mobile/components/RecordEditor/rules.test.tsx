import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList, View } from 'react-native';

import { TEST_USER } from '@/testing/renderApp';
import { press, typeInto } from '@/testing/userActions';

import {
  chooseOption,
  GERMAN_LOCALE,
  renderDemoRecord,
  renderInspection,
  renderItem,
  renderOrder,
  saveAndClose,
  waitForValue,
} from './testing/editorActions';

afterEach(() => jest.restoreAllMocks());

describe('validation', () => {
  it.each([
    ['Asset tag', '', 'This is required'],
    ['Asset tag', 'A-1042-and-more', 'Use at most 12 characters'],
    ['Pressure (bar)', '4.2.1', 'Enter a number, such as 4.2'],
    ['Pressure (bar)', '12,75', 'Enter a number, such as 4.2'],
    ['Pressure (bar)', '4.25', 'Use at most 1 decimal place'],
    ['Pressure (bar)', '-1', 'Enter 0 or more'],
    ['Pressure (bar)', '17', 'Enter 16 or less'],
  ])('refuses %s %j with %j', async (label, input, expectedMessage) => {
    const { connector } = await renderInspection();
    await typeInto(label, input);
    await press('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(connector.receivedChanges).toEqual([]);
  });

  it('reads 12,75 as 12.75 on a German phone', async () => {
    const prepare = ({ services }) => services.system.setLocale(GERMAN_LOCALE);
    const { connector } = await renderItem([{ field: 'Weight', dataType: 'decimal' }], { prepare });
    await typeInto('Weight', '12,75');
    await saveAndClose();
    expect(connector.getRows('items')).toMatchObject([{ Weight: '12.75' }]);
  });

  it('removes the error once the input is valid', async () => {
    await renderInspection();
    await typeInto('Pressure (bar)', '17');
    await press('Save');
    await typeInto('Pressure (bar)', '7');
    expect(screen.queryByText('Enter 16 or less')).toBeNull();
  });

  it('announces an error with its label', async () => {
    await renderInspection();
    await typeInto('Pressure (bar)', '17');
    await press('Save');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Pressure (bar): Enter 16 or less',
    );
  });

  it('scrolls to the first failing control on another page', async () => {
    await renderItem([{ field: 'First' }, { field: 'Last', required: true, pageIndex: 1 }]);
    const pageTopY = 150;
    jest
      .spyOn(View.prototype, 'measureInWindow')
      .mockImplementationOnce((callback) => callback(0, pageTopY))
      .mockImplementationOnce((callback) => callback(0, pageTopY + 924));
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    await press('Save');
    expect(screen.getByRole('tab', { name: 'Page 2', selected: true })).toBeOnTheScreen();
    await waitFor(() =>
      expect(scrollToOffset).toHaveBeenCalledWith({ offset: 900, animated: true }),
    );
  });

  it('refuses a date before its min', async () => {
    await renderItem([{ field: 'Due', dataType: 'date', min: '2028-01-01' }]);
    await press('Due');
    await press('Today');
    await press('Save');
    expect(screen.getByText('Choose Jan 1, 2028 or later')).toBeOnTheScreen();
  });
});

describe('conditions', () => {
  it('shows a control when its visibleWhen becomes true', async () => {
    await renderInspection();
    expect(screen.queryByLabelText('What is wrong')).toBeNull();
    await press('Fail', 'radio');
    expect(screen.getByLabelText('What is wrong')).toBeOnTheScreen();
  });

  it('asks for a photo of a failed inspection', async () => {
    await renderInspection();
    await press('Fail', 'radio');
    await press('Save');
    expect(screen.getByRole('button', { name: 'Take photo: Photo' })).toBeOnTheScreen();
    expect(screen.getByText('This is required')).toBeOnTheScreen();
  });

  it('neither validates nor sends a hidden control', async () => {
    const { connector } = await renderInspection();
    await press('Follow up', 'radio');
    await typeInto('What is wrong', 'x'.repeat(501));
    await press('Pass', 'radio');
    await typeInto('Pressure (bar)', '5.5');
    await saveAndClose();
    expect(connector.receivedChanges[0].values).toEqual({ pressure: '5.5' });
  });

  it('shows a page when its visibleWhen becomes true', async () => {
    const page = {
      id: 'p',
      type: 'page',
      label: 'Repair',
      visibleWhen: '[Name]="x"',
      pageIndex: 1,
    };
    await renderItem([{ field: 'Name' }, page, { field: 'Cost', pageIndex: 1 }]);
    expect(screen.queryByRole('tab', { name: 'Repair' })).toBeNull();
    await typeInto('Name', 'x');
    expect(screen.getByRole('tab', { name: 'Repair' })).toBeOnTheScreen();
  });

  it("follows a sub form's total", async () => {
    await renderOrder();
    await press('Olive oil, 5 L');
    await typeInto('Qty', '300');
    await press('Done');
    expect(screen.getByLabelText('Approved by')).toBeOnTheScreen();
  });
});

describe('defaults', () => {
  it("stores a constant, today and the device's user", async () => {
    const { connector } = await renderDemoRecord('Inspections');
    await typeInto('Asset tag', 'A-2001');
    await chooseOption('Site', 'Cold store');
    await typeInto('Pressure (bar)', '4');
    await saveAndClose();
    expect(connector.receivedChanges[0].values).toMatchObject({
      result: 'Pass',
      inspected_on: expect.stringMatching(/^2027-03-1[45]$/),
      inspector: TEST_USER,
    });
  });

  it('stores null for a default that the user cleared', async () => {
    const { connector } = await renderItem([{ field: 'Name', defaultValue: 'Pump' }]);
    await typeInto('Name', '');
    await saveAndClose();
    expect(connector.receivedChanges[0].values).toEqual({ Name: null });
  });

  it("shows a default lookup value's text", async () => {
    const lookup = { table: 'sites', valueField: 'id', textField: 'name' };
    const tables = { sites: [{ id: '4', name: 'Pump house' }] };
    await renderItem([{ field: 'Site', type: 'combo', lookup, defaultValue: '4' }], { tables });
    await waitForValue('Site', 'Pump house');
  });

  it('copies the fields of a default lookup value on a page that is not shown', async () => {
    const lookup = {
      table: 'sites',
      valueField: 'id',
      textField: 'name',
      copyFields: { City: 'city' },
    };
    const tables = { sites: [{ id: '4', name: 'Pump house', city: 'Busan' }] };
    const site = { field: 'Site', type: 'combo', lookup, defaultValue: '4', pageIndex: 1 };
    await renderItem([{ field: 'City' }, site], { tables });
    expect(await screen.findByDisplayValue('Busan')).toBeOnTheScreen();
  });
});
