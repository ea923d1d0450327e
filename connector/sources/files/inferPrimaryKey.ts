import type { ColumnSchema } from '../Source';
import { isIdentifierName, isOwnIdName } from './columnNames';
import type { FileTable } from './FileDocument';
import { getRowIndex } from './RowIndex';

/** Identifiers that fill less than this share of their range were not counted up by one. */
const MIN_SEQUENCE_DENSITY = 0.5;

/** An identifier column elsewhere usually refers to another table, and is unique by chance. */
function findKeyCandidate({ schema }: FileTable): ColumnSchema | undefined {
  const [firstColumn] = schema.columns;
  return (
    schema.columns.find((column) => isOwnIdName(column.name, schema.name)) ??
    (firstColumn && isIdentifierName(firstColumn.name) ? firstColumn : undefined)
  );
}

function getIntegerRange(table: FileTable, columnIndex: number) {
  let range: { min: bigint; max: bigint } | undefined;
  for (const row of table.rows) {
    const text = String(row.values[columnIndex]);
    if (!/^\d+$/.test(text)) continue;
    const value = BigInt(text);
    range ??= { min: value, max: value };
    if (value < range.min) range.min = value;
    if (value > range.max) range.max = value;
  }
  return range;
}

export function getNextSequenceValue(table: FileTable, columnIndex: number): string {
  return String((getIntegerRange(table, columnIndex)?.max ?? 0n) + 1n);
}

function isSequence(table: FileTable, column: ColumnSchema): boolean {
  if (column.dataType !== 'int') return false;
  if (isOwnIdName(column.name, table.schema.name)) return true;
  const range = getIntegerRange(table, table.schema.columns.indexOf(column));
  return !range || table.rows.length >= Number(range.max - range.min + 1n) * MIN_SEQUENCE_DENSITY;
}

/** Declares an evident, unique identifier column as the key. A sequence gets `hasDefault`. */
export async function inferPrimaryKey(table: FileTable): Promise<FileTable> {
  const candidate = findKeyCandidate(table);
  if (!candidate || candidate.isGenerated) return table;
  const isUnique = !(await getRowIndex(table, [candidate.name])).describeProblem();
  if (!isUnique) return table;
  const keyColumn = { ...candidate, isNullable: false, hasDefault: isSequence(table, candidate) };
  const columns = table.schema.columns.map((column) => (column === candidate ? keyColumn : column));
  return { ...table, schema: { ...table.schema, columns, primaryKey: [candidate.name] } };
}
