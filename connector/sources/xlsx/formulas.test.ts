import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findReferences, shiftFormula } from './formulaText';
import { createFormulaCell, createTableXml } from './testing/buildWorkbook';
import { openWorkbook } from './testing/openWorkbook';

const HEADER = ['Id', 'Qty', 'Double'];
const ROWS = [
  HEADER,
  [1, 5, { xml: '<f t="shared" ref="C2:C3" si="0">B2*2</f><v>10</v>' }],
  [2, 6, { xml: '<f t="shared" si="0"/><v>12</v>' }],
];

describe('formula cells', () => {
  it('make their column generated and read-only', async () => {
    const items = await openWorkbook([{ rows: ROWS }]);
    expect(items.schema.columns[2].isGenerated).toBe(true);
    await expect(items.updateRow(['1'], { Double: '3' })).rejects.toMatchObject({
      code: 'read_only',
    });
  });

  it('are read-only in a column of values', async () => {
    const rows = [
      ['Id', 'Qty'],
      [1, 5],
      [2, createFormulaCell('2*3', 6)],
    ];
    const items = await openWorkbook([{ rows }]);
    await expect(items.updateRow(['2'], { Qty: '3' })).rejects.toMatchObject({
      code: 'read_only',
      column: 'Qty',
    });
  });

  it('cannot be a key', async () => {
    const { source } = await openWorkbook([{ rows: ROWS }]);
    expect(await source.describeKeyProblem('items', ['Double'])).toContain('holds formulas');
  });

  it('are recalculated in the edited row', async () => {
    const items = await openWorkbook([{ rows: ROWS }]);
    await items.updateRow(['2'], { Qty: '7' });
    expect(await (await items.reopen()).readValues()).toEqual([
      ['1', '5', '10'],
      ['2', '7', '14'],
    ]);
  });

  it('are recalculated when the workbook opens', async () => {
    const items = await openWorkbook([{ rows: ROWS }]);
    await items.updateRow(['2'], { Qty: '7' });
    expect(items.readPart('xl/workbook.xml')).toContain('</sheets><calcPr fullCalcOnLoad="1"/>');
  });

  it('do not change rowVersion when they are recalculated', async () => {
    const items = await openWorkbook([{ rows: ROWS }]);
    const staleItems = await openWorkbook([{ rows: [HEADER, [1, 5, { xml: '<f>B2*2</f>' }]] }]);
    expect((await staleItems.readRow('1')).rowVersion).toBe((await items.readRow('1')).rowVersion);
  });

  it.each([
    ['SUM(items!C2:C3)', true],
    ["SUM('items'!B:B)", true],
    ['SUM(Stock[Double])', true],
    ['SUM(Quantities)', true],
    ['SUM(Stock[Id])', false],
    ['items!B3', false],
    ['LEN("items!B2")', false],
  ])('on another sheet: %s loses its result: %s', async (formula, isStale) => {
    const items = await openWorkbook(
      [
        { rows: ROWS, tables: [createTableXml('Stock', 'A1:C3', HEADER)] },
        { name: 'Summary', rows: [[createFormulaCell(formula, 1)]] },
      ],
      {
        definedNamesXml:
          '<definedNames><definedName name="Quantities">items!$B$2:$B$9</definedName></definedNames>',
      },
    );
    await items.updateRow(['1'], { Qty: '7' });
    expect(items.readCellXml('A1', 2).includes('<v>')).toBe(!isStale);
  });

  it('are filled down to a new record', async () => {
    const items = await openWorkbook([{ rows: ROWS }]);
    await items.insertRow({ Qty: '7' });
    expect(items.readCellXml('C4')).toBe('<c r="C4"><f>B4*2</f><v>14</v></c>');
  });

  it('are kept where they were filled down in advance', async () => {
    const items = await openWorkbook([
      { rows: [...ROWS, [null, null, createFormulaCell('B4*3', 0)]] },
    ]);
    await items.insertRow({ Qty: '7' });
    expect(items.readCellXml('C4')).toMatch(/><f>B4\*3<\/f><v>21<\/v><\/c>$/);
  });

  it('get their own text when the record with the shared text is deleted', async () => {
    const items = await openWorkbook([{ rows: ROWS }]);
    await items.deleteRow('1');
    expect(items.readCellXml('C3')).toContain('<f>B3*2</f><v>12</v>');
  });

  it('prevent deleting a record that one of them names', async () => {
    const rows = [
      ['Id', 'Qty', 'Balance'],
      [1, 5, createFormulaCell('B2', 5)],
      [2, 6, createFormulaCell('C2+B3', 11)],
    ];
    const items = await openWorkbook([{ rows }]);
    await expect(items.deleteRow('1')).rejects.toMatchObject({
      code: 'still_referenced',
      message: expect.stringContaining('cell C3'),
    });
  });
});

describe('shiftFormula', () => {
  it.each([
    ['A2*$B$1+$C2+D$2', 'A5*$B$1+$C5+D$2'],
    ['SUM(A$2:A2,B:B,2:2)', 'SUM(A$2:A5,B:B,5:5)'],
    ["'Q1 A2'!A2&Q1!B2", "'Q1 A2'!A5&Q1!B5"],
    ['IF(A2="B2",LOG10(1E5),Tax2027)', 'IF(A5="B2",LOG10(1E5),Tax2027)'],
    ['Stock[[#This Row],[A2]]', 'Stock[[#This Row],[A2]]'],
  ])('moves %s down by three rows', (formula, expectedFormula) => {
    expect(shiftFormula(formula, 3, 0)).toBe(expectedFormula);
  });

  it('moves relative columns', () => {
    expect(shiftFormula('Z1+$Z1', 0, 1)).toBe('AA1+$Z1');
  });

  it('keeps the number of references in arbitrary text', () => {
    const formula = fc.string({
      unit: fc.constantFrom('A', 'B2', '$', ':', '!', '"', "'", '[', ']', '(', '+'),
    });
    fc.assert(
      fc.property(formula, (text) => {
        expect(findReferences(shiftFormula(text, 1, 0))).toHaveLength(findReferences(text).length);
      }),
    );
  });
});
