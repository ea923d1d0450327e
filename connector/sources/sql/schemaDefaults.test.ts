import { expect, it } from 'vitest';

import { describeEachDriver } from '../testing/describeEachDriver';
import { openScriptedSource } from '../testing/openScriptedSource';
import { createTestDatabase } from '../testing/testDatabases';

const RANDOM_KEY_EXPRESSIONS = {
  sqlite: "('K-' || hex(randomblob(16)))",
  postgres: "('K-' || gen_random_uuid())",
  mysql: "(concat('K-', uuid()))",
};

describeEachDriver('Defaults and constraints', ({ engine, getSourceText }) => {
  async function openItems(script: string) {
    const database = await createTestDatabase(engine);
    const fixture = await openScriptedSource(database, script, getSourceText(database));
    return { ...fixture, items: fixture.getClient('items') };
  }

  it('returns the key that a default expression assigns', async () => {
    const { items } = await openItems(
      `create table items (id varchar(40) default ${RANDOM_KEY_EXPRESSIONS[engine]} primary key)`,
    );
    const keys = [await items.insertRow({}), await items.insertRow({})].map(({ key }) => key[0]);
    expect((await items.readKeys()).toSorted()).toEqual(keys.toSorted());
  });

  it('completes a composite key with a constant default', async () => {
    const { items } = await openItems(
      "create table items (id int, revision varchar(5) default 'A''1', primary key (id, revision))",
    );
    expect((await items.insertRow({ id: '7' })).key).toEqual(['7', "A'1"]);
  });

  it('reports which boolean columns default to true', async () => {
    const { getTable } = await openItems(
      'create table items (a boolean default true, b boolean default false, c boolean, d int default 1)',
    );
    const columns = getTable('items').columns.filter((column) => column.isTrueByDefault);
    expect(columns.map(({ name }) => name)).toEqual(['a']);
  });

  it('names the column of a failed CHECK', async () => {
    const { items } = await openItems(
      'create table items (id int primary key, unit_price int check (unit_price > 0))',
    );
    await expect(items.insertRow({ id: '1', unit_price: '-1' })).rejects.toMatchObject({
      code: 'value_invalid',
      column: 'unit_price',
    });
  });

  it('names a unique column whose name has dots', async () => {
    const name = engine === 'mysql' ? '`Ser. No.`' : '"Ser. No."';
    const { items } = await openItems(
      `create table items (id int primary key, ${name} varchar(9) unique); insert into items values (1, 'a')`,
    );
    await expect(items.insertRow({ id: '2', 'Ser. No.': 'a' })).rejects.toMatchObject({
      code: 'duplicate_value',
      column: 'Ser. No.',
    });
  });
});
