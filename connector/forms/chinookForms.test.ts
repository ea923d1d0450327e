import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createInstallation } from '../cli/testing/createInstallation';
import { createChinookDatabase } from '../sources/testing/testDatabases';
import { checkForms } from './checkForms';
import { generateForms } from './generateForms';
import { splitWords } from './generation/names';

const convertToSnakeCase = (name) => splitWords(name).join('_');

for (const [engine, ...variables] of [
  ['sqlite', 'SAMPLE_DATA_DIRECTORY'],
  ['postgres', 'SAMPLE_DATA_DIRECTORY', 'TEST_POSTGRES_URL'],
  ['mysql', 'SAMPLE_DATA_DIRECTORY', 'TEST_MYSQL_URL'],
]) {
  const isSkipped = variables.some((variable) => !process.env[variable]);

  describe.skipIf(isSkipped)(`Chinook forms on ${engine} (${variables.join(', ')})`, () => {
    let database;
    beforeAll(async () => {
      database = await createChinookDatabase(engine);
    });
    afterAll(() => database.drop());

    async function generateAll() {
      const { dataDirectory, readServedForms } = await createInstallation({ database });
      await generateForms(dataDirectory);
      return { dataDirectory, forms: await readServedForms() };
    }

    it('generates eleven forms that pass their checks', async () => {
      const { dataDirectory } = await generateAll();
      expect(await checkForms(dataDirectory)).toEqual({ formCount: 11, problems: [] });
    });

    it('makes sub forms of invoice lines and playlist tracks only', async () => {
      const { forms } = await generateAll();
      const links = Object.values(forms).flatMap(({ id, subForms }) =>
        subForms.map(({ formId }) => [id, formId]),
      );
      expect(links).toEqual([
        ['invoice', 'invoice_line'],
        ['playlist', 'playlist_track'],
      ]);
    });

    it('lists rows by the columns that people recognise', async () => {
      const { forms } = await generateAll();
      const listColumns = ['customer', 'invoice', 'invoice_line', 'track'].map((formId) =>
        forms[formId].listColumns.map(convertToSnakeCase),
      );
      expect(listColumns).toEqual([
        ['first_name', 'last_name', 'company', 'city'],
        ['invoice_id', 'customer_id', 'invoice_date', 'total'],
        ['track_id', 'unit_price', 'quantity'],
        ['name', 'album_id', 'unit_price'],
      ]);
    });

    it("shows an invoice's customer by first and last name", async () => {
      const { forms } = await generateAll();
      const { lookup } = forms.invoice.controls.find(({ label }) => label === 'Customer');
      const textFields = [lookup.textField, ...lookup.extraTextFields];
      expect(textFields.map(convertToSnakeCase)).toEqual(['first_name', 'last_name']);
    });

    it('asks only for the track in a playlist track', async () => {
      const { forms } = await generateAll();
      expect(forms.playlist_track.controls).toMatchObject([
        { type: 'combo', label: 'Track', required: true },
      ]);
    });
  });
}
