import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { openCsv, readSampleFile } from '../files/testing/testFiles';

describe.skipIf(!process.env.SAMPLE_DATA_DIRECTORY)('CSV samples (SAMPLE_DATA_DIRECTORY)', () => {
  describe.each(['countries.csv', 'regions.csv'])('%s', (fileName) => {
    const readSampleText = () => readSampleFile(`csv/${fileName}`).toString();

    it('has the values that another parser reads', async () => {
      const { data } = Papa.parse(readSampleText(), { skipEmptyLines: true });
      const expectedRows = data.slice(1).map((fields) => fields.map((field) => field || null));
      const items = await openCsv(readSampleText());
      const rows = await items.readRows({ limit: 10_000 });
      expect(items.schema.primaryKey).toEqual(['id']);
      expect(rows.map((row) => Object.values(row.values))).toEqual(
        expectedRows.sort(([left], [right]) => left - right),
      );
    });

    it('changes three lines for an edit, an insert and a delete', async () => {
      const [header, firstLine, secondLine, ...otherLines] = readSampleText().trimEnd().split('\n');
      const items = await openCsv(readSampleText());
      const firstRow = await items.readRow(firstLine.split(',')[0]);
      await items.updateRow(firstRow.key, { name: '東京' });
      await items.deleteRow(secondLine.split(',')[0]);
      const { key } = await items.insertRow({ code: 'NA' });
      expect(items.readText().trimEnd().split('\n')).toEqual([
        header,
        firstLine.replace(`"${firstRow.values.name}"`, '"東京"'),
        ...otherLines,
        expect.stringMatching(`^${key},"NA",+$`),
      ]);
    });
  });
});
