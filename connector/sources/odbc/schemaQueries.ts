import { MYSQL_DEFAULT_EXPRESSION, MYSQL_IS_GENERATED } from '../mysql/readMysqlTables';

/** Replace the catalog functions that take one table a call, and correct what drivers misreport. */
export interface SchemaQueries {
  /**
   * Returns a column's schema, table and name, whether it is generated (1), its default as SQL, and
   * optionally its declared type.
   */
  columns: string;
  /** Returns the fields of a `KeyPart`, in order. */
  keys: string;
}

export const SQL_SERVER_SCHEMA_QUERIES: SchemaQueries = {
  // NEWSEQUENTIALID() cannot be called in a query.
  columns: `select schema_name(o.schema_id), o.name, c.name,
      case when c.is_identity = 1 or c.is_computed = 1 or type_name(c.system_type_id) = 'timestamp'
        or columnproperty(c.object_id, c.name, 'GeneratedAlwaysType') > 0 then 1 else 0 end,
      replace(object_definition(c.default_object_id), 'newsequentialid()', 'newid()')
    from sys.columns c join sys.objects o on o.object_id = c.object_id where o.type in ('U', 'V')`,
  keys: `select schema_name(t.schema_id), t.name, i.name,
      case when i.is_primary_key = 1 then 'p' else 'u' end,
      col_name(k.object_id, k.column_id), k.key_ordinal, null, null, null
    from sys.tables t join sys.indexes i on i.object_id = t.object_id
    join sys.index_columns k on k.object_id = i.object_id and k.index_id = i.index_id
    where i.is_unique = 1 and k.key_ordinal > 0
    union all
    select schema_name(t.schema_id), t.name, object_name(k.constraint_object_id), 'f',
      col_name(k.parent_object_id, k.parent_column_id), k.constraint_column_id,
      object_schema_name(k.referenced_object_id), object_name(k.referenced_object_id),
      col_name(k.referenced_object_id, k.referenced_column_id)
    from sys.tables t join sys.foreign_key_columns k on k.parent_object_id = t.object_id`,
};

export const POSTGRES_SCHEMA_QUERIES: SchemaQueries = {
  columns: `select table_schema, table_name, column_name,
      cast(is_identity = 'YES' or is_generated = 'ALWAYS' or column_default ~ '^nextval' as integer),
      column_default,
      case when data_type = 'numeric' and numeric_precision is null then 'unconstrained' end
    from information_schema.columns where table_schema !~ '^(pg_|information_schema)'`,
  keys: `select n.nspname, t.relname, k.name, k.type, a.attname, k.ordinal, rn.nspname, r.relname, ra.attname
    from (
      select conrelid as table_id, conname as name, cast(contype as text) as type, attnum, ordinal,
        confrelid, referenced_attnum
      from pg_constraint, unnest(conkey, confkey) with ordinality c (attnum, referenced_attnum, ordinal)
      where contype = 'p' or contype = 'f' and conparentid = 0
      union all
      select indrelid, relname, 'u', indkey[indnkeyatts - 1], 1, null, null
      from pg_index join pg_class on pg_class.oid = indexrelid where indisunique and not indisprimary
    ) k
    join pg_class t on t.oid = k.table_id join pg_namespace n on n.oid = t.relnamespace
    join pg_attribute a on a.attrelid = t.oid and a.attnum = k.attnum
    left join pg_class r on r.oid = k.confrelid left join pg_namespace rn on rn.oid = r.relnamespace
    left join pg_attribute ra on ra.attrelid = r.oid and ra.attnum = k.referenced_attnum`,
};

export const MYSQL_SCHEMA_QUERIES: SchemaQueries = {
  columns: `select '', table_name, column_name, ${MYSQL_IS_GENERATED}, ${MYSQL_DEFAULT_EXPRESSION},
      column_type
    from information_schema.columns where table_schema = database()`,
  keys: `select '', table_name, constraint_name,
      case when constraint_name = 'PRIMARY' then 'p' when referenced_table_name is null then 'u' else 'f' end,
      column_name, ordinal_position, '', referenced_table_name, referenced_column_name
    from information_schema.key_column_usage
    where table_schema = database() and coalesce(referenced_table_schema, database()) = database()`,
};

/** A view or a virtual table has no root page. A foreign key may omit the columns it refers to. */
export const SQLITE_SCHEMA_QUERIES: SchemaQueries = {
  columns: `select '', t.name, c.name,
      c.pk and not exists (select 1 from pragma_index_list(t.name) where origin = 'pk'),
      c.dflt_value, c.type
    from sqlite_master t, pragma_table_info(t.name) c where t.type = 'table' and t.rootpage > 0`,
  keys: `select '', t.name, 'PRIMARY', 'p', c.name, c.pk, '', '', ''
    from sqlite_master t, pragma_table_info(t.name) c
    where t.type = 'table' and t.rootpage > 0 and c.pk
    union all
    select '', t.name, f.id, 'f', f."from", f.seq, '', r.name, c.name
    from sqlite_master t cross join pragma_foreign_key_list(t.name) f
    cross join sqlite_master r on r.type = 'table' and r.name = f."table" collate nocase
    cross join pragma_table_info(r.name) c
      on coalesce(c.name = f."to" collate nocase, c.pk = f.seq + 1)
    where t.type = 'table' and t.rootpage > 0`,
};
