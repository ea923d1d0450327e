import type { TableSchema } from '../../sources/Source';
import { checkColumn } from '../checkColumns';
import type { SourceSchema } from '../SourceSchema';

type KeyChoice = { keyFields: [string, ...string[]] } | { problem: string };

/** Checks that `columns` can be the key of a form on `table`. */
export async function chooseKey(
  table: TableSchema,
  columns: string[],
  schema: SourceSchema,
): Promise<KeyChoice> {
  const [firstColumn, ...otherColumns] = columns;
  if (firstColumn === undefined) {
    return {
      problem: `table "${table.name}" has no primary key; name its unique column with --key-field`,
    };
  }
  const [issue] = columns.flatMap((column) => checkColumn(table, '', column));
  const problem = issue?.message ?? (await schema.findKeyProblem(table, columns));
  return problem === undefined ? { keyFields: [firstColumn, ...otherColumns] } : { problem };
}
