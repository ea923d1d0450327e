import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatNumber, formatNumberInput, parseNumberInput, parseNumberText } from './number';

const ENGLISH = { decimal: '.', grouping: ',' };
const GERMAN = { decimal: ',', grouping: '.' };
const FRENCH = { decimal: ',', grouping: '\u202f' };
const SWISS = { decimal: '.', grouping: '\u2019' };
const ARABIC = { decimal: '\u066b', grouping: '\u066c' };

describe('parseNumberInput', () => {
  it.each([
    ['12,75', GERMAN, '12.75'],
    ['1.234,50', GERMAN, '1234.50'],
    ['1,234.50', ENGLISH, '1234.50'],
    ['12,34,567', ENGLISH, '1234567'],
    ['1 234,5', FRENCH, '1234.5'],
    ['12.75', FRENCH, '12.75'],
    ["1'234.5", SWISS, '1234.5'],
    ['١٢٫٥', ARABIC, '12.5'],
    ['１２．５', ENGLISH, '12.5'],
    [' −.5 ', ENGLISH, '-0.5'],
    ['1e16', ENGLISH, '10000000000000000'],
    ['2,50e-1', GERMAN, '0.250'],
    ['9007199254740993', ENGLISH, '9007199254740993'],
  ])('reads %s with %o as %s', (input, separators, expected) => {
    expect(parseNumberInput(input, separators)).toBe(expected);
  });

  it.each([
    ['12,75', ENGLISH],
    ['12.75', GERMAN],
    ['0.275', GERMAN],
    ['4.2.1', ENGLISH],
    ['1.5,000', ENGLISH],
    ['1_000', ENGLISH],
    ['0x10', ENGLISH],
    ['Infinity', ENGLISH],
    ['1e9999', ENGLISH],
    ['-', ENGLISH],
    ['', ENGLISH],
  ])('refuses "%s" with %o', (input, separators) => {
    expect(parseNumberInput(input, separators)).toBeUndefined();
  });

  it('reads back every formatted number', () => {
    const canonicalNumber = fc.stringMatching(/^-?[1-9]\d{0,20}(\.\d{1,6})?$/);
    const separators = fc.constantFrom(ENGLISH, GERMAN, FRENCH, SWISS, ARABIC);
    fc.assert(
      fc.property(canonicalNumber, separators, (value, locale) => {
        expect(parseNumberInput(formatNumber(value, locale), locale)).toBe(value);
      }),
    );
  });

  it('returns a canonical number or undefined for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,eE+- ') }), (input) => {
        expect(parseNumberInput(input, ENGLISH) ?? '0').toMatch(/^-?\d+(\.\d+)?$/);
      }),
      { numRuns: 2000 },
    );
  });
});

it('parseNumberText drops the sign of zero', () => {
  expect(parseNumberText('-0.00')).toBe('0.00');
});

it('formatNumber groups digits and keeps the scale', () => {
  expect(formatNumber('-1234567.50', GERMAN)).toBe('-1.234.567,50');
});

it('formatNumberInput does not group digits', () => {
  expect(formatNumberInput('1234.50', GERMAN)).toBe('1234,50');
});
