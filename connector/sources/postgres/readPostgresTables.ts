import { sql } from 'kysely';

import {
  assembleForeignKeys,
  createColumn,
  groupItems,
  selectMetadata,
} from '../sql/introspection';
import type { SqlConnection } from '../sql/SqlConnection';
import type { SqlTable } from '../sql/SqlDialect';
import { getPostgresColumnType } from './postgresColumnTypes';

/** Tables and views that the user can read, except system tables, partitions and extensions' own. */
const VISIBLE_TABLES = `
  select c.oid, n.nspname, c.relname, c.relkind, c.relhasrules, c.relhassubclass,
    case when n.nspname = current_schema() then c.relname::text
      else n.nspname || '.' || c.relname end as name
  from pg_class c join pg_namespace n on n.oid = c.relnamespace
  where c.relkind in ('r', 'p', 'v', 'm', 'f') and not c.relispartition
    and n.nspname <> 'information_schema' and n.nspname !~ '^pg_'
    and has_schema_privilege(n.oid, 'usage') and has_any_column_privilege(c.oid, 'select')
    and not exists (select from pg_depend d
      where d.classid = 'pg_class'::regclass and d.objid = c.oid and d.deptype = 'e')`;

/** Bit 2 of tgtype is set for a BEFORE trigger, whose changes RETURNING includes. */
const TABLES_QUERY = `
  select t.oid, t.name, t.nspname, t.relname, t.relkind in ('r', 'p', 'm') and has_table_privilege(t.oid, 'select'),
    t.relkind in ('r', 'p') and (has_any_column_privilege(t.oid, 'insert, update')
      or has_table_privilege(t.oid, 'delete')),
    t.relhasrules or t.relhassubclass or exists (select from pg_trigger g
      where g.tgrelid = t.oid and not g.tgisinternal and g.tgtype & 2 = 0)
  from (${VISIBLE_TABLES}) t order by t.name`;

/** A domain is resolved to its base type. */
const COLUMNS_QUERY = `
  with recursive resolved (oid, base, modifier, is_required, has_default) as (
    select oid, oid, -1, false, false from pg_type where typtype <> 'd'
    union all
    select d.oid, r.base, greatest(d.typtypmod, r.modifier), d.typnotnull or r.is_required,
      d.typdefault is not null or r.has_default
    from pg_type d join resolved r on r.oid = d.typbasetype
  )
  select a.attrelid, a.attname, a.attnum, b.typname, greatest(a.atttypmod, r.modifier),
    case when b.typtype = 'e' then (select json_agg(e.enumlabel order by e.enumsortorder)
      from pg_enum e where e.enumtypid = b.oid) end,
    a.attnotnull or r.is_required,
    a.atthasdef or r.has_default or a.attidentity <> '',
    a.attidentity <> '' or a.attgenerated <> '' or pg_get_expr(f.adbin, f.adrelid) ~ '^nextval\\(',
    pg_get_expr(f.adbin, f.adrelid)
  from (${VISIBLE_TABLES}) t
  join pg_attribute a on a.attrelid = t.oid and a.attnum > 0 and not a.attisdropped
  join resolved r on r.oid = a.atttypid
  join pg_type b on b.oid = r.base
  left join pg_attrdef f on f.adrelid = a.attrelid and f.adnum = a.attnum
  where has_column_privilege(a.attrelid, a.attnum, 'select')
  order by a.attrelid, a.attnum`;

/** Primary keys, foreign keys, checks of one column or of its domain, and unique indexes. */
const CONSTRAINTS_QUERY = `
  select c.conrelid, c.conname, c.contype, a.attname, parent.name, r.attname, k.ordinal
  from pg_constraint c
  cross join unnest(c.conkey, c.confkey) with ordinality k (attnum, referenced_attnum, ordinal)
  join pg_attribute a on a.attrelid = c.conrelid and a.attnum = k.attnum
  left join (${VISIBLE_TABLES}) parent on parent.oid = c.confrelid
  left join pg_attribute r on r.attrelid = c.confrelid and r.attnum = k.referenced_attnum
  where c.contype = 'p' or parent.oid is not null or c.contype = 'c' and cardinality(c.conkey) = 1
  union all
  select i.indrelid, x.relname, 'u', a.attname, null, null, 0
  from pg_index i join pg_class x on x.oid = i.indexrelid
  join pg_attribute a on a.attrelid = i.indrelid and a.attnum = i.indkey[i.indnkeyatts - 1]
  where i.indisunique and not i.indisprimary
  union all
  select a.attrelid, c.conname, 'c', min(a.attname::text), null, null, 0
  from pg_constraint c join pg_attribute a on a.atttypid = c.contypid and not a.attisdropped
  where c.contypid <> 0 group by 1, 2 having count(*) = 1
  order by 1, 2, 7`;

export async function readPostgresTables(connection: SqlConnection): Promise<SqlTable[]> {
  const tableRows = await selectMetadata(connection, TABLES_QUERY, [
    'id',
    'name',
    'schemaName',
    'localName',
    'hasSystemColumns',
    'isWritable',
    'hasLateChanges',
  ]);
  const columnRows = await selectMetadata(connection, COLUMNS_QUERY, [
    'tableId',
    'name',
    'ordinal',
    'typeName',
    'typeModifier',
    'enumLabels',
    'isRequired',
    'hasDefault',
    'isGenerated',
    'defaultExpression',
  ]);
  const constraintRows = await selectMetadata(connection, CONSTRAINTS_QUERY, [
    'tableId',
    'constraint',
    'type',
    'column',
    'referencedTable',
    'referencedColumn',
  ]);
  const columnsByTable = groupItems(columnRows, (row) => row.tableId);
  const constraintsByTable = groupItems(constraintRows, (row) => row.tableId);

  return tableRows.map(({ id, name, schemaName, localName, ...flags }) => {
    const constraints = constraintsByTable.get(id) ?? [];
    const keyParts = constraints.filter(({ type }) => type === 'p' || type === 'f');
    const columns = (columnsByTable.get(id) ?? []).map((row) => {
      const attributes = {
        name: row.name,
        nativeType: `${row.typeName} ${row.typeModifier}`,
        isNullable: row.isRequired !== 't',
        defaultExpression: row.defaultExpression,
        hasDefault: row.hasDefault === 't',
        isGenerated: row.isGenerated === 't',
      };
      const isKey = keyParts.some((part) => part.column === row.name);
      const column = createColumn(attributes, getPostgresColumnType(row, isKey));
      return { ...column, ordinal: Number(row.ordinal) };
    });
    const returningMode = flags.hasLateChanges === 't' ? 'key' : 'row';
    return {
      name,
      schemaName,
      localName,
      columns,
      primaryKey: keyParts.filter(({ type }) => type === 'p').map((part) => part.column),
      foreignKeys: assembleForeignKeys(keyParts.filter(({ type }) => type === 'f')),
      isReadOnly: flags.isWritable !== 't',
      columnByConstraint: new Map(constraints.map((part) => [part.constraint, part.column])),
      rowIdentity:
        flags.hasSystemColumns === 't' ? sql`concat(tableoid, ':', xmin, ctid)` : undefined,
      returning: { insert: returningMode, update: returningMode },
    };
  });
}
