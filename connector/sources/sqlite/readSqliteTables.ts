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
  select list.name, list.type, definition.sql
  from pragma_table_list list join sqlite_schema definition on definition.name = list.name
  where list.schema = 'main' and list.type <> 'shadow' and definition.type in ('table', 'view')
    and list.name not like 'sqlite\\_%' escape '\\'
  order by list.name`;

/** A primary key without an index of its own is the rowid. `hidden` is 2 or 3 when computed. */
const COLUMNS_QUERY = `
  select name, type, "notnull", dflt_value is not null, pk,
    hidden > 1 or (pk and not exists (select 1 from pragma_index_list(info.arg) where origin = 'pk'))
  from pragma_table_xinfo(?) info where hidden <> 1 order by cid`;

/** A constraint may spell names in another case, and omit the columns of a primary key. */
const FOREIGN_KEYS_QUERY = `
  select fk.id, fk."from", parent.name, info.name
  from pragma_foreign_key_list(?) fk
  join sqlite_schema parent on parent.type = 'table' and parent.name = fk."table" collate nocase
  join pragma_table_info(parent.name) info
    on coalesce(info.name = fk."to" collate nocase, info.pk = fk.seq + 1)
  order by fk.id desc, fk.seq`;

/** data_version is particular to a connection, and changes when any other connection commits. */
const ROW_IDENTITY = sql`(select rowpad_session_id() || ':' || data_version || ':' || total_changes() from pragma_data_version)`;

const quoteName = (name: string) => `"${name.replaceAll('"', '""')}"`;

async function sampleColumn(
  connection: SqlConnection,
  table: string,
  column: string,
): Promise<SqlValue> {
  const firstRows = `select ${quoteName(column)} value from ${quoteName(table)} limit ${SAMPLED_ROW_COUNT}`;
  const { rows } = await connection.execute({
    sql: `select value from (${firstRows}) where value <> '' limit 1`,
  });
  return rows[0]?.[0] ?? null;
}

async function readForeignKeys(connection: SqlConnection, table: string): Promise<ForeignKey[]> {
  const { rows } = await connection.execute({ sql: FOREIGN_KEYS_QUERY }, [table]);
  return assembleForeignKeys(
    nameResultColumns(rows, ['constraint', 'column', 'referencedTable', 'referencedColumn']),
  );
}

async function readTable(
  connection: SqlConnection,
  { name, type, definition }: Record<'name' | 'type' | 'definition', string>,
): Promise<SqlTable> {
  const columnRows = nameResultColumns(
    (await connection.execute({ sql: COLUMNS_QUERY }, [name])).rows,
    ['name', 'type', 'isRequired', 'hasDefault', 'keyOrdinal', 'isGenerated'],
  );
  const foreignKeys = await readForeignKeys(connection, name);
  const primaryKey = columnRows
    .filter((row) => row.keyOrdinal !== '0')
    .sort((left, right) => Number(left.keyOrdinal) - Number(right.keyOrdinal))
    .map((row) => row.name);
  const keyNames = [...primaryKey, ...foreignKeys.flatMap((foreignKey) => foreignKey.columns)];
  const columns = columnRows.map(async (row) => {
    const sample = needsSample(row.type) ? await sampleColumn(connection, name, row.name) : null;
    const columnType = getSqliteColumnType(row.type, sample, keyNames.includes(row.name));
    const attributes = {
      name: row.name,
      nativeType: `${row.type} ${columnType.dataType.startsWith('date') ? sample : ''}`,
      isNullable: row.isRequired === '0' && row.keyOrdinal === '0',
      hasDefault: row.hasDefault === '1' || row.isGenerated === '1',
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

/** Omits a view of a dropped table, and a virtual table whose extension is not loaded. */
export async function readSqliteTables(connection: SqlConnection): Promise<SqlTable[]> {
  const tableRows = await selectMetadata(connection, TABLES_QUERY, ['name', 'type', 'definition']);
  const tables = tableRows.map((row) =>
    readTable(connection, row).catch((error: unknown) => {
      const isUnreadable = error instanceof DriverError && error.code !== 'source_unavailable';
      if (isUnreadable && row.type !== 'table') return [];
      throw error;
    }),
  );
  return (await Promise.all(tables)).flat();
}
