import type { ColumnSchema, ForeignKey } from '../Source';
import { decodeText } from './codecs';
import type { SqlConnection, SqlValue } from './SqlConnection';
import type { ColumnType, SqlColumn } from './SqlDialect';

/** Names the leading result columns, as text. Null is the empty string. */
export function nameResultColumns<const Name extends string>(
  rows: SqlValue[][],
  names: Name[],
): Record<Name, string>[] {
  return rows.map((row) => {
    const entries = names.map((name, index) => [name, decodeText(row[index] ?? '')]);
    return Object.fromEntries(entries) as Record<Name, string>;
  });
}

export async function selectMetadata<const Name extends string>(
  connection: SqlConnection,
  sql: string,
  names: Name[],
): Promise<Record<Name, string>[]> {
  return nameResultColumns((await connection.execute({ sql })).rows, names);
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupItems<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return groups;
}

export interface ForeignKeyPart {
  constraint: string;
  column: string;
  referencedTable: string;
  referencedColumn: string;
}

/** `parts` are those of one table, in the order of each constraint's columns. */
export function assembleForeignKeys(parts: ForeignKeyPart[] = []): ForeignKey[] {
  return [...groupItems(parts, (part) => part.constraint).values()].map((group) => ({
    columns: group.map((part) => part.column),
    referencedTable: group[0]?.referencedTable ?? '',
    referencedColumns: group.map((part) => part.referencedColumn),
  }));
}

type ColumnAttributes = Pick<SqlColumn, 'nativeType' | 'defaultExpression'> &
  Pick<ColumnSchema, 'name' | 'isNullable' | 'hasDefault' | 'isGenerated'>;

/** Matches `true`, `1`, `'t'`, SQL Server's `((1))` and MySQL's `b'1'`. */
const TRUE_EXPRESSION_PATTERN = /^\W*(?:b\W+)?(?:1|t|true)\W*$/i;

export function createColumn(
  { nativeType, defaultExpression = '', ...attributes }: ColumnAttributes,
  { codec, typeFamily, parameterType, ...type }: ColumnType,
): SqlColumn {
  const schema: ColumnSchema = { ...attributes, ...type };
  if (type.dataType === 'bool' && TRUE_EXPRESSION_PATTERN.test(defaultExpression)) {
    schema.isTrueByDefault = true;
  }
  return { schema, nativeType, defaultExpression, codec, typeFamily, parameterType };
}
