import { importForms } from '@rowpad/connector/forms/importForms';
import { expect } from 'vitest';

import { stockCountDesign } from '../../dev/demo/stockCountDesign';
import { describeScreen } from './describeScreen';
import { holdRequests, refuseRequests } from './interceptRequests';
import { editRecord, waitForToastEnd } from './listActions';

describeScreen('records', {
  async 'a long list'({ phone, connector, capture }) {
    await phone.pair(connector.address);
    await waitForToastEnd(phone);
    const releaseFirstPage = await holdRequests(phone, '/records');
    await phone.tapText('Inspections');
    await capture('loading');
    releaseFirstPage();
    await phone.waitForText('A-1042');
    await capture('list');

    await phone.tap('Scan a code');
    await phone.scan('A-9001');
    await phone.waitForText(/^No match/);
    await capture('no match');
    await phone.tap('Show all records');
    await phone.waitForText('A-1042');

    await phone.setAirplaneMode(true);
    await editRecord(phone, 'A-1040', { 'Pressure (bar)': '5' });
    await waitForToastEnd(phone);
    await capture('offline with a pending row');

    await phone.tap('Back');
    await phone.tapText('Orders');
    await phone.waitForText('You are offline');
    await capture('offline without a cache');
    await phone.setAirplaneMode(false);
    await phone.waitForText('Order 10482');

    await holdRequests(phone, '/records');
    const list = phone.page.getByTestId('record-list');
    const spinner = phone.page.getByLabel('Loading more records');
    await expect
      .poll(
        async () => {
          await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
          return spinner.isVisible();
        },
        { timeout: 20_000 },
      )
      .toBe(true);
    await capture('loading more');
  },

  async 'empty, read-only and failing lists'({ phone, connector, capture }) {
    connector.execute('DELETE FROM inspections');
    await importForms(connector.dataDirectory, [{ ...stockCountDesign, readOnly: true }]);
    await phone.pair(connector.address);
    await waitForToastEnd(phone);
    await phone.tapText('Inspections');
    await phone.waitForText('No records yet');
    await capture('empty table');
    await phone.tap('Back');
    await phone.tapText('Stock count');
    await phone.waitForText('SK-201');
    await capture('read-only');
    await phone.tap('Back');
    await refuseRequests(phone, '/records', 'source_unavailable');
    await phone.tapText('Orders');
    await phone.waitForText('The records could not be loaded');
    await capture('error');
  },
});
