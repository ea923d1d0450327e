import { foldSearchText } from '@rowpad/protocol/search';
import { normalizeValue } from '@rowpad/protocol/values/normalizeValue';

import type { RowKey, RowQuery, WriteValues } from '../Source';
import { findColumn, type ResolvedSelection } from './Catalog';
import type { Bindings } from './compileStatement';
import { createSourceError } from './DriverError';
import type { SqlValue } from './SqlConnection';
import type { SqlColumn, StoredValue } from './SqlDialect';

function encodeKeyPart({ codec }: SqlColumn, text: string): StoredValue | undefined {
  return codec.encodeKey ? codec.encodeKey(text) : codec.encode(text);
}

/** Returns undefined if no row can have `key`. */
export function encodeKey({ keyColumns }: ResolvedSelection, key: RowKey): SqlValue[] | undefined {
  if (key.length !== keyColumns.length) return undefined;
  const parts = keyColumns.map((column, index) => encodeKeyPart(column, key[index] ?? ''));
  return parts.every((part) => part !== undefined) ? parts : undefined;
}

/** Returns undefined if no row can match `query`. */
export function encodeQuery(selection: ResolvedSelection, query: RowQuery): Bindings | undefined {
  const bindings: Bindings = {};
  for (const role of ['key', 'after'] as const) {
    const key = query[role];
    if (!key) continue;
    bindings[role] = encodeKey(selection, key);
    if (!bindings[role]) return undefined;
  }
  if (query.filter) {
    const value = findColumn(selection.table, query.filter.column).codec.encode(query.filter.value);
    if (value === undefined) return undefined;
    bindings.filter = [value];
  }
  if (query.search && selection.dialect.search) {
    if (query.search.text.includes('\0')) return undefined;
    bindings.search = selection.dialect.search.createPatterns(foldSearchText(query.search.text));
  }
  return bindings;
}

/** Refuses what the engine would round, truncate or report without naming the column. */
export function encodeValue({ schema, codec }: SqlColumn, value: WriteValues[string]): SqlValue {
  const { name: column, dataType } = schema;
  if (value === null) return null;
  if (value instanceof Uint8Array !== (dataType === 'blob')) {
    throw createSourceError({ code: 'value_invalid', column, detail: `expected ${dataType}` });
  }
  if (value instanceof Uint8Array) return value;
  const normalized = normalizeValue(value, schema);
  if ('problem' in normalized) {
    const code = normalized.problem === 'too_long' ? 'value_too_long' : 'value_invalid';
    throw createSourceError({ code, column, detail: normalized.problem });
  }
  const storedValue = normalized.value === null ? null : codec.encode(String(normalized.value));
  if (storedValue !== undefined) return storedValue;
  const code = dataType === 'string' ? 'value_invalid' : 'value_out_of_range';
  throw createSourceError({ code, column, detail: "the column's type cannot hold it exactly" });
}
