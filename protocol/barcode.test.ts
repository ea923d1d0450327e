import { expect, it } from 'vitest';

import { normalizeBarcode } from './barcode';

it.each([
  ['0071234000562', 'ean13', '071234000562'],
  ['071234000562', 'upc_a', '071234000562'],
  ['4006381333931', 'ean13', '4006381333931'],
  ['0071234000562', 'code128', '0071234000562'],
])('reads %s scanned as %s as %s', (text, symbology, expected) => {
  expect(normalizeBarcode({ text, symbology })).toBe(expected);
});
