import { decodeText, hexCodec } from '../sql/codecs';
import type { ColumnCodec, StoredValue } from '../sql/SqlDialect';

const TAGGED_KEY_PATTERN = /^sqlite:(string|bigint|number|object):(.*)$/s;

function parseTaggedKey(type: string | undefined, text: string): StoredValue | undefined {
  if (type === 'bigint')
    return /^-?\d{1,19}$/.test(text) ? BigInt.asIntN(64, BigInt(text)) : undefined;
  if (type === 'number') return Number(text);
  return type === 'object' ? hexCodec.encode(text) : text;
}

function isSameValue(left: StoredValue, right: StoredValue): boolean {
  const isNumber = (value: StoredValue) => typeof value === 'number' || typeof value === 'bigint';
  const isSameType = typeof left === typeof right || (isNumber(left) && isNumber(right));
  return isSameType && decodeText(left) === decodeText(right);
}

/**
 * Any SQLite column can hold any type and any spelling of a date. Where the canonical text would
 * not encode to the stored value again, the key is that value tagged with its type.
 */
export function addExactKeys(codec: ColumnCodec): ColumnCodec {
  function encodeKey(text: string): StoredValue | undefined {
    const match = TAGGED_KEY_PATTERN.exec(text);
    return match ? parseTaggedKey(match[1], match[2] ?? '') : codec.encode(text);
  }
  function decodeKey(storedValue: StoredValue): string {
    const text = String(codec.decode(storedValue));
    const encodedValue = encodeKey(text);
    const isExact = encodedValue !== undefined && isSameValue(encodedValue, storedValue);
    return isExact ? text : `sqlite:${typeof storedValue}:${decodeText(storedValue)}`;
  }
  return { ...codec, encodeKey, decodeKey };
}
