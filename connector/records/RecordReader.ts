import { hash } from 'node:crypto';

import type { LookupPage } from '@rowpad/protocol/api';
import type { FormRecord } from '@rowpad/protocol/record';

import type { Journal } from '../changes/Journal';
import { ApiError } from '../http/ApiError';
import type { RowKey, RowQuery, RowSelection, Source, SourceRow } from '../sources/Source';
import {
  createPagingQuery,
  createRowQuery,
  type PageRequest,
  type PagingParameters,
} from './createRowQuery';
import type { FormBinding } from './FormBinding';
import { createLookupOptions } from './lookups';
import { encodeCursor, encodeRowKey } from './rowKey';
import { serializePage } from './serializePage';
import { getStamp, type Stamp } from './stamps';

/** A page serialized once, so that any number of watchers can be sent the same bytes. */
export interface SerializedPage {
  body: Buffer;
  etag: string;
  recordKeys: string[];
  /** What `readSignature` returns until the page's rows, its form or the schema may have changed. */
  getSignature(): string;
}

interface RowPage {
  rows: SourceRow[];
  nextCursor: string | null;
}

function computeSignature(binding: FormBinding, { rows, nextCursor }: RowPage): string {
  const rowStates = rows.map((row) => [row.rowVersion, row.lookupTexts, row.formulaResults]);
  return hash('sha1', JSON.stringify([binding.id, nextCursor, rowStates]));
}

export function createRecord(binding: FormBinding, row: SourceRow, stamp?: Stamp): FormRecord {
  const { updatedAt, updatedBy } = getStamp(binding.stampColumns, row.values, stamp);
  return {
    formId: binding.form.id,
    key: encodeRowKey(row.key),
    values: binding.getRecordValues(row.values),
    lookupTexts: row.lookupTexts,
    updatedAt,
    updatedBy,
    rowVersion: row.rowVersion,
  };
}

/** Reads the source's rows as the records and lookup options of a form. */
export class RecordReader {
  private readonly source: Source;
  private readonly journal: Journal;

  constructor(source: Source, journal: Journal) {
    this.source = source;
    this.journal = journal;
  }

  async readPage(
    binding: FormBinding,
    request: PageRequest,
    signal?: AbortSignal,
  ): Promise<SerializedPage> {
    const query = createRowQuery(binding, request);
    const { rows, nextCursor } = await this.readRowPage(binding.pageSelection, query, signal);
    const records = this.createRecords(binding, rows);
    const body = serializePage({ records, nextCursor }, rows);
    const etag = `"${hash('sha1', body, 'base64url')}"`;
    const getSignature = () => computeSignature(binding, { rows, nextCursor });
    return { body, etag, recordKeys: records.map(({ key }) => key), getSignature };
  }

  /** Costs less than `readPage`, because it decodes no values and reads no stamps. */
  async readSignature(
    binding: FormBinding,
    request: PageRequest,
    signal?: AbortSignal,
  ): Promise<string> {
    const query = createRowQuery(binding, request);
    const rowPage = await this.readRowPage(binding.signatureSelection, query, signal);
    return computeSignature(binding, rowPage);
  }

  async readRecord(binding: FormBinding, key: RowKey): Promise<FormRecord | null> {
    const rows = await this.source.readRows(binding.selection, { key, limit: 1 });
    return this.createRecords(binding, rows)[0] ?? null;
  }

  async readLookupPage(
    binding: FormBinding,
    request: PagingParameters & { control: string },
    signal: AbortSignal,
  ): Promise<LookupPage> {
    const lookup = binding.lookupsByControlId.get(request.control);
    if (!lookup) {
      const message = `form "${binding.form.id}" has no lookup control "${request.control}"`;
      throw new ApiError('not_found', message);
    }
    const query = createPagingQuery(lookup, request);
    const { rows, nextCursor } = await this.readRowPage(lookup.selection, query, signal);
    const options = createLookupOptions(lookup, rows, (field, storedValue) =>
      binding.getRecordValue(field, storedValue),
    );
    return { options, nextCursor };
  }

  createRecords(binding: FormBinding, rows: SourceRow[]): FormRecord[] {
    const { updatedAt, updatedBy } = binding.stampColumns;
    const stamps = updatedAt && updatedBy ? [] : this.journal.findStamps(binding.table.name, rows);
    return rows.map((row, rowIndex) => createRecord(binding, row, stamps[rowIndex]));
  }

  /** Reads one row more than the limit, so that the last page has no cursor. */
  private async readRowPage(selection: RowSelection, query: RowQuery, signal?: AbortSignal) {
    if (query.search?.columns.length === 0) return { rows: [], nextCursor: null };
    const { limit } = query;
    const rows = await this.source.readRows(selection, { ...query, limit: limit + 1 }, signal);
    const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
    return { rows: rows.slice(0, limit), nextCursor: lastRow ? encodeCursor(lastRow.key) : null };
  }
}
