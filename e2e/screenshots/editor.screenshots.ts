import { importForms } from '@rowpad/connector/forms/importForms';

import { inspectionsDesign } from '../../dev/demo/inspectionsDesign';
import { describeScreen } from './describeScreen';

async function openRecord({ phone, connector }, formName, recordTitle) {
  await phone.pair(connector.address);
  await phone.openRecord(formName, recordTitle);
}

const openInspection = (context) => openRecord(context, 'Inspections', 'A-1042');
const openOrder = (context) => openRecord(context, 'Orders', 'Order 10482');

describeScreen('editor', {
  async 'a new record'(context) {
    const { phone, capture } = context;
    await openRecord(context, 'Inspections', 'New record');
    await capture('new');
    await phone.fill('Pressure (bar)', '4.2.1');
    await phone.tap('Fail');
    await phone.tap('Save');
    await capture('validation errors');
    await phone.tap('Evidence');
    await capture('capture controls empty');
    await phone.tap('Sign-off');
    await capture('last page');
    await phone.tap('Back');
    await capture('discard prompt');
  },

  async 'an existing record'(context) {
    const { phone, connector, capture } = context;
    await openInspection(context);
    await capture('existing');
    await phone.tap('Site');
    await phone.waitForText('Loading dock');
    await capture('combo');
    await phone.fill('Search', 'xyz');
    await capture('combo no match');
    await phone.tap('Back');
    await phone.tap('Inspected on');
    await capture('date');
    await phone.tap('Today');
    connector.execute('UPDATE inspections SET pressure = 9.9 WHERE id = 4');
    await phone.waitForText('Changed in the office');
    await capture('changed elsewhere');
    await phone.tap('More actions');
    await capture('actions');
  },

  async 'capture controls'(context) {
    const { phone, capture } = context;
    await openInspection(context);
    await phone.tap('Evidence');
    await phone.tap('Take photo: Photo');
    await phone.tap('Capture');
    await phone.tap('Use photo');
    await phone.tap(/^Add current location/);
    await phone.getTappable(/^Update location/).waitFor();
    await capture('capture controls filled');
  },

  async 'refused permissions'(context) {
    const { phone, capture } = context;
    await phone.controlDevice(({ camera, location }) => {
      camera.permission.setState('denied');
      location.permission.setState('denied');
    });
    await openInspection(context);
    await capture('camera refused');
    await phone.tap('Evidence');
    await phone.waitForText('Location permission needed');
    await capture('location refused');
  },

  async 'a sub form'(context) {
    const { phone, capture } = context;
    await openOrder(context);
    await capture('order');
    await phone.tap('Taken');
    await capture('date and time');
    await phone.tap('Done');
    await phone.tap('Add line');
    await capture('child editor empty');
    await phone.tap('Product');
    await phone.tap('Bay leaves');
    await phone.fill('Qty', '3');
    await capture('child editor filled');
    await phone.tap('Done');
    await phone.getText('Order total').scrollIntoViewIfNeeded();
    await capture('sub form filled');
    await phone.tap('More actions');
    await phone.tap(/^Delete record/);
    await capture('delete confirmation');
  },

  async 'an empty and an uncached sub form'(context) {
    const { phone, capture } = context;
    await openRecord(context, 'Orders', 'New record');
    await capture('sub form empty');
    await phone.tap('Back');
    await phone.setAirplaneMode(true);
    await phone.tapText('Order 10483');
    await phone.getText('Not available').scrollIntoViewIfNeeded();
    await capture('sub form not cached');
  },

  async 'a landscape form'(context) {
    const { phone, capture } = context;
    const sides = Object.values(phone.page.viewportSize());
    await openRecord(context, 'Stock count', 'SK-202');
    await phone.resize({ width: Math.max(...sides), height: Math.min(...sides) });
    await capture('landscape');
    await phone.fill('Barcode', '071234000562');
    await phone.tap('Save');
    await phone.waitForText('This value is already in use');
    await capture('refused by the database');
  },

  async saving(context) {
    const { phone, capture } = context;
    await openInspection(context);
    await phone.page.route('**/changes', () => undefined);
    await phone.fill('Pressure (bar)', '5');
    await phone.tap('Save');
    await capture('saving');
    await phone.waitForText('Saved on this phone');
    await phone.setAirplaneMode(true);
    await phone.tapText('A-1042');
    await capture('queued');
  },

  async 'an expired licence'(context) {
    const { phone, connector, capture } = context;
    await openInspection(context);
    connector.expireEvaluation();
    await phone.fill('Pressure (bar)', '5');
    await phone.tap('Save');
    await phone.waitForText('Not sent to the office');
    await capture('refused by licence');
  },

  async 'a restored draft'(context) {
    const { phone, capture } = context;
    await openInspection(context);
    await phone.fill('Pressure (bar)', '5');
    await phone.tap('Back');
    await phone.tap('Finish later');
    await phone.waitForText('Kept as a draft');
    await phone.restart();
    await phone.tapText('Head office');
    await phone.tapText('Continue your draft');
    await capture('draft restored');
  },

  async 'a read-only form'(context) {
    const { connector, capture } = context;
    const design = { ...inspectionsDesign, readOnly: true };
    await importForms(connector.dataDirectory, [design]);
    await openInspection(context);
    await capture('read-only');
  },
});
