import type { ForeignKey, Source, WriteValues } from '../Source';
import type { SourceError } from '../SourceError';
import { createSourceError, type DriverFailure } from './DriverError';
import type { SqlTable } from './SqlDialect';
import type { TransactionStep } from './SqlTransaction';

async function isReferenceMissing(
  source: Source,
  { columns, referencedTable, referencedColumns }: ForeignKey,
  values: WriteValues,
): Promise<boolean> {
  const key = columns.map((name) => values[name]);
  if (!key.every((part) => typeof part === 'string')) return false;
  const selection = {
    table: referencedTable,
    keyColumns: referencedColumns,
    columns: [],
    lookups: [],
  };
  // Without the privilege to read the referenced table, the column stays unknown.
  const rows = await source.readRows(selection, { key, limit: 1 }).catch(() => undefined);
  return rows?.length === 0;
}

/** Engines report both directions of a violation alike, and SQLite does not name the constraint. */
async function explainForeignKeyViolation(
  source: Source,
  table: SqlTable,
  { operation, values }: TransactionStep,
  { detail }: DriverFailure,
): Promise<SourceError> {
  const writtenKeys = table.foreignKeys.filter((foreignKey) =>
    foreignKey.columns.some((name) => (values[name] ?? null) !== null),
  );
  if (writtenKeys.length === 0 && operation !== 'insert') {
    return createSourceError({ code: 'still_referenced', detail });
  }
  for (const foreignKey of writtenKeys) {
    if (writtenKeys.length === 1 || (await isReferenceMissing(source, foreignKey, values))) {
      const column = foreignKey.columns.findLast((name) => name in values);
      return createSourceError({ code: 'missing_reference', column, detail });
    }
  }
  return createSourceError({ code: 'missing_reference', detail });
}

function isMentioned(name: string, text: string): boolean {
  const joinWords = (words: string) =>
    ` ${words
      .toLowerCase()
      .replace(/[^\p{L}\p{N}]+/gu, ' ')
      .trim()} `;
  return joinWords(text).includes(joinWords(name));
}

/** The constraint's declared column, or else the one written column that its text mentions. */
function findConstraintColumn(
  { localName, columnByConstraint }: SqlTable,
  constraint: string,
  writtenNames: string[],
): string | undefined {
  // MySQL 8 prefixes an index with its table.
  const localConstraint = constraint.replace(`${localName}.`, '');
  const [mentionedName, otherName] = writtenNames.filter((name) => isMentioned(name, constraint));
  return (
    columnByConstraint?.get(constraint) ??
    columnByConstraint?.get(localConstraint) ??
    (otherName === undefined ? mentionedName : undefined)
  );
}

/** Adds the column at fault to a failure of `step`, after its transaction has rolled back. */
export async function explainWriteFailure(
  source: Source,
  table: SqlTable,
  step: TransactionStep,
  failure: DriverFailure,
): Promise<SourceError> {
  if (failure.code === 'missing_reference') {
    return explainForeignKeyViolation(source, table, step, failure);
  }
  const writtenNames = Object.keys(step.values);
  const isValueFailure = failure.code.startsWith('value_') || failure.code === 'duplicate_value';
  // The failure of a trigger's own statement can name a column of another table.
  const namedColumn = table.columns.find(({ schema }) => schema.name === failure.column);
  const column =
    namedColumn?.schema.name ??
    (failure.constraint
      ? findConstraintColumn(table, failure.constraint, writtenNames)
      : undefined) ??
    (isValueFailure && writtenNames.length === 1 ? writtenNames[0] : undefined);
  return createSourceError({ ...failure, column });
}
