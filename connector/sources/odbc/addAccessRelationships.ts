import { readFile } from 'node:fs/promises';

import MDBReader from 'mdb-reader';

import { readForeignKeys } from '../access/readForeignKeys';
import type { ForeignKey } from '../Source';
import type { SqlDialect } from '../sql/SqlDialect';

async function readForeignKeysByTable(path: string): Promise<Map<string, ForeignKey[]>> {
  try {
    const reader = new MDBReader(await readFile(path));
    return new Map(reader.getTableNames().map((name) => [name, readForeignKeys(reader, name)]));
  } catch {
    // The driver has opened the file, so its tables are usable without their relationships.
    return new Map();
  }
}

/**
 * Microsoft's Access driver has no SQLForeignKeys, so generated forms would have no lookups or sub
 * forms. The relationships come from the file itself, which is read once.
 */
export function addAccessRelationships(dialect: SqlDialect, path: string): SqlDialect {
  let foreignKeysByTable: Map<string, ForeignKey[]> | undefined;
  return {
    ...dialect,
    async readTables(connection) {
      const tables = await dialect.readTables(connection);
      foreignKeysByTable ??= await readForeignKeysByTable(path);
      return tables.map((table) => ({
        ...table,
        foreignKeys: foreignKeysByTable?.get(table.name) ?? [],
      }));
    },
  };
}
