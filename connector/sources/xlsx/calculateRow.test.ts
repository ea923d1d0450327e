import { describe, expect, it } from 'vitest';

import { createFormulaCell, createTableXml } from './testing/buildWorkbook';
import { openWorkbook } from './testing/openWorkbook';

const HEADER = ['Id', 'Qty', 'Price', 'Discount', 'Note', 'Total', 'Net'];

function openOrder(totalFormula) {
  const total = createFormulaCell(totalFormula, 99);
  const rows = [HEADER, [1, 2, 1.1, null, 'urgent', total, createFormulaCell('B2*C2', 2.2)]];
  return openWorkbook([
    { rows, tables: [createTableXml('Lines', 'A1:G2', HEADER)] },
    { name: 'Tax rates', rows: [[0.19]] },
  ]);
}

describe('a formula in a saved row', () => {
  it.each([
    ['B2*C2', '3.3'],
    ['-B2+(C2-0.1)/4', '-2.75'],
    ['B2-D2', '3'],
    ['SUM(B2:D2)', '4.1'],
    ['ROUND(B2*C2/4,2)', '0.83'],
    ["B2*(1+'Tax rates'!$A$1)", '3.57'],
    ['Lines[[#This Row],[Qty]]*Lines[[#This Row],[Price]]', '3.3'],
    ['G2*2', '6.6'],
  ])('%s is %s', async (formula, expectedValue) => {
    const lines = await openOrder(formula);
    expect((await lines.updateRow(['1'], { Qty: '3' })).values.Total).toBe(expectedValue);
  });

  it.each([
    'IF(B2>2,1,0)',
    'B2^2',
    'B2*10%',
    'B2>2',
    'B2*E2',
    'B2/D2',
    '1/(B2/D2)',
    'B2:C2*2',
    'SUM(B:B)',
    'COUNT(B2:D2)',
    'B2+F2',
    'B2*[1]Prices!A1',
    'ROUND(B2,1)+ROUND(C2,0)',
  ])('%s is left to Excel', async (formula) => {
    const lines = await openOrder(formula);
    expect((await lines.updateRow(['1'], { Qty: '3' })).values.Total).toBeNull();
  });

  it('follows a second edit of a new row in the same transaction', async () => {
    const { source, selection } = await openOrder('B2*C2');
    const row = await source.runTransaction(async (transaction) => {
      const { key } = await transaction.insertRow(selection, { Qty: '1', Price: '5' });
      return transaction.updateRow(selection, key, { Qty: '4' });
    });
    expect(row.values.Total).toBe('20');
  });
});
