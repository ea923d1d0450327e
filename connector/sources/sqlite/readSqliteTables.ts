import { sql } from 'kysely';

import type { ForeignKey } from '../Source';
import { DriverError } from '../sql/DriverError';
import {
  assembleForeignKeys,
  createColumn,
  nameResultColumns,
  selectMetadata,
} from '../sql/introspection';
import type { SqlConnection, SqlValue } from '../sql/SqlConnection';
import type { SqlTable } from '../sql/SqlDialect';
import { addExactKeys } from './addExactKeys';
import { mapSqliteConstraints } from './classifySqliteError';
import { getSqliteColumnType, needsSample } from './sqliteColumnTypes';

const SAMPLED_ROW_COUNT = 1_000;

const TABLES_QUERY = `
  select name, iif(rootpage = 0 and type = 'table', 'virtual', type), sql from sqlite_schema
  where type in ('table', 'view') and name not like 'sqlite\\_%' escape '\\'
    and name not in (select name from pragma_table_list where type = 'shadow')
  order by name`;

/** A primary key without an index of its own is the rowid. `hidden` is 2 or 3 when computed. */
const COLUMNS_QUERY = `
  select name, type, "notnull", dflt_value, pk,
    hidden > 1 or (pk and not exists (select 1 from pragma_index_list(info.arg) where origin = 'pk'))
  from pragma_table_xinfo(?) info where hidden <> 1 order by cid`;

/** A constraint may spell names in another case, and omit the columns of a primary key. */
const FOREIGN_KEYS_QUERY = `
  select fk.id, fk."from", fk."table", info.name
  from pragma_foreign_key_list(?) fk join pragma_table_info(fk."table") info
    on coalesce(info.name = fk."to" collate nocase, info.pk = fk.seq + 1)
  order by fk.id desc, fk.seq`;

/** data_version is particular to a connection, and changes when any other connection commits. */
const ROW_IDENTITY = sql`(select rowpad_session_id() || ':' || data_version || ':' || total_changes() from pragma_data_version)`;

type TableRow = Record<'name' | 'type' | 'definition', string>;

const quoteName = (name: string) => `"${name.replaceAll('"', '""')}"`;

/** A stored value of each sampled column. Kept, so that a column's type and spelling are stable. */
export type SampleCache = Map<string, SqlValue>;

async function sampleColumn(
  connection: SqlConnection,
  samples: SampleCache,
  { name: table, type, definition }: TableRow,
  column: string,
): Promise<SqlValue> {
  const cacheKey = `${definition}\0${column}`;
  const cachedSample = samples.get(cacheKey);
  if (cachedSample !== undefined) return cachedSample;
  const firstRows = `select ${quoteName(column)} value from ${quoteName(table)} limit ${SAMPLED_ROW_COUNT}`;
  const { rows } = await connection.execute({
    sql: `select value from (${firstRows}) where value <> '' limit 1`,
  });
  const sample = rows[0]?.[0] ?? null;
  // An empty column is sampled again later, unless that means computing a view.
  if (sample !== null || type === 'view') samples.set(cacheKey, sample);
  return sample;
}

async function readForeignKeys(connection: SqlConnection, table: string): Promise<ForeignKey[]> {
  const { rows } = await connection.execute({ sql: FOREIGN_KEYS_QUERY }, [table]);
  return assembleForeignKeys(
    nameResultColumns(rows, ['constraint', 'column', 'referencedTable', 'referencedColumn']),
  );
}

async function readTable(
  connection: SqlConnection,
  samples: SampleCache,
  tableRow: TableRow,
): Promise<SqlTable> {
  const { name, type, definition } = tableRow;
  const columnRows = nameResultColumns(
    (await connection.execute({ sql: COLUMNS_QUERY }, [name])).rows,
    ['name', 'type', 'isRequired', 'defaultExpression', 'keyOrdinal', 'isGenerated'],
  );
  const foreignKeys = await readForeignKeys(connection, name);
  const primaryKey = columnRows
    .filter((row) => row.keyOrdinal !== '0')
    .sort((left, right) => Number(left.keyOrdinal) - Number(right.keyOrdinal))
    .map((row) => row.name);
  const keyNames = [...primaryKey, ...foreignKeys.flatMap((foreignKey) => foreignKey.columns)];
  const columns = columnRows.map(async (row) => {
    const sample = needsSample(row.type)
      ? await sampleColumn(connection, samples, tableRow, row.name)
      : null;
    const columnType = getSqliteColumnType(row.type, sample, keyNames.includes(row.name));
    const attributes = {
      name: row.name,
      nativeType: `${row.type} ${columnType.dataType.startsWith('date') ? sample : ''}`,
      isNullable: row.isRequired === '0' && row.keyOrdinal === '0',
      defaultExpression: row.defaultExpression,
      hasDefault: row.defaultExpression !== '' || row.isGenerated === '1',
      isGenerated: row.isGenerated === '1',
    };
    return createColumn(attributes, { ...columnType, codec: addExactKeys(columnType.codec) });
  });
  const columnNames = columnRows.map((row) => row.name);
  return {
    name,
    localName: name,
    columns: await Promise.all(columns),
    primaryKey,
    foreignKeys,
    isReadOnly: type !== 'table',
    columnByConstraint: mapSqliteConstraints(name, columnNames, primaryKey),
    rowIdentity: ROW_IDENTITY,
    returning: { insert: 'key', update: 'key' },
    // OR ABORT also overrides the statements of triggers, so it is used only where it is needed.
    conflictClause: /\bon\s+conflict\b/i.test(definition) ? sql`or abort` : undefined,
  };
}

/** Replaces the spelling of each referenced table by the table's own. */
function resolveReferencedTables(tables: SqlTable[]): SqlTable[] {
  const nameByLowerCase = new Map(tables.map(({ name }) => [name.toLowerCase(), name]));
  return tables.map((table) => ({
    ...table,
    foreignKeys: table.foreignKeys.map((foreignKey) => ({
      ...foreignKey,
      referencedTable:
        nameByLowerCase.get(foreignKey.referencedTable.toLowerCase()) ?? foreignKey.referencedTable,
    })),
  }));
}

/** Omits a view of a dropped table, and a virtual table whose extension is not loaded. */
export async function readSqliteTables(
  connection: SqlConnection,
  samples: SampleCache,
): Promise<SqlTable[]> {
  const tableRows = await selectMetadata(connection, TABLES_QUERY, ['name', 'type', 'definition']);
  const tables = tableRows.map((row) =>
    readTable(connection, samples, row).catch((error: unknown) => {
      const isUnreadable = error instanceof DriverError && error.code !== 'source_unavailable';
      if (isUnreadable && row.type !== 'table') return [];
      throw error;
    }),
  );
  return resolveReferencedTables((await Promise.all(tables)).flat());
}
