import { foldSearchText } from '@rowpad/protocol/search';

import type { RowKey, RowQuery, SourceRow } from '../Source';
import type { Catalog, ResolvedSelection } from './Catalog';
import { executeStatement } from './compileStatement';
import { encodeQuery } from './encodeValues';
import { compileRowSelect, compileSearchBatch } from './readStatements';
import { type BlobMode, decodeKey, decodeRow, getRowLayout } from './rowLayout';
import { findLookup, getSearchedColumns } from './searchFragments';
import type { SqlConnection, SqlValue } from './SqlConnection';
import type { SqlColumn } from './SqlDialect';

const FIRST_BATCH_SIZE = 500;
const MAX_BATCH_SIZE = 8_000;
/** Without an index on the key, every batch scans the table, so there must be few. */
const MAX_UNINDEXED_BATCH_SIZE = 128_000;
/** A search is normally ended earlier, by its AbortSignal. */
const SEARCH_TIMEOUT_MS = 60_000;

/** Reads the rows of one request, outside a transaction. */
export class RowReader {
  constructor(
    private readonly connection: SqlConnection,
    private readonly selection: ResolvedSelection,
    private readonly blobDigests: Catalog['blobDigests'],
    private readonly signal?: AbortSignal,
  ) {}

  async readRows(query: RowQuery): Promise<SourceRow[]> {
    if (query.search && !this.selection.dialect.search) {
      return this.searchInBatches(query, query.search);
    }
    const hasDigestCache =
      this.selection.table.rowIdentity && getRowLayout(this.selection).blobColumns.length > 0;
    const resultRows = hasDigestCache
      ? await this.selectWithCachedDigests(query)
      : await this.selectRows(query, 'digest');
    return resultRows.map((resultRow) => decodeRow(this.selection, resultRow));
  }

  private async selectRows(query: RowQuery, blobMode: BlobMode): Promise<SqlValue[][]> {
    const bindings = encodeQuery(this.selection, query);
    if (!bindings) return [];
    const statement = compileRowSelect(this.selection, query, { blobMode });
    // Cancelling costs a connection, which only a table scan is worth.
    const options = query.search && { signal: this.signal, timeoutMs: SEARCH_TIMEOUT_MS };
    return (await executeStatement(this.connection, statement, bindings, options)).rows;
  }

  /** Reads blob content only for rows that were written since their digests were cached. */
  private async selectWithCachedDigests(query: RowQuery): Promise<SqlValue[][]> {
    const { scalarColumns, blobColumns } = getRowLayout(this.selection);
    const blobRange = [scalarColumns.length, scalarColumns.length + blobColumns.length] as const;
    const resultRows: SqlValue[][] = [];
    for (const row of await this.selectRows(query, 'length')) {
      const lengths = row.slice(...blobRange);
      const hasNoBlob = lengths.every((length) => length === null);
      const digests = hasNoBlob ? lengths : this.blobDigests.get(this.getDigestCacheKey(row));
      if (digests) {
        resultRows.push(row.toSpliced(blobRange[0], digests.length, ...digests));
        continue;
      }
      const key = decodeKey(this.selection, row);
      const [hashedRow] = await this.selectRows({ key, limit: 1 }, 'digest');
      // The row was deleted meanwhile, and omitting it would make a full page look like the last.
      if (!hashedRow) return this.selectRows(query, 'digest');
      this.blobDigests.set(this.getDigestCacheKey(hashedRow), hashedRow.slice(...blobRange));
      resultRows.push(hashedRow);
    }
    return resultRows;
  }

  private getDigestCacheKey(resultRow: SqlValue[]): string {
    const identity = resultRow[getRowLayout(this.selection).identityIndex];
    const key = decodeKey(this.selection, resultRow);
    return JSON.stringify([this.selection.table.name, identity, key]);
  }

  /** Between batches no lock is held, so other programs can write, and the signal is checked. */
  private async searchInBatches(
    { limit, ...query }: RowQuery,
    search: NonNullable<RowQuery['search']>,
  ): Promise<SourceRow[]> {
    const columns = getSearchedColumns(this.selection, search);
    const rows: SourceRow[] = [];
    let after = query.after;
    const maxBatchSize = this.selection.isKeyEnforced ? MAX_BATCH_SIZE : MAX_UNINDEXED_BATCH_SIZE;
    let batchSize = FIRST_BATCH_SIZE;
    while (rows.length < limit) {
      const batchQuery = { ...query, after, limit: batchSize };
      const batch = await this.searchBatch(batchQuery, columns, search.text, limit - rows.length);
      for (const key of batch.keys) rows.push(...(await this.readRows({ key, limit: 1 })));
      if (!batch.lastKey || query.key) break;
      after = batch.lastKey;
      batchSize = Math.min(batchSize * 4, maxBatchSize);
    }
    return rows;
  }

  private async searchBatch(
    query: RowQuery,
    columns: SqlColumn[],
    text: string,
    maxMatchCount: number,
  ): Promise<{ keys: RowKey[]; lastKey?: RowKey }> {
    const { connection, selection, signal } = this;
    const bindings = encodeQuery(selection, query);
    if (!bindings) return { keys: [] };
    let resultIndex = selection.keyColumns.length;
    const indexGroups = columns.map((column) =>
      (findLookup(selection, column)?.textColumns ?? [column]).map(() => resultIndex++),
    );
    const rowFilter = { foldedText: foldSearchText(text), indexGroups, maxMatchCount };
    const statement = compileSearchBatch(selection, query, columns);
    const result = await executeStatement(connection, statement, bindings, { rowFilter, signal });
    return {
      keys: result.rows.map((row) => decodeKey(selection, row)),
      lastKey: result.lastScannedRow && decodeKey(selection, result.lastScannedRow),
    };
  }
}
