import { z } from 'zod';

import { ApiError } from '../http/ApiError';
import { assertStorableText } from '../http/assertions';
import type { RowKey } from '../sources/Source';

/** An empty `after` asks for the first page, so the empty key needs a text that no key has. */
const EMPTY_KEY_CURSOR = '\0';

/** The `key` of a record: the value itself, or a JSON array of values. */
export function encodeRowKey(key: RowKey): string {
  return key.length === 1 ? key.join('') : JSON.stringify(key);
}

function parseCompositeKey(text: string, columnCount: number, parameterName: string): RowKey {
  try {
    return z.array(z.string()).length(columnCount).parse(JSON.parse(text));
  } catch {
    throw new ApiError(
      'malformed_request',
      `${parameterName} is not a key of ${columnCount} columns that this connector returned`,
    );
  }
}

export function decodeRowKey(text: string, columnCount: number, parameterName: string): RowKey {
  const key = columnCount === 1 ? [text] : parseCompositeKey(text, columnCount, parameterName);
  for (const value of key) assertStorableText(parameterName, value);
  return key;
}

export function encodeCursor(key: RowKey): string {
  return encodeRowKey(key) || EMPTY_KEY_CURSOR;
}

export function decodeCursor(cursor: string, columnCount: number): RowKey {
  return decodeRowKey(cursor === EMPTY_KEY_CURSOR ? '' : cursor, columnCount, 'after');
}
