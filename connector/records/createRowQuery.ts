import type { recordsQuerySchema } from '@rowpad/protocol/api';
import type { z } from 'zod';

import { ApiError } from '../http/ApiError';
import { assertStorableText } from '../http/assertions';
import type { RowQuery, RowSelection } from '../sources/Source';
import type { FormBinding } from './FormBinding';
import { decodeCursor, decodeRowKey } from './rowKey';

export type PageRequest = z.output<typeof recordsQuerySchema>;
export type PagingParameters = Pick<PageRequest, 'after' | 'limit' | 'q'>;

/** The paging and search that records and lookup options have in common. */
export function createPagingQuery(
  { selection, searchColumns }: { selection: RowSelection; searchColumns: string[] },
  { after, limit, q = '' }: PagingParameters,
): RowQuery {
  const query: RowQuery = { limit };
  if (after) query.after = decodeCursor(after, selection.keyColumns.length);
  const text = q.trim();
  if (text !== '') {
    assertStorableText('q', text);
    query.search = { text, columns: searchColumns };
  }
  return query;
}

function createFilter(binding: FormBinding, request: PageRequest): RowQuery['filter'] {
  const { filterField, filterValue } = request;
  if (filterField === undefined && filterValue === undefined) return undefined;
  if (filterField === undefined || filterValue === undefined) {
    throw new ApiError('malformed_request', 'filterField and filterValue must be given together');
  }
  if (!binding.linkFields.has(filterField)) {
    throw new ApiError(
      'malformed_request',
      `filterField "${filterField}" is not the childField of a sub form of form "${request.form}"`,
    );
  }
  assertStorableText('filterValue', filterValue);
  return { column: filterField, value: filterValue };
}

export function createRowQuery(binding: FormBinding, request: PageRequest): RowQuery {
  const keyColumnCount = binding.selection.keyColumns.length;
  return {
    ...createPagingQuery(binding, request),
    key: request.key === undefined ? undefined : decodeRowKey(request.key, keyColumnCount, 'key'),
    filter: createFilter(binding, request),
    isDescending: request.order === 'desc',
  };
}
