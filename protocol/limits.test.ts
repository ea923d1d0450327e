import { describe, expect, it } from 'vitest';

import { pairRequestSchema, recordsQuerySchema } from './api';
import {
  MAX_CONTROL_COUNT,
  MAX_DEVICE_NAME_LENGTH,
  MAX_KEY_LENGTH,
  MAX_NAME_LENGTH,
} from './limits';
import { createForm } from './testing/createForm';

const createText = (length) => 'a'.repeat(length);
const createControls = (count) =>
  Array.from({ length: count }, (_, index) => ({ field: `field${index}` }));

describe.each([
  ['controls', MAX_CONTROL_COUNT, (size) => createForm(createControls(size))],
  ['table', MAX_NAME_LENGTH, (size) => createForm([], { table: createText(size) })],
  [
    'deviceName',
    MAX_DEVICE_NAME_LENGTH,
    (size) => pairRequestSchema.parse({ code: '1', deviceName: createText(size) }),
  ],
  ...['key', 'after', 'filterValue'].map((name) => [
    name,
    MAX_KEY_LENGTH,
    (size) => recordsQuerySchema.parse({ form: 'orders', [name]: createText(size) }),
  ]),
])('%s', (name, limit, parseWithSize) => {
  it('is accepted at its limit', () => {
    expect(() => parseWithSize(limit)).not.toThrow();
  });

  it('is refused past it, with its name and the limit', () => {
    expect(() => parseWithSize(limit + 1)).toThrow(new RegExp(`${limit}[^]*"${name}"`));
  });
});
