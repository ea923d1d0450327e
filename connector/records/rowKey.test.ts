import fc from 'fast-check';
import { expect, it } from 'vitest';

import { ApiError } from '../http/ApiError';
import { decodeRowKey, encodeRowKey } from './rowKey';

const storableText = fc.string({ unit: 'binary' }).filter((text) => !text.includes('\0'));

it('uses the value itself as the key of one column', () => {
  expect(encodeRowKey(['["7","2"]'])).toBe('["7","2"]');
});

it('decodes every key that it encodes', () => {
  fc.assert(
    fc.property(fc.array(storableText, { minLength: 1, maxLength: 4 }), (key) => {
      expect(decodeRowKey(encodeRowKey(key), key.length, 'key')).toEqual(key);
    }),
  );
});

it('returns a key of the right length or an ApiError for any text', () => {
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.json());
  fc.assert(
    fc.property(anyText, fc.integer({ min: 1, max: 3 }), (text, columnCount) => {
      let key;
      try {
        key = decodeRowKey(text, columnCount, 'after');
      } catch (error) {
        expect(error).toBeInstanceOf(ApiError);
        return;
      }
      expect(key).toEqual(Array(columnCount).fill(expect.any(String)));
    }),
  );
});

it.each(['7', '["7"]', '[7,2]', '["7","\\u0000"]', '["7","\\ud800"]'])(
  'refuses %s as a key of two columns',
  (text) => {
    expect(() => decodeRowKey(text, 2, 'key')).toThrow(ApiError);
  },
);
