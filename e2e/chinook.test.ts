import { createChinookDatabase } from '@rowpad/connector/sources/testing/testDatabases';
import { describe, expect } from 'vitest';

import { test as baseTest } from './support/fixtures';
import { startTestConnector } from './support/startTestConnector';

const ENGINES = [
  {
    engine: 'sqlite',
    variables: ['SAMPLE_DATA_DIRECTORY'],
    selectCustomers: 'SELECT LastName AS name, City AS city FROM Customer',
    addInvoiceLine:
      'INSERT INTO InvoiceLine (InvoiceId, TrackId, UnitPrice, Quantity) VALUES (1, 1, 1.10, 3);',
    dumpSchema: 'SELECT type, name, sql FROM sqlite_schema ORDER BY name',
  },
  {
    engine: 'postgres',
    variables: ['SAMPLE_DATA_DIRECTORY', 'TEST_POSTGRES_URL'],
    selectCustomers: 'SELECT last_name AS name, city FROM customer',
    addInvoiceLine:
      'INSERT INTO invoice_line (invoice_id, track_id, unit_price, quantity) VALUES (1, 1, 1.10, 3);',
    dumpSchema: `
      SELECT concat_ws(' ', attrelid::regclass, attname, format_type(atttypid, atttypmod), attnotnull) FROM pg_attribute
      UNION ALL SELECT pg_get_constraintdef(oid) FROM pg_constraint
      UNION ALL SELECT pg_get_triggerdef(oid) FROM pg_trigger
      UNION ALL SELECT indexdef FROM pg_indexes
      UNION ALL SELECT proname FROM pg_proc
      ORDER BY 1`,
  },
];

for (const { engine, variables, selectCustomers, addInvoiceLine, dumpSchema } of ENGINES) {
  const test = baseTest.extend({
    /** Every test also checks that the schema ends as it began. */
    async database({}, provide) {
      const database = await createChinookDatabase(engine);
      const schemaBefore = await database.query(dumpSchema);
      await provide(database);
      const schemaAfter = await database.query(dumpSchema);
      await database.drop();
      expect(schemaAfter).toEqual(schemaBefore);
    },
    async connector({ database }, provide) {
      const connector = await startTestConnector({ source: database.sourceText });
      await provide(connector);
      await connector.close();
    },
  });

  async function findCustomers(database, lastName) {
    return (await database.query(selectCustomers)).filter(({ name }) => name === lastName);
  }

  const isSkipped = variables.some((variable) => !process.env[variable]);
  describe.skipIf(isSkipped)(`Chinook on ${engine} (needs ${variables.join(' and ')})`, () => {
    test('KÖH finds Köhler, whose edit is stored', async ({ pairedPhone: phone, database }) => {
      await phone.tapText(/^Customers?$/);
      await phone.waitForText(/Gonçalves/);
      await phone.fill(/^Search/, 'KÖH');
      await phone.getText(/Gonçalves/).waitFor({ state: 'hidden' });
      await phone.tapText('Leonie Köhler');
      await phone.fill('City', 'München');
      await phone.tap('Save');

      await phone.waitForText('Saved');
      expect(await findCustomers(database, 'Köhler')).toEqual([
        { name: 'Köhler', city: 'München' },
      ]);
    });

    test('a customer is created and then deleted', async ({ pairedPhone: phone, database }) => {
      await phone.tapText(/^Customers?$/);
      await phone.tap('New record');
      await phone.fill('First name', '花子');
      await phone.fill('Last name', '山田');
      await phone.fill('Email', 'hanako@example.com');
      await phone.tap('Save');
      await phone.waitForText('Saved');
      expect(await findCustomers(database, '山田')).toHaveLength(1);

      await phone.fill(/^Search/, '山田');
      await phone.tapText('花子 山田');
      await phone.tap('More actions');
      await phone.tap(/^Delete record/);
      await phone.tap('Delete');
      await phone.waitForText('Deleted');
      expect(await findCustomers(database, '山田')).toEqual([]);
    });

    test('a customer with invoices is not deleted', async ({ pairedPhone: phone, database }) => {
      await phone.openRecord(/^Customers?$/, 'Leonie Köhler');
      await phone.tap('More actions');
      await phone.tap(/^Delete record/);
      await phone.tap('Delete');

      await phone.waitForText(/Other records still refer to this one/);
      expect(await findCustomers(database, 'Köhler')).toHaveLength(1);
    });

    test('an invoice opens with all of its lines and their track names', async ({
      pairedPhone: phone,
      database,
    }) => {
      await database.execute(addInvoiceLine.repeat(118));

      await phone.openRecord(/^Invoices?$/, 'Invoice 1');

      await phone.waitForText('Balls to the Wall');
      expect(await phone.getText(/^Invoice lines? · 120$/i).count()).toBe(1);
    });
  });
}
