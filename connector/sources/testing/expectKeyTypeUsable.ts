import { expect } from 'vitest';

import { openScriptedSource } from './openScriptedSource';
import { createTestDatabase, type Engine } from './testDatabases';

/** Pages through two rows with a key of `type`, and updates the second. Keys are SQL literals. */
export async function expectKeyTypeUsable(engine: Engine, [type, firstKey, secondKey]: string[]) {
  const script = `create table items (id ${type} primary key, name text);
    insert into items (id) values (${firstKey}), (${secondKey})`;
  const { getClient } = await openScriptedSource(await createTestDatabase(engine), script);
  const items = getClient('items');
  const keys = await items.readKeysByPage();
  await items.updateRow(keys[1], { name: 'Nut' });
  expect((await items.readValues()).map(([, name]) => name)).toEqual([null, 'Nut']);
  expect(await items.readKeys({ key: ['malformed'] })).toEqual([]);
}
