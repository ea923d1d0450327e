import { screen } from '@testing-library/react-native';

import { DRAFT_WRITE_INTERVAL_MS } from '@/editor/DraftWriter';
import { applyChange } from '@/testing/renderApp';
import { goBack, openConnection, openForm, press, typeInto } from '@/testing/userActions';

import { demoForms } from '../../../dev/demo/demoForms';
import {
  addLine,
  createFewDemoRows,
  createItemForm,
  GERMAN_LOCALE,
  openRecord,
  renderDemoRecord,
  renderInspection,
  renderItem,
  renderOrder,
  saveAndClose,
  waitForValue,
} from './testing/editorActions';

async function continueDraft({ restartApp }) {
  await restartApp();
  await openConnection();
  await press('Continue your draft');
}

it('offers text and lines again after a kill with the camera open', async () => {
  const extraControls = createItemForm([
    { field: 'Note' },
    { field: 'Photo', type: 'image', dataType: 'blob' },
  ]).controls;
  const forms = demoForms.map((form) =>
    form.id === 'orders' ? { ...form, controls: [...form.controls, ...extraControls] } : form,
  );
  const app = await renderDemoRecord('Orders', undefined, {
    forms,
    rowsByTable: createFewDemoRows(),
  });
  await addLine('Bay leaves', '3');
  await addLine('Lemons, each', '2');
  await typeInto('Note', 'Valve');
  await typeInto('Note', 'Valve 7');
  await press('Take photo: Photo');
  await continueDraft(app);
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Valve 7');
  await waitForValue('Order total', '9.70');
});

it('stores input as the user types', async () => {
  const app = await renderItem([{ field: 'Name' }]);
  await typeInto('Name', 'Valve');
  await typeInto('Name', 'Valve 7');
  await applyChange(() => app.services.clock.advance(DRAFT_WRITE_INTERVAL_MS));
  expect([...app.services.storage.items.values()].join()).toContain('Valve 7');
});

it('stores the latest input when the app leaves the foreground', async () => {
  const app = await renderItem([{ field: 'Name' }]);
  await typeInto('Name', 'Valve');
  await typeInto('Name', 'Valve 7');
  await applyChange(() => app.services.lifecycle.setActivity('inactive'));
  expect([...app.services.storage.items.values()].join()).toContain('Valve 7');
});

it('reopens the child editor with its input', async () => {
  const app = await renderOrder();
  await press('Add line');
  await typeInto('Qty', '17');
  await continueDraft(app);
  expect(await screen.findByLabelText('Qty')).toHaveDisplayValue('17');
});

it('continues the draft when its record is opened from the list', async () => {
  const app = await renderInspection();
  await typeInto('Pressure (bar)', '5.5');
  await app.restartApp();
  await openForm('Inspections');
  await openRecord('A-1042');
  expect(screen.getByLabelText('Pressure (bar)')).toHaveDisplayValue('5.5');
});

it("converts a draft's numbers when the device's locale has changed", async () => {
  const app = await renderItem([{ field: 'Weight', dataType: 'decimal' }]);
  await typeInto('Weight', '1.250');
  app.services.system.setLocale(GERMAN_LOCALE);
  await continueDraft(app);
  expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('1,250');
});

it('shows the input of a column that was dropped while the draft waited', async () => {
  const app = await renderItem([{ field: 'Name' }, { field: 'Colour' }]);
  await typeInto('Colour', 'sky blue');
  app.connector.setForms([createItemForm([{ field: 'Name' }], { version: 2 })]);
  await continueDraft(app);
  expect(await screen.findByText(/no field any more for: sky blue/)).toBeOnTheScreen();
});

it('shows the input of a draft whose form was removed', async () => {
  const app = await renderItem([{ field: 'Name' }]);
  await typeInto('Name', 'Valve 7');
  app.connector.setForms([]);
  await continueDraft(app);
  expect(await screen.findByText('Your entries are kept: Valve 7')).toBeOnTheScreen();
});

it('removes the draft on Save', async () => {
  await renderInspection();
  await typeInto('Pressure (bar)', '5.5');
  await saveAndClose();
  await goBack();
  expect(screen.queryByText('Continue your draft')).toBeNull();
});

it('removes the draft when the changes are discarded', async () => {
  await renderInspection();
  await typeInto('Pressure (bar)', '5.5');
  await goBack();
  await press('Discard changes');
  await goBack();
  expect(screen.queryByText('Continue your draft')).toBeNull();
});

it('keeps the draft when the user finishes later', async () => {
  await renderInspection();
  await typeInto('Pressure (bar)', '5.5');
  await goBack();
  await press('Finish later');
  await goBack();
  expect(await screen.findByText('Continue your draft')).toBeOnTheScreen();
});
