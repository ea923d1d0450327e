import { fileURLToPath } from 'node:url';

import { expect, it, vi } from 'vitest';

import { addAccessRelationships } from './addAccessRelationships';

// No sample file has a relationship between user tables.
vi.mock('mdb-reader', () => ({
  default: class {
    getTableNames = () => ['Orders', 'Lines'];
    getTable = () => ({
      getData: () => [
        {
          szRelationship: 'OrdersLines',
          szObject: 'Lines',
          szColumn: 'OrderID',
          szReferencedObject: 'Orders',
          szReferencedColumn: 'ID',
        },
      ],
    });
  },
}));

const READABLE_PATH = fileURLToPath(import.meta.url);
const dialect = { readTables: async () => [{ name: 'Lines', foreignKeys: [] }] };

it("adds the file's relationships to the driver's tables", async () => {
  const [table] = await addAccessRelationships(dialect, READABLE_PATH).readTables();
  expect(table.foreignKeys).toEqual([
    { columns: ['OrderID'], referencedTable: 'Orders', referencedColumns: ['ID'] },
  ]);
});

it("keeps the driver's tables when the file cannot be read", async () => {
  const tables = await addAccessRelationships(dialect, `${READABLE_PATH}.missing`).readTables();
  expect(tables).toEqual([{ name: 'Lines', foreignKeys: [] }]);
});
