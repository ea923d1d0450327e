import { writeFileSync } from 'node:fs';

import { createForm } from '@rowpad/protocol/testing/createForm';
import { expect, it } from 'vitest';

import { openTestFile } from '../sources/files/testing/testFiles';
import { createContractContext, createNamesTable } from '../sources/testing/contractSupport';
import { createSqlHarness } from '../sources/testing/createSqlHarness';
import { describeEachDriver } from '../sources/testing/describeEachDriver';
import { buildWorkbook, createFormulaCell } from '../sources/xlsx/testing/buildWorkbook';
import { FormBinding } from './FormBinding';
import { RecordReader } from './RecordReader';

async function createItemsReader(source, field) {
  const form = createForm([{ field }], { table: 'items' });
  const tables = await source.listTables();
  const binding = new FormBinding(form, [form], new Map(tables.map((it) => [it.name, it])));
  const reader = new RecordReader(source, { findStamps: () => [] });
  return {
    readPage: () => reader.readPage(binding, { limit: 50 }),
    readSignature: () => reader.readSignature(binding, { limit: 50 }),
  };
}

function buildPriceWorkbook(formulaResult) {
  const header = ['id', 'price'];
  const row = [1, createFormulaCell('Rates!A1', formulaResult)];
  return buildWorkbook([{ name: 'items', rows: [header, row] }]);
}

describeEachDriver('readSignature', (driver) => {
  const { openTables } = createContractContext(createSqlHarness(driver));

  it('returns the signature of the unchanged page', async () => {
    const { source } = await openTables(createNamesTable('Bolt', null));
    const reader = await createItemsReader(source, 'name');
    expect(await reader.readSignature()).toBe((await reader.readPage()).getSignature());
  });
});

it("changes the signature with the result of a workbook's formula", async () => {
  const { source, path } = await openTestFile('book.xlsx', buildPriceWorkbook(5));
  const reader = await createItemsReader(source, 'price');
  const signature = await reader.readSignature();
  writeFileSync(path, buildPriceWorkbook(6));
  expect(await reader.readSignature()).not.toBe(signature);
});
