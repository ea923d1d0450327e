import { expect, it } from 'vitest';

import { describeEachDriver } from '../testing/describeEachDriver';
import { openScriptedSource } from '../testing/openScriptedSource';
import { createChinookDatabase } from '../testing/testDatabases';

describeEachDriver(
  'Chinook',
  ({ engine, getSourceText }) => {
    const toName = (name: string) =>
      engine === 'postgres' ? name.replace(/\B[A-Z]/g, '_$&').toLowerCase() : name;
    const toValues = (values: Record<string, string | null>) =>
      Object.fromEntries(Object.entries(values).map(([name, value]) => [toName(name), value]));

    async function openChinook() {
      const database = await createChinookDatabase(engine);
      return openScriptedSource(database, '', getSourceText(database));
    }

    it('opens with the right values', async () => {
      const { tables, getTable, getClient } = await openChinook();
      const invoices = await getClient(toName('Invoice')).readRows({ limit: 1_000 });
      expect(tables).toHaveLength(11);
      expect(getTable(toName('PlaylistTrack')).primaryKey).toEqual(
        ['PlaylistId', 'TrackId'].map(toName),
      );
      expect(getTable(toName('InvoiceLine')).foreignKeys).toHaveLength(2);
      expect(await getClient(toName('Customer')).searchKeys('KÖH', toName('LastName'))).toEqual([
        '2',
      ]);
      expect(invoices).toHaveLength(412);
      expect(invoices[0].values).toMatchObject(
        toValues({
          InvoiceDate: '2021-01-01T00:00:00',
          BillingAddress: 'Theodor-Heuss-Straße 34',
          BillingState: null,
          Total: '1.98',
        }),
      );
    });

    it('keeps every other row through an edit, an insert and a delete', async () => {
      const invoices = (await openChinook()).getClient(toName('Invoice'));
      const rowsBefore = await invoices.readRows({ limit: 1_000 });
      const values = toValues({
        BillingCity: 'Köln',
        InvoiceDate: '2027-03-14T02:30:00',
        Total: '2.50',
      });
      const editedRow = await invoices.updateRow(['1'], values);
      const insertedRow = await invoices.insertRow({ ...values, ...toValues({ CustomerId: '2' }) });
      await invoices.deleteRow(...insertedRow.key);
      expect(insertedRow).toMatchObject({ key: ['413'], values });
      expect(editedRow.values).toEqual({ ...rowsBefore[0].values, ...values });
      expect(await invoices.readRows({ limit: 1_000 })).toEqual(rowsBefore.with(0, editedRow));
    });
  },
  { extraVariables: ['SAMPLE_DATA_DIRECTORY'] },
);
