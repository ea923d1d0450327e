import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { openTestFile } from '../files/testing/testFiles';
import {
  buildWorkbook,
  createFormulaCell,
  createStyledCell,
  createTableXml,
  STYLES,
} from './testing/buildWorkbook';
import { openWorkbook } from './testing/openWorkbook';

const ROWS = [
  ['Id', 'Name', 'Qty'],
  [1, 'Bolt', 5],
  [2, 'Nut', 6],
];
const EXPECTED_VALUES = [
  ['1', 'Bolt', '5'],
  ['2', 'Nut', '6'],
];

async function readSingleValue(cell, options = {}) {
  const items = await openWorkbook(
    [
      {
        rows: [
          ['Id', 'Value'],
          [1, cell],
        ],
      },
    ],
    options,
  );
  return (await items.readRow('1')).values.Value;
}

describe('a sheet as people save it', () => {
  it.each([
    ['a title', [['Stock'], [], ...ROWS]],
    ['an empty first column', ROWS.map((row) => [null, ...row])],
    ['an empty row', ROWS.toSpliced(2, 0, [])],
    ['a note beside the table', ROWS.with(2, [2, 'Nut', 6, null, 'ask Anna'])],
    ['a labelled totals row', [...ROWS, ['Total', null, 11]]],
    ['a totals formula alone', [...ROWS, [null, null, createFormulaCell('SUM(C2:C3)', 11)]]],
    [
      'a subtotal',
      ROWS.toSpliced(2, 0, [null, 'Bolts', createFormulaCell('SUBTOTAL(9,C2:C2)', 5)]),
    ],
    ['formulas filled down in advance', [...ROWS, [null, null, createFormulaCell('A4*2', 0)]]],
  ])('reads the same records with %s', async (_description, rows) => {
    const items = await openWorkbook([{ rows }]);
    expect(items.columns).toEqual(ROWS[0]);
    expect(await items.readValues()).toEqual(EXPECTED_VALUES);
  });

  it('keeps a record whose running balance is a SUM', async () => {
    const items = await openWorkbook([
      { rows: ROWS.with(2, [2, 'Nut', createFormulaCell('SUM(C2,A3)', 7)]) },
    ]);
    expect(await items.readKeys()).toEqual(['1', '2']);
  });

  it('finds a narrow table that has a calculation beside it', async () => {
    const rows = [
      ['Id', 'Qty'],
      [1, 5, null, 'rate', 2, 3],
      [2, 6],
    ];
    expect((await openWorkbook([{ rows }])).columns).toEqual(['Id', 'Qty']);
  });

  it('lists each sheet that has a header', async () => {
    const sheets = [
      { name: 'Empty' },
      { name: 'Numbers', rows: [[1, 2]] },
      { name: 'Stock', rows: ROWS },
    ];
    expect((await openWorkbook(sheets)).tables.map(({ name }) => name)).toEqual(['Stock']);
  });

  it('lists each of several table objects on a sheet', async () => {
    const rows = ROWS.map((row) => [...row, null, row[1]]);
    const tables = [
      createTableXml('Stock', 'A1:C3', ROWS[0]),
      createTableXml('Names', 'E1:E3', ['Name']),
    ];
    const workbook = await openWorkbook([{ name: 'Data', rows, tables }]);
    expect(workbook.tables.map(({ name }) => name)).toEqual(['Data.Stock', 'Data.Names']);
  });

  it('applies --header-row only to sheets where that row holds labels', async () => {
    const sheets = [
      { name: 'Grouped', rows: [['Part', 'Part', 'Stock'], ...ROWS] },
      { rows: ROWS },
    ];
    const { tables } = await openWorkbook(sheets, { headerRow: 2 });
    expect(tables.map(({ columns }) => columns.map(({ name }) => name))).toEqual([
      ROWS[0],
      ROWS[0],
    ]);
  });

  it('marks a protected sheet read-only', async () => {
    const items = await openWorkbook([{ rows: ROWS, tailXml: '<sheetProtection sheet="1"/>' }]);
    await expect(items.deleteRow('1')).rejects.toMatchObject({ code: 'read_only' });
  });
});

