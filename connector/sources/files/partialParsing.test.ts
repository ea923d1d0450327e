import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildWorkbook, createFormulaCell } from '../xlsx/testing/buildWorkbook';
import { openCsv, openTestFile } from './testing/testFiles';

/** The ids lie at both ends of the table, and around the first boundary between row blocks. */
const EDITED_IDS = ['1', '2', '254', '255', '256', '300'];
const IDS = Array.from({ length: 300 }, (_, index) => index + 1);

function createCsv(): string {
  return ['Id,Name,Qty', ...IDS.map((id) => `${id},Part ${id},${id}.5`), 'Total,,1'].join('\r\n');
}

function createWorkbook(): Uint8Array {
  const createSharedCell = (id) => ({
    xml: `${id === 1 ? '<f t="shared" ref="D2:D301" si="0">C2*2</f>' : '<f t="shared" si="0"/>'}<v>2</v>`,
  });
  const records = IDS.map((id) => [id, `Part ${id}`, 1, createSharedCell(id)]);
  const totals = ['Total', null, createFormulaCell('SUM(C2:C310)', 300)];
  const emptyRows = Array.from({ length: 9 }, () => []);
  return buildWorkbook([
    { rows: [['Id', 'Name', 'Qty', 'Double'], ...records, ...emptyRows, totals] },
  ]);
}

const valuesArbitrary = fc.record({
  Name: fc.constantFrom('Bolt', 'two\nlines', '"M8", long', '=1+1', 'Total', '数量'),
  Qty: fc.constantFrom('7', '0.125', null),
});
const writeArbitrary = fc.record({
  operation: fc.constantFrom('insert', 'update', 'delete'),
  id: fc.constantFrom(...EDITED_IDS),
  values: valuesArbitrary,
});

function applyWrite(table, { operation, id, values }) {
  if (operation === 'insert') return table.insertRow(values);
  return operation === 'update' ? table.updateRow([id], values) : table.deleteRow(id);
}

describe('a save, which parses only what it changed', () => {
  it.each([
    ['items.csv', createCsv],
    ['items.xlsx', createWorkbook],
  ])('leaves %s and its records as a fresh parse before each write would', async (name, create) => {
    const readResult = async (table) => [table.schema, await table.readRows({ limit: 400 })];
    const writesArbitrary = fc.uniqueArray(writeArbitrary, {
      minLength: 3,
      selector: ({ id }) => id,
    });
    const property = fc.asyncProperty(writesArbitrary, async (writes) => {
      const table = await openTestFile(name, create());
      const referenceFile = await openTestFile(name, readFileSync(table.path));
      for (const write of writes) {
        await applyWrite(table, write);
        await applyWrite(await referenceFile.reopen(), write);
      }
      const expectedResult = await readResult(await referenceFile.reopen());
      expect(await readResult(table)).toEqual(expectedResult);
      expect(await readResult(await table.reopen())).toEqual(expectedResult);
    });
    await fc.assert(property, { numRuns: 5 });
  });

  it('takes the spelling of a column from a distant row', async () => {
    const lines = IDS.map((id) => `${id},${id === 300 ? '13' : '01'}/02/2027`);
    const items = await openCsv(['Id,Due', ...lines].join('\n'));
    await expect(items.deleteRow('300')).rejects.toThrow(/order of day and month is ambiguous/);
  });
});
