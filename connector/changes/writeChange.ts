import { ApiError } from '../http/ApiError';
import type { ApiServices } from '../http/ApiServices';
import { createStampValues } from '../records/stamps';
import type { SourceRow, SourceTransaction } from '../sources/Source';
import { assertParentsExist } from './assertParentsExist';
import { CascadingDelete } from './CascadingDelete';
import { createColumnValues } from './changeValues';
import type { Intent, RowState } from './Intent';
import type { PreparedChange } from './prepareChange';

interface WriteResult {
  intent: Intent;
  /** The row as stored; undefined after a delete. */
  row: SourceRow | undefined;
  /** The tables from which a delete removed child rows. */
  childTables: Iterable<string>;
}

function getRowState(row: SourceRow | undefined): RowState | null {
  return row ? { key: row.key, rowVersion: row.rowVersion } : null;
}

async function storeValues(
  transaction: SourceTransaction,
  { snapshot, binding, device, values, imageValues }: PreparedChange,
  lockedRow: SourceRow | undefined,
  now: Date,
): Promise<SourceRow> {
  const columnValues = createColumnValues(binding, lockedRow?.values ?? null, values);
  await assertParentsExist(transaction, snapshot, binding, columnValues);
  const writeValues = {
    ...columnValues,
    ...imageValues,
    ...createStampValues(binding.stampColumns, now, device.user),
  };
  if (!lockedRow) return transaction.insertRow(binding.selection, writeValues);
  if (Object.keys(writeValues).length === 0) return lockedRow;
  return transaction.updateRow(binding.selection, lockedRow.key, writeValues);
}

/** Locks the row, compares its version and writes the change, without committing. */
export async function writeChange(
  { dependencies, reader }: ApiServices,
  transaction: SourceTransaction,
  change: PreparedChange,
): Promise<WriteResult> {
  const { request, binding, key } = change;
  const { table, keyColumns } = binding.selection;
  const lockedRows = key ? await transaction.lockRows(binding.selection, { key, limit: 1 }) : [];
  const [lockedRow] = lockedRows;

  function createConflict(message: string): ApiError {
    const [serverRecord = null] = reader.createRecords(binding, lockedRows);
    return new ApiError('conflict', message, { serverRecord });
  }

  if (request.op === 'update' && !lockedRow) throw createConflict('the row has been deleted');
  if (lockedRow && lockedRow.rowVersion !== request.baseRowVersion) {
    throw createConflict('baseRowVersion differs from the stored rowVersion');
  }

  const now = dependencies.getNow();
  const cascade = new CascadingDelete(change.snapshot, transaction);
  let row: SourceRow | undefined;
  if (request.op !== 'delete') {
    row = await storeValues(transaction, change, lockedRow, now);
  } else if (lockedRow) {
    if (await cascade.hasUnseenChild(binding, lockedRow, request.baseChildVersions ?? {})) {
      throw createConflict('a child row has a rowVersion that is not in baseChildVersions');
    }
    await cascade.deleteRow(binding, lockedRow);
  }

  const intent = {
    table,
    keyColumns,
    before: getRowState(lockedRow),
    after: getRowState(row),
    transactionId: await transaction.getTransactionId(),
    updatedAt: now.toISOString(),
    updatedBy: change.device.user,
  };
  return { intent, row, childTables: cascade.childTables };
}
