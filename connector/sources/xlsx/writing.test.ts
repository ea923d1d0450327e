import { describe, expect, it } from 'vitest';

import {
  createFormulaCell,
  createStyledCell,
  createTableXml,
  STYLES,
} from './testing/buildWorkbook';
import { openWorkbook } from './testing/openWorkbook';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const HEADER = ['Id', 'Name', 'Qty'];
const ROWS = [HEADER, [1, 'Bolt', 5], [2, 'Nut', 6]];

function openColumn(cell, options = {}) {
  return openWorkbook(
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
}

describe('updating a sheet', () => {
  it('changes one cell of one part', async () => {
    const items = await openWorkbook([{ rows: ROWS }, { name: 'Other', rows: ROWS }]);
    await items.updateRow(['2'], { Qty: '7' });
    expect(items.listChangedParts()).toEqual([SHEET_PATH]);
    expect(items.readPart(SHEET_PATH)).toBe(
      items.originalParts[SHEET_PATH].replace('"C3"><v>6<', '"C3"><v>7<'),
    );
  });

  it.each(['=1+1', '+49', '-x', '@a', '<a> & $&', 'a\r\nb\u0001', '_x0041_'])(
    'stores %j as text',
    async (text) => {
      const items = await openWorkbook([{ rows: ROWS }]);
      await items.updateRow(['1'], { Name: text });
      expect(items.readCellXml('B2')).toContain('t="inlineStr"');
      expect((await (await items.reopen()).readRow('1')).values.Name).toBe(text);
    },
  );

  it('keeps the style of a cell that it empties', async () => {
    const items = await openColumn(createStyledCell(2.5, STYLES.money));
    await items.updateRow(['1'], { Value: null });
    expect(items.readCellXml('B2')).toBe(`<c r="B2" s="${STYLES.money}"/>`);
  });

  it('edits prefixed XML whose rows and cells have no addresses', async () => {
    const formatText = (text) => `<x:c t="inlineStr"><x:is><x:t>${text}</x:t></x:is></x:c>`;
    const xml = `<x:worksheet xmlns:x="main"><x:sheetData>
      <x:row>${HEADER.map(formatText).join('')}</x:row>
      <x:row><x:c><x:v>1</x:v></x:c></x:row>
    </x:sheetData></x:worksheet>`;
    const items = await openWorkbook([{ xml }]);
    await items.updateRow(['1'], { Qty: 'few' });
    await items.insertRow({ Name: 'Nut' });
    expect(await (await items.reopen()).readValues()).toEqual([
      ['1', null, 'few'],
      ['2', 'Nut', null],
    ]);
    expect(items.readPart(SHEET_PATH)).not.toMatch(/<\/?(?!x:)\w/);
  });

  it.each([
    ['value_out_of_range', { Qty: '1234567890.1234567' }],
    ['value_too_long', { Name: 'a'.repeat(32_768) }],
  ])('refuses a value that a cell cannot hold with %s', async (code, values) => {
    const items = await openWorkbook([{ rows: ROWS }]);
    await expect(items.updateRow(['1'], values)).rejects.toMatchObject({ code });
  });

  it('refuses a cell that another is merged over', async () => {
    const rows = [HEADER, [1, 'Bolt', 5], [2, null, 6]];
    const items = await openWorkbook([{ rows, tailXml: '<mergeCell ref="B2:B3"/>' }]);
    await expect(items.updateRow(['2'], { Name: 'Nut' })).rejects.toThrow(/cell B3/);
  });
});

describe('appending to a sheet', () => {
  it.each([
    [createStyledCell(1, STYLES.money), '2.50', `s="${STYLES.money}" r="B3"><v>2.5</v>`],
    [createStyledCell(46_000, STYLES.date), '2027-03-14', `s="${STYLES.date}" r="B3"><v>46460</v>`],
    [createStyledCell(46_000, STYLES.date), '1850-01-01', '>1850-01-01<'],
    [createStyledCell(0.5, STYLES.time), '18:00', '<v>0.75</v>'],
    [createStyledCell(1, STYLES.postalCode), '02134', '<v>2134</v>'],
    ['31.01.2027', '2027-03-14', '>14.03.2027<'],
    [true, false, 't="b" r="B3"><v>0</v>'],
  ])('follows the column of %j for %j', async (cell, value, expectedXml) => {
    const items = await openColumn(cell);
    await items.insertRow({ Value: value });
    expect(items.readCellXml('B3')).toContain(expectedXml);
  });

  it('writes a date in the 1904 system', async () => {
    const items = await openColumn(createStyledCell(1, STYLES.date), { isDate1904: true });
    await items.insertRow({ Value: '2027-03-14' });
    expect(items.readCellXml('B3')).toContain('<v>44998</v>');
  });

  it.each([
    ['4210', '<v>4210</v>'],
    ['04210', '>04210</t>'],
  ])('stores the code %s among numeric codes without changing it', async (code, expectedXml) => {
    const items = await openWorkbook([
      {
        rows: [
          ['Id', 'Zip'],
          [1, 10_001],
        ],
      },
    ]);
    await items.insertRow({ Zip: code });
    expect(items.readCellXml('B3')).toContain(expectedXml);
  });

  it('extends a table object and its filter', async () => {
    const items = await openWorkbook([
      { rows: ROWS, tables: [createTableXml('T', 'A1:C3', HEADER)] },
    ]);
    await items.insertRow({ Name: 'Pin' });
    expect(items.readPart('xl/tables/table1-1.xml').match(/ref="[^"]*"/g)).toEqual([
      'ref="A1:C4"',
      'ref="A1:C4"',
    ]);
  });

  it('extends the filter of a plain sheet', async () => {
    const items = await openWorkbook([{ rows: ROWS, tailXml: '<autoFilter ref="A1:C3"/>' }]);
    await items.insertRow({ Name: 'Pin' });
    expect(items.readPart(SHEET_PATH)).toContain('<autoFilter ref="A1:C4"/>');
  });

  it.each([
    ['a totals label', { rows: [...ROWS, ['Total', null, 11]] }, 'A4'],
    [
      'a totals formula',
      { rows: [...ROWS, [null, null, createFormulaCell('SUM(C2:C3)', 11)]] },
      'C4',
    ],
    ['a note', { rows: [...ROWS, [null, 'Note: counted in May']] }, 'B4'],
    ['the gap above a sentence', { rows: [...ROWS, [], [null, 'We counted these in May']] }, 'B5'],
    ['merged cells', { rows: ROWS, tailXml: '<mergeCell ref="B4:C4"/>' }, 'B4'],
    [
      'the totals row of a table object',
      { rows: ROWS, tables: [createTableXml('T', 'A1:C4', HEADER, 'totalsRowCount="1"')] },
      'A4',
    ],
  ])('is refused with the address of %s', async (_description, sheet, address) => {
    const items = await openWorkbook([sheet]);
    await expect(items.insertRow({ Name: 'Pin' })).rejects.toMatchObject({
      code: 'source_refused',
      message: expect.stringContaining(`cell ${address} of sheet "items"`),
    });
    expect(items.listChangedParts()).toEqual([]);
  });

  it('uses an empty row above the totals', async () => {
    const items = await openWorkbook([{ rows: [...ROWS, [], ['Total', null, 11]] }]);
    await items.insertRow({ Qty: '7' });
    expect(items.readCellXml('C4')).toContain('<v>7</v>');
  });

  it('reuses the row of a deleted record when there is no room below', async () => {
    const items = await openWorkbook([{ rows: [...ROWS, ['Total', null, 11]] }]);
    await items.deleteRow('1');
    await items.insertRow({ Qty: '7' });
    expect(items.readCellXml('C2')).toContain('<v>7</v>');
  });
});

describe('deleting from a sheet', () => {
  it('empties the cells of the record and moves no other cell', async () => {
    const items = await openWorkbook([{ rows: ROWS.with(1, [1, 'Bolt', 5, null, 'side note']) }]);
    const otherCells = ['E2', 'A3', 'C3'].map((address) => items.readCellXml(address));
    await items.deleteRow('1');
    expect(items.readCellXml('B2')).toBe('<c r="B2"/>');
    expect(['E2', 'A3', 'C3'].map((address) => items.readCellXml(address))).toEqual(otherCells);
  });

  it('removes the hyperlinks of the record', async () => {
    const tailXml = '<hyperlinks><hyperlink ref="B2" location="A1"/></hyperlinks>';
    const items = await openWorkbook([{ rows: ROWS, tailXml }]);
    await items.deleteRow('1');
    expect(items.readPart(SHEET_PATH)).not.toContain('hyperlink');
  });

  it('is refused if other rows show a merged cell of the record', async () => {
    const rows = [HEADER, [1, 'Bolt', 5], [2, null, 6]];
    const items = await openWorkbook([{ rows, tailXml: '<mergeCell ref="B2:B3"/>' }]);
    await expect(items.deleteRow('1')).rejects.toThrow(/cell B2/);
  });
});
