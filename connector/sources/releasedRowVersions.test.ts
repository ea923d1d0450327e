// Queues and drafts on phones hold rowVersions. Another value would turn each into a conflict.
import { expect, it } from 'vitest';

import { openCsv } from './files/testing/testFiles';
import { createContractContext } from './testing/contractSupport';
import { createSqlHarness } from './testing/createSqlHarness';
import { describeEachDriver } from './testing/describeEachDriver';

const VALUE_BY_TYPE = {
  int: '1',
  text: 'Køge "東京"',
  bigint: '9007199254740993',
  decimal: '-12.50',
  date: '2027-03-14',
  datetime: '2027-03-14T02:30:00',
  bool: true,
  blob: Buffer.from('ffd8ffe000', 'hex'),
};

const itemsTable = {
  name: 'items',
  columns: Object.keys(VALUE_BY_TYPE).map((type) => ({ name: `${type}_value`, type })),
  key: ['int_value'],
  rows: [Object.values(VALUE_BY_TYPE), ['2', '', null, '0.00', null, null, false, null]],
};

describeEachDriver('rowVersion', (driver) => {
  const { openTables } = createContractContext(createSqlHarness(driver));

  it('is the one that release 1.0.0 computes', async () => {
    const items = await openTables(itemsTable);
    expect((await items.readRows()).map((row) => row.rowVersion)).toMatchSnapshot();
  });
});

it('computes the rowVersion of a row in a file as release 1.0.0 does', async () => {
  const items = await openCsv('id,name,price,due,note\n1,東京,-12.50,2027-03-14,\n');
  expect((await items.readRow('1')).rowVersion).toMatchSnapshot();
});
