import { describe, expect, it } from 'vitest';

import { openCsv } from './testing/testFiles';

const TEXT = 'Weight,Feed\n248,soy\n179,bean\n248,soy\n';
const VIEW = { table: 'items (numbered)', keyColumns: ['Row number'] };

describe('the numbered view of a table with identical rows', () => {
  it('lists every row under its row number', async () => {
    expect(await (await openCsv(TEXT, VIEW)).readValues()).toEqual([
      ['248', 'soy', '2'],
      ['179', 'bean', '3'],
      ['248', 'soy', '4'],
    ]);
  });

  it('declares its key', async () => {
    expect((await openCsv(TEXT, VIEW)).schema.primaryKey).toEqual(['Row number']);
  });

  it('refuses a write', async () => {
    const view = await openCsv(TEXT, VIEW);
    await expect(view.deleteRow('2')).rejects.toMatchObject({ code: 'read_only' });
  });

  it('is not listed while some columns could be the key', async () => {
    const { tables } = await openCsv('Weight,Feed\n248,soy\n248,bean\n');
    expect(tables.map(({ name }) => name)).toEqual(['items']);
  });
});
