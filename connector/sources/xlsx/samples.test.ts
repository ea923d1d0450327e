import { describe, expect, it } from 'vitest';

import { readSampleFile } from '../files/testing/testFiles';
import { openWorkbookBytes } from './testing/openWorkbook';

const readAllValues = async (client) =>
  (await client.readRows({ limit: 2000 })).map((row) => row.values);

describe.skipIf(!process.env.SAMPLE_DATA_DIRECTORY)('xlsx samples (SAMPLE_DATA_DIRECTORY)', () => {
  describe('deaths.xlsx', () => {
    const openDeaths = (table = 'arts') =>
      openWorkbookBytes(readSampleFile('xlsx/deaths.xlsx'), { table });

    it.each([
      ['arts', ['David Bowie', 'musician', '69', true, '1947-01-08', '2016-01-10']],
      ['other', ['John Glenn', 'astronaut', '95', true, '1921-07-28', '2016-12-08']],
    ])('reads the ten records of %s without its notes', async (table, expectedValues) => {
      const values = await (await openDeaths(table)).readValues();
      expect(values).toHaveLength(10);
      expect(values).toContainEqual(expectedValues);
    });

    it('refuses an insert over the note below the table', async () => {
      await expect((await openDeaths()).insertRow({ Name: 'New' })).rejects.toThrow(/cell A16/);
    });

    it('survives an edit, a delete and an insert', async () => {
      const arts = await openDeaths();
      const isUntouched = ({ Name }) => !['Prince', 'David Bowie', 'New'].includes(Name);
      const untouchedRows = (await readAllValues(arts)).filter(isUntouched);
      const editedRow = await arts.updateRow(['Prince'], { Profession: 'artist' });
      await arts.deleteRow('David Bowie');
      const newRow = await arts.insertRow({ Name: 'New', 'Date of birth': '1950-01-01' });
      const rows = await readAllValues(await arts.reopen());
      expect(rows.filter(isUntouched)).toEqual(untouchedRows);
      expect(rows.filter((row) => !isUntouched(row))).toEqual([newRow.values, editedRow.values]);
    });

    it('drops the calculation chain with a deleted formula, and keeps the other parts', async () => {
      const arts = await openDeaths();
      await arts.deleteRow('David Bowie');
      expect(arts.listChangedParts()).toEqual([
        '[Content_Types].xml',
        'xl/_rels/workbook.xml.rels',
        'xl/calcChain.xml',
        'xl/workbook.xml',
        'xl/worksheets/sheet1.xml',
      ]);
      expect(
        arts.readPart('[Content_Types].xml') + arts.readPart('xl/_rels/workbook.xml.rels'),
      ).not.toContain('calcChain');
    });
  });

  describe('datasets.xlsx', () => {
    const openDataset = (table, keyColumns) =>
      openWorkbookBytes(readSampleFile('xlsx/datasets.xlsx'), { table, keyColumns });

    describe.each([
      {
        table: 'mtcars',
        sheetNumber: 1,
        keyColumns: ['wt', 'qsec'],
        key: ['2.78', '18.6'],
        rowCount: 32,
        column: 'drat',
        value: '4.11',
      },
      {
        table: 'quakes',
        sheetNumber: 3,
        keyColumns: ['lat', 'long', 'depth'],
        key: ['-20.42', '181.62', '562'],
        rowCount: 1000,
        column: 'mag',
        value: '4.8',
      },
    ])('$table', ({ table, sheetNumber, keyColumns, key, rowCount, column, value }) => {
      it('reads the numbers as Excel shows them', async () => {
        const dataset = await openDataset(table, keyColumns);
        expect(await readAllValues(dataset)).toHaveLength(rowCount);
        expect((await dataset.readRow(...key)).values[column]).toBe(value);
      });

      it('survives an edit, an insert and a delete', async () => {
        const dataset = await openDataset(table, keyColumns);
        const [firstRow, secondRow, ...otherRows] = await dataset.readRows({ limit: 2000 });
        await dataset.updateRow(firstRow.key, { [column]: '1.25' });
        const newRow = await dataset.insertRow(
          Object.fromEntries(keyColumns.map((name) => [name, '999'])),
        );
        await dataset.deleteRow(...secondRow.key);
        expect(await readAllValues(await dataset.reopen())).toEqual([
          { ...firstRow.values, [column]: '1.25' },
          ...otherRows.map((row) => row.values),
          newRow.values,
        ]);
        expect(dataset.listChangedParts()).toEqual([`xl/worksheets/sheet${sheetNumber}.xml`]);
      });
    });

    it('lists all rows of chickwts through its numbered view', async () => {
      const chicks = await openDataset('chickwts (numbered)', ['Row number']);
      const values = await readAllValues(chicks);
      expect(values).toHaveLength(71);
      expect(values[0]).toEqual({ weight: '179', feed: 'horsebean', 'Row number': '2' });
    });

    it('names the identical rows that leave chickwts without a key', async () => {
      const chicks = await openDataset('chickwts', ['weight', 'feed']);
      expect((await chicks.readRow('179', 'horsebean')).values).toEqual({
        weight: '179',
        feed: 'horsebean',
      });
      await expect(chicks.readRows()).rejects.toThrow(/rows 26, 37.*--key-field/);
    });
  });
});
