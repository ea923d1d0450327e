import type MDBReader from 'mdb-reader';

import type { ForeignKey } from '../Source';

const RELATIONSHIPS_TABLE = 'MSysRelationships';

/** The relationships that start at `tableName`. The system table has a row for each column pair. */
export function readForeignKeys(reader: MDBReader, tableName: string): ForeignKey[] {
  const tableNames = reader.getTableNames();
  const rows = reader
    .getTable(RELATIONSHIPS_TABLE)
    .getData()
    .filter(({ szObject }) => szObject === tableName)
    .sort((left, right) => Number(left.icolumn) - Number(right.icolumn));
  const foreignKeys = new Map<unknown, ForeignKey>();
  for (const row of rows) {
    const referencedTable = String(row.szReferencedObject);
    if (!tableNames.includes(referencedTable)) continue;
    const foreignKey = foreignKeys.get(row.szRelationship) ?? {
      columns: [],
      referencedTable,
      referencedColumns: [],
    };
    foreignKey.columns.push(String(row.szColumn));
    foreignKey.referencedColumns.push(String(row.szReferencedColumn));
    foreignKeys.set(row.szRelationship, foreignKey);
  }
  return [...foreignKeys.values()];
}
