import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { applyChange } from '@/testing/renderApp';
import { press, typeInto } from '@/testing/userActions';

import {
  chooseOption,
  openRecord,
  renderDemoRecord,
  renderInspection,
  renderItem,
  saveAndClose,
  waitForValue,
} from '../testing/editorActions';

describe('text', () => {
  it('round-trips column names that look like syntax', async () => {
    const fields = ['Passed?', 'Ser. No.', "Owner's name", 'Order', '数量', 'a[0].b'];
    const { connector } = await renderItem(fields.map((field) => ({ field })));
    for (const field of fields) await typeInto(field, `in ${field}`);
    await saveAndClose();
    await openRecord('Item 1');
    for (const field of fields) {
      expect(connector.getRows('items')[0][field]).toBe(`in ${field}`);
      expect(screen.getByLabelText(field)).toHaveDisplayValue(`in ${field}`);
    }
  });

  it('offers a keyboard with a minus sign for an unbounded number', async () => {
    await renderItem([{ field: 'Offset', dataType: 'decimal' }]);
    const expectedType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
    expect(screen.getByLabelText('Offset')).toHaveProp('keyboardType', expectedType);
  });

  it('moves to the next visible input on the return key', async () => {
    await renderItem([{ field: 'A' }, { field: 'B', visibleWhen: '[A]="x"' }, { field: 'C' }]);
    fireEvent(screen.getByLabelText('A'), 'submitEditing');
    expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe('C');
  });
});

describe('formula', () => {
  const controls = [
    { field: 'Qty', dataType: 'int' },
    { field: 'Price', dataType: 'decimal' },
    { field: 'Total', type: 'formula', dataType: 'decimal', scale: 2, expression: '[Qty]*[Price]' },
    { id: 'unit', label: 'Each', type: 'formula', expression: '[Price]/[Qty]' },
  ];

  it('shows and stores 3 × 1.10 as 3.30', async () => {
    const { connector } = await renderItem(controls);
    await typeInto('Qty', '3');
    await typeInto('Price', '1.10');
    await waitForValue('Total', '3.30');
    await saveAndClose();
    expect(connector.getRows('items')).toMatchObject([{ Total: '3.30' }]);
  });

  it('shows a dash for a division by zero', async () => {
    await renderItem(controls, { values: { Qty: '0', Price: '5' } });
    await waitForValue('Each', '—');
  });

  it('blocks the save of a stored result that is out of range', async () => {
    await renderItem(controls, { values: { Qty: '1', Price: '5' } });
    await typeInto('Qty', '1e16');
    await press('Save');
    expect(screen.getByText(/too large to save/)).toBeOnTheScreen();
  });
});

describe('choices', () => {
  it('stores a ticked checkbox', async () => {
    const { connector } = await renderItem([{ field: 'Safe', type: 'checkbox', dataType: 'bool' }]);
    await press('Safe', 'checkbox');
    await saveAndClose();
    expect(connector.getRows('items')).toMatchObject([{ Safe: true }]);
  });

  it('clears an optional radio choice on a second tap', async () => {
    await renderInspection();
    await press('Pass', 'radio');
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('stores a fixed combo option', async () => {
    const { connector } = await renderDemoRecord('Stock count', 'SK-201');
    await chooseOption('Aisle', 'Cold store');
    await saveAndClose();
    expect(connector.receivedChanges[0].values).toEqual({ aisle: 'Cold store' });
  });

  it('clears a combo', async () => {
    const { connector } = await renderDemoRecord('Stock count', 'SK-201');
    await chooseOption('Aisle', 'Clear');
    await saveAndClose();
    expect(connector.receivedChanges[0].values).toEqual({ aisle: null });
  });

  it('finds the last of 12,000 lookup rows offline, and shows its text on reopening', async () => {
    const parts = Array.from({ length: 12_000 }, (_, index) => ({
      id: `${index + 1}`,
      name: `Part ${String(index + 1).padStart(5, '0')}`,
    }));
    const lookup = { table: 'parts', valueField: 'id', textField: 'name' };
    const { connector, services } = await renderItem([{ field: 'Part', type: 'combo', lookup }], {
      values: { Part: null },
      tables: { parts },
    });
    await applyChange(() => services.network.setConnected(false));
    await press('Part');
    await typeInto('Search', 'part 12000');
    await press('Part 12000');
    await saveAndClose();
    await openRecord('Item 1');
    await waitForValue('Part', 'Part 12000');
    await applyChange(() => services.network.setConnected(true));
    expect(connector.getRows('items')).toMatchObject([{ Part: '12000' }]);
  });
});

describe('dates', () => {
  const controls = [
    { field: 'Day', dataType: 'date' },
    { field: 'Moment', dataType: 'datetime' },
  ];
  const values = { Day: '2027-03-14', Moment: '2027-03-14T02:30:15' };

  it('stores the day that is tapped', async () => {
    const { connector } = await renderItem(controls, { values });
    await chooseOption('Day', '21');
    await saveAndClose();
    expect(connector.receivedChanges[0].values).toEqual({ Day: '2027-03-21' });
  });

  it('leaves a zoneless value unchanged when it is shown and confirmed', async () => {
    const { connector } = await renderItem(controls, { values });
    await waitForValue('Moment', /^Mar 14, 2027, 0?2:30\sAM$/);
    await chooseOption('Moment', 'Done');
    await saveAndClose();
    expect(connector.receivedChanges).toEqual([]);
  });

  it('stores a typed time as it is', async () => {
    const { connector } = await renderItem(controls, { values });
    await press('Moment');
    await typeInto('Minute', '45');
    await press('Done');
    await saveAndClose();
    expect(connector.receivedChanges[0].values).toEqual({ Moment: '2027-03-14T02:45:00' });
  });

  it('refuses an hour above 23', async () => {
    await renderItem(controls, { values });
    await press('Moment');
    await typeInto('Hour (0–23)', '24');
    await press('Done');
    expect(screen.getByText('Enter a time from 0:00 to 23:59')).toBeOnTheScreen();
  });

  it('clears a date', async () => {
    const { connector } = await renderItem(controls, { values });
    await chooseOption('Day', 'Clear');
    await saveAndClose();
    expect(connector.receivedChanges[0].values).toEqual({ Day: null });
  });
});

describe('capture', () => {
  it("fills a scan button's field", async () => {
    const { services } = await renderDemoRecord('Stock count', 'SK-201');
    await press('Scan the shelf label');
    await applyChange(() => services.camera.scan('004210'));
    expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue('004210');
  });

  it('disables scanning and links to Settings when the camera is refused', async () => {
    await renderInspection({
      prepare: ({ services }) => services.camera.permission.setState('denied'),
    });
    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Scan Asset tag' })).toBeDisabled();
  });

  it('stores a location in two columns', async () => {
    const columns = { latitudeField: 'lat', longitudeField: 'lon' };
    const { connector } = await renderItem([
      { id: 'at', label: 'At', type: 'location', ...columns },
    ]);
    await press('Add current location: At');
    await screen.findByRole('button', { name: 'Update location: At' });
    await saveAndClose();
    expect(connector.getRows('items')).toMatchObject([{ lat: '51.507351', lon: '-0.127758' }]);
  });
});