describe('cell values', () => {
  it.each([
    ['a sum with a rounding error', 0.30000000000000004, '0.3'],
    ['a small number', 1e-7, '0.0000001'],
    ['an amount', createStyledCell(2.5, STYLES.money), '2.50'],
    ['an amount with more places than it shows', createStyledCell(2.125, STYLES.money), '2.125'],
    ['a padded postal code', createStyledCell(2134, STYLES.postalCode), '02134'],
    ['a date', createStyledCell(46_460, STYLES.date), '2027-03-14'],
    ['a date before March 1900', createStyledCell(1, STYLES.date), '1900-01-01'],
    ['a date with a hidden time', createStyledCell(46_460.5, STYLES.date), '2027-03-14T12:00:00'],
    ['a time', createStyledCell(0.75, STYLES.time), '18:00:00'],
    ['an ISO date', { attributes: 't="d"', xml: '<v>2027-03-14T00:00:00Z</v>' }, '2027-03-14'],
    ['a date typed as text', '14.03.2027', '2027-03-14'],
    ['a number typed as text', '12,5', '12.5'],
    ['an error', { attributes: 't="e"', xml: '<v>#DIV/0!</v>' }, '#DIV/0!'],
    ['inline text', { attributes: 't="inlineStr"', xml: '<is><t>a_x000D_b</t></is>' }, 'a\rb'],
  ])('reads %s', async (_description, cell, expectedValue) => {
    expect(await readSingleValue(cell)).toBe(expectedValue);
  });

  it('reads a date of the 1904 system', async () => {
    const cell = createStyledCell(44_998, STYLES.date);
    expect(await readSingleValue(cell, { isDate1904: true })).toBe('2027-03-14');
  });

  it('joins the runs of rich text and leaves out phonetic guides', async () => {
    const sharedStrings = ['<si><r><t>東</t></r><r><t>京</t></r><rPh><t>トウキョウ</t></rPh></si>'];
    const cell = { attributes: 't="s"', xml: '<v>0</v>' };
    expect(await readSingleValue(cell, { sharedStrings })).toBe('東京');
  });

  it('types an empty column by its formatting', async () => {
    const rows = [
      ['Id', 'Due'],
      [1, { attributes: `s="${STYLES.date}"`, xml: '' }],
    ];
    expect((await openWorkbook([{ rows }])).dataTypes).toEqual(['int', 'date']);
  });

  it('names the cell of an ambiguous date', async () => {
    await expect(readSingleValue('01/02/2027')).rejects.toThrow(
      /cell B2 of sheet "items".*--date-order/,
    );
  });
});

describe('a faulty workbook', () => {
  it('is unavailable while it is half saved', async () => {
    const bytes = buildWorkbook([{ rows: ROWS }]);
    const items = await openTestFile('book.xlsx', bytes);
    writeFileSync(items.path, bytes.subarray(0, bytes.length / 2));
    await expect(items.readRows()).rejects.toMatchObject({
      code: 'source_unavailable',
      message: expect.stringContaining('not completely saved'),
    });
  });

  it('names a password as the cause', async () => {
    const bytes = Buffer.from('d0cf11e0a1b11ae1', 'hex');
    await expect(openTestFile('book.xlsx', bytes)).rejects.toThrow(/password/);
  });

  it('is refused by its declared size, before it is unpacked', async () => {
    const bytes = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(300_000) }));
    const unpackedSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(201 * 2 ** 20, unpackedSizeOffset);
    await expect(openTestFile('book.xlsx', bytes)).rejects.toThrow(/the limit is 200 MiB/);
  });

  it('is refused if a sheet is malformed', async () => {
    await expect(openWorkbook([{ xml: '<worksheet><sheetData>' }])).rejects.toThrow(
      /malformed XML/,
    );
  });
});
